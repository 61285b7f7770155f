import type { JSX, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { IconName, TileColor } from '../../theme/tokens';

/** The props of each section of Settings. The screen keeps one section open at a time. */
export interface SectionProps {
  isOpen: boolean;
  onToggle: () => void;
}

export interface SettingsSectionProps extends SectionProps {
  icon: IconName;
  color: TileColor;
  title: string;
  /** The current state, in one line. */
  summary: string;
  /** ListRows and RowContents. */
  children: ReactNode;
}

export function SettingsSection({
  icon,
  color,
  title,
  summary,
  isOpen,
  onToggle,
  children,
}: SettingsSectionProps): JSX.Element {
  return (
    <RowGroup>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={onToggle}
        className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-muted/10"
      >
        <IconTile icon={icon} color={color} />
        <View className="flex-1">
          <Text weight="medium">{title}</Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="faint" size={18} />
      </Pressable>
      {isOpen && children}
    </RowGroup>
  );
}
