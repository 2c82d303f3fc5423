import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { createPremiumService } from './createPremiumService';

const rejectAsUnreachable = () => Promise.reject(new Error('Store unreachable'));

async function launchService({ premium = false, isOnline = true, ...storeMethods } = {}) {
  const state = createStore(() => ({ premium }));
  const device = { watchForeground: jest.fn() };
  const purchases = {
    getOwnership: async () => 'notOwned',
    watchOwnership: jest.fn(),
    ...storeMethods,
  };
  const service = createPremiumService({
    purchases,
    device,
    settings: { state, updateSettings: async (patch) => state.setState(patch) },
    network: { isOnline: async () => isOnline },
  });
  await flushPromises();
  return {
    service,
    purchases,
    isPremium: () => state.getState().premium,
    emitOwnership: purchases.watchOwnership.mock.lastCall[0],
    emitForeground: device.watchForeground.mock.lastCall[0],
  };
}

test.each([
  ['purchased', true, false],
  ['pending', false, true],
  ['cancelled', false, false],
])('outcome %s gives premium = %s, pending = %s', async (outcome, premium, isPaymentPending) => {
  const { service, isPremium } = await launchService({ buyPremium: async () => outcome });
  await service.buyPremium();
  expect(isPremium()).toBe(premium);
  expect(service.state.getState()).toMatchObject({ isPaymentPending });
});

test('a pending payment unlocks when the store completes it', async () => {
  const { isPremium, emitOwnership } = await launchService({ getOwnership: async () => 'pending' });
  emitOwnership('owned');
  expect(isPremium()).toBe(true);
});

test('restoring reapplies a past purchase', async () => {
  const { service, isPremium } = await launchService({ restoreOwnership: async () => 'owned' });
  await service.restorePurchase();
  expect(isPremium()).toBe(true);
});

test('a refund locks Premium when the app returns to the foreground', async () => {
  const { purchases, isPremium, emitForeground } = await launchService({
    premium: true,
    getOwnership: async () => 'owned',
  });
  purchases.getOwnership = async () => 'notOwned';
  emitForeground(true);
  await flushPromises();
  expect(isPremium()).toBe(false);
});

test('Premium stays unlocked when the store is unreachable', async () => {
  const { isPremium } = await launchService({ premium: true, getOwnership: rejectAsUnreachable });
  expect(isPremium()).toBe(true);
});

test('Premium stays unlocked when an offline store lists no purchase', async () => {
  const { isPremium } = await launchService({ premium: true, isOnline: false });
  expect(isPremium()).toBe(true);
});

test('a slow query does not revoke a purchase made after it began', async () => {
  let resolveQuery;
  const { service, isPremium } = await launchService({
    getOwnership: () => new Promise((resolve) => (resolveQuery = resolve)),
    buyPremium: async () => 'purchased',
  });
  await service.buyPremium();
  resolveQuery('notOwned');
  await flushPromises();
  expect(isPremium()).toBe(true);
});

test('buying offline names the cause', async () => {
  const { service } = await launchService({ isOnline: false, buyPremium: rejectAsUnreachable });
  await expect(service.buyPremium()).rejects.toThrow('Offline – try later');
});

test('the last known price outlasts an unreachable store', async () => {
  const { service, purchases } = await launchService({ getDisplayPrice: async () => '5,49 €' });
  await service.loadPrice();
  purchases.getDisplayPrice = rejectAsUnreachable;
  await service.loadPrice();
  expect(service.state.getState().displayPrice).toBe('5,49 €');
});
