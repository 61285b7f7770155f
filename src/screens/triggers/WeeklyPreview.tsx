import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import type { Weekday } from '../../actions/params';
import { Text } from '../../components/Text';
import type { Schedule } from '../../triggers/definitions/schedule-trigger';
import { WeekdayToggles } from '../step-form/controls/WeekdayToggles';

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
  return (
    <View className="items-center px-3 pb-2">
      <Pressable role="button" onPress={onTimePress} className="active:opacity-70">
        <Text
          style={{ fontSize: 48, lineHeight: 58, letterSpacing: -1 }}
          maxFontSizeMultiplier={1.3}
        >
          {[time.hour, time.minute].map((part) => String(part).padStart(2, '0')).join(':')}
        </Text>
      </Pressable>
      <WeekdayToggles days={days} isRequired onChange={onDaysChange} />
    </View>
  );
}
