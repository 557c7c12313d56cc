import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

const DEFAULT_ICONS = {
  muted: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

type Props = {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  /** Buttons under the message. */
  children?: ReactNode;
};

/** An inline explanation, warning or error. */
export default function Notice({ tone = 'muted', icon, title, message, children }: Props) {
  const { surface, text: color } = useTheme().tones[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: surface }]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
        <View style={styles.texts}>
          {title !== undefined && (
            <AppText variant="smallBold" style={{ color }}>
              {title}
            </AppText>
          )}
          <AppText variant="small" style={{ color }}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
});
