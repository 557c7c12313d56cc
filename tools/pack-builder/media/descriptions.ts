import type { Language } from '@hatchlore/frontend/constants/languages';

import type { BuildContext } from '../buildContext';
import { ExportError } from '../export/ExportError';
import { type ExportTexts, getTextTablePath, type TextReference } from '../text/ExportTexts';
import { replaceArguments, stripMarkup, unwrapLines } from '../text/markup';
import type { DescriptionSource } from './descriptionSources';

function renderDescription(
  texts: ExportTexts,
  source: DescriptionSource,
  reference: TextReference,
  language: Language,
): string | undefined {
  const markup = texts.findMarkup(reference, language);
  if (markup === undefined) {
    return undefined;
  }
  const filledMarkup = replaceArguments(markup, (name) => {
    const value = source.resolveArgument?.(name, language);
    if (value === undefined) {
      const location = `${getTextTablePath(reference.table, language)}, row ${reference.key}`;
      throw new ExportError(location, `argument {${name}} has no value`);
    }
    return value;
  });
  const plainText = stripMarkup(filledMarkup);
  return source.keepsLineBreaks ? plainText : unwrapLines(plainText, language);
}

/** Adds a description under `descKey` and returns that key, or undefined if the game has none. */
export function addDescription(
  { texts, locales }: BuildContext,
  descKey: string,
  source: DescriptionSource,
): string | undefined {
  const reference = source.candidates.find((candidate) => texts.hasEnglishText(candidate));
  if (!reference) {
    return undefined;
  }
  return locales.addComputedText(descKey, (language) =>
    renderDescription(texts, source, reference, language),
  );
}
