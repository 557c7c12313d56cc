import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipBar from '../../../components/ChipBar';
import { useActivePack } from '../../../context/PackContext';
import { getRecord } from '../../../data/records';
import { useMapView } from '../hooks/useMapView';
import { removeMarkerType, updateMapFilter, useMapFilterStore } from '../mapFilterStore';
import { clearSubject } from '../mapViewStore';
import MapPickerChip from './MapPickerChip';

type ActiveFilter = { label: string; onRemove: () => void };

/** The map picker, and one removable chip per active filter. */
export default function MapChips() {
  const { t } = useTranslation();
  const { pack, texts } = useActivePack();
  const { subject } = useMapView();
  const { markerTypes, isBeatenHidden } = useMapFilterStore();

  function listActiveFilters(): ActiveFilter[] {
    if (subject) {
      const label = texts.getName(getRecord(pack, subject.table, subject.id));
      return [{ label, onRemove: clearSubject }];
    }
    const typeFilters = markerTypes.map((type) => ({
      label: t(`map.types.${type}`),
      onRemove: () => removeMarkerType(type),
    }));
    const beatenFilter = {
      label: t('map.hideBeaten'),
      onRemove: () => updateMapFilter({ isBeatenHidden: false }),
    };
    return isBeatenHidden ? [beatenFilter, ...typeFilters] : typeFilters;
  }

  return (
    <ChipBar>
      <MapPickerChip />
      {listActiveFilters().map(({ label, onRemove }) => (
        <Chip key={label} label={label} isSelected trailingIcon="close" onPress={onRemove} />
      ))}
    </ChipBar>
  );
}
