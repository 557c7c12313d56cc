import Badge from '../../../components/Badge';
import WrapRow from '../../../components/WrapRow';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import CreaturePortrait from '../../catalog/components/CreaturePortrait';
import type { WorkerGroup } from '../workCoverage';

const MAX_PORTRAIT_COUNT = 4;

type Props = {
  workerGroups: readonly WorkerGroup[];
};

/** One portrait per species, and a count of the species that do not fit. */
export default function WorkerPortraits({ workerGroups }: Props) {
  const { formatNumber } = useNumberFormat();
  const overflowCount = workerGroups.length - MAX_PORTRAIT_COUNT;

  return (
    <WrapRow>
      {workerGroups.slice(0, MAX_PORTRAIT_COUNT).map(({ creature }) => (
        <CreaturePortrait key={creature.id} creature={creature} size={26} />
      ))}
      {overflowCount > 0 && <Badge label={`+${formatNumber(overflowCount)}`} />}
    </WrapRow>
  );
}
