import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests and the responses follow each service's documentation.

const params = { title: 'Dentist', start: '2027-01-11 10:00', end: '2027-01-11 11:00' };

test('Google Calendar creates an event in the primary calendar', async () => {
  const { request, output } = await callOperation('googleCalendar.createEvent', {
    params: { ...params, calendarId: '' },
    credentials: { calendarId: 'primary' },
    responses: [
      { body: { id: 'event-1', htmlLink: 'https://www.google.com/calendar/event?eid=1' } },
    ],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://www.googleapis.com/calendar/v3/calendars/primary/events',
    body: {
      summary: 'Dentist',
      start: { dateTime: expect.stringMatching(/^2027-01-11T09:00:00(\.000)?Z$/) },
    },
  });
  expect(output).toEqual({ id: 'event-1', url: 'https://www.google.com/calendar/event?eid=1' });
});

test('Google Calendar lists timed and all-day events, with recurring ones expanded', async () => {
  const start = '2027-01-11T10:00:00+01:00';
  const end = '2027-01-11T11:00:00+01:00';
  const items = [
    { id: 'event-1', summary: 'Dentist', start: { dateTime: start }, end: { dateTime: end } },
    {
      id: 'event-2',
      summary: 'Holiday',
      start: { date: '2027-01-12' },
      end: { date: '2027-01-13' },
    },
  ];
  const { request, output } = await callOperation('googleCalendar.listEvents', {
    responses: [{ body: { items } }],
  });
  expect(request.query).toMatchObject({ singleEvents: 'true', orderBy: 'startTime' });
  expect(output).toEqual([
    { id: 'event-1', title: 'Dentist', start, end, allDayDate: null },
    { id: 'event-2', title: 'Holiday', start: null, end: null, allDayDate: '2027-01-12' },
  ]);
});

test('Outlook Calendar names the time zone beside a time without an offset', async () => {
  const { request } = await callOperation('outlookCalendar.createEvent', { params });
  expect(request.body.start).toEqual({
    dateTime: expect.stringMatching(/^2027-01-11T09:00:00(\.000)?$/),
    timeZone: 'UTC',
  });
});

test('Outlook Calendar lists calendars beyond the first page', async () => {
  const nextLink = 'https://graph.microsoft.com/v1.0/me/calendars?$skip=1';
  const { output } = await callOperation('outlookCalendar.listCalendars', {
    responses: [
      { body: { value: [{ name: 'First' }], '@odata.nextLink': nextLink } },
      { body: { value: [{ name: 'Second' }] } },
    ],
  });
  expect(output).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

const calendlyUser = { body: { resource: { uri: 'https://api.calendly.com/users/AA01' } } };

test.each([
  ['listEvents', [calendlyUser]],
  ['listContacts', []],
  ['listEventTypes', [calendlyUser]],
])('Calendly %s continues with the page token', async (operationName, userResponses) => {
  const { request, output } = await callOperation(`calendly.${operationName}`, {
    responses: [
      ...userResponses,
      { body: { collection: [{ name: 'First' }], pagination: { next_page_token: 'page-2' } } },
      { body: { collection: [{ name: 'Second' }], pagination: { next_page_token: null } } },
    ],
  });
  expect(request.query.page_token).toBe('page-2');
  expect(output).toHaveLength(2);
});
