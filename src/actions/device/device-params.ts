import { tz } from '@date-fns/tz';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import type { ParamDefinition } from '../../engine/param-definition';
import type { StepClock } from '../../engine/step-context';
import { convertToText, createValueError, readNumber } from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import type { Coordinates } from '../../platform/device-status';
import {
  defineChoiceParam,
  defineParam,
  describeTemplate,
  type ChoiceSettings,
  type KindOptions,
  type TextSettings,
} from '../params';

export type SwitchState = 'on' | 'off' | 'toggle';

export function defineSwitchStateParam(): ParamDefinition<SwitchState, ChoiceSettings> {
  return defineChoiceParam({
    options: ['on', 'off', 'toggle'],
    optionKeyPrefix: 'device.switchState',
    labelKey: 'device.param.state',
  });
}

export async function resolveSwitchState(
  state: SwitchState,
  isOn: () => Promise<boolean>,
): Promise<boolean> {
  return state === 'toggle' ? !(await isOn()) : state === 'on';
}

/**
 * Resolves to the number without separators. Service codes such as `*21*…#` change the user's phone
 * contract, so only a step that leaves dialling to the user allows them.
 */
export function definePhoneNumberParam({
  allowsServiceCodes = false,
  ...options
}: KindOptions<{ allowsServiceCodes?: boolean }> = {}): ParamDefinition<string, TextSettings> {
  return defineParam(
    'text',
    {
      labelKey: 'device.param.phoneNumber' as const,
      isIdentifier: true,
      placeholder: '+1 202 555 0123',
      ...options,
    },
    {
      parseValue(value) {
        // Contact apps wrap numbers in direction marks.
        const phoneNumber = convertToText(value).replace(
          /[\s()./\-\u200E\u200F\u2010-\u2015\u202A-\u202E]/g,
          '',
        );
        if (!(allowsServiceCodes ? /^[\d+*#,;]+$/ : /^\+?\d{3,17}$/).test(phoneNumber)) {
          throw createValueError('device.error.notPhoneNumber', value);
        }
        return phoneNumber;
      },
    },
  );
}

function parseCoordinates(value: Value): Coordinates {
  const parts = isValueObject(value)
    ? [value.latitude, value.longitude]
    : convertToText(value).split(',');
  const [latitude, longitude] = parts.map((part) => readNumber(part ?? ''));
  if (
    parts.length !== 2 ||
    latitude === undefined ||
    longitude === undefined ||
    Math.abs(latitude) > 90 ||
    Math.abs(longitude) > 180
  ) {
    throw createValueError('device.error.notCoordinates', value);
  }
  return { latitude, longitude };
}

/** Stored as `{ latitude, longitude }`. A variable may also hold the text "52.52, 13.405". */
export function defineCoordinatesParam(options: KindOptions = {}): ParamDefinition<Coordinates> {
  return defineParam('coordinates', options, {
    parseValue: parseCoordinates,
    describeValue: (stored) =>
      describeTemplate(
        isValueObject(stored) ? `${stored.latitude ?? '…'}, ${stored.longitude ?? '…'}` : stored,
      ),
  });
}

export type Period = 'today' | 'yesterday' | 'last7Days' | 'thisMonth';

export function definePeriodParam<const Option extends Period>(
  options: readonly Option[],
): ParamDefinition<Option, ChoiceSettings> {
  return defineChoiceParam({
    options,
    optionKeyPrefix: 'device.period',
    labelKey: 'device.param.period',
  });
}

/** Days begin at midnight in the phone's time zone. */
export function getPeriodRange(
  period: Period,
  clock: StepClock,
): [startEpochMs: number, endEpochMs: number] {
  const nowMs = clock.getEpochMs();
  const today = startOfDay(nowMs, { in: tz(clock.getTimeZone()) });
  const start = {
    today,
    yesterday: subDays(today, 1),
    last7Days: subDays(today, 6),
    thisMonth: startOfMonth(today),
  }[period];
  return [start.getTime(), period === 'yesterday' ? today.getTime() : nowMs];
}
