import { StyleSheet } from 'react-native';

import ParentPairRow from './ParentPairRow';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import type { BreedCombo } from '../../../data/schema/breedCombo';

type Props = {
  pair: BreedCombo;
};

export default function ParentPairCard({ pair }: Props) {
  return (
    <Card style={styles.card}>
      <ParentPairRow pair={pair} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
