import type { BillingPlatform, Ownership } from '../../platform/billing';
import NativeBilling from '../specs/NativeBilling';

/** The id of the one-time product in the Play Console. */
const PRODUCT_ID = 'full_unlock';

export function createAndroidBillingPlatform(): BillingPlatform {
  return {
    store: {
      queryOwnership: async () => (await NativeBilling.queryOwnership(PRODUCT_ID)) as Ownership,
      queryPrice: () => NativeBilling.queryPrice(PRODUCT_ID),
      launchPurchase: () => NativeBilling.launchPurchase(PRODUCT_ID),
    },
  };
}
