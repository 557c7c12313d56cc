import { screen } from '@testing-library/react-native';
import { pickBy } from 'es-toolkit';

import { renderApp } from '../../../test/renderApp';
import { setDone, useProgressStore } from '../../progress/progressStore';
import { setPlayerLevel } from '../playerLevelStore';

function listUnlockedIds() {
  return Object.keys(pickBy(useProgressStore.getState().tech, ({ done }) => done));
}

it('shows the points of each type that the chosen level needs', async () => {
  const { user } = await renderApp('technologies');

  await user.press(screen.getByRole('button', { name: /^Your level/ }));
  await user.press(screen.getByRole('radio', { name: '10' }));

  expect(screen.getByRole('status')).toHaveTextContent(/92 points.*1 ancient point$/);
});

it('subtracts the cost of a technology that is ticked', async () => {
  const { user } = await renderApp('technologies');

  await user.press(screen.getByRole('checkbox', { name: 'Unlocked: Stone Axe' }));

  expect(screen.getByRole('status')).toHaveTextContent(/4 points/);
});

it('unlocks every technology up to the current level', async () => {
  setPlayerLevel(2);
  const { user } = await renderApp('technologies');

  await user.press(screen.getByRole('button', { name: 'Unlock all up to Lv. 2' }));

  expect(listUnlockedIds()).toHaveLength(12);
});

it('keeps earlier unlocks when "Unlock all" is undone', async () => {
  setDone('tech', ['Workbench', 'BreedFarm'], true);
  const { user } = await renderApp('technologies');
  await user.press(screen.getByRole('button', { name: 'Unlock all up to Lv. 1' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(listUnlockedIds()).toEqual(['Workbench', 'BreedFarm']);
});

it('lists the rewards of a set in its row', async () => {
  const { user } = await renderApp('technologies');

  await user.paste(screen.getByRole('searchbox'), 'wooden stairs');

  expect(await screen.findByText(/^Wooden Foundation · Wooden Wall/)).toBeOnTheScreen();
});

it('starts the list at the player level on request', async () => {
  setPlayerLevel(50);
  const { user } = await renderApp('technologies');

  await user.press(screen.getByRole('checkbox', { name: 'From Lv. 50' }));

  expect(await screen.findByRole('heading', { name: 'Level 50' })).toBeOnTheScreen();
});
