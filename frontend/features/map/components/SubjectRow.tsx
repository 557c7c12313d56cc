import { useTranslation } from 'react-i18next';

import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import CreatureRow from '../../catalog/components/CreatureRow';
import EncounterRow from '../../catalog/components/EncounterRow';
import ItemRow from '../../catalog/components/ItemRow';
import { getNumberLabel } from '../../catalog/creatureLabels';
import type { MapSubject } from '../mapView';

type Props = {
  subject: MapSubject;
  onPress: () => void;
};

export default function SubjectRow({ subject: { table, id }, onPress }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const rowProps = { variant: 'card', onPress } as const;

  switch (table) {
    case 'creatures': {
      const creature = getRecord(pack, table, id);
      return (
        <CreatureRow {...rowProps} creature={creature} subtitle={getNumberLabel(t, creature)} />
      );
    }
    case 'encounters':
      return <EncounterRow {...rowProps} encounter={getRecord(pack, table, id)} />;
    case 'items':
      return (
        <ItemRow
          {...rowProps}
          item={getRecord(pack, table, id)}
          subtitle={t('map.kinds.resource')}
        />
      );
  }
}
