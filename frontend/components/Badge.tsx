import { StyleSheet, View } from 'react-native';

import type { GlyphName } from '../assets/glyphs.generated';
import { RADIUS, SPACING, type ToneName } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Glyph from './Glyph';
import Icon, { type IconName } from './Icon';

const SYMBOL_SIZE = 13;

type Props = {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  glyph?: GlyphName;
  /** Shows only the symbol. Screen readers still read the label. */
  isLabelHidden?: boolean;
};

/** A static pill. Use `Chip` for one that can be pressed. */
export default function Badge({ label, tone = 'muted', icon, glyph, isLabelHidden }: Props) {
  const { surface, text } = useTheme().tones[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: surface }]}
      role={isLabelHidden ? 'img' : undefined}
      aria-label={isLabelHidden ? label : undefined}
    >
      {icon && <Icon name={icon} size={SYMBOL_SIZE} color={text} />}
      {glyph && <Glyph name={glyph} size={SYMBOL_SIZE} color={text} />}
      {!isLabelHidden && (
        <AppText variant="captionBold" numberOfLines={1} style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 22,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
