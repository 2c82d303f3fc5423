import type { Unsubscribe } from './unsubscribe';

export type Ownership = 'owned' | 'pending' | 'notOwned';
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** The app store's one-time Premium product. Each call rejects when the store is unreachable. */
export interface Purchases {
  /** The price as the store formats it for the user's storefront. */
  getDisplayPrice(): Promise<string>;
  buyPremium(): Promise<PurchaseOutcome>;
  /** Queries without prompting. A refunded purchase is `notOwned`. */
  getOwnership(): Promise<Ownership>;
  /** Synchronises with the store account first, which may prompt for sign-in. */
  restoreOwnership(): Promise<Ownership>;
  /** Reports changes outside `buyPremium`, such as a pending payment that completes. */
  watchOwnership(listener: (ownership: Ownership) => void): Unsubscribe;
}
