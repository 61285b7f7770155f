import { runWithTimeout } from '../device/device-waits';
import { throwIfAborted } from '../engine/run-session';
import { translate } from '../i18n/i18n';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';

export type SoundKind = 'audio' | 'speech';

export interface SoundOptions {
  kind: SoundKind;
  waitsForEnd: boolean;
  maxDurationMs?: number;
  startSound(signal: AbortSignal, onStart: () => void): Promise<void>;
}

/** The sounds and speech of all runs. A sound that a step does not wait for outlives its run. */
export class Sounds {
  private readonly kinds = new Map<AbortController, SoundKind>();

  constructor(private readonly core: Pick<CoreServices, 'platform' | 'backgroundService'>) {}

  /** Resolves when the sound ends or, without waitsForEnd, starts. Until then stepSignal stops it. */
  async playSound(
    { kind, waitsForEnd, maxDurationMs, startSound }: SoundOptions,
    stepSignal: AbortSignal,
  ): Promise<void> {
    throwIfAborted(stepSignal);
    const controller = new AbortController();
    const stopSound = (): void => controller.abort();
    stepSignal.addEventListener('abort', stopSound);
    this.kinds.set(controller, kind);
    this.updateServiceHold();
    try {
      await new Promise<void>((resolve, reject) => {
        runWithTimeout(this.core.platform.clock, controller.signal, maxDurationMs, (signal) =>
          startSound(signal, () => !waitsForEnd && resolve()),
        )
          .then(
            () => resolve(),
            (error: unknown) => (controller.signal.aborted ? resolve() : reject(error)),
          )
          .finally(() => {
            this.kinds.delete(controller);
            this.updateServiceHold();
          });
      });
    } finally {
      stepSignal.removeEventListener('abort', stopSound);
    }
  }

  /** Without a kind, stops every sound. */
  stopSounds(kind?: SoundKind): void {
    this.kinds.forEach(
      (soundKind, controller) => (kind ?? soundKind) === soundKind && controller.abort(),
    );
  }

  private updateServiceHold(): void {
    const text = this.kinds.size > 0 ? translate('media.serviceText') : null;
    this.core.backgroundService.setHold('sounds', text).catch(logWarning);
  }
}
