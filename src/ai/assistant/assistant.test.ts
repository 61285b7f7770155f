import {
  buildDraftStep,
  STAND_IN_DRAFT,
  STAND_IN_PLAN,
} from '../../../dev/stand-ins/ai/stand-in-draft';
import { connectFakeAi } from '../../../test/support/fake-ai';
import { createTestRuntime } from '../../../test/support/test-runtime';
import { Assistant } from './assistant';
import { listDraftRows } from './draft-rows';
import { isUnknownValue } from './unknown-values';

const CONDITION = buildDraftStep('evaluateCondition', {
  conditions: [{ leftOperand: '1', operator: 'equals', rightOperand: '1' }],
});
const GO_HOME = buildDraftStep('pressHome', {});

let app;
let fake;
let assistant;

beforeAll(async () => {
  app = await createTestRuntime();
  fake = await connectFakeAi(app);
  assistant = new Assistant(app.runtime);
});

const withSteps = (...steps) => ({ ...STAND_IN_DRAFT, steps });

async function draftMacro(outputs, request = {}) {
  await fake.replyWith(STAND_IN_PLAN, ...outputs);
  return assistant.draftMacro({ client: fake.client, messages: ['Спести батарею'], ...request });
}

test('definitions are selected from the English restatement', async () => {
  await draftMacro([STAND_IN_DRAFT]);
  expect((await fake.listRequests())[1].body.instructions).toMatch(
    /\nbatteryLevel\([^]*\nsetBrightness\(/,
  );
});

test('an accepted draft is saved with its trigger, and runs', async () => {
  const macro = await assistant.acceptDraft(await draftMacro([STAND_IN_DRAFT]));
  expect(await app.runtime.triggerRepository.listTriggers(macro.id)).toMatchObject([
    { type: 'batteryLevel', enabled: true },
  ]);
  expect((await app.runtime.runs.startRun({ macro }).result).run.status).toBe('ok');
});

test('a name that is taken gets a suffix', async () => {
  await app.saveMacro([], 'Taken');
  const macro = await assistant.acceptDraft(
    await draftMacro([{ ...STAND_IN_DRAFT, name: 'Taken' }]),
  );
  expect(macro.name).toMatch(/^Taken.+/);
});

test('a trigger without its permission is saved disabled', async () => {
  app.environment.conditions.setState({ permissionStatuses: { notificationAccess: 'denied' } });
  const triggers = [{ type: 'notification', params: '{}' }];
  const macro = await assistant.acceptDraft(await draftMacro([{ ...STAND_IN_DRAFT, triggers }]));
  expect(await app.runtime.triggerRepository.listTriggers(macro.id)).toMatchObject([
    { enabled: false },
  ]);
});

test('steps are nested by parent and block', async () => {
  const { macro } = await draftMacro([
    withSteps(CONDITION, buildDraftStep('pressBack', {}, 1, 'else'), GO_HOME),
  ]);
  expect(macro.graph.steps.map(({ branch }) => branch)).toEqual(['none', 'else', 'none']);
});

test.each([
  ['no action makeCoffee', withSteps(buildDraftStep('makeCoffee', {}))],
  ['no parameter brightness', withSteps(buildDraftStep('setBrightness', { brightness: 5 }))],
  ['Step 1: levelPercent', withSteps(buildDraftStep('setBrightness', { levelPercent: 500 }))],
  ['params is not a JSON object', withSteps({ ...GO_HOME, params: '[' })],
  [
    'parent 1 is not an earlier step',
    withSteps(GO_HOME, buildDraftStep('pressBack', {}, 1, 'loop')),
  ],
  ['inside a loop', withSteps(buildDraftStep('breakLoop', {}))],
  ['No earlier step sets price', withSteps(buildDraftStep('writeLog', { message: '{{price}}' }))],
  ['no such trigger', { ...STAND_IN_DRAFT, triggers: [{ type: 'sunrise', params: '{}' }] }],
  ['could not be read', 'Sure! Here is your macro.'],
])('the repair request reports "%s"', async (problem, invalidOutput) => {
  const { output } = await draftMacro([invalidOutput, STAND_IN_DRAFT]);
  expect(JSON.stringify((await fake.listRequests())[2].body.input)).toContain(problem);
  expect(output).toEqual(STAND_IN_DRAFT);
});

test('there is only one repair attempt', async () => {
  const invalidOutput = withSteps(buildDraftStep('makeCoffee', {}));
  await expect(draftMacro([invalidOutput, invalidOutput])).rejects.toThrow('even on a second try');
  expect(await fake.listRequests()).toHaveLength(3);
});

test.each([null, undefined, '+1 202 555 0123'])(
  'the phone number %s is flagged, and the macro is saved disabled',
  async (phoneNumber) => {
    const draft = await draftMacro([
      withSteps(buildDraftStep('sendSms', { phoneNumber, text: 'Hi' })),
    ]);
    const [step] = draft.macro.graph.steps;
    expect([step.params, draft.missingNames[step.id]]).toEqual([{ text: 'Hi' }, ['phoneNumber']]);
    expect((await assistant.acceptDraft(draft)).enabled).toBe(false);
  },
);

test.each([
  ['text', '+491705550123', 'Text 0170 555 0123', false],
  ['text', 'https://www.youtube.com/feed', 'Open YouTube', false],
  ['text', 'https://example.com/hook', 'Call my server', true],
  ['text', 'boss@example.com', 'Mail my boss', true],
  ['text', '2027-03-14', 'Next March', false],
  ['point', { x: 540, y: 1200 }, 'Tap the button', true],
  ['point', { x: 540, y: 1200 }, 'Tap 540, 1200', false],
  ['secret', '{{secret.pin}}', 'Unlock', false],
  ['json', { note: null }, 'Post it', false],
])('the %s %j in answer to "%s" is unknown: %s', (kind, value, description, expected) => {
  expect(isUnknownValue(kind, value, description)).toBe(expected);
});

test('a refinement marks the added, changed and removed steps', async () => {
  const previous = await draftMacro([STAND_IN_DRAFT]);
  const steps = [
    buildDraftStep('setBrightness', { levelPercent: 5 }),
    STAND_IN_DRAFT.steps[2],
    GO_HOME,
  ];
  const draft = await draftMacro([withSteps(...steps)], {
    previous,
    messages: ['Save battery', 'Darker'],
  });
  expect(
    listDraftRows(draft, previous, app.runtime.registry).map(({ type, change }) => [type, change]),
  ).toEqual([
    ['batteryLevel', undefined],
    ['setBrightness', 'changed'],
    ['setRingerMode', 'removed'],
    ['showNotification', undefined],
    ['pressHome', 'added'],
  ]);
});
