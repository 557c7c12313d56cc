import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import SectionHeader from '../../../../components/SectionHeader';
import WrapRow from '../../../../components/WrapRow';
import type { Creature } from '../../../../data/schema/creature';
import IndividualCard from '../../../roster/components/IndividualCard';
import PassiveLink from '../../../roster/components/PassiveLink';
import { updateGoal } from '../../breedingStore';
import type { Goal } from '../../planner/plan';
import type { PlanResult } from '../../planner/planSearch';
import RestrictionNotice from '../RestrictionNotice';
import SaveChainButton from '../saved/SaveChainButton';
import OpenRosterButton from './OpenRosterButton';
import PlanSteps from './PlanSteps';

type Props = {
  target: Creature;
  goal: Goal;
  result: PlanResult;
};

export default function PlanOutcome({ target, goal, result }: Props) {
  const { t } = useTranslation();

  switch (result.kind) {
    case 'plan':
      return (
        <>
          <SectionHeader
            title={t('planner.title')}
            accessory={t('chains.stepCount', { count: result.steps.length })}
          />
          <PlanSteps steps={result.steps} />
          <SaveChainButton
            content={{ kind: 'plan', targetId: target.id, goal, steps: result.steps }}
          />
        </>
      );
    case 'alreadyOwned':
      return (
        <>
          <SectionHeader title={t('planner.alreadyOwned')} />
          <IndividualCard species={target} individual={result.individual} />
        </>
      );
    case 'missingPassives':
      return (
        <Card title={t('planner.missingPassives.title')}>
          <WrapRow>
            {result.passiveIds.map((passiveId) => (
              <PassiveLink key={passiveId} passiveId={passiveId} />
            ))}
          </WrapRow>
          <AppText color="textMuted">{t('planner.missingPassives.message')}</AppText>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('planner.missingPassives.action')}
              onPress={() =>
                updateGoal({ passiveIds: difference(goal.passiveIds, result.passiveIds) })
              }
            />
            <OpenRosterButton />
          </ButtonRow>
        </Card>
      );
    case 'unreachable':
      return (
        <>
          <RestrictionNotice species={target} />
          <EmptyState
            icon="git-merge"
            title={t('planner.unreachable.title')}
            message={t('planner.unreachable.message')}
          >
            <OpenRosterButton />
          </EmptyState>
        </>
      );
    case 'noParents':
      return <RestrictionNotice species={target} />;
  }
}
