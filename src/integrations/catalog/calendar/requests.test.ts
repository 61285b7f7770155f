import { callOperation } from '../../../../test/support/connector-harness';

const params = { title: 'Dentist', start: '2027-01-11 10:00', end: '2027-01-11 11:00' };

test('Google Calendar creates an event in the primary calendar', async () => {
  const { request } = await callOperation('googleCalendar.createEvent', {
    params: { ...params, calendarId: '' },
    credentials: { calendarId: 'primary' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://www.googleapis.com/calendar/v3/calendars/primary/events',
    body: {
      summary: 'Dentist',
      start: { dateTime: expect.stringMatching(/^2027-01-11T09:00:00(\.000)?Z$/) },
    },
  });
});

test('Outlook Calendar names the time zone beside a time without an offset', async () => {
  const { request } = await callOperation('outlookCalendar.createEvent', { params });
  expect(request.body.start).toEqual({
    dateTime: expect.stringMatching(/^2027-01-11T09:00:00(\.000)?$/),
    timeZone: 'UTC',
  });
});

test.each([
  ['listContacts', []],
  ['listEventTypes', [{ body: { resource: { uri: 'https://api.calendly.com/users/AA01' } } }]],
])('Calendly %s follows the next page', async (operationName, userResponses) => {
  const nextPageUrl = 'https://api.calendly.com/collection?page_token=2';
  const { output } = await callOperation(`calendly.${operationName}`, {
    responses: [
      ...userResponses,
      { body: { collection: [{ name: 'First' }], pagination: { next_page: nextPageUrl } } },
      { body: { collection: [{ name: 'Second' }], pagination: { next_page: null } } },
    ],
  });
  expect(output).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});
