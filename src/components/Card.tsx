import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

export interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Read by TalkBack in place of a pressable card's content. */
  accessibilityLabel?: string;
  isPadded?: boolean;
  className?: string;
}

export function Card({
  children,
  onPress,
  onLongPress,
  accessibilityLabel,
  isPadded = true,
  className = '',
}: CardProps): JSX.Element {
  const cardClassName = `overflow-hidden rounded-card bg-card ${isPadded ? 'p-3.5' : ''} ${className}`;
  if (!onPress && !onLongPress) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      className={`active:opacity-70 ${cardClassName}`}
    >
      {children}
    </Pressable>
  );
}
