import type { ParamDefinition } from '../../engine/param-definition';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { parseDateTime } from '../../macro/values/date-time';
import { defineParam, type KindOptions } from './define-param';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Stored as `HH:MM`. */
export function defineTimeOfDayParam(options: KindOptions = {}): ParamDefinition<TimeOfDay> {
  return defineParam('timeOfDay', options, {
    parseValue(value) {
      const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(convertToText(value).trim());
      if (!match) {
        throw createValueError('error.notTimeOfDay', value);
      }
      return { hour: Number(match[1]), minute: Number(match[2]) };
    },
  });
}

/** Returns epoch milliseconds. timeZone applies to text without an offset. */
export type DateTimeParam = (timeZone: string) => number;

export function defineDateTimeParam(options: KindOptions = {}): ParamDefinition<DateTimeParam> {
  return defineParam('dateTime', options, {
    parseValue(value) {
      // Rejects an invalid value now, so that the form and the error name this parameter.
      parseDateTime(value, 'UTC');
      return (timeZone: string) => parseDateTime(value, timeZone);
    },
  });
}
