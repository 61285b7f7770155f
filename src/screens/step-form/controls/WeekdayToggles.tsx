import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { WEEKDAYS, type Weekday } from '../../../actions/params';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';

const MONDAY_FIRST = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

export interface WeekdayTogglesProps {
  days: readonly unknown[];
  /** The last selected day cannot be turned off. */
  isRequired?: boolean;
  onChange(days: Weekday[]): void;
}

export function WeekdayToggles({
  days,
  isRequired = false,
  onChange,
}: WeekdayTogglesProps): JSX.Element {
  const translate = useTranslate();
  const shortLabels = translate('form.shortWeekdays').split(' ');
  return (
    <View className="w-full max-w-[420px] flex-row">
      {MONDAY_FIRST.map((day, index) => {
        const isSelected = days.includes(day);
        return (
          <Pressable
            key={day}
            role="checkbox"
            aria-label={translate(`weekday.${day}`)}
            aria-checked={isSelected}
            disabled={isRequired && isSelected && days.length === 1}
            onPress={() =>
              onChange(MONDAY_FIRST.filter((other) => days.includes(other) !== (other === day)))
            }
            className="h-12 flex-1 items-center justify-center active:opacity-70"
          >
            <View
              className={`h-[38px] w-[38px] items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-field'}`}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'on-primary' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {shortLabels[index]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
