import { FALLBACK_LANGUAGE, type Language } from '@hatchlore/frontend/constants/languages';

import { ExportError } from '../export/ExportError';
import type { ExportRow } from '../export/ExportRow';
import type { GameExport } from '../export/GameExport';
import {
  isPlaceholder,
  type ReferenceTag,
  replaceReferenceTags,
  stripMarkup,
  unwrapLines,
} from './markup';

/** A row of a text table, such as `{ table: 'DT_PalNameText_Common', key: 'PAL_NAME_Alpaca' }`. */
export type TextReference = { table: string; key: string };

export const ITEM_DESCRIPTION_TABLE = 'DT_ItemDescriptionText_Common';

const MAX_REFERENCE_DEPTH = 8;

/** Creature ids that the game's own tags misspell. */
const CORRECTED_CREATURE_IDS: Record<string, string> = {
  Mothmon: 'Mothman',
  ScorpionMan_Erectric: 'ScorpionMan_Electric',
};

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

/** Reads the game's text tables. A missing row and a placeholder both read as undefined. */
export class ExportTexts {
  constructor(private readonly gameExport: GameExport) {}

  /** Returns the text with its references resolved, and with its styles and arguments intact. */
  findMarkup(reference: TextReference, language: Language): string | undefined {
    return this.resolveMarkup(reference, language, 0);
  }

  /** Returns the text as one line without markup. */
  findText(reference: TextReference, language: Language): string | undefined {
    const markup = this.findMarkup(reference, language);
    return markup === undefined ? undefined : unwrapLines(stripMarkup(markup), language);
  }

  findTextWithFallback(reference: TextReference, language: Language): string | undefined {
    return this.findText(reference, language) ?? this.findText(reference, FALLBACK_LANGUAGE);
  }

  hasEnglishText(reference: TextReference): boolean {
    return this.findMarkup(reference, FALLBACK_LANGUAGE) !== undefined;
  }

  private resolveMarkup(
    { table, key }: TextReference,
    language: Language,
    depth: number,
  ): string | undefined {
    const row = this.gameExport.getTableAtPath(getTextTablePath(table, language)).findRow(key);
    if (!row) {
      return undefined;
    }
    if (depth > MAX_REFERENCE_DEPTH) {
      throw new ExportError(
        row.location,
        `text references nest deeper than ${MAX_REFERENCE_DEPTH}`,
      );
    }
    const markup = replaceReferenceTags(
      row.getStruct('TextData').getString('LocalizedString'),
      (tag) => this.resolveTag(row, tag, language, depth + 1),
    );
    return isPlaceholder(stripMarkup(markup)) ? undefined : markup;
  }

  private resolveTag(row: ExportRow, tag: ReferenceTag, language: Language, depth: number): string {
    const reference = this.getTagReference(row, tag);
    const markup =
      this.resolveMarkup(reference, language, depth) ??
      this.resolveMarkup(reference, FALLBACK_LANGUAGE, depth);
    if (markup === undefined) {
      throw new ExportError(
        row.location,
        `tag ${tag.name} refers to "${tag.id}", which has no text`,
      );
    }
    return markup.trim();
  }

  private getTagReference(row: ExportRow, { name, id }: ReferenceTag): TextReference {
    switch (name.toLowerCase()) {
      case 'itemname':
        return getItemNameReference(this.gameExport.getTable('items').getRow(id, row));
      case 'itemdescription':
        return { table: ITEM_DESCRIPTION_TABLE, key: id };
      case 'mapobjectname':
        return getStructureNameReference(id);
      case 'charactername':
        return {
          table: 'DT_PalNameText_Common',
          key: `PAL_NAME_${CORRECTED_CREATURE_IDS[id] ?? id}`,
        };
      case 'activeskillname':
        return getActiveSkillNameReference(id);
      default:
        return { table: 'DT_UI_Common_Text_Common', key: id };
    }
  }
}
