import { range } from 'es-toolkit';

import { MAX_DILUTION } from './StepCosts';

/** An entry replaces an equivalent one only below this share of its cost. */
const IMPROVEMENT_RATIO = 0.98;
/** The dilution of a pair is the sum of its parents' dilutions. */
const DILUTION_COUNT = 2 * MAX_DILUTION + 1;

/** Among entries with the same traits, holds the cost that a new one must beat to be of use. */
export class CostLimits {
  /** By dilution, then by species cluster. */
  readonly rows: readonly Float32Array[];

  constructor(clusterCount: number) {
    this.rows = range(DILUTION_COUNT).map(() => new Float32Array(clusterCount).fill(Infinity));
  }

  /** Returns false if an entry of the cluster was as cheap with no more dilution. */
  tryRecord(cluster: number, dilution: number, cost: number): boolean {
    let rowIndex = dilution;
    let row = this.rows[rowIndex];
    while (row && cost < (row[cluster] ?? 0)) {
      row[cluster] = cost * IMPROVEMENT_RATIO;
      rowIndex += 1;
      row = this.rows[rowIndex];
    }
    return rowIndex > dilution;
  }

  /** Whether a better entry has been recorded since this one was. */
  isSuperseded(cluster: number, dilution: number, cost: number): boolean {
    return this.rows[dilution]?.[cluster] !== Math.fround(cost * IMPROVEMENT_RATIO);
  }
}
