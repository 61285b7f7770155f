import { roundNumber } from '../../engine/expressions/functions';
import { UserError } from '../../i18n/user-error';
import { createValueError } from '../../macro/values/conversion';
import { createTable } from '../../macro/values/table';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineMultiChoiceParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { splitCharacters, splitLines, splitWords } from './characters';
import {
  FALLBACK_PARAMS,
  IGNORE_CASE_PARAM,
  POSITION_PARAM,
  resolveFallback,
  SEARCH_TEXT_PARAM,
  TEXT_PARAM,
} from './data-params';
import { mapItems } from './iteration';
import { compileLiteralSearch } from './literal-search';
import { createIntegerSampler } from './randomness';

/** The comparison takes quadratic time and cannot pause for Stop. */
const MAX_SIMILARITY_LENGTH = 5_000;
const MAX_DIFF_EDIT_COUNT = 1_000;
const OTHER_TEXT_PARAM = defineTextParam({ isMultiline: true });

const getTextLength = defineAction({
  type: 'getTextLength',
  icon: 'ruler',
  params: {
    text: TEXT_PARAM,
    unit: defineChoiceParam({ options: ['characters', 'words', 'lines', 'bytes'] }),
  },
  output: { type: 'number', defaultName: 'length', mock: 5 },
  example: { text: 'Hello' },
  async executeStep({ text, unit }, { clock }) {
    const splitIntoUnits = {
      characters: () => splitCharacters(text, clock),
      words: () => splitWords(text),
      lines: () => splitLines(text),
      bytes: () => new TextEncoder().encode(text),
    }[unit];
    return (await splitIntoUnits()).length;
  },
});

const findTextIndex = defineAction({
  type: 'findTextIndex',
  icon: 'text-search',
  params: {
    text: TEXT_PARAM,
    searchText: SEARCH_TEXT_PARAM,
    isFromEnd: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isFromEnd' }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: { type: 'number', defaultName: 'position', mock: 7 },
  suggestedNextTypes: ['sliceText'],
  example: { text: 'Hello world', searchText: 'world' },
  async executeStep({ text, searchText, isFromEnd, ignoreCase }, { clock }) {
    const pattern = compileLiteralSearch(searchText, ignoreCase);
    let index = -1;
    for (let match = pattern.exec(text); match; match = isFromEnd ? pattern.exec(text) : null) {
      index = match.index;
      pattern.lastIndex = index + 1;
      await clock.yieldControl();
    }
    return index < 0 ? 0 : (await splitCharacters(text.slice(0, index), clock)).length + 1;
  },
});

const countTextOccurrences = defineAction({
  type: 'countTextOccurrences',
  icon: 'tally-5',
  params: { text: TEXT_PARAM, searchText: SEARCH_TEXT_PARAM, ignoreCase: IGNORE_CASE_PARAM },
  output: { type: 'number', defaultName: 'count', mock: 2 },
  example: { text: 'one fish, two fish', searchText: 'fish' },
  executeStep: ({ text, searchText, ignoreCase }) =>
    text.match(compileLiteralSearch(searchText, ignoreCase))?.length ?? 0,
});

const getTextLine = defineAction({
  type: 'getTextLine',
  icon: 'text-align-start',
  params: {
    text: TEXT_PARAM,
    position: POSITION_PARAM,
    areEmptyLinesSkipped: defineBooleanParam({ isAdvanced: true }),
    ...FALLBACK_PARAMS,
  },
  output: { type: 'text', defaultName: 'line', mock: 'Total: 12.50' },
  example: { text: 'Receipt\nTotal: 12.50', position: 2 },
  executeStep({ text, position, areEmptyLinesSkipped, ...fallback }) {
    const lines = splitLines(text).filter((line) => !areEmptyLinesSkipped || line.trim() !== '');
    const line = lines[position < 0 ? lines.length + position : position - 1];
    return (
      line ??
      resolveFallback(
        fallback,
        new UserError('dataError.lineNotFound', { position, count: lines.length }),
      )
    );
  },
});

const compareTextSimilarity = defineAction({
  type: 'compareTextSimilarity',
  icon: 'equal-approximately',
  params: {
    text: TEXT_PARAM,
    otherText: OTHER_TEXT_PARAM,
    ignoreCase: { ...IGNORE_CASE_PARAM, defaultValue: true },
  },
  output: { type: 'number', defaultName: 'similarity', mock: 0.875 },
  suggestedNextTypes: ['evaluateCondition'],
  example: { text: 'Settings', otherText: 'Setlings' },
  async executeStep({ text, otherText, ignoreCase }) {
    const prepareText = (source: string): string =>
      (ignoreCase ? source.toLowerCase() : source).normalize('NFC');
    const [left, right] = [prepareText(text), prepareText(otherText)];
    const length = Math.max(left.length, right.length, 1);
    if (length > MAX_SIMILARITY_LENGTH) {
      throw new UserError('dataError.similarityTooLong', { limit: MAX_SIMILARITY_LENGTH });
    }
    const { distance } = await import('fastest-levenshtein');
    return roundNumber(1 - distance(left, right) / length, 4);
  },
});

const diffText = defineAction({
  type: 'diffText',
  icon: 'file-diff',
  params: {
    text: TEXT_PARAM,
    otherText: OTHER_TEXT_PARAM,
    unit: defineChoiceParam({ options: ['lines', 'words'] }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: {
    type: 'json',
    defaultName: 'difference',
    mock: {
      hasChanges: true,
      added: ['Price: 9'],
      removed: ['Price: 12'],
      summary: '- Price: 12\n+ Price: 9',
      changes: [{ type: 'added', text: 'Price: 9' }],
    },
  },
  example: { text: 'Price: 12', otherText: 'Price: 9' },
  async executeStep({ text, otherText, unit, ignoreCase }) {
    const { diffArrays } = await import('diff');
    const splitIntoUnits = unit === 'lines' ? splitLines : splitWords;
    const parts = diffArrays(splitIntoUnits(text), splitIntoUnits(otherText), {
      maxEditLength: MAX_DIFF_EDIT_COUNT,
      comparator: (left, right) =>
        left === right || (ignoreCase && left.toLowerCase() === right.toLowerCase()),
    });
    if (!parts) {
      throw new UserError('dataError.diffTooLarge', { limit: MAX_DIFF_EDIT_COUNT });
    }
    const changes = parts
      .filter(({ added, removed }) => added || removed)
      .flatMap(({ added, value }) =>
        (unit === 'lines' ? value : [value.join(' ')]).map((part) => ({
          type: added ? 'added' : 'removed',
          text: part,
        })),
      );
    const listTexts = (type: string): string[] =>
      changes.filter((change) => change.type === type).map((change) => change.text);
    return {
      hasChanges: changes.length > 0,
      added: listTexts('added'),
      removed: listTexts('removed'),
      summary: changes
        .map((change) => `${change.type === 'added' ? '+' : '-'} ${change.text}`)
        .join('\n'),
      changes: createTable(['type', 'text'], changes),
    };
  },
});

const CHARACTER_SETS = {
  lowercase: 'abcdefghijklmnopqrstuvwxyz',
  uppercase: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  digits: '0123456789',
  symbols: '!#$%&*+-=?@^_',
};

const generateRandomText = defineAction({
  type: 'generateRandomText',
  icon: 'dices',
  params: {
    length: defineNumberParam({
      min: 1,
      max: 100_000,
      isInteger: true,
      defaultValue: 16,
      labelKey: 'data.length',
    }),
    characterSets: defineMultiChoiceParam({
      options: ['lowercase', 'uppercase', 'digits', 'symbols'],
      defaultValue: ['lowercase', 'uppercase', 'digits'],
    }),
    extraCharacters: makeOptional(defineTextParam({ isAdvanced: true })),
    areLookalikesExcluded: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'randomText', mock: 'k7Qp2mXw9RtB4nZc' },
  example: { length: 16 },
  async executeStep(
    { length, characterSets, extraCharacters = '', areLookalikesExcluded },
    { clock, random },
  ) {
    const source = characterSets.map((name) => CHARACTER_SETS[name]).join('') + extraCharacters;
    const alphabet = [
      ...new Set(
        await splitCharacters(
          areLookalikesExcluded ? source.replace(/[0Oo1lI]/g, '') : source,
          clock,
        ),
      ),
    ];
    if (alphabet.length === 0) {
      throw createValueError('dataError.emptyAlphabet', source);
    }
    const drawInteger = createIntegerSampler(random);
    return (
      await mapItems(Array.from({ length }), clock, () => alphabet[drawInteger(alphabet.length)])
    ).join('');
  },
});

export const textAnalysisActions = defineGroup('variables', 'text', [
  getTextLength,
  findTextIndex,
  countTextOccurrences,
  getTextLine,
  compareTextSimilarity,
  diffText,
  generateRandomText,
]);
