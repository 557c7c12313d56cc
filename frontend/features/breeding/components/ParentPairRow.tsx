import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import WrapRow from '../../../components/WrapRow';
import type { BreedCombo } from '../../../data/schema/breedCombo';
import ParentLink from './ParentLink';
import SpecialBadge from './SpecialBadge';

type Props = {
  pair: BreedCombo;
  /** For a card whose header already flags the pair as special. */
  isBadgeHidden?: boolean;
};

export default function ParentPairRow({ pair, isBadgeHidden }: Props) {
  return (
    <View role="group" style={styles.pair}>
      {pair.special && !isBadgeHidden && (
        <WrapRow>
          <SpecialBadge />
        </WrapRow>
      )}
      <View style={styles.parents}>
        <ParentLink speciesId={pair.parentA} gender={pair.parentAGender} />
        <Icon name="add" size={16} />
        <ParentLink speciesId={pair.parentB} gender={pair.parentBGender} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 2 },
  parents: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
