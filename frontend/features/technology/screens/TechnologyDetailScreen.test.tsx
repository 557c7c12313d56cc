import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it.each([
  ['its reward', 'Arrow', 'Arrow'],
  ['the boss that it requires', 'BreedFarm', 'Lily & Lyleen'],
  ['the technology that it requires', 'GrapplingGun2', 'Grappling Gun'],
  ['the technology that it leads to', 'GrapplingGun2', 'Giga Grappling Gun'],
])('links to %s', async (_subject, techId, expectedName) => {
  await renderApp(`technologies/${techId}`);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('shows the not-found state for an unknown id', async () => {
  await renderApp('technologies/Removed');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
