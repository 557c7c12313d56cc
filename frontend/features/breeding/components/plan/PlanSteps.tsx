import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import Icon from '../../../../components/Icon';
import Notice from '../../../../components/Notice';
import StatTile from '../../../../components/StatTile';
import TileGrid from '../../../../components/TileGrid';
import { useNumberFormat } from '../../../../hooks/useNumberFormat';
import { getTotalEggCount, type PlanStep } from '../../planner/plan';
import PlanStepCard from './PlanStepCard';

/** An egg takes 300 s of work at a breeding farm. */
const EGGS_PER_HOUR = 12;

type Props = {
  steps: readonly PlanStep[];
};

export default function PlanSteps({ steps }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useNumberFormat();
  const eggCount = getTotalEggCount(steps);

  return (
    <>
      <TileGrid>
        <StatTile
          icon={<Icon name="egg" />}
          label={t('planner.totalEggs')}
          value={`≈ ${formatNumber(round(eggCount))}`}
        />
        <StatTile
          icon={<Icon name="time" />}
          label={t('planner.farmHours')}
          value={`≈ ${formatNumber(round(eggCount / EGGS_PER_HOUR, 1))}`}
        />
      </TileGrid>
      {steps.map((step, stepIndex) => (
        <PlanStepCard key={stepIndex} steps={steps} step={step} stepIndex={stepIndex} />
      ))}
      <Notice message={t('planner.costModel')} />
    </>
  );
}
