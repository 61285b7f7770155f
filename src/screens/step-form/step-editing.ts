import { useMemo } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Macro, StepParams } from '../../macro/macro';
import type { AvailableVariable } from './form-variables';

export type { AvailableVariable };

export interface StepDraft {
  actionType: string;
  params: StepParams;
}

/** Where in a macro the edited step stands. */
export interface StepEditingContext {
  macro: Macro;
  /** The local variables at that position, with `trigger`, `loop` and `error` where they apply. */
  variables: AvailableVariable[];
  /** Counts from 1. */
  stepNumber: number;
  previousActionType?: string;
}

export interface StepEditingSession {
  context: StepEditingContext;
  /** The saved step, or undefined for a new one. */
  step?: StepDraft;
  /** Resolves the caller's promise. Only the first call has an effect. */
  finish(result: StepDraft | null): void;
}

export interface StepEditing {
  /** Opens the Action Picker, then the form. Resolves to null when the user cancels. */
  addStep(context: StepEditingContext): Promise<StepDraft | null>;
  /** Opens the form of a step whose action is in the registry. Resolves to null on cancel. */
  editStep(context: StepEditingContext, step: StepDraft): Promise<StepDraft | null>;
}

// Route parameters must be serializable, so the routes hold only a key of this map.
const sessions = new Map<number, StepEditingSession>();
let nextSessionId = 1;

export function findStepEditingSession(sessionId: number): StepEditingSession | undefined {
  return sessions.get(sessionId);
}

/** openScreen receives the id under which the picker and the form find the session. */
export function startStepEditingSession(
  request: Omit<StepEditingSession, 'finish'>,
  openScreen: (sessionId: number) => void,
): Promise<StepDraft | null> {
  const sessionId = nextSessionId++;
  return new Promise((resolve) => {
    sessions.set(sessionId, {
      ...request,
      finish(result) {
        sessions.delete(sessionId);
        resolve(result);
      },
    });
    openScreen(sessionId);
  });
}

export function useStepEditing(): StepEditing {
  const navigation = useAppNavigation();
  return useMemo(
    () => ({
      addStep: (context) =>
        startStepEditingSession({ context }, (sessionId) =>
          navigation.push('ActionPicker', { sessionId }),
        ),
      editStep: (context, step) =>
        startStepEditingSession({ context, step }, (sessionId) =>
          navigation.push('StepForm', { sessionId, actionType: step.actionType }),
        ),
    }),
    [navigation],
  );
}
