import { fireEventAsync, screen, type userEvent } from '@testing-library/react-native';

import { SESSION_KEY } from '../features/account/sessionStore';
import type { Services } from '../services/services';
import { TEST_SESSION, VALID_CODE } from './fakeBackend';
import { createFakeSecureStorage } from './fakeServices';
import { renderApp } from './renderApp';

type User = ReturnType<typeof userEvent.setup>;

/** Launches the app with `TEST_SESSION` in secure storage. */
export function renderSignedInApp(path: string, serviceOverrides?: Partial<Services>) {
  const secureValues = new Map([[SESSION_KEY, JSON.stringify(TEST_SESSION)]]);
  const secureStorage = createFakeSecureStorage(secureValues);
  return renderApp(path, { secureStorage, ...serviceOverrides });
}

export async function submitEmail(user: User, email = TEST_SESSION.email) {
  await user.paste(screen.getByLabelText('Email address'), email);
  await user.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function submitEmailAndCode(user: User, code = VALID_CODE) {
  await submitEmail(user);
  // The field submits itself and unmounts, so `user.paste` could not blur it afterwards.
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}
