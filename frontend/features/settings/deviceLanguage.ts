import { FALLBACK_LANGUAGE, type Language, LANGUAGES } from '../../constants/languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
/** Spain, its territories, Equatorial Guinea and the Philippines. */
const EUROPEAN_SPANISH_REGIONS = ['es', 'ea', 'ic', 'gq', 'ph'];

function matchLanguageTag(languageTag: string): Language | undefined {
  // The script, when present, precedes the region: zh-Hans-HK is simplified.
  const [languageCode, scriptOrRegion] = languageTag.toLowerCase().split('-');
  switch (languageCode) {
    case 'zh':
      return scriptOrRegion && TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion)
        ? 'zh-Hant'
        : 'zh-Hans';
    case 'es':
      return !scriptOrRegion || EUROPEAN_SPANISH_REGIONS.includes(scriptOrRegion) ? 'es' : 'es-MX';
    case 'pt':
      return 'pt-BR';
    default:
      return LANGUAGES.find((language) => language === languageCode);
  }
}

/** Picks the first supported language from the device's BCP 47 tags, in order of preference. */
export function resolveDeviceLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags.map(matchLanguageTag).find((language) => language !== undefined) ??
    FALLBACK_LANGUAGE
  );
}
