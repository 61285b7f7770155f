import { buildStep } from '../../test/support/test-runtime';
import { createTriggerRuntime } from '../../test/support/trigger-runtime';
import { inspectTrigger } from './trigger-inspection';

let app;

beforeEach(async () => {
  app = await createTriggerRuntime();
});

/** Delivers every alarm before endTime, and returns when each run started. */
async function listRunTimesBefore(endTime) {
  while (app.getAlarmTime() !== null && Date.parse(app.getAlarmTime()) < Date.parse(endTime)) {
    await app.moveClockTo(app.getAlarmTime());
  }
  return (await app.listRuns()).map(({ startedAt }) => startedAt.replace(':00.000', ''));
}

async function restoreAlarm() {
  app.device.emitEvent('wakeup', { reason: 'restore' });
  await app.waitUntilIdle();
}

describe('a schedule', () => {
  test('follows a change of time zone', async () => {
    app.clock.timeZone = 'America/Los_Angeles';
    await app.addTrigger('schedule', { time: '07:00' });
    await app.moveClockTo('2027-01-11T10:00Z');
    app.clock.timeZone = 'America/New_York';
    await restoreAlarm();
    expect(await listRunTimesBefore('2027-01-12T00:00Z')).toEqual(['2027-01-11T12:00Z']);
  });

  test.each([
    ['2027-03-28', '2027-03-27T22:00Z', '2027-03-28T01:00Z'],
    ['2027-10-31', '2027-10-30T22:00Z', '2027-10-31T00:30Z'],
  ])('at 02:30 in Berlin runs once on %s', async (date, startTime, runTime) => {
    await app.moveClockTo(startTime);
    await app.addTrigger('schedule', { time: '02:30' });
    expect(await listRunTimesBefore(`${date}T20:00Z`)).toEqual([runTime]);
  });

  test.each([
    [{ mode: 'interval', intervalSeconds: 900 }],
    [{ mode: 'cron', cronExpression: '*/15 * * * *' }],
  ])('%j runs 8 times in the two hours around the autumn clock change', async (config) => {
    await app.moveClockTo('2027-10-30T23:59Z');
    await app.addTrigger('schedule', config);
    expect(await listRunTimesBefore('2027-10-31T02:00Z')).toHaveLength(8);
  });

  test.each([
    [
      { days: ['saturday'], time: '09:00' },
      ['2027-01-16T08:00Z', '2027-01-23T08:00Z', '2027-01-30T08:00Z'],
    ],
    [{ mode: 'monthly', monthDays: ['20', 'last'] }, ['2027-01-20T07:00Z', '2027-01-31T07:00Z']],
    [{ mode: 'once', dateTime: '2027-01-12 18:30' }, ['2027-01-12T17:30Z']],
  ])('%j runs at %j in January', async (config, times) => {
    await app.addTrigger('schedule', config);
    expect(await listRunTimesBefore('2027-02-01T00:00Z')).toEqual(times);
  });

  test.each([
    ['skip', 'skipped'],
    ['run', 'ok'],
  ])(
    'that the phone slept through, set to %s, is logged as %s and planned for tomorrow',
    async (ifMissed, outcome) => {
      await app.moveClockTo('2027-01-12T06:00Z');
      await app.addTrigger('schedule', { time: '08:00', ifMissed });
      await app.restartApp(() => app.clock.advanceTime(4 * 3_600_000));
      expect(await app.listOutcomes()).toEqual([outcome]);
      expect(app.getAlarmTime()).toBe('2027-01-13T07:00Z');
    },
  );

  test('runs once when its alarm is delivered twice', async () => {
    await app.addTrigger('schedule', { time: '10:20' });
    await app.moveClockTo('2027-01-11T09:20:00Z');
    await app.moveClockTo('2027-01-11T09:20:25Z');
    app.device.emitEvent('wakeup', { reason: 'alarm' });
    expect(await app.listOutcomes()).toEqual(['ok']);
  });

  test('does not repeat when the clock is corrected backwards', async () => {
    await app.addTrigger('schedule', { time: '10:20' });
    await app.moveClockTo('2027-01-11T09:20Z');
    app.clock.epochOffsetMs -= 120_000;
    await restoreAlarm();
    expect(app.getAlarmTime()).toBe('2027-01-12T09:20Z');
  });

  test('has its next alarm set before the macro starts', async () => {
    await app.addTrigger('schedule', { time: '10:20' });
    const alarmTimes = [];
    app.runtime.runs.activeRuns.subscribe(() => alarmTimes.push(app.getAlarmTime()));
    await app.moveClockTo('2027-01-11T09:20Z');
    expect(alarmTimes[0]).toBe('2027-01-12T09:20Z');
  });

  test('makes up no run from the time that triggers were paused', async () => {
    await app.addTrigger('schedule', { time: '10:20', ifMissed: 'run' });
    await app.runtime.settings.updateSettings({ areTriggersPaused: true });
    await app.moveClockTo('2027-01-11T09:25Z');
    await app.runtime.settings.updateSettings({ areTriggersPaused: false });
    expect(await app.listRuns()).toEqual([]);
  });

  test('follows the global variable that holds its time', async () => {
    app.runtime.globals.store.setValue('wakeTime', '11:00');
    await app.addTrigger('schedule', { time: '{{wakeTime}}' });
    app.runtime.globals.store.setValue('wakeTime', '12:00');
    await app.waitUntilIdle();
    expect(app.getAlarmTime()).toBe('2027-01-11T11:00Z');
  });

  test.each([
    [{ days: [] }, /at least one day/],
    [{ mode: 'cron', cronExpression: '* * * * * *' }, /five fields/],
    [{ mode: 'cron', cronExpression: '61 * * * *' }, /61/],
    [{ mode: 'interval', intervalSeconds: 5 }, /60/],
  ])('%j is invalid', (config, message) => {
    expect(inspectTrigger({ type: 'schedule', config }, app.runtime.globals.store).error).toMatch(
      message,
    );
  });
});

describe('scheduleMacro', () => {
  beforeEach(() => app.saveMacro([buildStep('writeLog', { message: '{{word}}' })], 'Target'));

  const scheduleTarget = (params = {}) =>
    app.runAction('scheduleMacro', { macro: 'Target', inputs: { word: 'Hi' }, ...params });
  const listTargetRuns = async () =>
    (await app.listRuns()).filter(({ macroName }) => macroName === 'Target');

  test('runs the macro once with its inputs, also after a restart', async () => {
    await scheduleTarget({ delaySeconds: 600 });
    await app.restartApp();
    await listRunTimesBefore('2027-02-01T00:00Z');
    expect(await listTargetRuns()).toMatchObject([
      { cause: 'schedule', status: 'ok', startedAt: '2027-01-11T09:10:00.000Z' },
    ]);
  });

  test('takes a time of day that has passed as tomorrow', async () => {
    expect(await scheduleTarget({ mode: 'time', time: '08:00' })).toBe('2027-01-12T08:00:00+01:00');
  });

  test('replaces the planned run of the same name', async () => {
    await scheduleTarget({ delaySeconds: 60 });
    await scheduleTarget({ delaySeconds: 120 });
    expect(app.getAlarmTime()).toBe('2027-01-11T09:02Z');
  });

  test('refuses a date in the past', async () => {
    await expect(scheduleTarget({ mode: 'dateTime', dateTime: '2020-01-01' })).rejects.toThrow(
      'already passed',
    );
  });

  test('refuses to store a secret', async () => {
    await app.runtime.secrets.setSecret('pin', 'hunter2');
    await expect(scheduleTarget({ inputs: { word: '{{secret.pin}}' } })).rejects.toThrow(
      'secret can’t be passed',
    );
  });

  test('cancelScheduledMacro cancels only the run with the given name', async () => {
    await scheduleTarget({ delaySeconds: 60, name: 'first' });
    await scheduleTarget({ delaySeconds: 120, name: 'second' });
    expect(await app.runAction('cancelScheduledMacro', { macro: 'Target', name: 'first' })).toBe(1);
    expect(app.getAlarmTime()).toBe('2027-01-11T09:02Z');
  });
});

describe('setTriggerEnabled', () => {
  test('turning a schedule off cancels its alarm', async () => {
    const { macroId } = await app.addTrigger('schedule');
    await app.runAction('setTriggerEnabled', {
      macro: macroId,
      triggerType: 'schedule',
      isEnabled: false,
    });
    expect(app.getAlarmTime()).toBeNull();
  });

  test('fails when the macro has no such trigger', async () => {
    const { macroId } = await app.addTrigger('schedule');
    await expect(
      app.runAction('setTriggerEnabled', { macro: macroId, triggerType: 'boot' }),
    ).rejects.toThrow('has no such trigger');
  });
});
