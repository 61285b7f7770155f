import { createTestRuntime } from '../../test/support/test-runtime';

const DAY_MS = 86_400_000;

async function startTrial(elapsedDays = 0) {
  const context = await createTestRuntime();
  const { unlock } = context.runtime.billing;
  context.platform.simulatedStore.setState({ isForSale: true });
  await unlock.restore();
  await context.clock.advanceTime(elapsedDays * DAY_MS);
  return { ...context, unlock, store: context.platform.simulatedStore };
}

test('no trial runs until the store offers the product', async () => {
  const { runtime, clock } = await createTestRuntime();
  await clock.advanceTime(30 * DAY_MS);
  expect(runtime.billing.unlock.getLicense()).toEqual({ status: 'unlisted' });
});

test('a real run works on the last day of the trial', async () => {
  expect((await (await startTrial(13.9)).runSteps([])).run.status).toBe('ok');
});

test('after the trial a triggered run is logged as skipped, with the reason', async () => {
  const { runSteps, runtime } = await startTrial(14);
  await runSteps([], { cause: 'schedule' });
  expect(await runtime.runRepository.listRuns({ limit: 1 })).toMatchObject([
    { refusal: 'skipped', message: expect.stringContaining('trial has ended') },
  ]);
});

test('after the trial a dry run still works', async () => {
  expect((await (await startTrial(14)).runSteps([], { isDry: true })).run.status).toBe('ok');
});

test('the end of the trial is announced in advance', async () => {
  const { runSteps, platform, clock } = await startTrial(12);
  await runSteps([]);
  await clock.advanceTime(0);
  expect(platform.simulatedSystem.state.getState().alerts).toMatchObject([
    { title: 'Your trial ends in 2 days' },
  ]);
});

test('a purchase unlocks real runs again', async () => {
  const { unlock, runSteps } = await startTrial(20);
  expect(await unlock.purchase()).toBe('purchased');
  expect((await runSteps([])).run.status).toBe('ok');
});

test.each(['cancelled', 'pending'])('a %s purchase unlocks nothing', async (answer) => {
  const { unlock, store } = await startTrial();
  store.setState({ answer });
  expect([await unlock.purchase(), unlock.isPurchased()]).toEqual([answer, false]);
});

test('an unreachable store keeps the last known state', async () => {
  const { unlock, store } = await startTrial();
  await unlock.purchase();
  store.setState({ answer: 'unreachable' });
  await expect(unlock.restore()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
  expect(unlock.isPurchased()).toBe(true);
});

test('restore finds a purchase made on another phone', async () => {
  const { unlock, store } = await startTrial();
  store.setState({ ownership: 'owned' });
  expect(await unlock.restore()).toBe(true);
});
