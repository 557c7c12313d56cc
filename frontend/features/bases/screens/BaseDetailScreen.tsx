import NotFoundScreen from '../../../components/NotFoundScreen';
import ScrollContent from '../../../components/ScrollContent';
import { useActivePack } from '../../../context/PackContext';
import type { ScreenProps } from '../../../types/navigation';
import { useBasesStore } from '../basesStore';
import BaseHero from '../components/BaseHero';
import BaseWarnings from '../components/BaseWarnings';
import CoverageCard from '../components/CoverageCard';
import WorkersCard from '../components/WorkersCard';
import WorkerSuggestionsCard from '../components/WorkerSuggestionsCard';
import { analyzeBase, listWorkerGroups } from '../workCoverage';

export default function BaseDetailScreen({ route }: ScreenProps<'BaseDetail'>) {
  const { pack } = useActivePack();
  const { worlds, bases, assignments } = useBasesStore();
  const base = bases.find(({ id }) => id === route.params.baseId);
  const world = worlds.find(({ id }) => id === base?.worldId);

  if (!base || !world) {
    return <NotFoundScreen />;
  }

  const workerGroups = listWorkerGroups(pack, assignments, base.id);
  const analysis = analyzeBase(workerGroups);

  return (
    <ScrollContent>
      <BaseHero world={world} base={base} analysis={analysis} />
      <WorkersCard base={base} workerGroups={workerGroups} />
      <BaseWarnings analysis={analysis} />
      {analysis.workerCount > 0 && <CoverageCard analysis={analysis} />}
      {analysis.uncoveredWorkTypes.length > 0 && (
        <WorkerSuggestionsCard base={base} uncoveredWorkTypes={analysis.uncoveredWorkTypes} />
      )}
    </ScrollContent>
  );
}
