import { clamp } from 'es-toolkit';
import type { JSX } from 'react';
import { View } from 'react-native';

export interface ProgressBarProps {
  /** Read by TalkBack. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): JSX.Element {
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-muted/20"
    >
      <View className="h-full rounded-full bg-link" style={{ width: `${percent}%` }} />
    </View>
  );
}
