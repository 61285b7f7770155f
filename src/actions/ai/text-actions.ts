import { defineObjectSchema } from '../../ai/portable-schema';
import { formatData, joinInstructions } from '../../ai/prompt-data';
import type { ProviderChoice } from '../../ai/provider-settings';
import type { StepAi } from '../../ai/step-ai';
import { defineAction, defineGroup } from '../define-action';
import { defineChoiceParam, defineNumberParam, defineTextParam, makeOptional } from '../params';
import {
  defineLabelsParam,
  GUIDANCE_PARAM,
  PROVIDER_PARAM,
  requireText,
  TEXT_PARAM,
} from './ai-params';

const SAME_LANGUAGE_RULE = 'Write in the language of the text.';
const SUMMARY_TASKS = {
  short: 'Summarize the text in two or three sentences.',
  sentence: 'Summarize the text in one sentence.',
  bullets: 'Summarize the text as at most seven lines, each starting with "- ".',
  detailed: 'Summarize the text in a few paragraphs that keep every important fact.',
};
const REWRITE_TASKS = {
  correct: 'Correct the spelling, grammar and punctuation of the text, and change nothing else.',
  shorter: 'Make the text shorter and keep its meaning.',
  simpler: 'Rewrite the text in plain, simple words.',
  formal: 'Rewrite the text in a formal tone.',
  friendly: 'Rewrite the text in a warm, friendly tone.',
  custom: 'Rewrite the text as the following says.',
};
const LANGUAGE_NAMES = [
  'English',
  'Deutsch',
  'Español',
  'Français',
  'Italiano',
  'Polski',
  'Русский',
  'Українська',
];

interface TextParams {
  text: string;
  guidance: string | undefined;
  provider: ProviderChoice;
}

async function transformText(
  ai: StepAi,
  { text, guidance, provider }: TextParams,
  ...taskLines: (string | undefined)[]
): Promise<string> {
  const prompt = formatData({ text: requireText(text) });
  const instructions = joinInstructions(
    ...taskLines,
    guidance,
    'Reply with the resulting plain text only, without quotes, JSON or comments.',
  );
  return (await ai.getClient(provider)).complete(prompt, undefined, { instructions });
}

const completePrompt = defineAction({
  type: 'completePrompt',
  icon: 'sparkles',
  params: {
    prompt: defineTextParam({ isMultiline: true }),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: { type: 'text', defaultName: 'answer', mock: 'A sample answer.' },
  suggestedNextTypes: ['showNotification'],
  example: { prompt: 'Suggest a dinner that takes 20 minutes.' },
  executeStep: async ({ prompt, guidance, provider }, { ai }) =>
    (await ai.getClient(provider)).complete(requireText(prompt), undefined, {
      instructions: guidance,
    }),
});

const summarizeText = defineAction({
  type: 'summarizeText',
  icon: 'text-quote',
  params: {
    text: TEXT_PARAM,
    length: defineChoiceParam({ options: ['short', 'sentence', 'bullets', 'detailed'] }),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: { type: 'text', defaultName: 'summary', mock: 'A sample summary.' },
  suggestedNextTypes: ['showNotification'],
  example: { text: '{{article}}' },
  executeStep: (params, { ai }) =>
    transformText(ai, params, SUMMARY_TASKS[params.length], SAME_LANGUAGE_RULE),
});

const translateText = defineAction({
  type: 'translateText',
  icon: 'languages',
  params: {
    text: TEXT_PARAM,
    targetLanguage: defineTextParam({ suggestions: LANGUAGE_NAMES }),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: { type: 'text', defaultName: 'translation', mock: 'A sample translation.' },
  suggestedNextTypes: ['setClipboardText'],
  example: { text: '{{text}}', targetLanguage: 'English' },
  executeStep: (params, { ai }) =>
    transformText(ai, params, `Translate the text into ${params.targetLanguage}.`),
});

const rewriteText = defineAction({
  type: 'rewriteText',
  icon: 'pen-line',
  params: {
    text: TEXT_PARAM,
    style: defineChoiceParam({
      options: ['correct', 'shorter', 'simpler', 'formal', 'friendly', 'custom'],
    }),
    customStyle: defineTextParam({ isVisible: ({ style }) => style === 'custom' }),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: { type: 'text', defaultName: 'rewritten', mock: 'A sample text.' },
  suggestedNextTypes: ['setClipboardText', 'typeText'],
  example: { text: '{{text}}', style: 'formal' },
  executeStep: (params, { ai }) =>
    transformText(ai, params, REWRITE_TASKS[params.style], params.customStyle, SAME_LANGUAGE_RULE),
});

const draftReply = defineAction({
  type: 'draftReply',
  icon: 'reply',
  params: {
    text: TEXT_PARAM,
    intent: makeOptional(defineTextParam({ isMultiline: true })),
    tone: defineChoiceParam({
      options: ['friendly', 'neutral', 'formal', 'casual'],
      optionKeyPrefix: 'ai.tone',
      labelKey: 'ai.param.tone',
    }),
    maxWordCount: defineNumberParam({
      defaultValue: 60,
      min: 1,
      max: 1000,
      isInteger: true,
      isAdvanced: true,
    }),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: { type: 'text', defaultName: 'reply', mock: 'Thanks, I will get back to you soon.' },
  suggestedNextTypes: ['replyToNotification', 'typeText'],
  example: { text: '{{message}}', intent: 'I am driving and will call back.' },
  executeStep: (params, { ai }) =>
    transformText(
      ai,
      params,
      `The text is a message that I received. Write my reply in a ${params.tone} tone, in at most ${params.maxWordCount} words. Invent no facts or promises.`,
      params.intent && `What I want to say: ${params.intent}`,
      SAME_LANGUAGE_RULE,
    ),
});

const classifyText = defineAction({
  type: 'classifyText',
  icon: 'tags',
  params: {
    text: TEXT_PARAM,
    labels: defineLabelsParam(),
    guidance: GUIDANCE_PARAM,
    provider: PROVIDER_PARAM,
  },
  effects: ['ai'],
  risks: ['sendsData'],
  output: {
    type: 'text',
    defaultName: 'label',
    mock: 'urgent',
    getMock: ({ labels }) => [labels].flat()[0] ?? '',
  },
  suggestedNextTypes: ['switchValue', 'evaluateCondition'],
  example: { text: '{{message}}', labels: ['urgent', 'normal', 'spam'] },
  async executeStep({ text, labels, guidance, provider }, { ai }) {
    const client = await ai.getClient(provider);
    const { label } = await client.complete<{ label: string }>(
      formatData({ text: requireText(text) }),
      defineObjectSchema({ label: { type: 'string', enum: labels } }),
      { instructions: joinInstructions('Choose the label that fits the text best.', guidance) },
    );
    return label;
  },
});

export const textActions = defineGroup('ai', 'text', [
  completePrompt,
  summarizeText,
  translateText,
  rewriteText,
  draftReply,
  classifyText,
]);
