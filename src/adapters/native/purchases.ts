import * as Iap from 'expo-iap';
import type { Ownership, PurchaseOutcome, Purchases } from '../../ports/purchases';
import { getErrorCode } from './errorCode';

/** The non-consumable product's ID in both App Store Connect and the Play Console. */
const PRODUCT_ID = 'premium';

function toOwnership(purchase: Iap.Purchase): Ownership {
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return 'notOwned';
  return purchase.purchaseState === 'purchased' ? 'owned' : 'pending';
}

/** Google refunds a purchase left unacknowledged for three days; iOS redelivers it at launch. */
async function settlePurchase(purchase: Iap.Purchase): Promise<Ownership> {
  const ownership = toOwnership(purchase);
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (ownership !== 'pending' && !isAcknowledged) {
    // A failure must not withhold what was paid for; the next ownership query retries.
    await Iap.finishTransaction({ purchase, isConsumable: false }).catch((error: unknown) =>
      console.warn('finishTransaction failed', error),
    );
  }
  return ownership;
}

/** Idempotent on both platforms, and reconnects after Google Play drops the connection. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

async function getOwnership(): Promise<Ownership> {
  await connectToStore();
  const purchases = await Iap.getAvailablePurchases();
  const purchase = purchases.find(({ productId }) => productId === PRODUCT_ID);
  return purchase ? settlePurchase(purchase) : 'notOwned';
}

/** The result arrives as an event, except that iOS emits none for an already delivered purchase. */
async function requestPurchase(): Promise<Iap.Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const resolveIfPremium = (purchase: Iap.Purchase | null) => {
        if (purchase?.productId === PRODUCT_ID) resolve(purchase);
      };
      subscriptions.push(
        Iap.purchaseUpdatedListener(resolveIfPremium),
        Iap.purchaseErrorListener(reject),
      );
      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      }).then((result) => [result].flat().forEach(resolveIfPremium), reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

async function buyPremium(): Promise<PurchaseOutcome> {
  await connectToStore();
  try {
    return (await settlePurchase(await requestPurchase())) === 'owned' ? 'purchased' : 'pending';
  } catch (error) {
    switch (getErrorCode(error)) {
      case Iap.ErrorCode.UserCancelled:
        return 'cancelled';
      case Iap.ErrorCode.DeferredPayment:
      case Iap.ErrorCode.Pending:
        return 'pending';
      // Google Play also gives this code while an earlier payment is still pending.
      case Iap.ErrorCode.AlreadyOwned:
        return (await getOwnership()) === 'owned' ? 'purchased' : 'pending';
      default:
        throw error;
    }
  }
}

export function createNativePurchases(): Purchases {
  return {
    buyPremium,
    getOwnership,

    async getDisplayPrice() {
      await connectToStore();
      const [product] = (await Iap.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' })) ?? [];
      if (!product?.displayPrice) throw new Error(`The store has no product "${PRODUCT_ID}"`);
      return product.displayPrice;
    },

    async restoreOwnership() {
      await connectToStore();
      await Iap.restorePurchases();
      return getOwnership();
    },

    watchOwnership(listener) {
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === PRODUCT_ID) void settlePurchase(purchase).then(listener);
      });
      return () => subscription.remove();
    },
  };
}
