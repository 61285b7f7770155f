import type { JSX } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useTheme } from '../../theme/ThemeProvider';
import { STATUS_STYLES, type DisplayedStatus } from './run-status';

export interface StatusIconProps {
  status: DisplayedStatus;
  size?: number;
}

export function StatusIcon({ status, size = 20 }: StatusIconProps): JSX.Element {
  const { colors } = useTheme();
  const { icon, tone } = STATUS_STYLES[status];
  return status === 'running' ? (
    <ActivityIndicator aria-hidden size={size} color={colors.link} style={{ height: size }} />
  ) : (
    <Icon name={icon} color={TONES[tone].color} size={size} />
  );
}
