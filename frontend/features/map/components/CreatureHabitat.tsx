import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../../components/SegmentedControl';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { TIMES_OF_DAY } from '../../../data/schema/map';
import { joinDetails } from '../../../utils/joinDetails';
import CreatureRow from '../../catalog/components/CreatureRow';
import { setTimeOfDay, useMapViewStore } from '../mapViewStore';
import { getLevelRangeLabel } from '../markerLabels';
import { listSpawners } from '../markers';
import { listCreatureSpawns, mergeLevelRanges } from '../spawns';
import CreatureSourceChips from './CreatureSourceChips';

type Props = {
  species: Creature;
};

export default function CreatureHabitat({ species }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { mapId, timeOfDay } = useMapViewStore();
  const spawners = listSpawners(pack, mapId);
  const spawns = {
    day: listCreatureSpawns(spawners, species.id, 'day'),
    night: listCreatureSpawns(spawners, species.id, 'night'),
  };
  const hasSpawns = spawns.night.length > 0;
  const levelRange = mergeLevelRanges(spawns[timeOfDay]);
  const spawnSummary = joinDetails(
    levelRange && getLevelRangeLabel(t, levelRange),
    spawns.day.length === 0 && t('map.nightOnly'),
  );

  return (
    <>
      <CreatureRow creature={species} subtitle={hasSpawns ? spawnSummary : t('map.noSpawns')} />
      {hasSpawns && (
        <SegmentedControl
          options={TIMES_OF_DAY.map((value) => ({ value, label: t(`map.times.${value}`) }))}
          selectedValue={timeOfDay}
          onChange={setTimeOfDay}
        />
      )}
      <CreatureSourceChips species={species} mapId={mapId} />
    </>
  );
}
