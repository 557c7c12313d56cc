import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import { FLOATING_SHADOW, SPACING } from '../../../constants/theme';

type Props = {
  children: ReactNode;
};

/** A card over the map. It shrinks on a short screen, so a tall child must be able to scroll. */
export default function FloatingCard({ children }: Props) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, paddingVertical: SPACING.md, boxShadow: FLOATING_SHADOW },
});
