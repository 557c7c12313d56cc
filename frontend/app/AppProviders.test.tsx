import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, type AppStateStatus } from 'react-native';

import { createFakeBackend } from '../test/fakeBackend';
import { renderApp } from '../test/renderApp';
import { renderSignedInApp } from '../test/signInHelpers';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(status)));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  focusManager.setFocused(undefined);
});

it.each([
  ['Dark', 'dark', '#1F1A14'],
  ['System', 'unspecified', '#FFFEF5'],
])('applies the %s theme to native views', async (name, expectedScheme, expectedColor) => {
  const colorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
  const { user } = await renderApp('settings');

  await user.press(screen.getByRole('tab', { name }));

  expect(colorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(expectedColor);
});

it('closes the event socket in the background', async () => {
  const unsubscribe = jest.fn();
  const backend = createFakeBackend({ subscribeToEvents: () => unsubscribe });
  await renderSignedInApp('settings', { backend });

  await changeAppState('background');

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it('fetches the entitlement on return to the foreground', async () => {
  const { services } = await renderSignedInApp('settings');
  await changeAppState('background');
  const entitlementSpy = jest.spyOn(services.backend, 'getEntitlement');

  await changeAppState('active');

  expect(entitlementSpy).toHaveBeenCalledTimes(1);
});
