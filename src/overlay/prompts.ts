import { runWithTimeout, waitForSubscription } from '../device/device-waits';
import type { StepContext } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { Value } from '../macro/values/value';
import type { Point } from '../platform/automation';
import type { Clock } from '../platform/core';
import { buildDialog, findAnswers, type DialogContent } from './dialog';
import { buildPointPrompt } from './panels';
import type { WindowManager } from './window-manager';

export type Refusal = 'cancelled' | 'timeout';

export interface PromptTimeout {
  timeoutSeconds: number;
  /** `confirm` takes the answers as they are, provided that they are valid. */
  onTimeout: 'cancel' | 'confirm';
}

/** An else block reads the refusal as `error.reason`. */
export function createRefusalError(reason: Refusal): UserError {
  return new UserError(`overlay.error.${reason}`, {}, { reason });
}

let promptCount = 0;

/** The `prompts` effect. A prompt is an idle wait, and closes when the step is stopped. */
export class Prompts {
  constructor(
    private readonly windows: WindowManager,
    private readonly clock: Clock,
    private readonly context: StepContext,
  ) {}

  /** Returns the answer of each field, or why there are none. */
  async showDialog(
    dialog: DialogContent,
    { timeoutSeconds, onTimeout }: PromptTimeout,
  ): Promise<Value[] | Refusal> {
    const content = { ...dialog, macroName: this.context.run.macro.name };
    const outcome = await this.waitForWindow<Value[]>(
      timeoutSeconds,
      (id, accept, fail, isOpen) => {
        let areErrorsShown = false;
        const onCancel = (): void => accept('cancelled');
        const onConfirm = (): void => {
          const answers = findAnswers(content);
          areErrorsShown = true;
          return answers ? accept(answers) : renderDialog();
        };
        const renderDialog = (): void => {
          if (isOpen()) {
            const root = buildDialog(content, {
              areErrorsShown,
              onChange: renderDialog,
              onConfirm,
              onCancel,
            });
            this.windows.showWindow(id, root, { type: 'dialog', onBack: onCancel }).catch(fail);
          }
        };
        renderDialog();
      },
    );
    return outcome === 'timeout' && onTimeout === 'confirm'
      ? (findAnswers(content) ?? outcome)
      : outcome;
  }

  /** As showDialog, but a refusal fails the step. */
  async requireAnswers(dialog: DialogContent, timeout: PromptTimeout): Promise<Value[]> {
    const outcome = await this.showDialog(dialog, timeout);
    if (!Array.isArray(outcome)) {
      throw createRefusalError(outcome);
    }
    return outcome;
  }

  async requirePoint(message: string, timeoutSeconds: number): Promise<Point> {
    const outcome = await this.waitForWindow<Point>(timeoutSeconds, (id, accept, fail) => {
      const onBack = (): void => accept('cancelled');
      this.windows
        .showWindow(id, buildPointPrompt(message, onBack), {
          type: 'screen',
          onBack,
          onTapPoint: accept,
        })
        .catch(fail);
    });
    if (typeof outcome === 'string') {
      throw createRefusalError(outcome);
    }
    return outcome;
  }

  private async waitForWindow<Result>(
    timeoutSeconds: number,
    openWindow: (
      id: string,
      accept: (outcome: Result | Refusal) => void,
      fail: (error: unknown) => void,
      isOpen: () => boolean,
    ) => void,
  ): Promise<Result | Refusal> {
    const id = `prompt.${++promptCount}`;
    let isOpen = true;
    const waitForOutcome = (signal: AbortSignal): Promise<Result | Refusal> =>
      waitForSubscription(signal, (accept, fail) => {
        openWindow(id, accept, fail, () => isOpen);
        return () => (isOpen = false);
      });
    try {
      const outcome = await this.context.clock.waitIdle(() =>
        runWithTimeout(this.clock, this.context.signal, timeoutSeconds * 1000, waitForOutcome),
      );
      return outcome ?? 'timeout';
    } finally {
      isOpen = false;
      await this.windows.hideWindow(id);
    }
  }
}
