import { StyleSheet, View } from 'react-native';

import Icon from '../../../../components/Icon';
import SpeciesFigure, { type SpeciesFigureProps } from './SpeciesFigure';

const OPERATOR_SIZE = 18;

type Props = Record<'parentA' | 'parentB' | 'child', SpeciesFigureProps>;

/** Draws "parent + parent → child". */
export default function BreedingEquation({ parentA, parentB, child }: Props) {
  return (
    <View style={styles.equation}>
      <SpeciesFigure {...parentA} />
      <View style={styles.operator}>
        <Icon name="add" size={OPERATOR_SIZE} />
      </View>
      <SpeciesFigure {...parentB} />
      <View style={styles.operator}>
        <Icon name="arrow-forward" size={OPERATOR_SIZE} />
      </View>
      <SpeciesFigure {...child} />
    </View>
  );
}

const styles = StyleSheet.create({
  equation: { flexDirection: 'row', alignItems: 'flex-start' },
  // An operator sits between two portraits, and its negative margin leaves the width to the names.
  operator: { marginTop: 19, marginHorizontal: -8, pointerEvents: 'none' },
});
