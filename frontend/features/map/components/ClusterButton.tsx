import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';
import type { ClusterPin } from '../markerClusters';
import MarkerTypeIcon from './MarkerTypeIcon';
import PinButton, { PIN_ICON_SIZE } from './PinButton';

type Props = {
  cluster: ClusterPin;
  onPress: () => void;
};

/** Shows the count alone or, if all markers share a type, as a badge on that type's icon. */
export default function ClusterButton({ cluster: { markerCount, commonType }, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const countLabel = t('map.locationCount', { count: markerCount });

  if (!commonType) {
    return (
      <PinButton label={countLabel} onPress={onPress}>
        <View style={[styles.count, { backgroundColor: colors.surface }]}>
          <AppText variant="smallBold" allowFontScaling={false}>
            {markerCount}
          </AppText>
        </View>
      </PinButton>
    );
  }

  const badge = (
    <View style={[styles.badge, { backgroundColor: colors.text }]}>
      <AppText variant="captionBold" color="background" allowFontScaling={false}>
        {markerCount}
      </AppText>
    </View>
  );
  return (
    <PinButton
      label={joinDetails(t(`map.types.${commonType}`), countLabel)}
      badge={badge}
      onPress={onPress}
    >
      <MarkerTypeIcon type={commonType} size={PIN_ICON_SIZE} />
    </PinButton>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: PIN_ICON_SIZE,
    height: PIN_ICON_SIZE,
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
  },
  badge: {
    alignItems: 'center',
    minWidth: 17,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
