import { resolveDeviceLanguage } from './deviceLanguage';

it.each([
  ['de-AT', 'de'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-US', 'zh-Hant'],
  ['es', 'es'],
  ['es-ES', 'es'],
  ['es-419', 'es-MX'],
  ['es-AR', 'es-MX'],
  ['pt-PT', 'pt-BR'],
  ['sv-SE', 'en'],
])('maps %s to %s', (languageTag, expectedLanguage) => {
  expect(resolveDeviceLanguage([languageTag])).toBe(expectedLanguage);
});

it('takes the first supported language of the preference list', () => {
  expect(resolveDeviceLanguage(['ca-ES', 'fr-FR', 'en-US'])).toBe('fr');
});
