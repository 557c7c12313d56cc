import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createBasesState, getQuantitiesByName } from '../../../test/baseFixtures';
import { renderApp } from '../../../test/renderApp';
import { useBasesStore } from '../../bases/basesStore';
import { saveTeam, useTeamsStore } from '../../boss-team/teamsStore';
import { setCatchCount } from '../../progress/progressStore';

async function decreaseAnubisCount(initialCount: number) {
  setCatchCount('Anubis', initialCount);
  useBasesStore.setState(createBasesState({ Isle: { Mine: { Anubis: 2 } } }));
  saveTeam('tower:GrassBoss', ['Anubis', 'Anubis']);
  const { user } = await renderApp('creatures/Anubis');
  await user.press(screen.getByRole('button', { name: 'Decrease: Catch count' }));
  return user;
}

it('lowers a count without a dialog while it covers every base and team', async () => {
  await decreaseAnubisCount(3);

  expect(screen.getByLabelText('Catch count')).toHaveTextContent(/2/);
});

it('names the bases and teams that would lose a creature', async () => {
  await decreaseAnubisCount(2);

  expect(screen.getByText(/Bases: Mine\s+Boss teams: Zoe & Grizzbolt/)).toBeOnTheScreen();
});

it('releases the excess after confirmation', async () => {
  const user = await decreaseAnubisCount(2);

  await user.press(screen.getByRole('button', { name: 'Lower count' }));

  expect(screen.getByLabelText('Catch count')).toHaveTextContent(/1/);
  expect(getQuantitiesByName(useBasesStore.getState())).toEqual({ Isle: { Mine: { Anubis: 1 } } });
  expect(useTeamsStore.getState().teams).toMatchObject([{ creatureIds: ['Anubis'] }]);
});

it('keeps the count when the dialog is cancelled', async () => {
  const user = await decreaseAnubisCount(2);

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByLabelText('Catch count')).toHaveTextContent(/2/);
});

it('reports a failed write and keeps the count', async () => {
  const user = await decreaseAnubisCount(2);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await user.press(screen.getByRole('button', { name: 'Lower count' }));

  expect(await screen.findByText('Your latest change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Catch count')).toHaveTextContent(/2/);
});

it('restores the count of an unchecked species with Undo', async () => {
  setCatchCount('Anubis', 37);
  const { user } = await renderApp('creatures/Anubis');
  await user.press(screen.getByRole('checkbox', { name: 'Caught: Anubis' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(screen.getByLabelText('Catch count')).toHaveTextContent(/37/);
});
