import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { setDone } from '../../progress/progressStore';

it('counts an item that is marked collected', async () => {
  const { user } = await renderApp('items');

  await user.press(screen.getByRole('checkbox', { name: 'Collected: Gold Coin' }));

  expect(screen.getByText('1 of 1,905 collected')).toBeOnTheScreen();
});

it.each([
  ['Category', 'Glider', '0 of 5 collected'],
  ['Rarity', 'Uncommon', '0 of 328 collected'],
])('filters by %s', async (filterName, optionName, expectedSummary) => {
  const { user } = await renderApp('items');

  await user.press(screen.getByRole('button', { name: filterName }));
  await user.press(screen.getByRole('checkbox', { name: optionName }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

it('hides collected items when "Not collected" is on', async () => {
  setDone('item', ['Money'], true);
  const { user } = await renderApp('items');

  await user.press(screen.getByRole('checkbox', { name: 'Not collected' }));

  expect(screen.queryByText('Gold Coin')).not.toBeOnTheScreen();
});

it('still counts the collected items that "Not collected" hides', async () => {
  setDone('item', ['Money'], true);
  const { user } = await renderApp('items');

  await user.press(screen.getByRole('checkbox', { name: 'Not collected' }));

  expect(screen.getByText('1 of 1,905 collected')).toBeOnTheScreen();
});

it('restores the list from the no-results state', async () => {
  const { user } = await renderApp('items');
  await user.paste(screen.getByRole('searchbox'), 'no such item');

  await user.press(screen.getByRole('button', { name: 'Show everything' }));

  expect(await screen.findByText('Gold Coin')).toBeOnTheScreen();
});
