import {
  assertUniqueNames,
  buildFieldSchemas,
  completeRecord,
  createMockRecord,
} from '../../ai/output-fields';
import { defineObjectSchema } from '../../ai/portable-schema';
import { formatData, joinInstructions } from '../../ai/prompt-data';
import { ScreenAgent } from '../../ai/screen-agent';
import {
  describeElements,
  findSameNode,
  listElements,
  readScreenContent,
} from '../../ai/screen-elements';
import { describeElement, MOCK_ELEMENT } from '../../automation/element-properties';
import type { Screen } from '../../automation/screen';
import type { StepContext } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import type { StepParams } from '../../macro/macro';
import type { ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup, type ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineNumberParam,
  defineRowsParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineAppParam } from '../ui/screen-params';
import { defineFieldsParam, defineLabelsParam, listStoredRows, PROVIDER_PARAM } from './ai-params';

const MOCK_REASON = 'A sample reason.';
const MOCK_AGENT_RESULT = { result: 'The timer is running.', stepCount: 3 };
const DECISION_FIELD_NAMES = ['reason', 'choice'];
/** First in each schema, so that the model reasons before it commits to an answer. */
const REASON_SCHEMA = { type: 'string', description: 'One short sentence' };

const EVIDENCE_PARAMS = {
  input: makeOptional(defineTextParam({ isMultiline: true })),
  includesScreen: defineBooleanParam({ labelKey: 'ai.param.includesScreen' }),
};

async function formatEvidence(
  { input, includesScreen }: ResolvedParams<typeof EVIDENCE_PARAMS>,
  screen: Screen,
): Promise<string> {
  return formatData({
    ...(input !== undefined && { input }),
    ...(includesScreen && { screenText: await readScreenContent(screen) }),
  });
}

/** Hands result to the following steps as `ai.last`. */
function passToChain<Result extends ValueObject>(
  { variables }: StepContext,
  result: Result,
): Result {
  variables.setValue('ai', { last: result }, 'local');
  return result;
}

function createMockDecision({ choices, fields }: StepParams): ValueObject {
  const choice = [choices].flat()[0] ?? '';
  return { choice, reason: MOCK_REASON, ...createMockRecord(listStoredRows(fields)) };
}

const decideNextStep = defineAction({
  type: 'decideNextStep',
  icon: 'signpost',
  params: {
    question: defineTextParam({ isMultiline: true }),
    choices: defineLabelsParam(),
    ...EVIDENCE_PARAMS,
    fields: defineFieldsParam({ reservedNames: DECISION_FIELD_NAMES }),
    provider: PROVIDER_PARAM,
  },
  effects: ['ai', 'optionalScreen'],
  risks: ['sendsData'],
  output: {
    type: 'json',
    defaultName: 'decision',
    mock: { choice: 'reply', reason: MOCK_REASON },
    getMock: createMockDecision,
  },
  getMockVariables: (params) => ({ ai: { last: createMockDecision(params) } }),
  suggestedNextTypes: ['switchValue', 'evaluateCondition'],
  example: {
    question: 'Does this message need a reply?',
    choices: ['reply', 'ignore'],
    input: '{{message}}',
  },
  async executeStep(params, context) {
    const { question, choices, fields, provider } = params;
    assertUniqueNames([...DECISION_FIELD_NAMES, ...fields.map(({ name }) => name)]);
    const schema = defineObjectSchema(
      {
        reason: REASON_SCHEMA,
        choice: { type: 'string', enum: choices },
        ...buildFieldSchemas(fields),
      },
      DECISION_FIELD_NAMES,
    );
    const client = await context.ai.getClient(provider);
    const answer = await client.complete<ValueObject & { choice: string; reason: string }>(
      await formatEvidence(params, context.optionalScreen),
      schema,
      { instructions: joinInstructions(`Decide: ${question}`) },
    );
    const { choice, reason } = answer;
    context.log.addMessage(`${choice}: ${reason}`);
    return passToChain(context, { choice, reason, ...completeRecord(answer, fields) });
  },
});

const evaluateAiCondition = defineAction({
  type: 'evaluateAiCondition',
  icon: 'message-circle-question-mark',
  params: {
    question: defineTextParam({ isMultiline: true }),
    ...EVIDENCE_PARAMS,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai', 'optionalScreen'],
  risks: ['sendsData'],
  isCondition: true,
  output: { type: 'bool', defaultName: 'isYes' },
  getMockVariables: () => ({ ai: { last: { answer: true, reason: MOCK_REASON } } }),
  example: { question: 'Is this message urgent?', input: '{{message}}' },
  async executeStep(params, context) {
    const client = await context.ai.getClient(params.provider);
    const { answer, reason } = await client.complete<{ answer: boolean; reason: string }>(
      await formatEvidence(params, context.optionalScreen),
      defineObjectSchema({ reason: REASON_SCHEMA, answer: { type: 'boolean' } }),
      { instructions: joinInstructions(`Answer yes (true) or no (false): ${params.question}`) },
    );
    context.log.addMessage(reason);
    return passToChain(context, { answer, reason }).answer;
  },
});

const findElementByDescription = defineAction({
  type: 'findElementByDescription',
  icon: 'scan-search',
  params: {
    description: defineTextParam(),
    tapsElement: defineBooleanParam(),
    provider: PROVIDER_PARAM,
  },
  effects: ['ai', 'screen'],
  risks: ['sendsData'],
  output: { type: 'json', defaultName: 'element', mock: MOCK_ELEMENT },
  getMockVariables: () => ({ ai: { last: MOCK_ELEMENT } }),
  getSentenceVariant: ({ tapsElement }) => (tapsElement === true ? 'tap' : undefined),
  suggestedNextTypes: ['tapPoint'],
  example: { description: 'The button that starts the timer' },
  async executeStep({ description, tapsElement, provider }, context) {
    const { ai, screen } = context;
    const client = await ai.getClient(provider);
    const nodes = listElements(await screen.readTree());
    const { number } = await client.complete<{ number: number }>(
      formatData({ elements: describeElements(nodes) }),
      defineObjectSchema({ reason: REASON_SCHEMA, number: { type: 'integer' } }),
      {
        instructions: joinInstructions(
          `Give the number of the screen element that is described here, or 0 if there is none: ${description}`,
        ),
      },
    );
    const chosenNode = nodes[number - 1];
    if (!chosenNode) {
      throw new UserError('ai.error.noElement', { description });
    }
    const tree = await screen.readTree();
    const node = findSameNode(listElements(tree), chosenNode);
    if (!node) {
      throw new UserError('ai.error.screenChanged');
    }
    const element = describeElement(tree, node);
    if (tapsElement) {
      await screen.tapPoint({ x: element.x, y: element.y });
    }
    return passToChain(context, element);
  },
});

const runScreenAgent = defineAction({
  type: 'runScreenAgent',
  icon: 'bot',
  params: {
    goal: defineTextParam({ isMultiline: true }),
    allowedApps: defineRowsParam({ fields: { app: defineAppParam() }, minRowCount: 1 }),
    maxStepCount: defineNumberParam({ defaultValue: 15, min: 1, max: 50, isInteger: true }),
    provider: PROVIDER_PARAM,
  },
  effects: ['ai', 'screen', 'apps'],
  privilege: 'shell',
  risks: ['sendsData'],
  output: { type: 'json', defaultName: 'agent', mock: MOCK_AGENT_RESULT },
  getMockVariables: () => ({ ai: { last: MOCK_AGENT_RESULT } }),
  suggestedNextTypes: ['showNotification'],
  example: { goal: 'Start the stopwatch', allowedApps: [{ app: 'Clock' }] },
  async executeStep({ goal, allowedApps, maxStepCount, provider }, context) {
    const { ai, screen, apps } = context;
    const client = await ai.getClient(provider);
    const task = {
      goal,
      maxStepCount,
      allowedApps: await Promise.all(allowedApps.map(({ app }) => apps.getApp(app))),
    };
    return passToChain(context, await new ScreenAgent(task, client, screen, apps).pursueGoal());
  },
});

export const agentActions = defineGroup('ai', 'agents', [
  decideNextStep,
  evaluateAiCondition,
  findElementByDescription,
  runScreenAgent,
]);
