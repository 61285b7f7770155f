import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';

export const outlookCalendar: Connector = {
  id: 'outlookCalendar',
  name: 'Outlook Calendar',
  color: '#0F6CBD',
  keywords: 'microsoft',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/calendar',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me',
  auth: defineMicrosoftAuth('Calendars.ReadWrite'),
  test: { request: 'GET /calendar', account: 'owner.address' },
  operations: {
    createEvent: {
      request: 'POST /calendar/events',
      params: {
        title: 'text',
        start: 'date',
        end: 'date',
        location: 'text?',
        description: 'multiline?',
      },
      sentence: '{title}',
      json: {
        subject: '{title}',
        location: { displayName: '{location}' },
        body: { contentType: 'Text', content: '{description}' },
        start: { dateTime: '{start|before:Z}', timeZone: 'UTC' },
        end: { dateTime: '{end|before:Z}', timeZone: 'UTC' },
      },
      output: { id: ['id', 'AAMkAG'], url: ['webLink', 'https://outlook.office365.com/calendar'] },
    },
    // The answer's times have no offset, so they are requested in the phone's time zone.
    listEvents: {
      request: 'GET /calendarView',
      params: { start: 'date', end: 'date' },
      sentence: 'from {start} to {end}',
      headers: { Prefer: 'outlook.timezone="{$timeZone}"' },
      query: {
        startDateTime: '{start}',
        endDateTime: '{end}',
        $orderby: 'start/dateTime',
        $top: 50,
      },
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: {
        id: ['id', 'AAMkAG'],
        title: ['subject', 'Dentist'],
        start: ['start.dateTime', '2027-01-11T09:00:00'],
        end: ['end.dateTime', '2027-01-11T10:00:00'],
      },
    },
    deleteEvent: { request: 'DELETE /events/{eventId}', params: { eventId: 'id' } },
    listCalendars: {
      request: 'GET /calendars',
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: { id: ['id', 'AAMkAG'], name: ['name', 'Calendar'] },
    },
  },
};
