import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import type { BreedCombo } from '../../../data/schema/breedCombo';
import ParentPairRow from './ParentPairRow';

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
