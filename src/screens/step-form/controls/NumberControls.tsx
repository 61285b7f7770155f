import { useState, type JSX } from 'react';
import { Pressable } from 'react-native';
import type { DurationSettings, NumberSettings } from '../../../actions/params';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useDraftText } from '../../../components/values/useDraftText';
import { parseTypedNumber } from '../../../components/values/value-editing';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText, normalizeNumber, readNumber } from '../../../macro/values/conversion';
import type { Value } from '../../../macro/values/value';
import { isTemplateText } from '../templates/template-editing';
import { TemplateInput } from '../templates/TemplateInput';
import { ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';

const UNIT_SECONDS = { milliseconds: 0.001, seconds: 1, minutes: 60, hours: 3600, days: 86_400 };
type DurationUnit = keyof typeof UNIT_SECONDS;
const UNITS = Object.keys(UNIT_SECONDS) as DurationUnit[];

export function NumberControl(control: ParamControlProps<NumberSettings>): JSX.Element {
  const translate = useTranslate();
  const { min = -Infinity, isInteger, unitKey } = control.param.settings;
  const [text, setText] = useDraftText(control.value, parseTypedNumber, control.onChange);
  const unsignedKeyboardType = isInteger ? 'number-pad' : 'decimal-pad';
  return (
    <ControlField control={control}>
      <TemplateInput
        label={control.label}
        value={text}
        onChangeText={setText}
        isNumeric
        keyboardType={min >= 0 ? unsignedKeyboardType : 'numeric'}
        placeholder={convertToText(control.param.defaultValue ?? '')}
        isInvalid={Boolean(control.error)}
        trailing={
          unitKey && (
            <Text variant="caption" color="muted">
              {translate(unitKey)}
            </Text>
          )
        }
      />
    </ControlField>
  );
}

/** Returns the largest unit in which the duration is a whole number. */
function chooseUnit(value: Value | undefined): DurationUnit {
  const seconds = readNumber(value ?? '') ?? 0;
  if (seconds > 0 && seconds < 1) {
    return 'milliseconds';
  }
  const largeUnits = ['days', 'hours', 'minutes'] as const;
  return largeUnits.find((unit) => seconds > 0 && seconds % UNIT_SECONDS[unit] === 0) ?? 'seconds';
}

function scaleNumber(value: Value, factor: number): Value {
  const number = readNumber(value);
  return number !== undefined && Number.isFinite(number * factor)
    ? normalizeNumber(number * factor)
    : value;
}

export function DurationControl(control: ParamControlProps<DurationSettings>): JSX.Element {
  const translate = useTranslate();
  const { label, value = '', onChange, param } = control;
  const { minSeconds = 0, maxSeconds = Infinity } = param.settings;
  const [chosenUnit, setChosenUnit] = useState(() => chooseUnit(value));
  const [isOpen, setIsOpen] = useState(false);
  // A variable always gives seconds.
  const unit = isTemplateText(value) ? 'seconds' : chosenUnit;
  const amount = scaleNumber(value, 1 / UNIT_SECONDS[unit]);
  const [text, setText] = useDraftText(amount, parseTypedNumber, (newAmount) =>
    onChange(scaleNumber(newAmount, UNIT_SECONDS[unit])),
  );
  const unitOptions = UNITS.filter(
    (option) => UNIT_SECONDS[option] <= maxSeconds && (option !== 'milliseconds' || minSeconds < 1),
  ).map((option) => ({ value: option, label: translate(`form.unit.${option}`) }));

  function changeUnit(newUnit: DurationUnit): void {
    setChosenUnit(newUnit);
    onChange(scaleNumber(amount, UNIT_SECONDS[newUnit]));
  }

  return (
    <ControlField control={control}>
      <TemplateInput
        label={label}
        value={text}
        onChangeText={setText}
        isNumeric
        keyboardType="decimal-pad"
        placeholder={convertToText(scaleNumber(param.defaultValue ?? '', 1 / UNIT_SECONDS[unit]))}
        isInvalid={Boolean(control.error)}
        trailing={
          <Pressable
            role="button"
            aria-label={translate('form.unitOf', { label, unit: translate(`form.unit.${unit}`) })}
            disabled={isTemplateText(value)}
            onPress={() => setIsOpen(true)}
            className="-my-px min-h-12 flex-row items-center gap-1 pl-2 active:opacity-70"
          >
            <Text variant="caption" color="muted">
              {translate(`form.unit.${unit}`)}
            </Text>
            {!isTemplateText(value) && <Icon name="chevron-down" color="muted" size={16} />}
          </Pressable>
        }
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={unitOptions}
        value={unit}
        onChange={changeUnit}
      />
    </ControlField>
  );
}
