import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import WrapRow from '../../../components/WrapRow';
import { SPACING } from '../../../constants/theme';
import type { Creature } from '../../../data/schema/creature';
import CreatureRow from '../../catalog/components/CreatureRow';
import type { Individual } from '../individual';
import GenderBadge from './GenderBadge';
import IndividualTraits from './IndividualTraits';

type Props = {
  species: Creature;
  individual: Individual;
  controls?: ReactNode;
};

export default function IndividualCard({ species, individual, controls }: Props) {
  return (
    <Card style={styles.card}>
      <CreatureRow creature={species} controls={controls} />
      <WrapRow>
        <GenderBadge gender={individual.gender} />
        <IndividualTraits individual={individual} />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingVertical: SPACING.md },
});
