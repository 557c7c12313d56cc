import type { Language } from '@hatchlore/frontend/constants/languages';

export type ReferenceTag = { name: string; id: string };

const PLACEHOLDER =
  /^(-+|#N\/A|dummy_text|Tentative text|exText|[a-z]{2}([-_][a-z]{2,4})?[ _-]text)?$/i;
// Some translations put a space before the id, or lack the opening "<" or the closing "|".
const REFERENCE_TAG =
  /<?(itemName|itemDescription|mapObjectName|characterName|activeSkillName|uiCommon) id=\|\s*(\w+)[^<>]*>/gi;
/** An image such as `<img id=|Fire|/>`, a style such as `<Status_Up>`, or the end of a style. */
const PRESENTATION_TAG = /<([^<>]*\/|[a-z]+_\w+)>/gi;
const ARGUMENT = /\{(\w+)\}/g;
const STRAY_BRACKET = /[<>{}]/g;
const LINE_BREAK = /[ \t\r]*\n[ \t\r\n]*/g;

/** Languages that put no space between words. */
const UNSPACED_LANGUAGES: readonly Language[] = ['ja', 'zh-Hans', 'zh-Hant'];

export function isPlaceholder(plainText: string): boolean {
  return PLACEHOLDER.test(plainText);
}

export function replaceReferenceTags(
  markup: string,
  resolveTag: (tag: ReferenceTag) => string,
): string {
  return markup.replace(REFERENCE_TAG, (_match, name: string, id: string) =>
    resolveTag({ name, id }),
  );
}

export function replaceArguments(
  markup: string,
  resolveArgument: (name: string) => string,
): string {
  return markup.replace(ARGUMENT, (_match, name: string) => resolveArgument(name));
}

/** Removes everything but the text and single line breaks. The game writes `"` as `|`. */
export function stripMarkup(markup: string): string {
  return markup
    .replace(PRESENTATION_TAG, '')
    .replace(STRAY_BRACKET, '')
    .replace(/\|+/g, '"')
    .replace(LINE_BREAK, '\n')
    .replace(/[ \t\r]+/g, ' ')
    .trim();
}

/** Joins lines that the game has wrapped to the width of its own text boxes. */
export function unwrapLines(plainText: string, language: Language): string {
  return plainText.replaceAll('\n', UNSPACED_LANGUAGES.includes(language) ? '' : ' ');
}
