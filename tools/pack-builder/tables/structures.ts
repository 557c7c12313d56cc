import type { Structure } from '@hatchlore/frontend/data/schema/technology';

import type { BuildContext } from '../buildContext';
import { getStructureNameReference } from '../text/ExportTexts';
import { findLegalItemId, readIngredients } from './itemReferences';

/** Builds the structures. A build object without an English name is unreleased. */
export function buildStructures({ gameExport, texts, locales }: BuildContext): Structure[] {
  return gameExport
    .getTable('buildObjects')
    .rows.filter((row) => texts.hasEnglishText(getStructureNameReference(row.key)))
    .map((row) => ({
      id: row.key,
      nameKey: locales.addText(
        `structure.${row.key}`,
        getStructureNameReference(row.key),
        row.location,
      ),
      subtype: row.getString('TypeUIDisplay'),
      ingredients: readIngredients(gameExport, row),
      schematicItemId: findLegalItemId(gameExport, row, 'BlueprintItemID'),
    }));
}
