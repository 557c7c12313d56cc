import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { setDone } from '../../progress/progressStore';

it('opens a section from its tile', async () => {
  const { user } = await renderApp('more');

  await user.press(screen.getByRole('button', { name: /^Tech tree/ }));

  expect(await screen.findByText('Still needed at this level')).toBeOnTheScreen();
});

it('shows progress on a tile', async () => {
  setDone('item', ['Wood', 'Stone'], true);

  await renderApp('more');

  expect(screen.getByRole('button', { name: /^Items/ })).toHaveTextContent(/2 \/ 1,905/);
});

it('narrows the results to one kind', async () => {
  const { user } = await renderApp('more');
  await user.paste(screen.getByRole('searchbox'), 'anubis');

  await user.press(await screen.findByRole('radio', { name: 'Bosses · 1' }));

  expect(screen.getAllByRole('button', { name: /Anubis/ })).toHaveLength(1);
});

it('shows every kind again when the chosen kind has no match', async () => {
  const { user } = await renderApp('more');
  await user.paste(screen.getByRole('searchbox'), 'anubis');
  await user.press(await screen.findByRole('radio', { name: 'Bosses · 1' }));

  await user.paste(screen.getByRole('searchbox'), 'pancake');

  expect(await screen.findByText('Pancake')).toBeOnTheScreen();
});

it('says what to search for when nothing matches', async () => {
  const { user } = await renderApp('more');

  await user.paste(screen.getByRole('searchbox'), 'no such name');

  expect(await screen.findByText(/^Try the name of a creature/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns from the results to the hub on the back button', async () => {
    const { user } = await renderApp('more');
    await user.paste(screen.getByRole('searchbox'), 'anubis');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByRole('button', { name: /^Tech tree/ })).toBeOnTheScreen();
  });
}
