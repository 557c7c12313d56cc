import { screen, waitFor } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { renderApp } from '../test/renderApp';

async function openSearchSheet() {
  const { user } = await renderApp('map');
  await user.press(screen.getByRole('button', { name: /boss or resource/ }));
}

it('uses the native autoFocus on iOS only', async () => {
  await openSearchSheet();

  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', Platform.OS === 'ios');
});

if (Platform.OS === 'android') {
  it('takes focus after its sheet has opened', async () => {
    const focusSpy = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await openSearchSheet();

    await waitFor(() => expect(focusSpy).toHaveBeenCalledTimes(1));
  });
}
