import { compilePattern } from '../engine/expressions/pattern';
import type { TextMatchMode } from './selector';

const NEEDS_CLEANING = /[^ -~]| {2}/;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;
/** Digits and the letters of scripts that separate their words: Latin, Greek and Cyrillic. */
const WORD_CHARACTER = /[0-9a-z\u00C0-\u024F\u0370-\u052F]/;

/** Makes texts that look the same equal: no invisible characters, one kind of space, dash and quote. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) {
    return text.trim();
  }
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019\u02BC]/g, "'")
    .replace(/[\u201C\u201D]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function normalizeText(text: string): string {
  return cleanText(text).toLowerCase();
}

function splitsWord(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index - 1)) && WORD_CHARACTER.test(text.charAt(index));
}

function containsWords(text: string, query: string): boolean {
  for (let index = text.indexOf(query); index >= 0; index = text.indexOf(query, index + 1)) {
    if (!splitsWord(text, index) && !splitsWord(text, index + query.length)) {
      return true;
    }
  }
  return false;
}

export const NO_MATCH = 0;
export const PARTIAL_MATCH = 2;
export const FULL_MATCH = 3;

/** Returns a function that grades a text. Only the mode `best` reports PARTIAL_MATCH. */
export function createTextMatcher(query: string, mode: TextMatchMode): (text: string) => number {
  if (mode === 'regex') {
    const pattern = compilePattern(query);
    return (text) =>
      text !== '' && pattern.matcher(cleanText(text)).find() ? FULL_MATCH : NO_MATCH;
  }
  const normalizedQuery = normalizeText(query);
  return (text) => {
    const normalizedText = text && normalizeText(text);
    if (normalizedText === '' || !normalizedText.includes(normalizedQuery)) {
      return NO_MATCH;
    }
    if (mode === 'contains' || normalizedText === normalizedQuery) {
      return FULL_MATCH;
    }
    const isPartial =
      mode === 'best' && normalizedQuery !== '' && containsWords(normalizedText, normalizedQuery);
    return isPartial ? PARTIAL_MATCH : NO_MATCH;
  };
}

function listBigrams(text: string): Set<string> {
  const padded = ` ${normalizeText(text)} `;
  return new Set(
    Array.from({ length: padded.length - 1 }, (_, index) => padded.slice(index, index + 2)),
  );
}

/** Returns the candidate with the highest Dice coefficient, unless none resembles query. */
export function findClosestText(query: string, candidates: string[]): string | undefined {
  const queryBigrams = listBigrams(query);
  let closest: string | undefined;
  let highestSimilarity = 0.25;
  for (const candidate of candidates) {
    const bigrams = listBigrams(candidate);
    const sharedCount = [...bigrams].filter((bigram) => queryBigrams.has(bigram)).length;
    const similarity = (2 * sharedCount) / (bigrams.size + queryBigrams.size);
    if (similarity > highestSimilarity) {
      closest = candidate;
      highestSimilarity = similarity;
    }
  }
  return closest;
}
