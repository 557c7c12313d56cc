import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

it('shows the power and cooldown of a skill that matches the search', async () => {
  const { user } = await renderApp('skills');

  await user.paste(screen.getByRole('searchbox', { name: 'Name or effect' }), 'acid rain');

  expect(await screen.findByText('Power 120 · Cooldown 8 s')).toBeOnTheScreen();
  expect(screen.queryByText('Abnormal')).not.toBeOnTheScreen();
});

it('filters by kind', async () => {
  const { user } = await renderApp('skills');

  await user.press(screen.getByRole('tab', { name: 'Partner' }));

  expect(await screen.findByText('Aegis Shield')).toBeOnTheScreen();
  expect(screen.queryByText('Abnormal')).not.toBeOnTheScreen();
});

it('filters by element', async () => {
  const { user } = await renderApp('skills');

  await user.press(screen.getByRole('button', { name: 'Element' }));
  await user.press(screen.getByRole('checkbox', { name: 'Water' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Acid Rain')).toBeOnTheScreen();
  expect(screen.queryByText('Absolute Frost')).not.toBeOnTheScreen();
});

it('restores the list from the no-results state', async () => {
  const { user } = await renderApp('skills');
  await user.paste(screen.getByRole('searchbox', { name: 'Name or effect' }), 'no such skill');

  await user.press(screen.getByRole('button', { name: 'Show everything' }));

  expect(await screen.findByText('Abnormal')).toBeOnTheScreen();
});
