import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it('offers the 17 languages and the device default', async () => {
  const { user } = await renderApp('settings');

  await user.press(screen.getByRole('button', { name: /Language/ }));

  expect(screen.getAllByRole('radio')).toHaveLength(18);
});

it('applies the dark theme at once', async () => {
  const { user } = await renderApp('settings');

  await user.press(screen.getByRole('tab', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#FBF4E2' });
});

it('opens the fan-made notice', async () => {
  const { user } = await renderApp('settings');

  await user.press(screen.getByRole('button', { name: /About Hatchlore/ }));

  expect(await screen.findByText(/unofficial companion/)).toBeOnTheScreen();
});
