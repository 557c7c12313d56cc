import { useTranslation } from 'react-i18next';

import EmptyState from '../../../../components/EmptyState';
import ScrollContent from '../../../../components/ScrollContent';
import ToggleChip from '../../../../components/ToggleChip';
import WrapRow from '../../../../components/WrapRow';
import type { Creature } from '../../../../data/schema/creature';
import PassiveSelector from '../../../roster/components/PassiveSelector';
import SpeciesSelector from '../../../roster/components/SpeciesSelector';
import { updateGoal, useBreedingStore } from '../../breedingStore';
import { isGoalEmpty } from '../../planner/plan';
import MinIvSelector from '../plan/MinIvSelector';
import PlanSearch from '../plan/PlanSearch';
import RosterChip from '../plan/RosterChip';
import ShortestChain from './ShortestChain';

type Props = {
  target: Creature | undefined;
};

/** Without passives or stats it shows the shortest chain, and with them a plan from the roster. */
export default function ChainPanel({ target }: Props) {
  const { t } = useTranslation();
  const isCaughtOnly = useBreedingStore((state) => state.isCaughtOnly);
  const goal = useBreedingStore((state) => state.goal);
  const hasGoal = !isGoalEmpty(goal);

  return (
    <ScrollContent>
      <SpeciesSelector
        label={t('breeding.target')}
        species={target}
        onChange={({ id }) => useBreedingStore.setState({ targetId: id })}
      />
      <WrapRow>
        {hasGoal ? (
          <RosterChip />
        ) : (
          <ToggleChip
            label={t('breeding.caughtOnly')}
            isSelected={isCaughtOnly}
            onChange={(isSelected) => useBreedingStore.setState({ isCaughtOnly: isSelected })}
          />
        )}
        <PassiveSelector
          hasRosterFilter
          selectedIds={goal.passiveIds}
          onChange={(passiveIds) => updateGoal({ passiveIds })}
        />
        <MinIvSelector minIvs={goal.minIvs} onChange={(minIvs) => updateGoal({ minIvs })} />
      </WrapRow>
      {!target && (
        <EmptyState
          icon="git-merge"
          title={t('breeding.parents.emptyTitle')}
          message={t('chains.emptyMessage')}
        />
      )}
      {target && !hasGoal && <ShortestChain target={target} isCaughtOnly={isCaughtOnly} />}
      {target && hasGoal && <PlanSearch target={target} goal={goal} />}
    </ScrollContent>
  );
}
