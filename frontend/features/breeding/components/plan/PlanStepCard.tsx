import { useTranslation } from 'react-i18next';

import {
  findMateStepIndex,
  getFixedGender,
  type ParentSource,
  type PlanStep,
} from '../../planner/plan';
import BreedingEquation from '../chain/BreedingEquation';
import type { SpeciesFigureProps } from '../chain/SpeciesFigure';
import StepCard from '../chain/StepCard';
import KeepConditions from './KeepConditions';
import RosterParent from './RosterParent';
import StepOdds from './StepOdds';

type Props = {
  steps: readonly PlanStep[];
  step: PlanStep;
  stepIndex: number;
};

export default function PlanStepCard({ steps, step, stepIndex }: Props) {
  const { t } = useTranslation();
  const isLastStep = stepIndex === steps.length - 1;

  function describeParent(speciesId: string, source: ParentSource): SpeciesFigureProps {
    if (source.kind === 'roster') {
      const { gender } = source.individual;
      return { speciesId, gender, caption: t('screens.Roster'), isOwned: true };
    }
    return {
      speciesId,
      gender: getFixedGender(steps[source.stepIndex]?.keep.gender),
      caption: t('chains.fromStep', { number: source.stepIndex + 1 }),
    };
  }

  return (
    <StepCard step={step} stepIndex={stepIndex}>
      <BreedingEquation
        parentA={describeParent(step.parentA, step.sourceA)}
        parentB={describeParent(step.parentB, step.sourceB)}
        child={{ speciesId: step.child, caption: isLastStep ? t('breeding.target') : undefined }}
      />
      {step.sourceA.kind === 'roster' && <RosterParent individual={step.sourceA.individual} />}
      {step.sourceB.kind === 'roster' && <RosterParent individual={step.sourceB.individual} />}
      <KeepConditions keep={step.keep} mateStepIndex={findMateStepIndex(steps, stepIndex)} />
      <StepOdds step={step} />
    </StepCard>
  );
}
