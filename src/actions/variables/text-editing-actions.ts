import { deburr } from 'es-toolkit';
import { convertToText } from '../../macro/values/conversion';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { splitCharacters, splitLines, splitWords } from './characters';
import {
  IGNORE_CASE_PARAM,
  LIST_PARAM,
  RANGE_PARAMS,
  SEARCH_TEXT_PARAM,
  sliceRange,
  TEXT_PARAM,
} from './data-params';
import { assertSize } from './iteration';
import { compileLiteralSearch } from './literal-search';

const SEPARATORS = {
  comma: ',',
  commaSpace: ', ',
  lineBreak: '\n',
  space: ' ',
  semicolon: ';',
  tab: '\t',
  none: '',
};
const CUSTOM_SEPARATOR_PARAM = defineTextParam({
  defaultValue: '',
  labelKey: 'data.customSeparator',
  isVisible: ({ separator }) => separator === 'custom',
});
const SEPARATOR_TEXTS = { optionKeyPrefix: 'data.separator', labelKey: 'data.separator' } as const;
const LENGTH_PARAM = defineNumberParam({ min: 1, isInteger: true, labelKey: 'data.length' });
const TEXT_OUTPUT = { type: 'text', defaultName: 'text', mock: 'Hello' } as const;

const splitText = defineAction({
  type: 'splitText',
  icon: 'split',
  params: {
    text: TEXT_PARAM,
    separator: defineChoiceParam({
      options: ['comma', 'lineBreak', 'space', 'semicolon', 'tab', 'none', 'custom'],
      ...SEPARATOR_TEXTS,
    }),
    customSeparator: CUSTOM_SEPARATOR_PARAM,
    isTrimmed: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    areEmptyPartsRemoved: defineBooleanParam({
      isAdvanced: true,
      labelKey: 'data.areEmptyPartsRemoved',
    }),
  },
  output: { type: 'list', defaultName: 'parts', mock: ['milk', 'eggs'] },
  suggestedNextTypes: ['getListItem', 'filterList'],
  example: { text: 'milk, eggs, bread', separator: 'comma' },
  executeStep({ text, separator, customSeparator, isTrimmed, areEmptyPartsRemoved }, { clock }) {
    const separatorText = separator === 'custom' ? customSeparator : SEPARATORS[separator];
    if (text === '' || separatorText === '') {
      return splitCharacters(text, clock);
    }
    if (separator === 'space') {
      return splitWords(text);
    }
    return (separator === 'lineBreak' ? splitLines(text) : text.split(separatorText))
      .map((part) => (isTrimmed ? part.trim() : part))
      .filter((part) => part !== '' || !areEmptyPartsRemoved);
  },
});

const joinText = defineAction({
  type: 'joinText',
  icon: 'merge',
  params: {
    list: LIST_PARAM,
    separator: defineChoiceParam({
      options: ['commaSpace', 'lineBreak', 'space', 'comma', 'semicolon', 'tab', 'none', 'custom'],
      ...SEPARATOR_TEXTS,
    }),
    customSeparator: CUSTOM_SEPARATOR_PARAM,
    areEmptyPartsRemoved: defineBooleanParam({
      isAdvanced: true,
      labelKey: 'data.areEmptyPartsRemoved',
    }),
  },
  output: TEXT_OUTPUT,
  example: { list: ['milk', 'eggs'] },
  executeStep({ list, separator, customSeparator, areEmptyPartsRemoved }) {
    const separatorText = separator === 'custom' ? customSeparator : SEPARATORS[separator];
    const parts = list.map(convertToText).filter((part) => part !== '' || !areEmptyPartsRemoved);
    assertSize((parts.length - 1) * separatorText.length);
    return parts.join(separatorText);
  },
});

const replaceText = defineAction({
  type: 'replaceText',
  icon: 'replace-all',
  params: {
    text: TEXT_PARAM,
    searchText: SEARCH_TEXT_PARAM,
    replacement: defineTextParam({
      defaultValue: '',
      isMultiline: true,
      labelKey: 'data.replacement',
    }),
    isFirstOnly: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isFirstOnly' }),
    ignoreCase: IGNORE_CASE_PARAM,
  },
  output: TEXT_OUTPUT,
  example: { text: 'Hello world', searchText: 'world', replacement: 'Anna' },
  executeStep({ text, searchText, replacement, isFirstOnly, ignoreCase }) {
    const pattern = compileLiteralSearch(searchText, ignoreCase);
    let size = text.length;
    return text.replace(
      isFirstOnly ? new RegExp(pattern.source, pattern.flags.replace('g', '')) : pattern,
      (match) => {
        size += replacement.length - match.length;
        assertSize(size);
        return replacement;
      },
    );
  },
});

const sliceText = defineAction({
  type: 'sliceText',
  icon: 'scissors',
  params: { text: TEXT_PARAM, ...RANGE_PARAMS },
  output: TEXT_OUTPUT,
  example: { text: 'Hello world', startPosition: 1, endPosition: 5 },
  async executeStep({ text, ...range }, { clock }) {
    const countsFromEnd = range.startPosition < 0 || range.endPosition < 0;
    const characters = await splitCharacters(
      text,
      clock,
      countsFromEnd ? Infinity : range.endPosition,
    );
    return sliceRange(characters, range).join('');
  },
});

const trimText = defineAction({
  type: 'trimText',
  icon: 'chevrons-right-left',
  params: {
    text: TEXT_PARAM,
    side: defineChoiceParam({
      options: ['both', 'start', 'end'],
      optionKeyPrefix: 'data.side',
      labelKey: 'data.side',
    }),
    characters: makeOptional(defineTextParam({ isAdvanced: true })),
  },
  output: TEXT_OUTPUT,
  example: { text: '  Hello  ' },
  async executeStep({ text, side, characters }, { clock }) {
    if (characters === undefined) {
      const endTrimmedText = side === 'start' ? text : text.trimEnd();
      return side === 'end' ? endTrimmedText : endTrimmedText.trimStart();
    }
    const removedCharacters = new Set(await splitCharacters(characters, clock));
    const parts = await splitCharacters(text, clock);
    const keptFlags = parts.map((part) => !removedCharacters.has(part));
    const startIndex = side === 'end' ? 0 : keptFlags.indexOf(true);
    const endIndex = side === 'start' ? parts.length : keptFlags.lastIndexOf(true) + 1;
    return startIndex < 0 ? '' : parts.slice(startIndex, endIndex).join('');
  },
});

const padText = defineAction({
  type: 'padText',
  icon: 'ruler',
  params: {
    text: TEXT_PARAM,
    length: LENGTH_PARAM,
    padding: defineTextParam({ defaultValue: '0' }),
    side: defineChoiceParam({
      options: ['start', 'end', 'both'],
      optionKeyPrefix: 'data.side',
      labelKey: 'data.side',
    }),
  },
  output: { ...TEXT_OUTPUT, mock: '007' },
  example: { text: '7', length: 3 },
  async executeStep({ text, length, padding, side }, { clock }) {
    const unit = await splitCharacters(padding || ' ', clock);
    const missingCount = Math.max(0, length - (await splitCharacters(text, clock, length)).length);
    assertSize((missingCount * unit.join('').length) / unit.length);
    const createPadding = (count: number): string =>
      unit.join('').repeat(Math.floor(count / unit.length)) +
      unit.slice(0, count % unit.length).join('');
    const startCount = { start: missingCount, end: 0, both: Math.floor(missingCount / 2) }[side];
    return createPadding(startCount) + text + createPadding(missingCount - startCount);
  },
});

const truncateText = defineAction({
  type: 'truncateText',
  icon: 'ellipsis',
  params: {
    text: TEXT_PARAM,
    length: LENGTH_PARAM,
    ending: defineTextParam({ defaultValue: '…', isAdvanced: true }),
    areWordsKept: defineBooleanParam({ isAdvanced: true }),
  },
  output: { ...TEXT_OUTPUT, mock: 'Hello…' },
  example: { text: 'Hello wonderful world', length: 10 },
  async executeStep({ text, length, ending, areWordsKept }, { clock }) {
    const characters = await splitCharacters(text, clock, length + 1);
    if (characters.length <= length) {
      return text;
    }
    const keptCount = length - (await splitCharacters(ending, clock)).length;
    if (keptCount <= 0) {
      return characters.slice(0, length).join('');
    }
    const spaceIndex = areWordsKept ? characters.lastIndexOf(' ', keptCount) : -1;
    return (
      characters
        .slice(0, spaceIndex > 0 ? spaceIndex : keptCount)
        .join('')
        .trimEnd() + ending
    );
  },
});

function listIdentifierWords(text: string): string[] {
  return (
    text
      .replace(/([\p{Ll}\d])(\p{Lu})/gu, '$1 $2')
      .toLowerCase()
      .match(/[\p{L}\p{M}\d]+/gu) ?? []
  );
}

function capitalizeWord(word: string): string {
  return word.replace(/[\p{L}\d]/u, (letter) => letter.toUpperCase());
}

const CASE_CONVERTERS = {
  upper: (text) => text.toUpperCase(),
  lower: (text) => text.toLowerCase(),
  title: (text) => text.toLowerCase().replace(/[^\s-]+/g, capitalizeWord),
  sentence: (text) =>
    text
      .toLowerCase()
      .split(/([.!?]\s|\n)/)
      .map(capitalizeWord)
      .join(''),
  camel: (text) =>
    listIdentifierWords(text)
      .map((word, index) => (index === 0 ? word : capitalizeWord(word)))
      .join(''),
  snake: (text) => listIdentifierWords(text).join('_'),
  kebab: (text) => listIdentifierWords(text).join('-'),
} satisfies Record<string, (text: string) => string>;

const changeTextCase = defineAction({
  type: 'changeTextCase',
  icon: 'case-sensitive',
  params: {
    text: TEXT_PARAM,
    textCase: defineChoiceParam({
      options: ['upper', 'lower', 'title', 'sentence', 'camel', 'snake', 'kebab'],
    }),
  },
  output: { ...TEXT_OUTPUT, mock: 'HELLO' },
  example: { text: 'hello world', textCase: 'title' },
  executeStep: ({ text, textCase }) => CASE_CONVERTERS[textCase](text),
});

const normalizeText = defineAction({
  type: 'normalizeText',
  icon: 'remove-formatting',
  params: {
    text: TEXT_PARAM,
    whitespace: defineChoiceParam({ options: ['keepLines', 'oneLine', 'remove', 'keep'] }),
    areAccentsRemoved: defineBooleanParam(),
    unicodeForm: defineChoiceParam({
      options: ['NFC', 'NFKC', 'NFD', 'NFKD'],
      isVerbatim: true,
      isAdvanced: true,
    }),
  },
  output: TEXT_OUTPUT,
  example: { text: 'Café   au  lait', areAccentsRemoved: true },
  executeStep({ text, whitespace, areAccentsRemoved, unicodeForm }) {
    const visibleText = text
      .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g, '')
      .normalize('NFC');
    // Only Latin letters lose their accents: й and ї are letters of their own.
    const plainText = areAccentsRemoved
      ? visibleText.replace(/[\u00C0-\u024F\u1E00-\u1EFF]+/g, deburr)
      : visibleText;
    const formatWhitespace = {
      keepLines: () =>
        splitLines(plainText)
          .map((line) => splitWords(line).join(' '))
          .filter(Boolean)
          .join('\n'),
      oneLine: () => splitWords(plainText).join(' '),
      remove: () => splitWords(plainText).join(''),
      keep: () => plainText,
    }[whitespace];
    return formatWhitespace().normalize(unicodeForm);
  },
});

const ALPHABET_PARAM = defineChoiceParam({
  options: ['any', 'ukrainian'],
  optionKeyPrefix: 'data.alphabet',
  labelKey: 'data.alphabet',
});

const transliterateText = defineAction({
  type: 'transliterateText',
  icon: 'languages',
  params: { text: TEXT_PARAM, alphabet: ALPHABET_PARAM },
  output: { ...TEXT_OUTPUT, mock: 'Privet' },
  example: { text: 'Привет' },
  executeStep: async ({ text, alphabet }) =>
    (await import('./transliteration')).transliterate(text, alphabet),
});

const slugifyText = defineAction({
  type: 'slugifyText',
  icon: 'link',
  params: {
    text: TEXT_PARAM,
    separator: defineChoiceParam({
      options: ['-', '_', '.'],
      isVerbatim: true,
      labelKey: 'data.separator',
    }),
    alphabet: { ...ALPHABET_PARAM, isAdvanced: true },
  },
  output: { type: 'text', defaultName: 'slug', mock: 'weekly-report' },
  example: { text: 'Weekly report: März' },
  async executeStep({ text, separator, alphabet }) {
    const latinText = (await import('./transliteration')).transliterate(text, alphabet);
    return (
      latinText
        .toLowerCase()
        .replace(/'/g, '')
        .match(/[a-z\d]+/g) ?? []
    ).join(separator);
  },
});

export const textEditingActions = defineGroup('variables', 'text', [
  splitText,
  joinText,
  replaceText,
  sliceText,
  trimText,
  padText,
  truncateText,
  changeTextCase,
  normalizeText,
  transliterateText,
  slugifyText,
]);
