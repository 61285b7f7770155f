import type { Connector } from '../../connector-schema';
import { GOOGLE_CREDENTIALS_URL, defineGoogleAuth } from '../oauth-providers';

export const googleCalendar: Connector = {
  id: 'googleCalendar',
  name: 'Google Calendar',
  icon: 'googlecalendar',
  docsUrl: 'https://developers.google.com/workspace/calendar/api/v3/reference',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://www.googleapis.com/calendar/v3',
  fields: { calendarId: { type: 'text', default: 'primary' } },
  auth: defineGoogleAuth('calendar'),
  test: { request: 'GET /calendars/{calendarId}', account: 'summary' },
  operations: {
    createEvent: {
      request: 'POST /calendars/{calendarId}/events',
      params: {
        title: 'text',
        start: 'date',
        end: 'date',
        location: 'text?',
        description: 'multiline?',
        calendarId: 'id',
      },
      sentence: '{title}',
      json: {
        summary: '{title}',
        location: '{location}',
        description: '{description|html}',
        start: { dateTime: '{start}' },
        end: { dateTime: '{end}' },
      },
      output: {
        id: ['id', '7cbh8rpc10'],
        url: ['htmlLink', 'https://www.google.com/calendar/event'],
      },
    },
    listEvents: {
      request: 'GET /calendars/{calendarId}/events',
      params: { start: 'date', end: 'date', query: 'text?', calendarId: 'id' },
      sentence: 'from {start} to {end}',
      query: {
        timeMin: '{start}',
        timeMax: '{end}',
        q: '{query}',
        singleEvents: true,
        orderBy: 'startTime',
        pageToken: '{$page}',
      },
      items: 'items',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: {
        id: ['id', '7cbh8rpc10'],
        title: ['summary', 'Dentist'],
        start: ['start.dateTime', '2027-01-11T09:00:00Z'],
        end: ['end.dateTime', '2027-01-11T10:00:00Z'],
        allDayDate: ['start.date', '2027-01-11'],
      },
    },
    updateEvent: {
      request: 'PATCH /calendars/{calendarId}/events/{eventId}',
      params: { eventId: 'id', title: 'text?', start: 'date?', end: 'date?', calendarId: 'id' },
      json: { summary: '{title}', start: { dateTime: '{start}' }, end: { dateTime: '{end}' } },
    },
    deleteEvent: {
      request: 'DELETE /calendars/{calendarId}/events/{eventId}',
      params: { eventId: 'id', calendarId: 'id' },
    },
    listBusyTimes: {
      request: 'POST /freeBusy',
      params: { start: 'date', end: 'date', calendarId: 'id' },
      sentence: 'from {start} to {end}',
      json: { timeMin: '{start}', timeMax: '{end}', items: [{ id: '{calendarId}' }] },
      isReadOnly: true,
      errors: {
        when: [{ path: 'calendars.$first.errors' }],
        message: ['calendars.$first.errors.0.reason'],
      },
      items: 'calendars.$first.busy',
      output: { start: ['start', '2027-01-11T09:00:00Z'], end: ['end', '2027-01-11T10:00:00Z'] },
    },
  },
};
