import type { CatchCountChange, ImportPlan, WorldImport } from './importPlan';
import type { ResolvedBase } from './resolveSummary';

export type PreviewRow =
  | { type: 'worldHeader'; world: WorldImport }
  | { type: 'base'; base: ResolvedBase }
  | { type: 'catchCountHeader' }
  | { type: 'catchCount'; change: CatchCountChange };

/** Flattens a plan into the rows of one virtualised list. */
export function listPreviewRows({ worlds, catchCountChanges }: ImportPlan): PreviewRow[] {
  const rows: PreviewRow[] = [];
  for (const world of worlds) {
    rows.push({ type: 'worldHeader', world });
    world.bases.forEach((base) => rows.push({ type: 'base', base }));
  }
  if (catchCountChanges.length > 0) {
    rows.push({ type: 'catchCountHeader' });
    catchCountChanges.forEach((change) => rows.push({ type: 'catchCount', change }));
  }
  return rows;
}
