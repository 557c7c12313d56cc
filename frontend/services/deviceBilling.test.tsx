import { EventEmitter } from 'node:events';

import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { createDeviceBilling } from './deviceBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const PRO = 'hatchlore.pro';
const TIP = 'hatchlore.tip.small';

const iapMock = jest.mocked(Iap);
const storeEvents = new EventEmitter();

type Purchase = Iap.PurchaseAndroid & Iap.PurchaseIOS;

function createPurchase(fields?: Partial<Purchase>): Purchase {
  return {
    id: 'transaction-1',
    transactionId: 'transaction-1',
    productId: PRO,
    store: 'google',
    purchaseState: 'purchased',
    purchaseToken: 'purchase-token',
    quantity: 1,
    transactionDate: 0,
    isAutoRenewing: false,
    ...fields,
  };
}

function addStoreListener<Payload>(eventName: string, listener: (payload: Payload) => void) {
  storeEvents.on(eventName, listener);
  return { remove: () => storeEvents.off(eventName, listener) };
}

function emitOnRequest(eventName: 'purchase' | 'failure', payload: unknown) {
  iapMock.requestPurchase.mockImplementation(async () => {
    storeEvents.emit(eventName, payload);
    return null;
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  storeEvents.removeAllListeners();
  iapMock.initConnection.mockResolvedValue(true);
  iapMock.restorePurchases.mockResolvedValue();
  iapMock.purchaseUpdatedListener.mockImplementation((listener) =>
    addStoreListener('purchase', listener),
  );
  iapMock.purchaseErrorListener.mockImplementation((listener) =>
    addStoreListener('failure', listener),
  );
});

it('resolves a purchase with the receipt from the listener', async () => {
  emitOnRequest('purchase', createPurchase());

  expect(await createDeviceBilling().buy(PRO, 'user-1')).toMatchObject({
    status: 'purchased',
    purchase: { receipt: { store: 'google', productId: PRO, purchaseToken: 'purchase-token' } },
  });
});

it('binds a purchase to the account in both stores', async () => {
  emitOnRequest('purchase', createPurchase());

  await createDeviceBilling().buy(PRO, 'user-1');

  expect(iapMock.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: {
      apple: { sku: PRO, appAccountToken: 'user-1' },
      google: { skus: [PRO], obfuscatedAccountId: 'user-1' },
    },
  });
});

it('uses the returned purchase if no listener fires', async () => {
  iapMock.requestPurchase.mockResolvedValue(createPurchase());

  expect(await createDeviceBilling().buy(PRO, 'user-1')).toMatchObject({ status: 'purchased' });
});

it('reports an unpaid purchase as pending', async () => {
  emitOnRequest('purchase', createPurchase({ purchaseState: 'pending' }));

  expect(await createDeviceBilling().buy(PRO, 'user-1')).toEqual({ status: 'pending' });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', 'unreachable'],
  ['item-unavailable', 'failed'],
])('reports the store error %s as %s', async (code, expectedStatus) => {
  emitOnRequest('failure', { code });

  expect(await createDeviceBilling().buy(PRO, 'user-1')).toEqual({ status: expectedStatus });
});

it('notifies subscribers only of purchases that complete outside buy', async () => {
  const billing = createDeviceBilling();
  const productIds: string[] = [];
  billing.subscribe(({ receipt }) => productIds.push(receipt.productId));
  emitOnRequest('purchase', createPurchase());

  await billing.buy(PRO, 'user-1');
  storeEvents.emit('purchase', createPurchase({ productId: TIP }));

  expect(productIds).toEqual([TIP]);
});

it.each([
  [PRO, false],
  [TIP, true],
])('finishes %s with isConsumable %s', async (productId, isConsumable) => {
  const purchase = createPurchase({ productId });
  iapMock.getAvailablePurchases.mockResolvedValue([purchase]);

  const [restoredPurchase] = await createDeviceBilling().restore();
  await restoredPurchase?.finishTransaction();

  expect(iapMock.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable });
});

it('restores the known purchases if the App Store sync is cancelled', async () => {
  iapMock.restorePurchases.mockRejectedValue(new Error('Request Canceled'));
  iapMock.getAvailablePurchases.mockResolvedValue([createPurchase()]);

  expect(await createDeviceBilling().restore()).toMatchObject([{ receipt: { productId: PRO } }]);
});

it(`lists an unconsumed tip but not a finished Pro purchase on ${Platform.OS}`, async () => {
  const pro = createPurchase({ isAcknowledgedAndroid: true });
  const tip = createPurchase({ productId: TIP, isAcknowledgedAndroid: true });
  iapMock.getAvailablePurchases.mockResolvedValue(Platform.OS === 'ios' ? [pro] : [pro, tip]);
  iapMock.getPendingTransactionsIOS.mockResolvedValue(Platform.OS === 'ios' ? [tip] : []);

  const purchases = await createDeviceBilling().listUnfinishedPurchases();

  expect(purchases.map(({ receipt }) => receipt.productId)).toEqual([TIP]);
});

it('rejects the product list if the store does not connect', async () => {
  iapMock.initConnection.mockResolvedValue(false);

  await expect(createDeviceBilling().products()).rejects.toThrow('initConnection returned false');
});
