import { useTranslation } from 'react-i18next';

import ListRow, { type ListRowProps } from '../../../components/ListRow';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import type { Encounter } from '../../../data/schema/encounter';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getEncounterSummary } from '../creatureLabels';
import CreaturePortrait from './CreaturePortrait';

type Props = Partial<ListRowProps> & {
  encounter: Encounter;
};

/** A row for one boss fight. By default it opens the team builder. */
export default function EncounterRow({ encounter, ...rowProps }: Props) {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const navigation = useAppNavigation();

  return (
    <ListRow
      title={texts.getName(encounter)}
      subtitle={getEncounterSummary(t, encounter)}
      leading={
        <CreaturePortrait creature={getRecord(pack, 'creatures', encounter.bossCreatureId)} />
      }
      onPress={() => navigation.push('BossTeam', { encounterId: encounter.id })}
      {...rowProps}
    />
  );
}
