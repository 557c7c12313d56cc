import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { setCatchCount } from '../../progress/progressStore';

it('lists the missing child of two caught species', async () => {
  setCatchCount('SheepBall', 1);
  setCatchCount('ChickenPal', 1);

  await renderApp('breed-now');

  expect(screen.getByText('Teafant')).toBeOnTheScreen();
});

it('offers a chain when no pair gives a new species', async () => {
  setCatchCount('SheepBall', 1);

  await renderApp('breed-now');

  expect(screen.getByRole('button', { name: 'Plan a chain' })).toBeOnTheScreen();
});
