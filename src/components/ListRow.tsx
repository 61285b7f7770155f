import type { JSX, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import type { ColorToken, IconName, TileColor } from '../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  /** Drawn on a tile when tileColor is set. */
  icon?: IconName;
  tileColor?: TileColor;
  leading?: ReactNode;
  /** Text or a Badge at the end of the row. It moves below the title where both do not fit. */
  value?: ReactNode;
  /** An icon that is part of the row's touch target. */
  trailing?: ReactNode;
  /** An IconButton or a Switch with its own touch target and TalkBack focus, beside the row. */
  action?: ReactNode;
  /** A compact Button beside the row. With large text it moves below the row. */
  button?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor = 'text',
  icon,
  tileColor,
  leading,
  value,
  trailing,
  action,
  button,
  hasChevron = false,
  onPress,
  onLongPress,
  isDisabled = false,
  accessibilityLabel,
  role = 'button',
  'aria-checked': isChecked,
  children,
}: ListRowProps): JSX.Element {
  const isStacked = useIsLargeText();
  const isValueBesideTexts = Boolean(subtitle) && !isStacked;
  const valueElement =
    typeof value === 'string' ? (
      <Text color="muted" numberOfLines={2} className={isValueBesideTexts ? 'text-right' : ''}>
        {value}
      </Text>
    ) : (
      value
    );
  const className = `min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5 ${isDisabled ? 'opacity-40' : ''}`;
  const content = (
    <>
      {leading}
      {icon && tileColor && <IconTile icon={icon} color={tileColor} />}
      {icon && !tileColor && (
        <Icon name={icon} color={titleColor === 'text' ? 'muted' : titleColor} />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="medium" color={titleColor} className="max-w-full">
            {title}
          </Text>
          {value && !isValueBesideTexts ? <View className="max-w-full">{valueElement}</View> : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value && isValueBesideTexts ? <View className="max-w-[40%]">{valueElement}</View> : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="faint" size={18} />}
    </>
  );
  return (
    <View>
      <View className="flex-row items-center">
        {onPress || onLongPress ? (
          <Pressable
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={onPress}
            onLongPress={onLongPress}
            className={`active:bg-muted/10 ${className}`}
          >
            {content}
          </Pressable>
        ) : (
          <View className={className}>{content}</View>
        )}
        {action || (button && !isStacked) ? (
          <View className="max-w-[50%] flex-row items-center py-1 pr-3.5">
            {!isStacked && button}
            {action}
          </View>
        ) : null}
      </View>
      {button && isStacked ? <View className="px-3.5 pb-3">{button}</View> : null}
    </View>
  );
}
