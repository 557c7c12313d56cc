import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { setCatchCount } from '../../progress/progressStore';

it('lists the missing child of two caught species', async () => {
  setCatchCount('SheepBall', 1);
  setCatchCount('ChickenPal', 1);

  await renderApp('breed-now');

  expect(screen.getByText('Teafant')).toBeOnTheScreen();
});

it('lists as many pairs as the link of a child counts', async () => {
  ['SheepBall', 'ChickenPal', 'CuteFox'].forEach((speciesId) => setCatchCount(speciesId, 1));
  const { user } = await renderApp('breed-now');

  await user.press(screen.getByRole('button', { name: '2 pairs' }));

  expect(within(screen.getByLabelText('Breed Teafant')).getAllByText('Caught')).toHaveLength(4);
});

it('offers a chain when no pair gives a new species', async () => {
  setCatchCount('SheepBall', 1);

  await renderApp('breed-now');

  expect(screen.getByRole('button', { name: 'Plan a chain' })).toBeOnTheScreen();
});
