import { useTranslation } from 'react-i18next';

import CheckMark from '../../../components/CheckMark';
import { useActivePack } from '../../../context/PackContext';
import type { Marker } from '../../../data/schema/map';
import { joinDetails } from '../../../utils/joinDetails';
import { useProgressStore } from '../../progress/progressStore';
import { getMarkerName, getMarkerSummary } from '../markerLabels';
import { isMarkerBeaten } from '../markers';
import MarkerIcon from './MarkerIcon';
import PinButton, { PIN_ICON_SIZE, SELECTED_PIN_ICON_SIZE } from './PinButton';

type Props = {
  marker: Marker;
  isSelected: boolean;
  onPress: () => void;
};

export default function MarkerButton({ marker, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const activePack = useActivePack();
  const isBeaten = useProgressStore(({ boss }) => isMarkerBeaten(activePack.pack, marker, boss));
  const label = joinDetails(
    getMarkerName(t, activePack, marker),
    getMarkerSummary(t, activePack.pack, marker),
    isBeaten && t('progress.done.boss'),
  );

  return (
    <PinButton
      label={label}
      isSelected={isSelected}
      badge={isBeaten && <CheckMark isChecked />}
      onPress={onPress}
    >
      <MarkerIcon marker={marker} size={isSelected ? SELECTED_PIN_ICON_SIZE : PIN_ICON_SIZE} />
    </PinButton>
  );
}
