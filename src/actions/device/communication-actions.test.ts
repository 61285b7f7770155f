import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime();
});

test.each([
  ['sendSms', { phoneNumber: '+1 (202) 555-0123', text: 'Hi' }, 'SMS to +12025550123: Hi'],
  ['startCall', { phoneNumber: '030 1234' }, 'Call to 0301234'],
  ['dialNumber', { phoneNumber: '*100#' }, 'tel:*100%23'],
  ['composeSms', { phoneNumber: '555 0123' }, 'smsto:5550123'],
  [
    'composeEmail',
    { recipients: 'a@x.org; b@x.org', subject: 'Q&bcc=c@x.org' },
    'mailto:a@x.org,b@x.org?subject=Q%26bcc%3Dc%40x.org',
  ],
  ['setAlarm', { weekdays: ['sunday', 'monday'] }, '"android.intent.extra.alarm.DAYS":[1,2]'],
  ['startTimer', { durationSeconds: 90 }, '"android.intent.extra.alarm.LENGTH":90'],
])('%s with %j reaches the phone', async (actionType, params, expected) => {
  await phone.runAction(actionType, params);

  expect(phone.getState().history).toEqual([expect.stringContaining(expected)]);
});

test.each([
  ['sendSms', { phoneNumber: 'Anna', text: 'Hi' }, 'isn’t a phone number'],
  ['sendSms', { phoneNumber: '5550123', text: 'x'.repeat(1601) }, 'Nothing was sent'],
  ['sendSms', { phoneNumber: '5550123', text: 'Hi', sim: 'sim2' }, 'no active SIM'],
  ['startCall', { phoneNumber: '*21*5550123#' }, 'isn’t a phone number'],
  [
    'createCalendarEvent',
    { title: 'A', startTime: '2027-01-11', calendarName: 'Holidays' },
    'Choose one of: Personal',
  ],
  [
    'listCalendarEvents',
    { range: 'custom', startTime: '2027-02-02', endTime: '2027-02-01' },
    'must be later',
  ],
  ['deleteCalendarEvent', { eventId: '99' }, 'No calendar event'],
])('%s refuses bad input (case %#)', async (actionType, params, message) => {
  await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
});

test('an SMS that the network refuses fails the step', async () => {
  phone.setState({ hasSignal: false });

  await expect(phone.runAction('sendSms', { phoneNumber: '5550123', text: 'Hi' })).rejects.toThrow(
    'couldn’t be sent',
  );
});

test.each(['composeSms', 'composeEmail', 'setAlarm', 'startTimer', 'getClipboardText'])(
  '%s fails when Android blocks its activity',
  async (actionType) => {
    phone.environment.conditions.setState({
      isAppInForeground: false,
      permissionStatuses: { overlay: 'denied' },
    });

    await expect(phone.runAction(actionType)).rejects.toThrow('Display over other apps');
  },
);

test('a new contact can be found by name', async () => {
  await phone.runAction('createContact', { name: 'Anna Berg', phoneNumber: '555 0123' });

  expect(await phone.runAction('findContacts', { query: 'anna' })).toMatchObject([
    { name: 'Anna Berg', phone: '5550123', email: '' },
  ]);
});

test('a number is not saved twice', async () => {
  await phone.runAction('createContact', { name: 'Anna', phoneNumber: '555 0123' });

  await expect(
    phone.runAction('createContact', { name: 'A.', phoneNumber: '555-0123' }),
  ).rejects.toThrow('already saved for Anna');
});

test('an all-day event belongs to its own day only, west of UTC too', async () => {
  phone.clock.timeZone = 'America/Los_Angeles';
  await phone.runAction('createCalendarEvent', {
    title: 'Trip',
    startTime: '2027-01-12',
    isAllDay: true,
  });

  expect(await phone.runAction('listCalendarEvents', { range: 'today' })).toEqual([]);
  expect(await phone.runAction('listCalendarEvents', { range: 'tomorrow' })).toMatchObject([
    { start: '2027-01-12T00:00:00-08:00', calendar: 'Personal' },
  ]);
});

test('deleting a repeating event keeps its other occurrences', async () => {
  await phone.runAction('createCalendarEvent', { title: 'Gym', startTime: '2027-01-11T18:00' });
  const first = { ...phone.getState().calendarEvents[0], isRepeating: true };
  const second = {
    ...first,
    startEpochMs: first.startEpochMs + 86_400_000,
    endEpochMs: first.endEpochMs + 86_400_000,
  };
  phone.setState({ calendarEvents: [first, second] });
  const [{ id }] = await phone.runAction('listCalendarEvents', { range: 'today' });

  await phone.runAction('deleteCalendarEvent', { eventId: id });

  expect(phone.getState().calendarEvents).toEqual([second]);
});

test('getNextAlarm gives the local time', async () => {
  phone.setState({ nextAlarmEpochMs: Date.parse('2027-01-12T06:00:00Z') });

  expect((await phone.runAction('getNextAlarm')).time).toBe('2027-01-12T07:00:00+01:00');
});
