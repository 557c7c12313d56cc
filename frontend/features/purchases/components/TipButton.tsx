import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import IconWell from '../../../components/IconWell';
import Touchable from '../../../components/Touchable';
import {
  BORDER_WIDTH,
  BUTTON_EDGE_WIDTH,
  RADIUS,
  SPACING,
  type ToneName,
} from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { joinDetails } from '../../../utils/joinDetails';

const ICON_SIZE = 40;

type Props = {
  icon: IconName;
  tone: ToneName;
  label: string;
  price: string;
  isDisabled: boolean;
  isLoading: boolean;
  onPress: () => void;
};

export default function TipButton({
  icon,
  tone,
  label,
  price,
  isDisabled,
  isLoading,
  onPress,
}: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={joinDetails(label, price)}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.border }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.text} aria-hidden style={styles.spinner} />
      ) : (
        <IconWell icon={icon} tone={tone} size={ICON_SIZE} />
      )}
      <AppText variant="caption" color="textMuted" align="center" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyBold" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: BUTTON_EDGE_WIDTH,
    borderRadius: RADIUS.control,
  },
  spinner: { height: ICON_SIZE },
  label: { flexGrow: 1, marginTop: SPACING.xs },
});
