import type { ElementType, WorkType } from '../constants/game';
import { FALLBACK_LANGUAGE, type Language } from '../constants/languages';
import type { PackSource } from './packSource';

export type NamedRecord = { nameKey: string };

/** The game's own texts in one language, each falling back to English. */
export type GameTexts = {
  language: Language;
  getName: (record: NamedRecord) => string;
  getEnglishName: (record: NamedRecord) => string;
  /** Returns undefined unless the pack was built with media. */
  findDescription: (record: { descKey?: string }) => string | undefined;
  getElementName: (element: ElementType) => string;
  getWorkName: (workType: WorkType) => string;
};

export function getElementNameKey(element: ElementType): string {
  return `element.${element}`;
}

export function getWorkNameKey(workType: WorkType): string {
  return `work.${workType}`;
}

export function createGameTexts(pack: PackSource, language: Language): GameTexts {
  const textTable = pack.getTextTable(language);
  const englishTextTable = pack.getTextTable(FALLBACK_LANGUAGE);
  // Pack validation guarantees an English text for every key, so the key itself never shows.
  const getEnglishText = (key: string): string => englishTextTable[key] ?? key;
  const getText = (key: string): string => textTable[key] ?? getEnglishText(key);

  return {
    language,
    getName: (record) => getText(record.nameKey),
    getEnglishName: (record) => getEnglishText(record.nameKey),
    findDescription: (record) => (record.descKey ? getText(record.descKey) : undefined),
    getElementName: (element) => getText(getElementNameKey(element)),
    getWorkName: (workType) => getText(getWorkNameKey(workType)),
  };
}
