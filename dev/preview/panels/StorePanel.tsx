import type { JSX } from 'react';
import { useStore } from 'zustand';
import { STORE_ANSWERS, type SimulatedStore } from '../../stand-ins/billing/billing-stand-ins';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const DAY_MS = 86_400_000;

export function StorePanel({ platform: { simulatedStore }, runtime }: PreviewProps): JSX.Element {
  const answer = useStore(simulatedStore, (state) => state.answer);

  function moveToTrialDay(dayNumber: number): void {
    simulatedStore.setState({ isForSale: true, ownership: 'notOwned' });
    void runtime.settings.updateSettings({
      purchased: false,
      trialStartedAtMs: Date.now() - (dayNumber - 1) * DAY_MS,
    });
  }

  return (
    <Panel title="Store (simulated)">
      <label>
        A purchase ends as
        <select
          value={answer}
          onChange={(event) =>
            simulatedStore.setState({ answer: event.target.value as SimulatedStore['answer'] })
          }
        >
          {STORE_ANSWERS.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
      {[1, 13, 15].map((dayNumber) => (
        <button key={dayNumber} onClick={() => moveToTrialDay(dayNumber)}>
          Trial day {dayNumber}
        </button>
      ))}
    </Panel>
  );
}
