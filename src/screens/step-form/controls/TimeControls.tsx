import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { formatTypedTime } from '../../../components/values/value-editing';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { formatDate } from '../../../i18n/format';
import { convertToText } from '../../../macro/values/conversion';
import { formatDateTime } from '../../../macro/values/date-time';
import { CalendarSheet } from './CalendarSheet';
import { FixedOrVariableField, VariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

/** A local date, with a time that may be unfinished. */
const LOCAL_DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T([\d:]{0,5}))?$/;

interface TimeInputProps {
  label: string;
  value: string;
  onChange(time: string): void;
  className?: string;
}

function TimeInput({ onChange, ...props }: TimeInputProps): JSX.Element {
  const translate = useTranslate();
  return (
    <TextField
      {...props}
      isLabelHidden
      keyboardType="number-pad"
      placeholder={translate('form.timePlaceholder')}
      selectTextOnFocus
      onChangeText={(text) => onChange(formatTypedTime(text))}
    />
  );
}

export function TimeOfDayControl(control: ParamControlProps): JSX.Element {
  return (
    <FixedOrVariableField control={control}>
      <TimeInput
        label={control.label}
        value={convertToText(control.value ?? '')}
        onChange={control.onChange}
      />
    </FixedOrVariableField>
  );
}

export function DateTimeControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { clock } = useRuntime().platform;
  const isStacked = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const [typedTime, setTypedTime] = useState<string>();
  const { label, value, onChange } = control;
  const [, date, storedTime = ''] = LOCAL_DATE_TIME_PATTERN.exec(convertToText(value ?? '')) ?? [];
  const dateMs = Date.parse(date ?? '');
  if (value !== undefined && Number.isNaN(dateMs)) {
    // A variable, or an imported value with seconds or an offset, is edited as text.
    return <VariableField control={control} />;
  }
  const today = formatDateTime(clock.getEpochMs(), clock.getTimeZone()).slice(0, 10);
  const padTime = (time: string): string => time.replace(/^\d(?=:|$)/, '0$&');
  const time =
    typedTime !== undefined && padTime(typedTime) === storedTime ? typedTime : storedTime;

  function changeDateTime(newDate: string, newTime: string): void {
    setTypedTime(newTime);
    onChange(newTime === '' ? newDate : `${newDate}T${padTime(newTime)}`);
  }

  return (
    <FixedOrVariableField control={control}>
      <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
        <Button
          variant="neutral"
          icon="calendar"
          label={date ? formatDate(dateMs, { timeZone: 'UTC' }) : translate('form.chooseDate')}
          onPress={() => setIsOpen(true)}
          className={isStacked ? '' : 'flex-[2]'}
        />
        <TimeInput
          label={translate('form.timeOf', { label })}
          value={time}
          onChange={(newTime) => changeDateTime(date ?? today, newTime)}
          className={isStacked ? '' : 'flex-1'}
        />
      </View>
      {isOpen && (
        <CalendarSheet
          title={label}
          date={date ?? today}
          onSelect={(newDate) => changeDateTime(newDate, time)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FixedOrVariableField>
  );
}
