import { GENDERS } from '@hatchlore/frontend/constants/game';
import type { BreedCombo } from '@hatchlore/frontend/data/schema/breedCombo';
import { uniqBy } from 'es-toolkit';

import type { BuildContext } from '../buildContext';

/** Builds the special combinations. Those that involve an unreleased creature are left out. */
export function buildBreedCombos({ gameExport, species }: BuildContext): BreedCombo[] {
  const combos = gameExport.getTable('combos').rows.flatMap((row): BreedCombo[] => {
    const parentA = species.findRow(row.getString('ParentTribeA'));
    const parentB = species.findRow(row.getString('ParentTribeB'));
    const child = species.findRow(row.getString('ChildCharacterID'));
    if (!parentA || !parentB || !child) {
      return [];
    }
    return [
      {
        parentA: parentA.key,
        parentB: parentB.key,
        child: child.key,
        special: true,
        parentAGender: row.findEnum('ParentGenderA', GENDERS),
        parentBGender: row.findEnum('ParentGenderB', GENDERS),
      },
    ];
  });
  return uniqBy(combos, (combo) => [combo.child, ...[combo.parentA, combo.parentB].sort()].join());
}
