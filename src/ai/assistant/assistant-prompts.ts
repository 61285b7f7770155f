import { difference, union } from 'es-toolkit';
import type { ActionDefinition } from '../../engine/action-definition';
import { OUTLETS, type Branch } from '../../macro/macro';
import { ALL_TRIGGERS } from '../../triggers/trigger-registry';
import { describeSchema } from '../ai-client';
import { defineObjectSchema } from '../portable-schema';
import { createDefinitionSearch } from './definition-search';
import {
  estimateTokenCount,
  formatAction,
  formatTrigger,
  getEnglishTexts,
} from './definition-text';

/** Covers the instructions, the schema, the definitions and the description. */
export const PROMPT_TOKEN_BUDGET = 3000;
const TRIGGERS_PER_PHRASE = 3;
/** Hundreds of connector operations share words with the built-in actions. */
const CONNECTOR_WEIGHT = 0.6;

/** A plan expresses control flow and arithmetic in words that no title has. */
const IMPLIED_ACTIONS: [phrasePattern: RegExp, actionTypes: string[]][] = [
  [/\b(if|whether|unless|otherwise|only when)\b/i, ['evaluateCondition']],
  [/\b(repeat\w*|loop\w*|times)\b/i, ['repeatSteps', 'repeatForDuration', 'repeatWhile']],
  [/\b(each|every)\b/i, ['repeatForEach']],
  [/\b(multiply|divide|subtract|sum|compute|percent)\b/i, ['calculateExpression']],
  [/\bcases?\b|\bdepending\b/i, ['switchValue', 'matchCase']],
];

const TEXT_SCHEMA = { type: 'string' };
const TEXT_LIST_SCHEMA = { type: 'array', items: TEXT_SCHEMA };

/** The request restated in English, which is what the definitions are searched with. */
export interface Plan {
  when: string[];
  plan: string[];
}

export const PLAN_SCHEMA = defineObjectSchema({ when: TEXT_LIST_SCHEMA, plan: TEXT_LIST_SCHEMA });

export const PLAN_INSTRUCTIONS = `Restate a request for an Android automation in English, whatever its language.
when: the events that start it, such as "every weekday at 8:00". Empty if it is started by hand.
plan: one short phrase for each thing it does, such as "open app", "tap button", "if value is below 5", "repeat 3 times". Include the steps that fetch a value before it is used.`;

/**
 * The steps are a flat list and their parameters are JSON text, because Anthropic's structured
 * output allows neither recursion nor free-form objects.
 */
export type DraftOutput = {
  name: string;
  note: string;
  triggers: { type: string; params: string }[];
  steps: { action: string; params: string; parent: number; block: Branch }[];
};

export const DRAFT_SCHEMA = defineObjectSchema({
  name: TEXT_SCHEMA,
  triggers: {
    type: 'array',
    items: defineObjectSchema({ type: TEXT_SCHEMA, params: TEXT_SCHEMA }),
  },
  steps: {
    type: 'array',
    items: defineObjectSchema({
      action: TEXT_SCHEMA,
      params: TEXT_SCHEMA,
      parent: { type: 'integer' },
      block: { type: 'string', enum: ['none', ...OUTLETS] },
    }),
  },
  note: TEXT_SCHEMA,
});

const DRAFT_RULES = `Build an Android macro for the user's request, using only the triggers and actions below.
name: a few words. note: one sentence on anything you could not do, or "". Write both, and any text that the macro shows, in the user's language.
params: a JSON object, as a string. Leave out the ? parameters that you do not need.
Never invent a value. Use null for a phone number, address, path, position, password or other value that the user did not give.
Add "outputName":"x" to params to keep a result (->), and use it later as {{x}} or {{x.field}}. Also {{trigger.field}}, {{loop.index}}, {{x + 1}}.
Steps are numbered from 1. A top-level step has parent 0 and block "none". A step inside another step's block has that step's number as parent, and the block's name.
Condition operators: equals, notEquals, greaterThan, lessThan, contains, isEmpty.`;

export interface InstructionsRequest {
  plan: Plan;
  /** Everything that the user has asked for so far. */
  description: string;
  /** The draft to refine. Its definitions are always offered. */
  previous?: DraftOutput;
}

export type BuildInstructions = (request: InstructionsRequest) => string;

export function countPromptTokens(instructions: string, description: string): number {
  return estimateTokenCount(`${instructions}\n${describeSchema(DRAFT_SCHEMA)}\n${description}`);
}

/** Indexes actions once. The result adds the best-matching definitions until the budget is spent. */
export function createInstructionsBuilder(actions: ActionDefinition[]): BuildInstructions {
  const searchActions = createDefinitionSearch(
    actions.map((definition) => ({
      definition,
      type: definition.type,
      texts: getEnglishTexts(definition.type, definition),
      weight: definition.category === 'integrations' ? CONNECTOR_WEIGHT : 1,
    })),
  );
  const searchTriggers = createDefinitionSearch(
    ALL_TRIGGERS.map((definition) => ({
      definition,
      type: definition.type,
      texts: getEnglishTexts(`${definition.type}Trigger`, definition),
      weight: 1,
    })),
  );

  return ({ plan: { when, plan }, description, previous }) => {
    const triggers = new Set([
      ...ALL_TRIGGERS.filter(({ type }) => previous?.triggers.some((item) => item.type === type)),
      ...searchTriggers(when).slice(0, when.length * TRIGGERS_PER_PHRASE),
    ]);
    const usedActions = actions.filter(({ type }) =>
      previous?.steps.some(({ action }) => action === type),
    );
    const lines = [
      DRAFT_RULES,
      'Triggers:',
      ...[...triggers].map(formatTrigger),
      'Actions:',
      ...usedActions.map(formatAction),
    ];
    const impliedTypes = IMPLIED_ACTIONS.flatMap(([pattern, types]) =>
      plan.some((phrase) => pattern.test(phrase)) ? types : [],
    );
    const candidates = union(
      actions.filter(({ type }) => impliedTypes.includes(type)),
      searchActions(plan),
    );
    for (const action of difference(candidates, usedActions)) {
      const line = formatAction(action);
      if (countPromptTokens([...lines, line].join('\n'), description) <= PROMPT_TOKEN_BUDGET) {
        lines.push(line);
      }
    }
    return lines.join('\n');
  };
}
