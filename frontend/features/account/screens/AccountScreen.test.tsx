import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakeBackend, createRefusal, failWithoutReply } from '../../../test/fakeBackend';
import { createFakeNetwork, createFakeSecureStorage } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp, submitEmail, submitEmailAndCode } from '../../../test/signInHelpers';

describe('the email step', () => {
  it('requests a code for the address without spaces or capitals', async () => {
    const requestCode = jest.fn();
    const { user } = await renderApp('account', { backend: createFakeBackend({ requestCode }) });

    await submitEmail(user, ' Player@Example.com ');

    expect(await screen.findByText('We sent a code to player@example.com.')).toBeOnTheScreen();
    expect(requestCode.mock.calls).toEqual([['player@example.com']]);
  });

  it('rejects text that is not an email address', async () => {
    const { user } = await renderApp('account');

    await submitEmail(user, 'player');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it.each([
    [createRefusal('invalid_request'), /^Enter an email address/],
    [createRefusal('rate_limited', 610), 'Too many attempts. Try again in 11 min.'],
    [createRefusal('email_unavailable'), /^We can’t send email right now/],
    [createRefusal('service_unavailable'), 'You’re offline'],
  ])('explains the refusal %p', async (refusal, expectedText) => {
    const backend = createFakeBackend({ requestCode: () => Promise.reject(refusal) });
    const { user } = await renderApp('account', { backend });

    await submitEmail(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the offline banner without a network', async () => {
    const network = createFakeNetwork({ isConnected: false, isWifi: false });

    await renderApp('account', { network });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it.each(['123456', ' 123 456 ', '１２３４５６'])('signs in once %p is entered', async (code) => {
    const { user } = await renderApp('account');

    await submitEmailAndCode(user, code);

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  });

  it('keeps the session token in secure storage only', async () => {
    const { user, services } = await renderApp('account');

    await submitEmailAndCode(user);
    await screen.findByText('Signed in');

    const plainValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(await services.secureStorage.getItem('session')).toContain('token-1');
    expect(JSON.stringify(plainValues)).not.toContain('token-1');
  });

  it.each([
    ['invalid_code', /^That code is wrong or has expired/],
    ['code_locked', 'Too many wrong tries. Get a new code.'],
  ] as const)('explains the refusal %s', async (code, expectedText) => {
    const backend = createFakeBackend({ verifyCode: () => Promise.reject(createRefusal(code)) });
    const { user } = await renderApp('account', { backend });

    await submitEmailAndCode(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a session that cannot be saved', async () => {
    const setItem = jest.fn().mockRejectedValue(new Error('keychain unavailable'));
    const secureStorage = { ...createFakeSecureStorage(), setItem };
    const { user } = await renderApp('account', { secureStorage });

    await submitEmailAndCode(user);

    expect(await screen.findByText(/^This phone couldn’t save the change/)).toBeOnTheScreen();
  });

  it('counts down before it offers a new code', async () => {
    const { user } = await renderApp('account');

    await submitEmail(user);

    expect(await screen.findByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
  });

  it('sends a new code after 60 seconds', async () => {
    const requestCode = jest.fn();
    const { user } = await renderApp('account', { backend: createFakeBackend({ requestCode }) });
    await submitEmail(user);
    await screen.findByText('Check your email');
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

    await user.press(await screen.findByRole('button', { name: 'Resend code' }));
    clockSpy.mockRestore();

    expect(await screen.findByText('New code sent')).toBeOnTheScreen();
    expect(requestCode).toHaveBeenCalledTimes(2);
  });

  it('returns to the email step with the address filled in', async () => {
    const { user } = await renderApp('account');
    await submitEmail(user);

    await user.press(await screen.findByRole('button', { name: 'Change email' }));

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('player@example.com');
  });
});

describe('a signed-in user', () => {
  it('revokes the session on sign-out', async () => {
    const revokeSession = jest.fn(async () => {});
    const backend = createFakeBackend({ revokeSession });
    const { user } = await renderSignedInApp('account', { backend });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(revokeSession).toHaveBeenCalledWith('token-1');
  });

  it('can sign out while the backend is unreachable', async () => {
    const backend = createFakeBackend({ revokeSession: failWithoutReply });
    const { user, services } = await renderSignedInApp('account', { backend });

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('session')).toBeNull();
  });

  it('is signed out with an explanation when the session has expired', async () => {
    const getEntitlement = () => Promise.reject(createRefusal('invalid_session'));

    const { services } = await renderSignedInApp('settings', {
      backend: createFakeBackend({ getEntitlement }),
    });

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    expect(await services.secureStorage.getItem('session')).toBeNull();
  });

  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])('who answers %s makes %d deletion requests', async (answer, expectedCount) => {
    const deleteAccount = jest.fn();
    const backend = createFakeBackend({ deleteAccount });
    const { user } = await renderSignedInApp('account', { backend });

    await user.press(screen.getByRole('button', { name: 'Delete account' }));
    await user.press(screen.getByRole('button', { name: answer }));

    expect(deleteAccount).toHaveBeenCalledTimes(expectedCount);
  });

  it('stays signed in if the deletion gets no reply', async () => {
    const backend = createFakeBackend({ deleteAccount: failWithoutReply });
    const { user } = await renderSignedInApp('account', { backend });

    await user.press(screen.getByRole('button', { name: 'Delete account' }));
    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });
});
