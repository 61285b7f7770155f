import { useState, type JSX, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface CollapsibleSectionProps {
  title: string;
  children: ReactNode;
  isInitiallyOpen?: boolean;
  /** Makes the section controlled, together with onOpenChange. */
  isOpen?: boolean;
  onOpenChange?: (isOpen: boolean) => void;
}

export function CollapsibleSection({
  title,
  children,
  isInitiallyOpen = false,
  isOpen: isControlledOpen,
  onOpenChange,
}: CollapsibleSectionProps): JSX.Element {
  const [isLocallyOpen, setIsLocallyOpen] = useState(isInitiallyOpen);
  const isOpen = isControlledOpen ?? isLocallyOpen;
  return (
    <View>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => (onOpenChange ?? setIsLocallyOpen)(!isOpen)}
        className="min-h-12 flex-row items-center gap-3 px-0.5 active:opacity-70"
      >
        <Text variant="label" color="muted" className="flex-1 uppercase tracking-wide">
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Pressable>
      {isOpen && <View className="gap-2.5">{children}</View>}
    </View>
  );
}
