import { createStore } from 'zustand/vanilla';
import { OFFLINE_MESSAGE } from '../../core/sharing/offlineError';
import { UserError } from '../../core/userError';
import type { Device } from '../../ports/device';
import type { Network } from '../../ports/network';
import type { Ownership, PurchaseOutcome, Purchases } from '../../ports/purchases';
import type { SettingsService } from '../settings/createSettingsService';

export interface PremiumState {
  /** A payment awaits approval or cash; Premium stays locked until it completes. */
  isPaymentPending: boolean;
  /** Null until the store has answered. */
  displayPrice: string | null;
}

interface Dependencies {
  purchases: Purchases | null;
  settings: SettingsService;
  network: Pick<Network, 'isOnline'>;
  device: Pick<Device, 'watchForeground'>;
}

/** Keeps the `premium` setting, which screens read and which works offline, in step with the store. */
export function createPremiumService({ purchases, settings, network, device }: Dependencies) {
  const state = createStore<PremiumState>(() => ({ isPaymentPending: false, displayPrice: null }));
  let ownershipRevision = 0;

  async function applyOwnership(ownership: Ownership): Promise<void> {
    ownershipRevision += 1;
    state.setState({ isPaymentPending: ownership === 'pending' });
    const premium = ownership === 'owned';
    if (premium !== settings.state.getState().premium) await settings.updateSettings({ premium });
  }

  async function syncOwnership(query: () => Promise<Ownership>): Promise<Ownership> {
    const revisionAtStart = ownershipRevision;
    const ownership = await query();
    // Offline, a store answers from a cache that can be empty, which is no evidence of a refund.
    const isReliable = ownership === 'owned' || (await network.isOnline());
    // A purchase that completed during the query is newer than the query's answer.
    if (isReliable && ownershipRevision === revisionAtStart) await applyOwnership(ownership);
    return ownership;
  }

  async function callStore<T>(request: (store: Purchases) => Promise<T>): Promise<T> {
    if (!purchases) throw new Error('This platform has no app store');
    try {
      return await request(purchases);
    } catch (cause) {
      if (!(await network.isOnline())) throw new UserError(OFFLINE_MESSAGE, { cause });
      throw new UserError('The store could not complete this. Please try again later.', { cause });
    }
  }

  async function buyPremium(): Promise<PurchaseOutcome> {
    const outcome = await callStore((store) => store.buyPremium());
    if (outcome === 'purchased') await applyOwnership('owned');
    if (outcome === 'pending') await applyOwnership('pending');
    return outcome;
  }

  function restorePurchase(): Promise<Ownership> {
    return syncOwnership(() => callStore((store) => store.restoreOwnership()));
  }

  /** Leaves `displayPrice` unchanged when the store is unreachable; Buy then reports the cause. */
  async function loadPrice(): Promise<void> {
    const displayPrice = await purchases?.getDisplayPrice().catch(() => null);
    if (displayPrice) state.setState({ displayPrice });
  }

  /** Notices refunds and completed payments. An unreachable store leaves the setting unchanged. */
  function refreshOwnership(): void {
    if (purchases) syncOwnership(() => purchases.getOwnership()).catch(() => null);
  }

  // When storing the change fails, a fresh query tries again.
  purchases?.watchOwnership((ownership) => void applyOwnership(ownership).catch(refreshOwnership));
  device.watchForeground((isForeground) => {
    if (isForeground) refreshOwnership();
  });
  refreshOwnership();

  return { state, hasStore: purchases !== null, loadPrice, buyPremium, restorePurchase };
}
