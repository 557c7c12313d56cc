import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import { getResourceItemIds } from '../../../data/resources';
import CreatureRow from '../../catalog/components/CreatureRow';
import EncounterRow from '../../catalog/components/EncounterRow';
import ItemRow from '../../catalog/components/ItemRow';
import TechnologyRow from '../../catalog/components/TechnologyRow';
import { getNumberLabel } from '../../catalog/creatureLabels';
import type { ProgressKind } from '../../progress/progress';
import MissingRowControls from './MissingRowControls';

type Props = {
  kind: ProgressKind;
  refId: string;
};

export default function MissingRow({ kind, refId }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();

  switch (kind) {
    case 'creature': {
      const creature = getRecord(pack, 'creatures', refId);
      const controls = (
        <MissingRowControls kind={kind} record={creature} mapParams={{ creatureId: refId }} />
      );
      return (
        <CreatureRow
          variant="card"
          creature={creature}
          subtitle={getNumberLabel(t, creature)}
          controls={controls}
        />
      );
    }
    case 'boss': {
      const encounter = getRecord(pack, 'encounters', refId);
      const controls = (
        <MissingRowControls kind={kind} record={encounter} mapParams={{ encounterId: refId }} />
      );
      return <EncounterRow variant="card" encounter={encounter} controls={controls} />;
    }
    case 'tech': {
      const technology = getRecord(pack, 'technologies', refId);
      const controls = <MissingRowControls kind={kind} record={technology} />;
      return <TechnologyRow variant="card" technology={technology} controls={controls} />;
    }
    case 'item': {
      const item = getRecord(pack, 'items', refId);
      const mapParams = getResourceItemIds(pack).has(refId) ? { itemId: refId } : undefined;
      const controls = <MissingRowControls kind={kind} record={item} mapParams={mapParams} />;
      return <ItemRow variant="card" item={item} controls={controls} />;
    }
  }
}
