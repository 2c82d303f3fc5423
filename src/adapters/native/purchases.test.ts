import { Platform } from 'react-native';
import {
  createCodedError,
  flushPromises,
  installNativeModule,
  testOnAndroid,
  testOnIos,
} from './test/fakePlatform';

const finishPurchase = jest.fn();
const nativeStore = installNativeModule('ExpoIap', {
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  syncIOS: jest.fn(async () => true),
  finishTransaction: finishPurchase,
  acknowledgePurchaseAndroid: finishPurchase,
});
const purchases = require('./purchases').createNativePurchases();

const PURCHASE = {
  id: '1',
  productId: 'premium',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionId: '1',
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: false,
  ...Platform.select({
    ios: { store: 'apple' },
    android: { store: 'google', isAcknowledgedAndroid: false },
  }),
};

function emitPurchase(changes) {
  nativeStore.emit('purchase-updated', { ...PURCHASE, id: crypto.randomUUID(), ...changes });
}

afterEach(() => jest.clearAllMocks());

describe('price', () => {
  test("is the store's formatted text", async () => {
    nativeStore.fetchProducts.mockResolvedValue([
      { id: 'premium', platform: Platform.OS, displayPrice: '5,49 €' },
    ]);
    expect(await purchases.getDisplayPrice()).toBe('5,49 €');
  });

  test('rejects when the store does not know the product', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);
    await expect(purchases.getDisplayPrice()).rejects.toThrow('no product');
  });
});

describe('buying', () => {
  test('finishes a completed purchase', async () => {
    nativeStore.requestPurchase.mockImplementation(async () => emitPurchase({}));
    expect(await purchases.buyPremium()).toBe('purchased');
    expect(finishPurchase).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('leaves a pending purchase unfinished', async () => {
    nativeStore.requestPurchase.mockImplementation(async () =>
      emitPurchase({ purchaseState: 'pending' }),
    );
    expect(await purchases.buyPremium()).toBe('pending');
    expect(finishPurchase).not.toHaveBeenCalled();
  });

  testOnIos('completes when the result comes with no event', async () => {
    nativeStore.requestPurchase.mockResolvedValue(PURCHASE);
    expect(await purchases.buyPremium()).toBe('purchased');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'purchased'],
  ])('rejection %s is %s', async (code, expectedOutcome) => {
    nativeStore.getAvailableItems.mockResolvedValue([PURCHASE]);
    nativeStore.requestPurchase.mockRejectedValue(createCodedError(code));
    expect(await purchases.buyPremium()).toBe(expectedOutcome);
  });

  test('rejects on any other error event', async () => {
    const error = { code: 'network-error', message: 'No connection' };
    nativeStore.requestPurchase.mockImplementation(async () =>
      nativeStore.emit('purchase-error', error),
    );
    await expect(purchases.buyPremium()).rejects.toEqual(error);
  });
});

describe('ownership', () => {
  test.each([
    ['owned', [PURCHASE]],
    ['pending', [{ ...PURCHASE, purchaseState: 'pending' }]],
    ['notOwned', [{ ...PURCHASE, productId: 'other' }]],
  ])('restores as %s', async (expectedOwnership, items) => {
    nativeStore.getAvailableItems.mockResolvedValue(items);
    expect(await purchases.restoreOwnership()).toBe(expectedOwnership);
  });

  test('rejects, instead of reporting notOwned, when the store is unreachable', async () => {
    nativeStore.initConnection.mockRejectedValueOnce(createCodedError('init-connection'));
    await expect(purchases.getOwnership()).rejects.toThrow('init-connection');
  });

  test('is owned even when finishing the transaction fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    nativeStore.getAvailableItems.mockResolvedValue([PURCHASE]);
    finishPurchase.mockRejectedValueOnce(createCodedError('service-error'));
    expect(await purchases.getOwnership()).toBe('owned');
  });

  test.each(
    Platform.select({
      ios: [
        [{}, 'owned'],
        [{ revocationDateIOS: 2 }, 'notOwned'],
      ],
      android: [[{}, 'owned']],
    }),
  )('an update %j outside a purchase flow reports %s', async (changes, expectedOwnership) => {
    const listener = jest.fn();
    const unsubscribe = purchases.watchOwnership(listener);
    emitPurchase(changes);
    await flushPromises();
    unsubscribe();
    expect(listener.mock.calls).toEqual([[expectedOwnership]]);
  });
});
