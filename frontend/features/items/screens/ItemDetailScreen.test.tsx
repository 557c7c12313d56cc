import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it.each([
  ['a workbench', 'Cake', 'Cooking Pot'],
  ['the technology that unlocks it', 'PalSphere', 'Lv. 2 · 1 point'],
  ['the schematic that unlocks it', 'AssaultRifle_Default5', 'Assault Rifle Schematic 4'],
  ['what a schematic unlocks', 'Blueprint_Wire_Fence', 'Wire Fence'],
  ['the skill that a fruit teaches', 'SkillCard_PowerShot', 'Power Shot'],
  ['the passive that an implant adds', 'PalPassiveSkillChange_Noukin', 'Musclehead'],
  ['the creature that wears a saddle', 'SkillUnlock_Boar', 'Rushoar'],
  ['the currency that merchants ask', 'Blueprint_Head003_1', 'Gold Coin'],
  ['the map for a resource', 'Coal', 'Show on map'],
])('links to %s', async (_subject, itemId, expectedName) => {
  await renderApp(`items/${itemId}`);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('shows the quantity and rate of a drop', async () => {
  await renderApp('items/Pal_crystal_S');

  expect(screen.getByRole('button', { name: 'Lunaris' })).toHaveTextContent(/×2–3.*100%/);
});

it('totals the raw materials for the stepper’s quantity', async () => {
  const { user } = await renderApp('items/Cake');

  await user.press(screen.getByRole('button', { name: 'Increase: Quantity' }));

  expect(screen.getByRole('button', { name: 'Wheat' })).toHaveTextContent(/×30/);
});

it('rounds a typed quantity up to whole batches', async () => {
  const { user } = await renderApp('items/Arrow');

  await user.paste(screen.getByLabelText('Quantity'), '25');

  expect(screen.getByText('Makes 30')).toBeOnTheScreen();
});

it('explains an invalid quantity', async () => {
  const { user } = await renderApp('items/Cake');

  await user.type(screen.getByLabelText('Quantity'), '.5', { skipBlur: true });

  expect(screen.getByText('Enter a whole number from 1 to 99,999.')).toBeOnTheScreen();
});

it('restores the last valid quantity when the field loses focus', async () => {
  const { user } = await renderApp('items/Cake');
  await user.press(screen.getByRole('radio', { name: '100' }));

  await user.paste(screen.getByLabelText('Quantity'), '0');

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('100');
});

it('switches to an alternative recipe', async () => {
  const { user } = await renderApp('items/CarbonFiber');

  await user.press(screen.getByRole('radio', { name: 'Charcoal' }));

  expect(screen.getByRole('button', { name: 'Wood' })).toHaveTextContent(/×10/);
});

it('switches to another rarity of the same item', async () => {
  const { user } = await renderApp('items/AssaultRifle_Default1');

  await user.press(screen.getByRole('radio', { name: 'Legendary' }));

  expect(screen.getByRole('button', { name: 'Assault Rifle Schematic 4' })).toBeOnTheScreen();
});

it('words the effects of equipment', async () => {
  await renderApp('items/Accessory_AT_1');

  expect(screen.getByText('+15%')).toBeOnTheScreen();
});

it('shows a weight with three decimals', async () => {
  await renderApp('items/Arrow');

  expect(screen.getByText('0.025')).toBeOnTheScreen();
});

it('says so when no source is known', async () => {
  await renderApp('items/PalEgg_Fire_01');

  expect(screen.getByText(/^No recipe, creature drop or merchant/)).toBeOnTheScreen();
});

it.each(['items/Removed', 'structures/Removed'])(
  'shows the not-found state for %s',
  async (path) => {
    await renderApp(path);

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  },
);
