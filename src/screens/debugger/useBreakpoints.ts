import { useRef, useState } from 'react';
import { useSnackbar } from '../../components/Snackbar';
import type { DebugSession } from '../../engine/debug-session';
import { useRuntime } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../i18n/user-error';
import type { Macro, Step } from '../../macro/macro';

export interface Breakpoints {
  hasBreakpoint(step: Step): boolean;
  toggleBreakpoint(step: Step): void;
  /** Returns macro with the breakpoints as they are shown. */
  applyBreakpoints(macro: Macro): Macro;
}

function overrideBreakpoints(macro: Macro, overrides: ReadonlyMap<string, boolean>): Macro {
  const steps = macro.graph.steps.map((step) => ({
    ...step,
    breakpoint: overrides.get(step.id) ?? step.breakpoint,
  }));
  return { ...macro, graph: { ...macro.graph, steps } };
}

/** A toggled breakpoint applies to session at once, and is saved with the macro of its step. */
export function useBreakpoints(session: DebugSession | undefined): Breakpoints {
  const { macroRepository, platform } = useRuntime();
  const showSnackbar = useSnackbar();
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const saveQueueRef = useRef(Promise.resolve());
  const hasBreakpoint = (step: Step): boolean => overrides.get(step.id) ?? step.breakpoint;

  async function saveBreakpoint({ id, macroId }: Step, isSet: boolean): Promise<void> {
    const macro = await macroRepository.findMacro(macroId);
    if (macro) {
      const updatedAt = new Date(platform.clock.getEpochMs()).toISOString();
      await macroRepository.saveMacros([
        { ...overrideBreakpoints(macro, new Map([[id, isSet]])), updatedAt },
      ]);
    }
  }

  return {
    hasBreakpoint,
    applyBreakpoints: (macro) => overrideBreakpoints(macro, overrides),
    toggleBreakpoint(step) {
      const isSet = !hasBreakpoint(step);
      setOverrides((current) => new Map(current).set(step.id, isSet));
      session?.setBreakpoint(step.id, isSet);
      saveQueueRef.current = saveQueueRef.current
        .then(() => saveBreakpoint(step, isSet))
        .catch((error: unknown) => showSnackbar({ message: getErrorMessage(error) }));
    },
  };
}
