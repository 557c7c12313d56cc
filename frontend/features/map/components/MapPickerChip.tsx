import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import OptionRow from '../../../components/OptionRow';
import Sheet from '../../../components/Sheet';
import { MAP_IDS, type MapId } from '../../../constants/game';
import { useActivePack } from '../../../context/PackContext';
import { switchMap, useMapViewStore } from '../mapViewStore';

const MAP_ICONS: Record<MapId, IconName> = { MainMap: 'earth', Tree: 'leaf' };

export default function MapPickerChip() {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const currentMapId = useMapViewStore((view) => view.mapId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMap(mapId: MapId) {
    setIsSheetOpen(false);
    switchMap(pack, mapId);
  }

  return (
    <>
      <Chip
        label={t(`map.names.${currentMapId}`)}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('screens.Map')} onClose={() => setIsSheetOpen(false)}>
          {MAP_IDS.map((mapId) => (
            <OptionRow
              key={mapId}
              role="radio"
              label={t(`map.names.${mapId}`)}
              leading={<IconWell icon={MAP_ICONS[mapId]} tone="Leaf" />}
              isSelected={mapId === currentMapId}
              onPress={() => selectMap(mapId)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
