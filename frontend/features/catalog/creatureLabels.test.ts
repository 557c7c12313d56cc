import { bundledPack } from '../../data/bundledPack';
import { getRecord } from '../../data/records';
import { createI18n } from '../../locales/i18n';
import { getFormLabel } from './creatureLabels';

const { t } = createI18n('en');

it.each([
  ['PlantSlime', 'Base form'],
  ['PlantSlime_Flower', 'Variant · Special look'],
  ['BOSS_PlantSlime', 'Boss form'],
  ['BOSS_PlantSlime_Flower', 'Boss form · Special look'],
  ['GYM_ElecPanda_2', 'Boss form · Hard mode'],
])('labels %s as "%s"', (creatureId, expectedLabel) => {
  const creature = getRecord(bundledPack, 'creatures', creatureId);

  expect(getFormLabel(t, bundledPack, creature)).toBe(expectedLabel);
});
