import type { Tone } from '../../components/tones';
import type { RunStatus } from '../../macro/run';
import type { IconName } from '../../theme/tokens';

export const STATUS_STYLES: Record<RunStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'clock' },
  running: { tone: 'info', icon: 'loader-circle' },
  paused: { tone: 'warning', icon: 'circle-pause' },
  ok: { tone: 'success', icon: 'circle-check' },
  failed: { tone: 'danger', icon: 'circle-x' },
  stopped: { tone: 'neutral', icon: 'circle-stop' },
};
