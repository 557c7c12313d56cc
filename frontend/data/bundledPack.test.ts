import { LANGUAGES } from '../constants/languages';
import { bundledPack } from './bundledPack';
import { assertReferencesResolve } from './packReferences';
import { packSchema, packTablesSchema } from './schema/pack';

function readBundledPack() {
  const tableNames = packTablesSchema.keyof().options;
  return packSchema.parse({
    tables: Object.fromEntries(tableNames.map((name) => [name, bundledPack.getTable(name)])),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, bundledPack.getTextTable(language)]),
    ),
  });
}

it('matches the schema and has no broken reference', () => {
  expect(() => assertReferencesResolve(readBundledPack())).not.toThrow();
});

it.each(LANGUAGES)('has no markup or template argument in a %s name', (language) => {
  const names = Object.values(bundledPack.getTextTable(language));

  expect(names.filter((name) => /[<>{}|\r\n]/.test(name))).toEqual([]);
});

it('is rejected once a referenced record is removed', () => {
  const pack = readBundledPack();
  pack.tables.items = pack.tables.items.filter((item) => item.id !== 'Wool');

  expect(() => assertReferencesResolve(pack)).toThrow(
    'creature "SheepBall" refers to "Wool", which is not in items',
  );
});

it('is rejected once an id is duplicated', () => {
  const pack = readBundledPack();
  pack.tables.creatures.push(...pack.tables.creatures);

  expect(() => assertReferencesResolve(pack)).toThrow(
    'table "creatures" has two records with id "SheepBall"',
  );
});
