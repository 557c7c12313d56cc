import {
  FALLBACK_LANGUAGE,
  type Language,
  LANGUAGES,
} from '@hatchlore/frontend/constants/languages';
import type { TextTable } from '@hatchlore/frontend/data/schema/pack';

import { ExportError } from '../export/ExportError';
import type { ExportTexts, TextReference } from './ExportTexts';

type TextResolver = (language: Language) => string | undefined;

/** Collects the texts that the pack's records refer to. */
export class LocaleBuilder {
  private readonly resolversByKey = new Map<string, TextResolver>();

  constructor(private readonly texts: ExportTexts) {}

  /** Adds the game text `reference` under `packKey`, and returns `packKey`. */
  addText(packKey: string, reference: TextReference, referrerLocation: string): string {
    if (!this.texts.hasEnglishText(reference)) {
      throw new ExportError(
        referrerLocation,
        `${reference.table} has no English text for "${reference.key}"`,
      );
    }
    return this.addComputedText(packKey, (language) => this.texts.findText(reference, language));
  }

  addComputedText(packKey: string, resolveText: TextResolver): string {
    this.resolversByKey.set(packKey, resolveText);
    return packKey;
  }

  buildLocales(): Record<string, TextTable> {
    return Object.fromEntries(
      LANGUAGES.map((language) => [language, this.buildTextTable(language)]),
    );
  }

  private buildTextTable(language: Language): TextTable {
    const textTable: TextTable = {};
    for (const [packKey, resolveText] of this.resolversByKey) {
      const text = resolveText(language);
      // The app falls back to English, so an identical translation only adds size.
      const isRedundant = language !== FALLBACK_LANGUAGE && text === resolveText(FALLBACK_LANGUAGE);
      if (text !== undefined && !isRedundant) {
        textTable[packKey] = text;
      }
    }
    return textTable;
  }
}
