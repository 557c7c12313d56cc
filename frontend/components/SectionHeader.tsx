import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';

type Props = {
  title: string;
  /** A string is shown as muted text. */
  accessory?: ReactNode;
};

export default function SectionHeader({ title, accessory }: Props) {
  return (
    <View style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="small" color="textMuted" align="right" style={styles.detail}>
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  detail: { maxWidth: '50%' },
});
