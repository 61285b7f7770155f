import {
  findNumbers,
  getDecimalSeparator,
  isIdentifierText,
  type NumberMatch,
} from '../../formats/number-text';
import { createValueError } from '../../macro/values/conversion';
import { defineAction, defineGroup } from '../define-action';
import { defineBooleanParam, defineTextParam } from '../params';
import {
  defineLocaleParam,
  FALLBACK_PARAMS,
  IGNORE_CASE_PARAM,
  resolveFallback,
  TEXT_PARAM,
} from './data-params';
import { BATCH_SIZE } from './iteration';
import { compileLiteralSearch, findMatchFrom } from './literal-search';

// Bounded repetitions keep these patterns linear on any text.
const URL_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"«»“”]{1,4000}/gi;
const EMAIL_PATTERN = /[\p{L}\d_][\p{L}\d_.%+'-]{0,63}@(?:[\p{L}\d-]{1,63}\.){1,8}\p{L}{2,24}/gu;
const PHONE_PATTERN = /(?:\+|\B\(|\b)\d(?:[ \u00A0().\u2011-]{0,2}\d){6,24}/g;
const NOT_PHONE_PATTERN =
  /^(?:\d{4}([-.])\d\d\1\d\d\b|\d\d?([-.])\d\d?\2\d{4}\b|\d{1,3}(?:\.\d{1,3}){3}$|[\d ]+\.\d+$)/;
const MAX_PHONE_DIGIT_COUNT = 15;

const UNIQUE_PARAM = defineBooleanParam({
  defaultValue: true,
  isAdvanced: true,
  labelKey: 'data.isUnique',
});
const LIST_FOLLOW_UPS = ['getListItem', 'joinText'];

function selectMatches(matches: string[], isUnique: boolean): string[] {
  return isUnique ? [...new Set(matches)] : matches;
}

/** Removes the sentence's punctuation, and closing brackets that the address did not open. */
function trimUrl(url: string): string {
  let unopenedCount = url.split(/[)\]]/).length - url.split(/[([]/).length;
  let length = url.length;
  while (
    ".,;:!?'…".includes(url[length - 1]!) ||
    (')]'.includes(url[length - 1]!) && unopenedCount-- > 0)
  ) {
    length--;
  }
  return url.slice(0, length);
}

/** True for one number with two decimals, such as 1 250,00. */
function isAmount({ text, value }: NumberMatch): boolean {
  return value !== undefined && /\d[.,]\d\d$/.test(text);
}

const extractTextBetween = defineAction({
  type: 'extractTextBetween',
  icon: 'brackets',
  params: {
    text: TEXT_PARAM,
    startText: defineTextParam({ defaultValue: '' }),
    endText: defineTextParam({ defaultValue: '' }),
    isEveryMatch: defineBooleanParam({ isAdvanced: true }),
    isTrimmed: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    ignoreCase: IGNORE_CASE_PARAM,
    ...FALLBACK_PARAMS,
  },
  output: { type: 'any', defaultName: 'extracted', mock: '482913' },
  suggestedNextTypes: ['parseNumber'],
  example: { text: 'Your code is 482913.', startText: 'code is', endText: '.' },
  async executeStep(
    { text, startText, endText, isEveryMatch, isTrimmed, ignoreCase, ...fallback },
    { clock },
  ) {
    const startPattern = startText === '' ? /(?:)/g : compileLiteralSearch(startText, ignoreCase);
    const endPattern = endText === '' ? /$/g : compileLiteralSearch(endText, ignoreCase);
    const parts: string[] = [];
    let index = 0;
    do {
      const start = findMatchFrom(startPattern, text, index);
      const end = start && findMatchFrom(endPattern, text, startPattern.lastIndex);
      if (!end) {
        break;
      }
      const part = text.slice(startPattern.lastIndex, end.index);
      index = endPattern.lastIndex;
      if (parts.push(isTrimmed ? part.trim() : part) % BATCH_SIZE === 0) {
        await clock.yieldControl();
      }
    } while (isEveryMatch && index < text.length);
    return isEveryMatch
      ? parts
      : (parts[0] ??
          resolveFallback(fallback, createValueError('dataError.markersNotFound', text)));
  },
});

const extractUrls = defineAction({
  type: 'extractUrls',
  icon: 'link',
  params: { text: TEXT_PARAM, isUnique: UNIQUE_PARAM },
  output: { type: 'list', defaultName: 'links', mock: ['https://example.com/offer'] },
  suggestedNextTypes: LIST_FOLLOW_UPS,
  example: { text: 'See https://example.com/offer.' },
  executeStep: ({ text, isUnique }) =>
    selectMatches((text.match(URL_PATTERN) ?? []).map(trimUrl), isUnique),
});

const extractEmails = defineAction({
  type: 'extractEmails',
  icon: 'at-sign',
  params: { text: TEXT_PARAM, isUnique: UNIQUE_PARAM },
  output: { type: 'list', defaultName: 'emails', mock: ['anna@example.com'] },
  suggestedNextTypes: LIST_FOLLOW_UPS,
  example: { text: 'Write to anna@example.com.' },
  executeStep: ({ text, isUnique }) =>
    selectMatches(
      text
        .split(/\s/)
        .filter((word) => word.includes('@'))
        .flatMap((word) => word.match(EMAIL_PATTERN) ?? []),
      isUnique,
    ),
});

const extractPhoneNumbers = defineAction({
  type: 'extractPhoneNumbers',
  icon: 'phone',
  params: {
    text: TEXT_PARAM,
    isFormattingRemoved: defineBooleanParam({ defaultValue: true }),
    isUnique: UNIQUE_PARAM,
  },
  output: { type: 'list', defaultName: 'phoneNumbers', mock: ['+12025550143'] },
  suggestedNextTypes: LIST_FOLLOW_UPS,
  example: { text: 'Call +1 (202) 555-0143 today' },
  executeStep({ text, isFormattingRemoved, isUnique }) {
    const phoneNumbers = (text.match(PHONE_PATTERN) ?? [])
      .filter(
        (match) =>
          !NOT_PHONE_PATTERN.test(match) &&
          match.replace(/\D/g, '').length <= MAX_PHONE_DIGIT_COUNT,
      )
      // The bracketed zero in +44 (0)20 is not dialled after a country code.
      .map((match) =>
        isFormattingRemoved ? match.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^\d+]/g, '') : match,
      );
    return selectMatches(phoneNumbers, isUnique);
  },
});

const extractNumbers = defineAction({
  type: 'extractNumbers',
  icon: 'hash',
  params: {
    text: TEXT_PARAM,
    locale: defineLocaleParam(),
    isAmountsOnly: defineBooleanParam(),
    areKeptAsText: defineBooleanParam({ isAdvanced: true }),
  },
  output: { type: 'list', defaultName: 'numbers', mock: [3, 12.5] },
  suggestedNextTypes: ['getListItem', 'calculateStatistics'],
  example: { text: '3 items for 12.50' },
  getSentenceVariant: ({ isAmountsOnly }) => (isAmountsOnly === true ? 'amounts' : undefined),
  executeStep: ({ text, locale, isAmountsOnly, areKeptAsText }) =>
    findNumbers(text, getDecimalSeparator(locale.tag))
      .filter((match) => !isAmountsOnly || isAmount(match))
      .flatMap((match) =>
        match.value === undefined
          ? match.text.split(/[.,\s]/).map((digits) => ({ text: digits, value: Number(digits) }))
          : [{ text: match.text, value: match.value }],
      )
      .map(({ text: digits, value }) =>
        areKeptAsText || isIdentifierText(digits) || !Number.isFinite(value) ? digits : value,
      ),
});

export const textExtractionActions = defineGroup('variables', 'text', [
  extractTextBetween,
  extractNumbers,
  extractUrls,
  extractEmails,
  extractPhoneNumbers,
]);
