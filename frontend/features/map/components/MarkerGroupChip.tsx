import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { goToMarker } from '../mapViewStore';
import MarkerListSheet from './MarkerListSheet';

type Props = {
  label: string;
  markers: readonly Marker[];
};

/** Goes to its only marker, or opens a list to choose one from. */
export default function MarkerGroupChip({ label, markers }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePress() {
    const [firstMarker] = markers;
    if (firstMarker && markers.length === 1) {
      goToMarker(pack, firstMarker);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Chip
        icon="location-outline"
        label={t('common.labelWithCount', { label, total: markers.length })}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <MarkerListSheet
          title={label}
          markers={markers}
          onSelect={(marker) => goToMarker(pack, marker)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
