import type { Files } from '../../src/ports/files';
import type { Ownership, Purchases } from '../../src/ports/purchases';

const RECEIPT_DIRECTORY = 'local-purchases';

/** An app store where Buy succeeds at once. Its receipt is a file, so it survives a reload. */
export function createLocalPurchases(files: Pick<Files, 'listFiles' | 'writeFile'>): Purchases {
  async function getOwnership(): Promise<Ownership> {
    return (await files.listFiles(RECEIPT_DIRECTORY)).length > 0 ? 'owned' : 'notOwned';
  }

  return {
    getOwnership,
    restoreOwnership: getOwnership,
    getDisplayPrice: () => Promise.resolve('$4.99'),
    watchOwnership: () => () => {},

    async buyPremium() {
      await files.writeFile(`${RECEIPT_DIRECTORY}/premium`, new Uint8Array());
      return 'purchased';
    },
  };
}
