import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../constants/theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconWell from './IconWell';

type Props = {
  icon: IconName;
  tone?: ToneName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons for that next step. */
  children?: ReactNode;
};

export default function EmptyState({ icon, tone = 'warning', title, message, children }: Props) {
  return (
    <View style={styles.container}>
      <IconWell icon={icon} tone={tone} size={80} />
      <AppText variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.md },
  actions: { gap: SPACING.sm, minWidth: 200, maxWidth: '100%', marginTop: SPACING.lg },
});
