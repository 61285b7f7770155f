import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { pickWithOverlay } from '../../automation/picking/overlay-picking';
import { buildPickedValue } from '../../automation/picking/picked-value';
import {
  captureOtherApp,
  deleteCapture,
  type ScreenCapture,
} from '../../automation/picking/screen-capture';
import type { PickKind, Selection } from '../../automation/picking/selection';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/user-error';
import type { Value } from '../../macro/values/value';
import { useTheme } from '../../theme/ThemeProvider';

/** The app of the latest pick, which the next step most likely works in too. */
export const recentApp = createStore<{ packageName?: string }>(() => ({}));

export type PickingPhase =
  | { type: 'choosing' }
  | { type: 'overlay' }
  /** remainingSeconds is 0 once the screen is being read. */
  | { type: 'capturing'; remainingSeconds: number }
  | { type: 'selecting'; capture: ScreenCapture; selection?: Selection; isSaving?: boolean };

export interface Picking {
  phase: PickingPhase;
  errorMessage: string | undefined;
  startOverlay(): void;
  /** Without packageName it starts the countdown. */
  startCapture(packageName?: string): void;
  confirmSelection(capture: ScreenCapture, selection: Selection): void;
  /** Cancels the work in progress and returns to the choice of a method. */
  restart(): void;
}

/** The state of one picker. Unmounting cancels it. */
export function usePicking(
  kind: PickKind,
  onPick: (value: Value) => void,
  onClose: () => void,
): Picking {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const [phase, setPhase] = useState<PickingPhase>({ type: 'choosing' });
  const [errorMessage, setErrorMessage] = useState<string>();
  const controller = useRef<AbortController | null>(null);
  const shownCapture = phase.type === 'selecting' ? phase.capture : undefined;

  useEffect(() => () => controller.current?.abort(), []);
  useEffect(() => () => deleteCapture(runtime, shownCapture), [runtime, shownCapture]);

  function changePhase(newPhase: PickingPhase): AbortSignal {
    controller.current?.abort();
    controller.current = new AbortController();
    setErrorMessage(undefined);
    setPhase(newPhase);
    return controller.current.signal;
  }

  /** A failure of task shows its message in failurePhase. */
  function runPhase(
    newPhase: PickingPhase,
    task: (signal: AbortSignal) => Promise<void>,
    failurePhase: PickingPhase = { type: 'choosing' },
  ): void {
    const signal = changePhase(newPhase);
    task(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        setPhase(failurePhase);
        setErrorMessage(getErrorMessage(error));
      }
    });
  }

  async function applySelection(
    capture: ScreenCapture,
    selection: Selection,
    signal: AbortSignal,
  ): Promise<void> {
    const value = await buildPickedValue(runtime, capture, kind, selection);
    if (!signal.aborted) {
      recentApp.setState({ packageName: capture.tree?.packageName });
      onPick(value);
      onClose();
    }
  }

  async function runOverlay(signal: AbortSignal): Promise<void> {
    const result = await pickWithOverlay(runtime, { kind, colors, signal });
    if (!result) {
      return signal.aborted ? undefined : onClose();
    }
    const { capture, selection, isConfirmed } = result;
    if (isConfirmed) {
      await applySelection(capture, selection, signal).finally(() =>
        deleteCapture(runtime, capture),
      );
    } else {
      setPhase({ type: 'selecting', capture, selection });
    }
  }

  async function runCapture(packageName: string | undefined, signal: AbortSignal): Promise<void> {
    const onCountdown = (remainingSeconds: number): void =>
      setPhase({ type: 'capturing', remainingSeconds });
    const capture = await captureOtherApp(runtime, { kind, packageName, signal, onCountdown });
    if (signal.aborted) {
      deleteCapture(runtime, capture);
    } else {
      setPhase({ type: 'selecting', capture });
    }
  }

  return {
    phase,
    errorMessage,
    restart: () => void changePhase({ type: 'choosing' }),
    startOverlay: () => runPhase({ type: 'overlay' }, runOverlay),
    startCapture: (packageName) =>
      runPhase({ type: 'capturing', remainingSeconds: 0 }, (signal) =>
        runCapture(packageName, signal),
      ),
    confirmSelection: (capture, selection) =>
      runPhase(
        { type: 'selecting', capture, isSaving: true },
        (signal) => applySelection(capture, selection, signal),
        { type: 'selecting', capture },
      ),
  };
}
