import type { Language } from '../constants/languages';
import { bundledPack } from '../data/bundledPack';
import { createGameTexts } from '../data/gameTexts';
import type { WordingContext } from '../features/skills/effectText';
import { createI18n } from '../locales/i18n';

export function createWordingContext(language: Language = 'en'): WordingContext {
  return {
    pack: bundledPack,
    texts: createGameTexts(bundledPack, language),
    t: createI18n(language).t,
  };
}
