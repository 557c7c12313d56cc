import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import WrapRow from '../../../../components/WrapRow';
import { useActivePack } from '../../../../context/PackContext';
import IndividualTraits from '../../../roster/components/IndividualTraits';
import type { Individual } from '../../../roster/individual';
import { useSpecies } from '../../hooks/useBreedingTable';

type Props = {
  individual: Individual;
};

/** Identifies which of the user's creatures a step uses. */
export default function RosterParent({ individual }: Props) {
  const { texts } = useActivePack();
  const species = useSpecies(individual.creatureId);

  if (!species) {
    return null;
  }
  return (
    <WrapRow>
      <Icon name={individual.gender} size={14} />
      <AppText variant="captionBold">{texts.getName(species)}</AppText>
      <IndividualTraits individual={individual} />
    </WrapRow>
  );
}
