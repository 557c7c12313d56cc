import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend, failWithoutReply, TEST_SESSION } from '../../../test/fakeBackend';
import { createFakeBilling } from '../../../test/fakeBilling';
import { renderApp } from '../../../test/renderApp';
import { renderSignedInApp } from '../../../test/signInHelpers';
import { useEntitlementStore } from '../../purchases/entitlementStore';
import PromotionBanner from './PromotionBanner';

const AD_TEXT = 'Ad placeholder';
const PRO_ENTITLEMENT = { pro: true, tipsTotal: 0, userId: TEST_SESSION.userId };

async function renderOfflineProApp(path: string) {
  useEntitlementStore.setState({ ...PRO_ENTITLEMENT, source: 'account' });
  const backend = createFakeBackend({ getEntitlement: failWithoutReply });
  const { user } = await renderSignedInApp(path, { backend });
  return { user, backend };
}

it.each(['', 'items', 'technologies', 'skills', 'bosses'])('shows an ad at /%s', async (path) => {
  await renderApp(path);

  expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
});

it.each(['creatures/Anubis', 'settings', 'servers/server-1'])(
  'shows no ad at /%s',
  async (path) => {
    await renderApp(path);

    expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
  },
);

it('shows no ad to a Pro user while the backend is unreachable', async () => {
  await renderOfflineProApp('');

  expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
});

it('shows ads again after a Pro user signs out', async () => {
  const { user } = await renderOfflineProApp('account');

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByText('Index'));

  expect(await screen.findByText(AD_TEXT)).toBeOnTheScreen();
});

it('shows ads again when the backend pushes a refund', async () => {
  const { backend } = await renderOfflineProApp('');
  const entitlement = { ...PRO_ENTITLEMENT, pro: false };

  await act(async () => backend.pushEvent({ type: 'entitlement', entitlement }));

  expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
});

it('removes ads at launch for a Pro purchase that was left unfinished', async () => {
  const billing = createFakeBilling();
  billing.completePayment('hatchlore.pro');

  await renderSignedInApp('', { billing });

  await waitFor(() => expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen());
});

it('opens the Store from the bundled promotion for Pro', async () => {
  const { user } = await renderApp('', { AdSlot: PromotionBanner });

  await user.press(screen.getByRole('link', { name: 'Enjoying Hatchlore?' }));

  expect(screen.getByText('Sign in before you buy')).toBeOnTheScreen();
});
