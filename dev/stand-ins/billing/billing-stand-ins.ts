import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BillingPlatform, Ownership } from '../../../src/platform/billing';
import { PlatformError } from '../../../src/platform/platform-error';
import type { StandInEnvironment } from '../environment';

export const STORE_ANSWERS = ['purchased', 'pending', 'cancelled', 'unreachable'] as const;

export interface SimulatedStore {
  isForSale: boolean;
  ownership: Ownership;
  /** How the next purchase ends. `unreachable` also fails every query. */
  answer: (typeof STORE_ANSWERS)[number];
}

export interface BillingStandIns extends BillingPlatform {
  simulatedStore: StoreApi<SimulatedStore>;
}

/** The product is not for sale at first, so that no trial ends in a test that moves the clock. */
export function createBillingStandIns({ storage }: StandInEnvironment): BillingStandIns {
  const simulatedStore = createStore<SimulatedStore>(() => ({
    isForSale: false,
    ownership: 'notOwned',
    answer: 'purchased',
  }));
  const restored = storage.getItem('store').then((json) => {
    simulatedStore.setState(JSON.parse(json ?? '{}'));
    simulatedStore.subscribe((state) => storage.setItem('store', JSON.stringify(state)));
  });

  async function connectToStore(): Promise<SimulatedStore> {
    await restored;
    if (simulatedStore.getState().answer === 'unreachable') {
      throw new PlatformError('STORE_UNREACHABLE', 'The simulated store is unreachable.');
    }
    return simulatedStore.getState();
  }

  return {
    simulatedStore,
    store: {
      queryOwnership: async () => (await connectToStore()).ownership,
      queryPrice: async () => ((await connectToStore()).isForSale ? '$4.99' : null),
      async launchPurchase() {
        const { answer } = await connectToStore();
        if (answer !== 'cancelled') {
          simulatedStore.setState({ ownership: answer === 'purchased' ? 'owned' : 'pending' });
        }
        return answer !== 'cancelled';
      },
    },
  };
}
