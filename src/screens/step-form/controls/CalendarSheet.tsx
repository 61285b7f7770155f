import { chunk, range } from 'es-toolkit';
import { useState, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';
import { formatDate } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';

export interface CalendarSheetProps {
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  onSelect(date: string): void;
  onClose(): void;
}

/** Chooses a calendar date. Days are computed in UTC, as they stand for no particular instant. */
export function CalendarSheet({ title, date, onSelect, onClose }: CalendarSheetProps): JSX.Element {
  const translate = useTranslate();
  const [monthOffset, setMonthOffset] = useState(0);
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthOffset;
  const firstDay = new Date(Date.UTC(year, monthIndex, 1));
  const daysSinceMonday = (firstDay.getUTCDay() + 6) % 7;
  const days = range(42).map(
    (index) => new Date(Date.UTC(year, monthIndex, index + 1 - daysSinceMonday)),
  );

  function renderDay(day: Date): JSX.Element {
    const dayText = day.toISOString().slice(0, 10);
    const isSelected = dayText === date;
    const unselectedColor = day.getUTCMonth() === firstDay.getUTCMonth() ? 'text' : 'muted';
    return (
      <Pressable
        key={dayText}
        role="radio"
        aria-label={formatDate(day.getTime(), { timeZone: 'UTC' })}
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onSelect(dayText);
        }}
        className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      >
        <Text color={isSelected ? 'on-primary' : unselectedColor} maxFontSizeMultiplier={1.4}>
          {day.getUTCDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={translate('form.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text weight="semibold" aria-live="polite" className="flex-1 text-center">
          {firstDay.toLocaleDateString(i18n.language, {
            timeZone: 'UTC',
            month: 'long',
            year: 'numeric',
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={translate('form.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {translate('form.shortWeekdays')
          .split(' ')
          .map((label, index) => (
            <Text
              key={index}
              variant="label"
              color="muted"
              maxFontSizeMultiplier={1.4}
              className="flex-1 text-center"
            >
              {label}
            </Text>
          ))}
      </View>
      <View>
        {chunk(days, 7).map((week, index) => (
          <View key={index} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
