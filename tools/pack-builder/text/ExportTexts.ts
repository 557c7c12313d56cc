import { FALLBACK_LANGUAGE, type Language } from '@hatchlore/frontend/constants/languages';

import { ExportError } from '../export/ExportError';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';

/** A row of a text table, such as `{ table: 'DT_PalNameText_Common', key: 'PAL_NAME_Alpaca' }`. */
export type TextReference = { table: string; key: string };

const PLACEHOLDER =
  /^(-+|#N\/A|dummy_text|Tentative text|exText|[a-z]{2}([-_][a-z]{2,4})?[ _-]text)$/i;
const REFERENCE_TAG =
  /<(itemName|mapObjectName|characterName|activeSkillName|uiCommon) id=\|([^|]+)\|[^>]*>/gi;
const OTHER_TAG = /<[^>]*>/g;
const MAX_REFERENCE_DEPTH = 8;

export function getTextTablePath(table: string, language: Language): string {
  // Japanese is the game's source language, so it has no L10N directory.
  const contentDirectory = language === 'ja' ? 'Pal/Content' : `Pal/Content/L10N/${language}`;
  return `${contentDirectory}/Pal/DataTable/Text/${table}.json`;
}

export function getItemNameReference(itemRow: ExportRow): TextReference {
  return {
    table: 'DT_ItemNameText_Common',
    key: itemRow.findString('OverrideName') ?? `ITEM_NAME_${itemRow.key}`,
  };
}

export function getStructureNameReference(structureId: string): TextReference {
  return { table: 'DT_MapObjectNameText_Common', key: `MAPOBJECT_NAME_${structureId}` };
}

export function getActiveSkillNameReference(skillId: string): TextReference {
  return { table: 'DT_SkillNameText_Common', key: `ACTION_SKILL_${skillId}` };
}

/** Reads the game's text tables as plain text: references resolved, markup removed. */
export class ExportTexts {
  constructor(private readonly gameExport: GameExport) {}

  /** Returns undefined if the row is missing or holds a placeholder. */
  findText(reference: TextReference, language: Language, depth = 0): string | undefined {
    const row = this.gameExport
      .getTableAtPath(getTextTablePath(reference.table, language))
      .findRow(reference.key);
    if (!row) {
      return undefined;
    }
    if (depth > MAX_REFERENCE_DEPTH) {
      throw new ExportError(
        row.location,
        `text references nest deeper than ${MAX_REFERENCE_DEPTH}`,
      );
    }
    const text = row
      .getStruct('TextData')
      .getString('LocalizedString')
      .replace(REFERENCE_TAG, (_match, tagName: string, id: string) =>
        this.resolveTag(row, tagName, id, language, depth + 1),
      )
      .replace(OTHER_TAG, '')
      .replace(/[ \t\r\n]+/g, ' ')
      .trim();
    return text === '' || PLACEHOLDER.test(text) ? undefined : text;
  }

  findTextWithFallback(
    reference: TextReference,
    language: Language,
    depth = 0,
  ): string | undefined {
    return (
      this.findText(reference, language, depth) ??
      this.findText(reference, FALLBACK_LANGUAGE, depth)
    );
  }

  hasEnglishText(reference: TextReference): boolean {
    return this.findText(reference, FALLBACK_LANGUAGE) !== undefined;
  }

  private resolveTag(
    row: ExportRow,
    tagName: string,
    id: string,
    language: Language,
    depth: number,
  ): string {
    const text = this.findTextWithFallback(this.getTagReference(row, tagName, id), language, depth);
    if (text === undefined) {
      throw new ExportError(row.location, `tag ${tagName} refers to "${id}", which has no text`);
    }
    return text;
  }

  private getTagReference(row: ExportRow, tagName: string, id: string): TextReference {
    switch (tagName.toLowerCase()) {
      case 'itemname':
        return getItemNameReference(this.gameExport.getTable('items').getRow(id, row));
      case 'mapobjectname':
        return getStructureNameReference(id);
      case 'charactername':
        return { table: 'DT_PalNameText_Common', key: `PAL_NAME_${id}` };
      case 'activeskillname':
        return getActiveSkillNameReference(id);
      default:
        return { table: 'DT_UI_Common_Text_Common', key: id };
    }
  }
}
