import {
  createFakeBackend,
  createRefusal,
  failWithoutReply,
  TEST_SESSION,
} from '../../test/fakeBackend';
import { createFakeBilling } from '../../test/fakeBilling';
import { createFakeServices } from '../../test/fakeServices';
import { useSessionStore } from '../account/sessionStore';
import { getEntitlement } from './entitlementStore';
import { buyProduct, restorePurchases, syncEntitlement } from './purchaseFlow';

const PRO = 'hatchlore.pro';
const TIP = 'hatchlore.tip.small';

const unreachableBackend = createFakeBackend({
  verifyPurchase: failWithoutReply,
  getEntitlement: failWithoutReply,
});

beforeEach(() => useSessionStore.setState({ session: TEST_SESSION }));

describe('buyProduct', () => {
  it('finishes the transaction once the backend has recorded it', async () => {
    const services = createFakeServices();

    await buyProduct(services, TEST_SESSION, PRO);

    expect(getEntitlement(TEST_SESSION)).toMatchObject({ pro: true, source: 'account' });
    expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
  });

  it('grants Pro locally and leaves the transaction unfinished without a reply', async () => {
    const services = createFakeServices({ backend: unreachableBackend });

    await buyProduct(services, TEST_SESSION, PRO);

    expect(getEntitlement(TEST_SESSION)).toMatchObject({ pro: true, source: 'local' });
    expect(await services.billing.listUnfinishedPurchases()).toHaveLength(1);
  });

  it.each([
    ['invalid_receipt', 'refused', false],
    ['receipt_revoked', 'refused', false],
    ['receipt_claimed', 'otherAccount', false],
    ['purchase_pending', 'unconfirmed', true],
    ['store_unavailable', 'unconfirmed', true],
  ] as const)('treats %s as %s, with Pro %s', async (code, expectedOutcome, expectedPro) => {
    const verifyPurchase = () => Promise.reject(createRefusal(code));
    const services = createFakeServices({ backend: createFakeBackend({ verifyPurchase }) });

    const outcome = await buyProduct(services, TEST_SESSION, PRO);

    expect(outcome).toBe(expectedOutcome);
    expect(getEntitlement(TEST_SESSION).pro).toBe(expectedPro);
  });

  it.each(['cancelled', 'pending', 'failed'] as const)(
    'grants nothing if %s',
    async (buyStatus) => {
      const services = createFakeServices({ billing: createFakeBilling({ buyStatus }) });

      expect(await buyProduct(services, TEST_SESSION, PRO)).toBe(buyStatus);
      expect(getEntitlement(TEST_SESSION).pro).toBe(false);
    },
  );

  it('restores a product that the store account already owns', async () => {
    const billing = createFakeBilling({ buyStatus: 'alreadyOwned' });
    billing.completePayment(PRO);

    await buyProduct(createFakeServices({ billing }), TEST_SESSION, PRO);

    expect(getEntitlement(TEST_SESSION).pro).toBe(true);
  });

  it('gives nothing to an account that signed in during the purchase', async () => {
    const otherSession = { ...TEST_SESSION, token: 'token-2', userId: 'user-2' };

    const purchase = buyProduct(createFakeServices(), TEST_SESSION, PRO);
    useSessionStore.setState({ session: otherSession });
    await purchase;

    expect(getEntitlement(otherSession).pro).toBe(false);
  });
});

describe('restorePurchases', () => {
  it('reports that there is nothing to restore', async () => {
    expect(await restorePurchases(createFakeServices(), TEST_SESSION)).toBe('nothingToRestore');
  });

  it('changes nothing if the backend is unreachable', async () => {
    const billing = createFakeBilling();
    billing.completePayment(PRO);
    const services = createFakeServices({ billing, backend: unreachableBackend });

    expect(await restorePurchases(services, TEST_SESSION)).toBe('unreachable');
    expect(getEntitlement(TEST_SESSION).pro).toBe(false);
  });
});

describe('syncEntitlement', () => {
  it('records a tip that was paid while the backend was unreachable', async () => {
    const services = createFakeServices();
    await buyProduct({ ...services, backend: unreachableBackend }, TEST_SESSION, TIP);

    const entitlement = await syncEntitlement(services, TEST_SESSION);

    expect(entitlement.tipsTotal).toBe(1);
    expect(await services.billing.listUnfinishedPurchases()).toEqual([]);
  });

  it('keeps local Pro while its receipt still gets no verdict', async () => {
    const backend = createFakeBackend({ verifyPurchase: failWithoutReply });
    const services = createFakeServices({ backend });
    await buyProduct(services, TEST_SESSION, PRO);

    const entitlement = await syncEntitlement(services, TEST_SESSION);

    expect(entitlement).toMatchObject({ pro: true, source: 'local' });
  });

  it('removes local Pro that neither the store nor the account holds', async () => {
    await buyProduct(createFakeServices({ backend: unreachableBackend }), TEST_SESSION, PRO);

    const entitlement = await syncEntitlement(createFakeServices(), TEST_SESSION);

    expect(entitlement.pro).toBe(false);
  });

  it('ignores a reply that is older than a purchase', async () => {
    const services = createFakeServices();
    jest.spyOn(services.backend, 'getEntitlement').mockImplementation(async () => {
      await buyProduct(services, TEST_SESSION, PRO);
      return { pro: false, tipsTotal: 0, userId: TEST_SESSION.userId };
    });

    const entitlement = await syncEntitlement(services, TEST_SESSION);

    expect(entitlement.pro).toBe(true);
  });
});
