import { useTranslation } from 'react-i18next';

import Card from '../../../../components/Card';
import type { ChainStep } from '../../chainSearch';
import { useBreedingTable } from '../../hooks/useBreedingTable';
import { useCaughtIds } from '../../hooks/useCaughtIds';
import { findStepCombo } from '../../savedChain';
import { listStartingIds } from '../../wildChains';
import BreedingEquation from './BreedingEquation';
import type { SpeciesFigureProps } from './SpeciesFigure';
import StepCard from './StepCard';
import WildSpeciesRow from './WildSpeciesRow';

type Props = {
  steps: readonly ChainStep[];
};

/** The species that are still to be caught, then one card for each step. */
export default function ChainSteps({ steps }: Props) {
  const { t } = useTranslation();
  const breedingTable = useBreedingTable();
  const caughtIds = useCaughtIds();
  const missingIds = listStartingIds(steps).filter(
    (id) => !caughtIds.has(id) && breedingTable.speciesById.has(id),
  );

  function describeParent(speciesId: string): SpeciesFigureProps {
    const sourceIndex = steps.findIndex(({ child }) => child === speciesId);
    if (sourceIndex >= 0) {
      return { speciesId, caption: t('chains.fromStep', { number: sourceIndex + 1 }) };
    }
    return caughtIds.has(speciesId)
      ? { speciesId, caption: t('progress.done.creature'), isOwned: true }
      : { speciesId, caption: t('creatures.filters.notCaught') };
  }

  function renderStep(step: ChainStep, stepIndex: number) {
    const combo = findStepCombo(breedingTable, step);
    const isLastStep = stepIndex === steps.length - 1;
    return (
      <StepCard key={stepIndex} step={step} stepIndex={stepIndex}>
        <BreedingEquation
          parentA={{ ...describeParent(step.parentA), gender: combo?.parentAGender }}
          parentB={{ ...describeParent(step.parentB), gender: combo?.parentBGender }}
          child={{ speciesId: step.child, caption: isLastStep ? t('breeding.target') : undefined }}
        />
      </StepCard>
    );
  }

  return (
    <>
      {missingIds.length > 0 && (
        <Card title={t('chains.catchFirst')}>
          {missingIds.map((speciesId) => (
            <WildSpeciesRow key={speciesId} speciesId={speciesId} />
          ))}
        </Card>
      )}
      {steps.map(renderStep)}
    </>
  );
}
