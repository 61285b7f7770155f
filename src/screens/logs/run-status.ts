import type { Tone } from '../../components/tones';
import type { Run } from '../../macro/run';
import type { IconName } from '../../theme/tokens';

/** A run's refusal, or else its status. */
export type DisplayedStatus = Run['status'] | NonNullable<Run['refusal']>;

export const STATUS_STYLES: Record<DisplayedStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'clock' },
  running: { tone: 'info', icon: 'loader-circle' },
  paused: { tone: 'warning', icon: 'circle-pause' },
  ok: { tone: 'success', icon: 'circle-check' },
  failed: { tone: 'danger', icon: 'circle-x' },
  stopped: { tone: 'neutral', icon: 'circle-stop' },
  skipped: { tone: 'neutral', icon: 'circle-minus' },
  dropped: { tone: 'warning', icon: 'circle-minus' },
};
