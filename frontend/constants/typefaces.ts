import type { Language } from './languages';

type Font = { fontFamily?: string; fontWeight: 'normal' | 'bold' };
export type Typeface = { regular: Font; bold: Font };

// Each weight is a family of its own. On Android, a bold `fontWeight` would select the system font.
export const NUNITO: Typeface = {
  regular: { fontFamily: 'Nunito_600SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'Nunito_800ExtraBold', fontWeight: 'normal' },
};

const SYSTEM_TYPEFACE: Typeface = {
  regular: { fontWeight: 'normal' },
  bold: { fontWeight: 'bold' },
};

/** Nunito lacks these scripts, and a fallback for single characters loses the weight. */
const SYSTEM_TYPEFACE_LANGUAGES: readonly Language[] = ['th', 'ja', 'ko', 'zh-Hans', 'zh-Hant'];

export function getTypeface(language: Language): Typeface {
  return SYSTEM_TYPEFACE_LANGUAGES.includes(language) ? SYSTEM_TYPEFACE : NUNITO;
}
