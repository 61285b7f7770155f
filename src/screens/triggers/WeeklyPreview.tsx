import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { WEEKDAYS, type Weekday } from '../../actions/params';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import type { Schedule } from '../../triggers/definitions/schedule-trigger';

const MONDAY_FIRST = [...WEEKDAYS.slice(1), WEEKDAYS[0]];

export interface WeeklyPreviewProps {
  schedule: Schedule;
  onTimePress(): void;
  onDaysChange(days: Weekday[]): void;
}

/** The time, large, above one toggle for each day. The last selected day cannot be turned off. */
export function WeeklyPreview({
  schedule: { time, days },
  onTimePress,
  onDaysChange,
}: WeeklyPreviewProps): JSX.Element {
  const translate = useTranslate();
  const shortLabels = translate('form.shortWeekdays').split(' ');
  return (
    <View className="px-3 pb-2">
      <Pressable role="button" onPress={onTimePress} className="items-center active:opacity-70">
        <Text
          style={{ fontSize: 48, lineHeight: 58, letterSpacing: -1 }}
          maxFontSizeMultiplier={1.3}
        >
          {[time.hour, time.minute].map((part) => String(part).padStart(2, '0')).join(':')}
        </Text>
      </Pressable>
      <View className="flex-row">
        {MONDAY_FIRST.map((day, index) => {
          const isSelected = days.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={translate(`weekday.${day}`)}
              aria-checked={isSelected}
              disabled={isSelected && days.length === 1}
              onPress={() =>
                onDaysChange(
                  MONDAY_FIRST.filter((other) => days.includes(other) !== (other === day)),
                )
              }
              className="h-12 flex-1 items-center justify-center active:opacity-70"
            >
              <View
                className={`h-10 w-10 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-field'}`}
              >
                <Text
                  variant="caption"
                  weight="semibold"
                  color={isSelected ? 'on-primary' : 'muted'}
                  maxFontSizeMultiplier={1.2}
                >
                  {shortLabels[index]}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
