import { flattenObject, uniq } from 'es-toolkit';

import { type Language, LANGUAGES } from '../constants/languages';
import { createI18n } from './i18n';
import { MESSAGE_LOADERS } from './messages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function readMessages(language: Language): Record<string, string> {
  return flattenObject(Object(MESSAGE_LOADERS[language]()));
}

function listPlaceholders(message = '') {
  return uniq(message.match(/{{.+?}}/g) ?? []).sort();
}

const englishMessages = readMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  it('has exactly the English keys, in its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(messages).sort()).toEqual(uniq(expectedKeys).sort());
  });

  it('has the placeholders of the English messages', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) => {
      const englishMessage = englishMessages[key.replace(PLURAL_SUFFIX, '_other')];
      return listPlaceholders(messages[key]).join() !== listPlaceholders(englishMessage).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

it.each([
  [1, '1 пара'],
  [3, '3 пары'],
  [11, '11 пар'],
])('selects the Russian plural form for %d', (count, expectedText) => {
  expect(createI18n('ru').t('breeding.pairCount', { count })).toBe(expectedText);
});

it('formats numbers for the language', () => {
  expect(createI18n('de').t('tracker.fraction', { done: 412, total: 1905 })).toBe('412 / 1.905');
});

it('keeps template syntax in a user’s text as text', () => {
  const name = '<b>{{name}}</b> $t(common.cancel)';

  expect(createI18n('en').t('servers.kick.done', { name })).toBe(`Kicked ${name}`);
});
