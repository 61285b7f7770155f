import type { ColorToken, IconName } from '../theme/tokens';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { color: ColorToken; tintClassName: string; icon: IconName }> = {
  neutral: { color: 'muted', tintClassName: 'bg-muted/10', icon: 'circle-minus' },
  info: { color: 'link', tintClassName: 'bg-link/10', icon: 'info' },
  success: { color: 'success', tintClassName: 'bg-success/10', icon: 'circle-check' },
  warning: { color: 'warning', tintClassName: 'bg-warning/10', icon: 'triangle-exclamation-point' },
  danger: { color: 'danger', tintClassName: 'bg-danger/10', icon: 'circle-x' },
};
