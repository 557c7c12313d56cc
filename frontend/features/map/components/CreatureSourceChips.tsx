import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import Notice from '../../../components/Notice';
import WrapRow from '../../../components/WrapRow';
import type { MapId } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import type { Creature } from '../../../data/schema/creature';
import { openBreeding, useAppNavigation } from '../../../hooks/useAppNavigation';
import { hasParentPairs, listSourceMarkers, listSpawnMapIds } from '../creatureSources';
import { switchMap } from '../mapViewStore';
import MarkerGroupChip from './MarkerGroupChip';

type Props = {
  species: Creature;
  mapId: MapId;
};

/** Links to every way to get a species, other than its spawn areas on the current map. */
export default function CreatureSourceChips({ species, mapId }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const navigation = useAppNavigation();
  const spawnMapIds = listSpawnMapIds(pack, species.id);
  const hasSpawnsHere = spawnMapIds.includes(mapId);
  const otherMapIds = spawnMapIds.filter((spawnMapId) => spawnMapId !== mapId);
  const markers = listSourceMarkers(pack, species.id);
  const canBeBred = hasParentPairs(pack, species);

  if (otherMapIds.length === 0 && markers.length === 0 && !canBeBred) {
    return hasSpawnsHere ? null : <Notice message={t('map.noSources')} />;
  }

  const chips = (
    <>
      {otherMapIds.map((otherMapId) => (
        <Chip
          key={otherMapId}
          icon="map-outline"
          label={t(`map.names.${otherMapId}`)}
          onPress={() => switchMap(pack, otherMapId)}
        />
      ))}
      {uniq(markers.map((marker) => marker.type)).map((type) => (
        <MarkerGroupChip
          key={type}
          label={t(`map.types.${type}`)}
          markers={markers.filter((marker) => marker.type === type)}
        />
      ))}
      {canBeBred && (
        <Chip
          icon="egg-outline"
          label={t('screens.Breeding')}
          onPress={() => openBreeding(navigation, { mode: 'parents', creatureId: species.id })}
        />
      )}
    </>
  );

  // Beside spawn areas the links are secondary, so they take only one line.
  if (hasSpawnsHere) {
    return <ChipBar>{chips}</ChipBar>;
  }
  return (
    <>
      <AppText variant="small">{t('map.otherSources')}</AppText>
      <WrapRow>{chips}</WrapRow>
    </>
  );
}
