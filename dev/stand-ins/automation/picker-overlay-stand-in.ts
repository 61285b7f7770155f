import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  PickerInput,
  PickerOverlay,
  PickerOverlayContent,
} from '../../../src/platform/automation';

/** content is null while the overlay is hidden. sendInput acts as the user. */
export type SimulatedPickerOverlay = StoreApi<{
  content: PickerOverlayContent | null;
  sendInput(input: PickerInput): void;
}>;

export function createPickerOverlayStandIn(): {
  pickerOverlay: PickerOverlay;
  simulatedPickerOverlay: SimulatedPickerOverlay;
} {
  const store: SimulatedPickerOverlay = createStore(() => ({ content: null, sendInput() {} }));
  return {
    simulatedPickerOverlay: store,
    pickerOverlay: {
      requestInput: (content) => new Promise((sendInput) => store.setState({ content, sendInput })),
      async hide() {
        store.getState().sendInput({ type: 'command', command: 'cancel' });
        store.setState({ content: null });
      },
    },
  };
}
