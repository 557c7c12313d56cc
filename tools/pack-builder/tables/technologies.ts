import type { PackTables } from '@hatchlore/frontend/data/schema/pack';
import type { Technology } from '@hatchlore/frontend/data/schema/technology';
import { compact, sortBy, uniq } from 'es-toolkit';

import type { BuildContext } from '../buildContext';
import { findLegalItemId } from './itemReferences';

export function buildTechnologies(
  { gameExport, locales }: BuildContext,
  structures: PackTables['structures'],
): Technology[] {
  const table = gameExport.getTable('technologies');
  const recipes = gameExport.getTable('recipes');
  const buildObjects = gameExport.getTable('buildObjects');
  const releasedStructureIds = new Set(structures.map(({ id }) => id));

  const technologies = table.rows.map((row): Technology => {
    const nameReference = { table: 'DT_TechnologyNameText_Common', key: row.getString('Name') };
    const recipeRows = row.getStrings('UnlockItemRecipes').map((id) => recipes.getRow(id, row));
    const structureIds = row
      .getStrings('UnlockBuildObjects')
      .map((id) => buildObjects.getRow(id, row).key);
    const towerBoss = row.findString('RequireDefeatTowerBoss');
    return {
      id: row.key,
      nameKey: locales.addText(`technology.${row.key}`, nameReference, row.location),
      level: row.getNumber('LevelCap'),
      cost: row.getNumber('Cost'),
      pointType: row.getBoolean('IsBossTechnology') ? 'ancient' : 'normal',
      rewardIds: uniq(
        compact(
          recipeRows.map((recipeRow) => findLegalItemId(gameExport, recipeRow, 'Product_Id')),
        ),
      ),
      rewardStructureIds: uniq(structureIds).filter((id) => releasedStructureIds.has(id)),
      requiredTechId: table.findReferencedRow(row, 'RequireTechnology')?.key,
      requiredEncounterId: towerBoss && `tower:${towerBoss}`,
    };
  });
  return sortBy(technologies, ['level']);
}
