export type Ownership = 'owned' | 'pending' | 'notOwned';

/** Google Play's view of the one product, the unlock. Rejects with STORE_UNREACHABLE. */
export interface Store {
  /** Also acknowledges a completed purchase, which Play would otherwise refund after three days. */
  queryOwnership(): Promise<Ownership>;
  /** The price in the user's currency, or null when the product is not for sale. */
  queryPrice(): Promise<string | null>;
  /** Shows Play's purchase sheet. Resolves to false when the user cancels it. */
  launchPurchase(): Promise<boolean>;
}

export interface BillingPlatform {
  store: Store;
}
