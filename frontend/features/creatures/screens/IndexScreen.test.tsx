import { screen } from '@testing-library/react-native';

import * as species from '../../../data/species';
import { renderApp } from '../../../test/renderApp';
import { setCatchCount } from '../../progress/progressStore';
import { setIndexSort, updateIndexFilters } from '../indexStore';

it('narrows the grid to the creatures that match the search', async () => {
  const { user } = await renderApp();

  await user.paste(screen.getByRole('searchbox'), 'anubis');

  expect(await screen.findByText('Anubis')).toBeOnTheScreen();
  expect(screen.queryByText('Lamball')).not.toBeOnTheScreen();
});

it('restores the grid from the no-results state', async () => {
  const { user } = await renderApp();
  await user.paste(screen.getByRole('searchbox'), 'no such creature');

  await user.press(screen.getByRole('button', { name: 'Show everything' }));

  expect(await screen.findByText('Lamball')).toBeOnTheScreen();
});

it('filters by the element chosen in the sheet', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Element' }));
  await user.press(screen.getByRole('checkbox', { name: 'Fire' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Foxparks')).toBeOnTheScreen();
  expect(screen.queryByText('Lamball')).not.toBeOnTheScreen();
});

it('counts a creature that is marked caught from the grid', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('checkbox', { name: 'Caught: Lamball' }));

  expect(screen.getByText('1 of 301 caught')).toBeOnTheScreen();
});

it('re-renders only the tile that was toggled', async () => {
  const { user } = await renderApp();
  // Each tile formats its number once per render.
  const formatNumberSpy = jest.spyOn(species, 'formatCreatureNumber');

  await user.press(screen.getByRole('checkbox', { name: 'Caught: Lamball' }));

  expect(formatNumberSpy.mock.calls.map(([creature]) => creature.id)).toEqual(['SheepBall']);
});

it('hides caught creatures when "Not caught" is on', async () => {
  setCatchCount('SheepBall', 1);
  const { user } = await renderApp();

  await user.press(screen.getByRole('checkbox', { name: 'Not caught' }));

  expect(screen.queryByText('Lamball')).not.toBeOnTheScreen();
});

it('omits creatures without the work type that it is sorted by', async () => {
  const { user } = await renderApp();
  await user.paste(screen.getByRole('searchbox'), 'fuack');

  await user.press(screen.getByRole('button', { name: 'Sort by' }));
  await user.press(screen.getByRole('radio', { name: 'Kindling' }));

  expect(screen.getByText('Fuack Ignis')).toBeOnTheScreen();
  expect(screen.queryByText('Fuack')).not.toBeOnTheScreen();
});

it('lists every creature again when another sort replaces a work sort', async () => {
  setIndexSort({ kind: 'work', workType: 'EmitFlame' });
  const { user } = await renderApp();

  await user.press(screen.getByRole('button', { name: 'Sort by' }));
  await user.press(screen.getByRole('radio', { name: 'Number' }));

  expect(screen.getByText('Lamball')).toBeOnTheScreen();
});

it('shows the level of a filtered work type on the tiles', async () => {
  updateIndexFilters({ workTypes: ['Transport'], forms: ['base'] });
  const { user } = await renderApp();

  await user.paste(screen.getByRole('searchbox'), 'anubis');

  expect(screen.getByLabelText('Transporting · 4')).toBeOnTheScreen();
});
