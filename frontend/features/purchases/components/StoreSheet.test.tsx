import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Services } from '../../../services/services';
import { createFakeBackend, createRefusal, failWithoutReply } from '../../../test/fakeBackend';
import { createFakeBilling } from '../../../test/fakeBilling';
import { createFakeNetwork } from '../../../test/fakeServices';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp, submitEmailAndCode } from '../../../test/signInHelpers';

const PRO_BUTTON = { name: 'Get Pro · $3.99' };
const TIP_BUTTON = { name: 'Coffee · $2.99' };

async function openStore(serviceOverrides?: Partial<Services>) {
  const { user } = await renderSignedInApp('settings', serviceOverrides);
  await user.press(screen.getByRole('button', { name: 'Store' }));
  await screen.findByRole('button', { name: 'Restore purchases' });
  return user;
}

it('asks a guest to sign in, then shows the offers', async () => {
  const { user } = await renderApp('settings');

  await user.press(screen.getByRole('button', { name: 'Store' }));
  expect(screen.getByText('Sign in before you buy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', PRO_BUTTON)).not.toBeOnTheScreen();
  await submitEmailAndCode(user);

  expect(await screen.findByRole('button', PRO_BUTTON)).toBeOnTheScreen();
});

it('replaces the Pro offer once it is bought', async () => {
  const user = await openStore();

  await user.press(screen.getByRole('button', PRO_BUTTON));

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', PRO_BUTTON)).not.toBeOnTheScreen();
});

it('counts every tip', async () => {
  const user = await openStore();

  await user.press(screen.getByRole('button', TIP_BUTTON));
  await screen.findByText('Purchase complete. Thank you!');
  await user.press(screen.getByRole('button', TIP_BUTTON));

  expect(await screen.findByText('2 tips')).toBeOnTheScreen();
});

it.each([
  ['pending', /^Your payment is waiting for approval/],
  ['failed', /^The purchase didn’t go through/],
  ['unreachable', 'You’re offline'],
] as const)('explains the store result %s and keeps the offer', async (buyStatus, expectedText) => {
  const user = await openStore({ billing: createFakeBilling({ buyStatus }) });

  await user.press(screen.getByRole('button', PRO_BUTTON));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', PRO_BUTTON)).toBeEnabled();
});

it('announces a failed purchase once', async () => {
  const user = await openStore({ billing: createFakeBilling({ buyStatus: 'failed' }) });
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await user.press(screen.getByRole('button', PRO_BUTTON));
  await screen.findByText(/^The purchase didn’t go through/);

  expect(announceMock).toHaveBeenCalledTimes(1);
});

it('says that a payment is safe when the backend is unreachable', async () => {
  const user = await openStore({
    backend: createFakeBackend({ verifyPurchase: failWithoutReply }),
  });

  await user.press(screen.getByRole('button', TIP_BUTTON));

  expect(await screen.findByText(/^Your payment went through/)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('explains that a restored purchase belongs to another account', async () => {
  const billing = createFakeBilling();
  await billing.completePayment('hatchlore.pro').finishTransaction();
  const verifyPurchase = () => Promise.reject(createRefusal('receipt_claimed'));
  const user = await openStore({ billing, backend: createFakeBackend({ verifyPurchase }) });

  await user.press(screen.getByRole('button', { name: 'Restore purchases' }));

  expect(await screen.findByText(/^This purchase belongs to another/)).toBeOnTheScreen();
});

it('delivers a pending payment when it is approved', async () => {
  const billing = createFakeBilling();
  await openStore({ billing });

  await act(async () => billing.completePayment('hatchlore.pro'));

  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

it('confirms a pending payment that is approved while the sheet is open', async () => {
  const billing = createFakeBilling({ buyStatus: 'pending' });
  const user = await openStore({ billing });
  await user.press(screen.getByRole('button', PRO_BUTTON));
  await screen.findByText(/^Your payment is waiting for approval/);

  await act(async () => billing.completePayment('hatchlore.pro'));

  expect(await screen.findByText('Purchase complete. Thank you!')).toBeOnTheScreen();
});

describe('while a purchase is running', () => {
  function createStalledBilling() {
    return { ...createFakeBilling(), buy: jest.fn(() => new Promise<never>(() => {})) };
  }

  it('ignores a second tap', async () => {
    const billing = createStalledBilling();
    await openStore({ billing });
    const tipButton = screen.getByRole('button', TIP_BUTTON);

    await act(async () => {
      fireEvent.press(tipButton);
      fireEvent.press(tipButton);
    });
    await waitFor(() => expect(tipButton).toBeDisabled());

    expect(billing.buy).toHaveBeenCalledTimes(1);
  });

  it('disables buying in a reopened sheet', async () => {
    const user = await openStore({ billing: createStalledBilling() });
    await user.press(screen.getByRole('button', TIP_BUTTON));

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await user.press(screen.getByRole('button', { name: 'Store' }));

    expect(await screen.findByRole('button', TIP_BUTTON)).toBeDisabled();
  });
});

it('loads the prices again after a store failure', async () => {
  const billing = createFakeBilling();
  jest.spyOn(billing, 'products').mockRejectedValueOnce(new Error('billing unavailable'));
  const user = await openStore({ billing });

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', PRO_BUTTON)).toBeOnTheScreen();
});

it('disables buying without a network', async () => {
  await openStore({ network: createFakeNetwork({ isConnected: false, isWifi: false }) });

  expect(screen.getByRole('button', PRO_BUTTON)).toBeDisabled();
});
