import { systemClock, VirtualClock } from '../../dev/stand-ins/core/clocks';
import { createStandInPlatform } from '../../dev/stand-ins/create-stand-in-platform';
import { createRuntime } from '../../src/runtime/create-runtime';
import { buildStep, createTestRuntime } from './test-runtime';

const IDLE_TURN_COUNT = 3;

/** A runtime on a manual clock, at 10:00 on Monday 2027-01-11 in Berlin. */
export async function createTriggerRuntime() {
  const testRuntime = await createTestRuntime({ clock: new VirtualClock(false) });
  const app = {
    ...testRuntime,
    device: testRuntime.platform.simulatedDevice,

    /** Waits until the triggers are up to date and no run is executing. */
    async waitUntilIdle() {
      for (let turnCount = 0; turnCount < IDLE_TURN_COUNT; turnCount++) {
        await app.runtime.triggers.service.getTriggerSet();
        await systemClock.sleep(0);
        if (
          app.runtime.runs.activeRuns
            .getState()
            .runs.some(({ isIdle, run }) => !isIdle && run.status === 'running')
        ) {
          turnCount = 0;
        }
      }
    },

    /** Saves a macro with one enabled trigger, and returns the trigger. */
    async addTrigger(type, config = {}, steps = [buildStep('writeLog', { message: 'Fired' })]) {
      const macro = await app.saveMacro(steps);
      const trigger = {
        id: app.runtime.createId(),
        macroId: macro.id,
        type,
        config,
        enabled: true,
        lastFiredAt: null,
      };
      await app.runtime.triggerRepository.saveTrigger(trigger);
      await app.waitUntilIdle();
      return trigger;
    },

    /** Oldest first. */
    async listRuns() {
      await app.waitUntilIdle();
      return (await app.runtime.runRepository.listRuns({ limit: 1000 })).reverse();
    },

    /** Each run's refusal, or else its status. */
    async listOutcomes() {
      return (await app.listRuns()).map(({ refusal, status }) => refusal ?? status);
    },

    async setDeviceState(changes) {
      app.device.state.setState(changes);
      await app.waitUntilIdle();
    },

    setBattery: (changes) =>
      app.setDeviceState({ battery: { ...app.device.state.getState().battery, ...changes } }),

    async postNotification(fields = {}) {
      app.device.postNotification(fields);
      await app.waitUntilIdle();
    },

    getAlarmTime() {
      const { alarmEpochMs } = app.platform.simulatedTriggers.state.getState();
      return alarmEpochMs === null
        ? null
        : new Date(alarmEpochMs).toISOString().replace(':00.000', '');
    },

    /** Jumps to the ISO time and delivers an alarm that is due. */
    async moveClockTo(time) {
      await app.clock.advanceTime(Date.parse(time) - app.clock.getEpochMs());
      app.platform.simulatedTriggers.deliverDueAlarm();
      await app.waitUntilIdle();
    },

    /** Ends the process, calls whileClosed with the device, and starts again on the same database. */
    async restartApp(whileClosed) {
      await app.platform.backgroundEvents.setAlarm(null);
      const { wakeSources } = app.device;
      app.platform = createStandInPlatform(app.environment);
      app.device = Object.assign(app.platform.simulatedDevice, { wakeSources });
      await whileClosed?.(app.device);
      app.runtime = await createRuntime(app.platform);
      await app.waitUntilIdle();
    },
  };
  return app;
}
