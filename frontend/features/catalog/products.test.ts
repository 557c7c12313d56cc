import { bundledPack } from '../../data/bundledPack';
import {
  findProductsByIngredient,
  findProductsBySchematic,
  findProductsByWorkbench,
} from './products';

it('lists a structure that uses an ingredient, with the quantity', () => {
  const products = findProductsByIngredient(bundledPack, 'Wood');

  expect(products.find(({ record }) => record.id === 'WorkBench')?.ingredientQty).toBe(2);
});

it('lists an item once when two of its recipes use the ingredient', () => {
  const products = findProductsByIngredient(bundledPack, 'FireOrgan');

  expect(products.filter(({ record }) => record.id === 'CarbonFiber')).toHaveLength(1);
});

it.each([
  ['Blueprint_AssaultRifle_Default5', 'AssaultRifle_Default5'],
  ['Blueprint_Wire_Fence', 'Wire_Fence'],
])('finds that %s unlocks %s', (schematicItemId, expectedId) => {
  expect(findProductsBySchematic(bundledPack, schematicItemId)).toMatchObject([
    { record: { id: expectedId } },
  ]);
});

it('lists what a workbench crafts', () => {
  expect(findProductsByWorkbench(bundledPack, 'FlourMill')).toMatchObject([
    { record: { id: 'Flour' } },
  ]);
});
