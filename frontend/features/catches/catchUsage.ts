import { countOccurrences, mergeMaxCounts } from '../../utils/counts';
import { countAssignedByWorld } from '../bases/assignments';
import type { BasesState } from '../bases/basesState';
import type { TeamsState } from '../boss-team/teamsState';
import { applyCatchCounts, type Progress } from '../progress/progress';

/**
 * Raises each catch count to the most that any one world or team uses, and lowers none. It
 * restores the catch-count invariant for data from outside the app, such as an edited file.
 */
export function raiseCatchCountsToUsage(
  progress: Progress,
  basesState: BasesState,
  teamsState: TeamsState,
): Progress {
  const requiredCounts = mergeMaxCounts([
    ...countAssignedByWorld(basesState).values(),
    ...teamsState.teams.map(({ creatureIds }) => countOccurrences(creatureIds)),
  ]);
  const raisedCounts = [...requiredCounts].filter(
    ([speciesId, count]) => count > (progress.creature[speciesId]?.count ?? 0),
  );
  return applyCatchCounts(progress, raisedCounts);
}
