import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { setCatchCount } from '../../progress/progressStore';

it('invites the user to begin while nothing is done', async () => {
  await renderApp('tracker');

  expect(screen.getByText('Mark creatures as caught to begin')).toBeOnTheScreen();
});

it('shows the count for progress that still rounds to 0.0%', async () => {
  setCatchCount('SheepBall', 1);

  await renderApp('tracker');

  expect(screen.getByText('1 of 2,912')).toBeOnTheScreen();
  expect(screen.queryByText('Mark creatures as caught to begin')).not.toBeOnTheScreen();
});

it('raises a category when a missing record is ticked in place', async () => {
  const { user } = await renderApp('tracker');

  await user.press(screen.getByRole('radio', { name: /Bosses/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Beaten: Zoe & Grizzbolt' }));

  expect(screen.getByText('1 / 103')).toBeOnTheScreen();
});

it('returns a ticked record to the list on undo', async () => {
  const { user } = await renderApp('tracker');
  await user.press(screen.getByRole('checkbox', { name: 'Caught: Lamball' }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByRole('checkbox', { name: 'Caught: Lamball' })).not.toBeChecked();
});

it.each([
  ['name', 'anubis'],
  ['number', '139'],
])('finds a missing creature by its %s', async (_field, query) => {
  const { user } = await renderApp('tracker');

  await user.press(screen.getByRole('button', { name: 'Search what’s missing' }));
  await user.paste(screen.getByRole('searchbox'), query);

  expect(screen.getAllByRole('checkbox')).toEqual([
    screen.getByRole('checkbox', { name: 'Caught: Anubis' }),
  ]);
});

if (Platform.OS === 'android') {
  it('closes the search on the back button', async () => {
    const { user } = await renderApp('tracker');
    await user.press(screen.getByRole('button', { name: 'Search what’s missing' }));

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Mark creatures as caught to begin')).toBeOnTheScreen();
  });
}
