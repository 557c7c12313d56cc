import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import Notice from '../../../../components/Notice';
import ProgressBar from '../../../../components/ProgressBar';
import { useActivePack } from '../../../../context/PackContext';
import type { Creature } from '../../../../data/schema/creature';
import { useKnownIndividuals } from '../../../roster/hooks/useKnownIndividuals';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { useIncrementalSearch } from '../../hooks/useIncrementalSearch';
import type { Goal } from '../../planner/plan';
import { searchPlan } from '../../planner/planSearch';
import OpenRosterButton from './OpenRosterButton';
import PlanOutcome from './PlanOutcome';

type Props = {
  target: Creature;
  goal: Goal;
};

export default function PlanSearch({ target, goal }: Props) {
  const { t } = useTranslation();
  const rules = useActivePack().pack.getTable('rules');
  const breedingTable = useBreedingTable();
  const roster = useKnownIndividuals();
  const { state, cancelSearch, restartSearch } = useIncrementalSearch(
    useCallback(
      () => searchPlan({ breedingTable, rules, roster, targetId: target.id, goal }),
      [breedingTable, goal, roster, rules, target],
    ),
  );

  if (roster.length === 0) {
    return (
      <EmptyState
        icon="male-female"
        title={t('roster.emptyTitle')}
        message={t('roster.emptyMessage')}
      >
        <OpenRosterButton />
      </EmptyState>
    );
  }
  switch (state.status) {
    case 'running':
      return (
        <Card>
          <AppText variant="bodyBold">{t('planner.searching')}</AppText>
          <ProgressBar
            label={t('planner.searching')}
            value={Math.round(100 * state.progress)}
            max={100}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={cancelSearch} />
        </Card>
      );
    case 'cancelled':
      return (
        <Notice message={t('planner.cancelled')}>
          <Button label={t('common.tryAgain')} onPress={restartSearch} />
        </Notice>
      );
    case 'done':
      return <PlanOutcome target={target} goal={goal} result={state.result} />;
  }
}
