import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import type { Effect } from '../../../data/schema/skill';
import { describeActivation } from '../effectText';
import EffectRow from './EffectRow';

type Props = {
  effects: Effect[];
};

/** The effects of a skill or an item, grouped by when they apply. It goes inside a card. */
export default function EffectList({ effects }: Props) {
  const { t } = useTranslation();
  const activations = uniq(effects.map((effect) => effect.activation));
  // The group without a heading comes first, or it would read as a part of the group above it.
  const orderedActivations = [
    ...activations.filter((activation) => activation === undefined),
    ...activations.filter((activation) => activation !== undefined),
  ];

  return (
    <View style={styles.list}>
      {orderedActivations.map((activation) => (
        <View key={activation ?? 'always'} style={styles.group}>
          {activation !== undefined && (
            <WrapRow>
              <Badge label={describeActivation(t, activation)} />
            </WrapRow>
          )}
          {effects
            .filter((effect) => effect.activation === activation)
            .map((effect, index) => (
              <EffectRow key={index} effect={effect} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  group: { gap: SPACING.sm },
});
