import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import IconWell from '../../../components/IconWell';
import OptionRow from '../../../components/OptionRow';
import { MARKER_TYPES } from '../../../constants/game';
import { SPACING } from '../../../constants/theme';
import { useActivePack } from '../../../context/PackContext';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { MapFilter } from '../mapFilterStore';
import { useMapViewStore } from '../mapViewStore';
import { countMarkers } from '../markers';
import MarkerTypeIcon from './MarkerTypeIcon';

const ICON_SIZE = 34;

type Props = {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
};

export default function FilterOptions({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { pack } = useActivePack();
  const { formatNumber } = useNumberFormat();
  const mapId = useMapViewStore((view) => view.mapId);
  const { markerTypes, isBeatenHidden } = filter;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Card style={styles.group}>
        <OptionRow
          role="checkbox"
          label={t('map.hideBeaten')}
          leading={<IconWell icon="eye-off" tone="success" size={ICON_SIZE} />}
          isSelected={isBeatenHidden}
          onPress={() => onChange({ ...filter, isBeatenHidden: !isBeatenHidden })}
        />
      </Card>
      <Card style={styles.group}>
        {MARKER_TYPES.map((type) => (
          <OptionRow
            key={type}
            role="checkbox"
            label={t(`map.types.${type}`)}
            detail={formatNumber(countMarkers(pack, mapId, type))}
            leading={<MarkerTypeIcon type={type} size={ICON_SIZE} />}
            isSelected={markerTypes.includes(type)}
            onPress={() => onChange({ ...filter, markerTypes: xor(markerTypes, [type]) })}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  group: { gap: 0, paddingVertical: SPACING.xs },
});
