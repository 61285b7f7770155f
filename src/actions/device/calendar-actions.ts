import { millisecondsInDay } from 'date-fns/constants';
import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { foldText } from '../../device/notification-filter';
import { UserError } from '../../i18n/user-error';
import { createValueError } from '../../macro/values/conversion';
import { formatDateTime, parseDateTime } from '../../macro/values/date-time';
import { createTable } from '../../macro/values/table';
import type { CalendarAccount, CalendarOccurrence } from '../../platform/device-communication';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDateTimeParam,
  defineDurationParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';

/** The first day of each range and the day after its last, counted from today. */
const DAY_RANGES = { today: [0, 1], tomorrow: [1, 2], next7Days: [0, 7] } as const;
const MOCK_EVENT = {
  title: 'Team meeting',
  start: '2027-01-11T14:00:00+01:00',
  end: '2027-01-11T15:00:00+01:00',
  isAllDay: false,
  location: 'Room 2',
  description: '',
  calendar: 'Work',
  id: '128',
};

const calendarNameParam = makeOptional(
  defineTextParam({ labelKey: 'device.param.calendarName', isAdvanced: true }),
);

function getCalendar(calendars: CalendarAccount[], name: string): CalendarAccount {
  const calendar = calendars.find((candidate) => foldText(candidate.name) === foldText(name));
  if (!calendar) {
    throw new UserError('device.error.calendarNotFound', {
      name,
      names: calendars.map((other) => other.name).join(', '),
    });
  }
  return calendar;
}

/** Android stores an all-day event in UTC; to the user it runs from local midnight. */
function localizeOccurrence(event: CalendarOccurrence, timeZone: string): CalendarOccurrence {
  const toLocalMidnight = (epochMs: number): number =>
    parseDateTime(new Date(epochMs).toISOString().slice(0, 10), timeZone);
  return event.isAllDay
    ? {
        ...event,
        startEpochMs: toLocalMidnight(event.startEpochMs),
        endEpochMs: toLocalMidnight(event.endEpochMs),
      }
    : event;
}

const listCalendarEvents = defineAction({
  type: 'listCalendarEvents',
  icon: 'calendar-days',
  params: {
    range: defineChoiceParam({ options: ['today', 'now', 'tomorrow', 'next7Days', 'custom'] }),
    startTime: defineDateTimeParam({ isVisible: ({ range }) => range === 'custom' }),
    endTime: defineDateTimeParam({ isVisible: ({ range }) => range === 'custom' }),
    titleText: defineTextParam({ labelKey: 'device.param.titleText', defaultValue: '' }),
    includesAllDay: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    calendarName: calendarNameParam,
  },
  effects: ['communication'],
  permissions: ['readCalendar'],
  output: { type: 'table', defaultName: 'events', mock: [MOCK_EVENT] },
  suggestedNextTypes: ['showNotification', 'setDoNotDisturb'],
  example: { range: 'today' },
  async executeStep(
    { range, startTime, endTime, titleText, includesAllDay, calendarName },
    { communication, clock },
  ) {
    const timeZone = clock.getTimeZone();
    const nowMs = clock.getEpochMs();
    const getDayStartMs = (dayOffset: number): number =>
      addDays(startOfDay(nowMs, { in: tz(timeZone) }), dayOffset).getTime();
    let [startMs, endMs] = [nowMs, nowMs + 1];
    if (range === 'custom') {
      [startMs, endMs] = [startTime(timeZone), endTime(timeZone)];
    } else if (range !== 'now') {
      [startMs, endMs] = [getDayStartMs(DAY_RANGES[range][0]), getDayStartMs(DAY_RANGES[range][1])];
    }
    if (endMs <= startMs) {
      throw new UserError('device.error.endBeforeStart');
    }

    const calendars = await communication.listCalendars();
    const calendarId = calendarName ? getCalendar(calendars, calendarName).id : undefined;
    const rows = (
      await communication.listOccurrences(startMs - millisecondsInDay, endMs + millisecondsInDay)
    )
      .filter(
        (event) =>
          (includesAllDay || !event.isAllDay) && (!calendarId || event.calendarId === calendarId),
      )
      .filter((event) => foldText(event.title).includes(foldText(titleText)))
      .map((event) => ({
        ...localizeOccurrence(event, timeZone),
        id: event.isRepeating ? `${event.eventId}@${event.startEpochMs}` : event.eventId,
      }))
      .filter(
        (event) =>
          event.startEpochMs < endMs &&
          (event.endEpochMs > startMs || event.startEpochMs === startMs),
      )
      .sort((left, right) => left.startEpochMs - right.startEpochMs)
      .map((event) => ({
        title: event.title,
        start: formatDateTime(event.startEpochMs, timeZone),
        end: formatDateTime(event.endEpochMs, timeZone),
        isAllDay: event.isAllDay,
        location: event.location,
        description: event.description,
        calendar: calendars.find(({ id }) => id === event.calendarId)?.name ?? '',
        id: event.id,
      }));
    return createTable(Object.keys(MOCK_EVENT), rows);
  },
});

const createCalendarEvent = defineAction({
  type: 'createCalendarEvent',
  icon: 'calendar-plus',
  params: {
    title: defineTextParam({ labelKey: 'device.param.title' }),
    startTime: defineDateTimeParam(),
    isAllDay: defineBooleanParam(),
    durationSeconds: defineDurationParam({
      defaultValue: 3600,
      isVisible: ({ isAllDay }) => isAllDay !== true,
    }),
    dayCount: defineNumberParam({
      defaultValue: 1,
      min: 1,
      max: 366,
      isInteger: true,
      isVisible: ({ isAllDay }) => isAllDay === true,
    }),
    location: defineTextParam({ defaultValue: '' }),
    description: defineTextParam({ defaultValue: '', isMultiline: true, isAdvanced: true }),
    reminderSeconds: makeOptional(
      defineDurationParam({ maxSeconds: 28 * 86_400, isAdvanced: true }),
    ),
    calendarName: calendarNameParam,
  },
  effects: ['communication'],
  permissions: ['writeCalendar'],
  output: { type: 'text', defaultName: 'eventId', mock: MOCK_EVENT.id },
  example: { title: 'Dentist', startTime: '2027-03-04T09:30' },
  async executeStep(
    { startTime, durationSeconds, dayCount, reminderSeconds, calendarName, ...fields },
    { communication, clock },
  ) {
    const calendars = (await communication.listCalendars()).filter(({ isWritable }) => isWritable);
    const calendar = calendarName
      ? getCalendar(calendars, calendarName)
      : (calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0]);
    if (!calendar) {
      throw new UserError('device.error.noWritableCalendar');
    }
    const timeZone = clock.getTimeZone();
    const start = new TZDate(startTime(timeZone), timeZone);
    const startEpochMs = fields.isAllDay
      ? Date.UTC(start.getFullYear(), start.getMonth(), start.getDate())
      : start.getTime();
    return communication.createEvent({
      ...fields,
      calendarId: calendar.id,
      startEpochMs,
      endEpochMs:
        startEpochMs + (fields.isAllDay ? dayCount * millisecondsInDay : durationSeconds * 1000),
      timeZone: fields.isAllDay ? 'UTC' : timeZone,
      reminderMinutes: reminderSeconds === undefined ? null : Math.round(reminderSeconds / 60),
    });
  },
});

const deleteCalendarEvent = defineAction({
  type: 'deleteCalendarEvent',
  icon: 'calendar-x',
  params: {
    eventId: defineTextParam({ isIdentifier: true, placeholder: '{{events[1].id}}' }),
    deletesSeries: defineBooleanParam(),
  },
  effects: ['communication'],
  permissions: ['writeCalendar'],
  risks: ['dataLoss'],
  example: { eventId: '128' },
  async executeStep({ eventId, deletesSeries }, { communication }) {
    const [, seriesId, occurrenceStartMs] = /^(\d{1,18})(?:@(\d+))?$/.exec(eventId.trim()) ?? [];
    const startEpochMs = deletesSeries || !occurrenceStartMs ? null : Number(occurrenceStartMs);
    if (!seriesId || !(await communication.deleteEvent(seriesId, startEpochMs))) {
      throw createValueError('device.error.eventNotFound', eventId);
    }
  },
});

export const calendarActions = [listCalendarEvents, createCalendarEvent, deleteCalendarEvent];
