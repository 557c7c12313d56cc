import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import { joinDetails } from '../../../utils/joinDetails';
import CreatureRow from '../../catalog/components/CreatureRow';
import EncounterRow from '../../catalog/components/EncounterRow';
import ItemRow from '../../catalog/components/ItemRow';
import StructureRow from '../../catalog/components/StructureRow';
import TechnologyRow from '../../catalog/components/TechnologyRow';
import { getFormLabel, getNumberLabel } from '../../catalog/creatureLabels';
import SkillRow from '../../skills/components/SkillRow';
import type { SearchKind } from '../globalSearch';

type Props = {
  kind: SearchKind;
  recordId: string;
};

function SearchResultRow({ kind, recordId }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();

  switch (kind) {
    case 'creatures': {
      const creature = getRecord(pack, kind, recordId);
      const elementNames = creature.elements.map(texts.getElementName);
      const subtitle = creature.isBoss
        ? getFormLabel(t, pack, creature)
        : joinDetails(getNumberLabel(t, creature), ...elementNames);
      return <CreatureRow variant="card" creature={creature} subtitle={subtitle} />;
    }
    case 'items':
      return <ItemRow variant="card" item={getRecord(pack, kind, recordId)} />;
    case 'skills':
      return <SkillRow variant="card" skill={getRecord(pack, kind, recordId)} />;
    case 'technologies':
      return <TechnologyRow variant="card" technology={getRecord(pack, kind, recordId)} />;
    case 'structures':
      return <StructureRow variant="card" structure={getRecord(pack, kind, recordId)} />;
    case 'encounters':
      return <EncounterRow variant="card" encounter={getRecord(pack, kind, recordId)} />;
  }
}

export default memo(SearchResultRow);
