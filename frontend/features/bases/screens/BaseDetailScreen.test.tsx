import { act, screen } from '@testing-library/react-native';

import { createBasesState, createCatchProgress } from '../../../test/baseFixtures';
import { renderApp } from '../../../test/renderApp';
import { useProgressStore } from '../../progress/progressStore';
import { deleteBase, useBasesStore } from '../basesStore';

beforeEach(() => {
  useProgressStore.setState(createCatchProgress({ Carbunclo: 3, Kitsunebi: 2, Boar: 1 }));
  useBasesStore.setState(
    createBasesState({
      Isle: { Farm: { Carbunclo: 1 }, Mine: { Carbunclo: 2, Kitsunebi: 1, Boar: 1 } },
    }),
  );
});

it('warns of planting without watering', async () => {
  await renderApp('bases/Farm');

  expect(screen.getByText('Crops get planted, but nobody waters them.')).toBeOnTheScreen();
});

it('shows in the picker how many of a species are free', async () => {
  const { user } = await renderApp('bases/Farm');

  await user.press(screen.getByRole('button', { name: 'Add creature' }));

  expect(await screen.findByText('1 of 2 free')).toBeOnTheScreen();
});

it('refuses an add past the catch count with the count and the bases', async () => {
  const { user } = await renderApp('bases/Farm');

  await user.press(screen.getByRole('button', { name: 'Increase: Lifmunk' }));

  expect(screen.getByText(/caught 3 Lifmunk.*Farm ×1, Mine ×2/)).toBeOnTheScreen();
});

it('assigns a suggested creature', async () => {
  const { user } = await renderApp('bases/Farm');

  await user.press(screen.getByRole('button', { name: 'Add: Foxparks' }));

  expect(screen.getByRole('button', { name: 'Increase: Foxparks' })).toBeOnTheScreen();
});

it('does not suggest a creature that works at another base', async () => {
  await renderApp('bases/Farm');

  expect(screen.getByText(/Catch or free up a creature for:.*Mining/)).toBeOnTheScreen();
});

it('restores the last worker of a species with Undo', async () => {
  const { user } = await renderApp('bases/Farm');
  await user.press(screen.getByRole('button', { name: 'Decrease: Lifmunk' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('button', { name: 'Decrease: Lifmunk' })).toBeOnTheScreen();
});

it('renames the base', async () => {
  const { user } = await renderApp('bases/Farm');

  await user.press(screen.getByRole('button', { name: 'Rename base' }));
  await user.paste(screen.getByLabelText('Name'), 'Orchard');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('heading', { name: 'Orchard' })).toBeOnTheScreen();
});

it('returns to the list after deleting the base', async () => {
  const { user } = await renderApp('bases/Farm');

  await user.press(screen.getByRole('button', { name: 'Delete base' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('1 base')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown base', async () => {
  await renderApp('bases/unknown');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

it('removes the header buttons when the base no longer exists', async () => {
  await renderApp('bases/Farm');

  await act(async () => deleteBase('Farm'));

  expect(screen.queryByRole('button', { name: 'Rename base' })).not.toBeOnTheScreen();
});
