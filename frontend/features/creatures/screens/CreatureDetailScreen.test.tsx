import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { setCatchCount, useProgressStore } from '../../progress/progressStore';

it('shows the base stats', async () => {
  await renderApp('creatures/Anubis');

  expect(screen.getByRole('progressbar', { name: 'Attack' })).toHaveAccessibilityValue({
    now: 130,
  });
});

it('shows a drop with its quantity and rate', async () => {
  await renderApp('creatures/Anubis');

  expect(screen.getByRole('button', { name: /Bone/ })).toHaveTextContent(/×3–5.*100%/);
});

it('shows the element weakness', async () => {
  await renderApp('creatures/Anubis');

  expect(screen.getByText('Grass ×1.5')).toBeOnTheScreen();
});

it('marks the creature caught when its count rises above 0', async () => {
  const { user } = await renderApp('creatures/Anubis');

  await user.press(screen.getByRole('button', { name: 'Increase: Catch count' }));

  expect(screen.getByRole('checkbox', { name: 'Caught: Anubis' })).toBeChecked();
});

it('sets the count to 0 when the creature is unchecked', async () => {
  setCatchCount('Anubis', 3);
  const { user } = await renderApp('creatures/Anubis');

  await user.press(screen.getByRole('checkbox', { name: 'Caught: Anubis' }));

  expect(useProgressStore.getState().creature.Anubis).toMatchObject({ done: false, count: 0 });
});

it('records a beaten boss form under its encounter id', async () => {
  const { user } = await renderApp('creatures/GYM_ElecPanda');

  await user.press(screen.getByRole('checkbox', { name: 'Beaten: Zoe & Grizzbolt' }));

  expect(useProgressStore.getState().boss['tower:GrassBoss']).toMatchObject({ done: true });
});

it.each([
  ['GYM_ElecPanda', 'Tower boss · Lv. 10'],
  ['GYM_ElecPanda_2', 'Tower boss · Lv. 72'],
])('gives the level at which %s is fought', async (creatureId, expectedSummary) => {
  await renderApp(`creatures/${creatureId}`);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

it('has no catch stepper for a boss form', async () => {
  await renderApp('creatures/GYM_ElecPanda');

  expect(screen.queryByRole('button', { name: 'Increase: Catch count' })).not.toBeOnTheScreen();
});

it('links to the other forms', async () => {
  const { user } = await renderApp('creatures/BluePlatypus');

  await user.press(screen.getByRole('button', { name: /Variant/ }));

  expect(await screen.findByRole('heading', { name: 'Fuack Ignis' })).toBeOnTheScreen();
});

it('explains a link to an unknown creature', async () => {
  await renderApp('creatures/Unknown');

  expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});
