import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';

type Props = {
  children: ReactNode;
};

/** Lays out badges or chips in as many lines as they need. */
export default function WrapRow({ children }: Props) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: SPACING.xs,
    maxWidth: '100%',
  },
});
