import { countBy, deburr, memoize, uniq } from 'es-toolkit';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
import type { ActionDefinition } from '../engine/action-definition';
import { getGroupTitle } from './group-title';

const MAX_RESULT_COUNT = 50;
const MAX_QUERY_LENGTH = 80;
const MAX_CACHED_WORD_COUNT = 200;
const FIELD_BOOSTS = { title: 4, keywords: 3, group: 1, description: 0.5 };
/** A built-in action ranks above a connector operation that matches as well. */
const CONNECTOR_BOOST = 0.6;
const WORD_SEPARATOR = /[\s.,:;!?()/“”„«»"'’…]+/;

/** Returns the best matches first. */
export type SearchActions = (query: string) => ActionDefinition[];

function splitWords(text: string): string[] {
  return text.toLowerCase().split(WORD_SEPARATOR).filter(Boolean);
}

/** "Wi-Fi" is found as "wifi", "wi-fi" and "wi fi". */
function splitIndexedWords(text: string): string[] {
  return splitWords(text).flatMap((word) =>
    word.includes('-') ? [word, ...word.split('-')] : word,
  );
}

/** Leaves out short words such as "the", which match most actions, unless there are no others. */
function selectLongWords(words: string[]): string[] {
  const longWords = words.filter((word) => word.length > 3);
  return longWords.length > 0 ? longWords : words;
}

function normalizeWord(word: string): string {
  return deburr(word).replaceAll('-', '');
}

/** A swap of two letters counts as two edits. */
function getMaxEditCount(word: string): number {
  if (word.length <= 3) {
    return 0;
  }
  return word.length === 4 ? 1 : 2;
}

/** Each attempt is used only when the stricter ones before it find nothing. */
const ATTEMPTS: { needsEveryWord: boolean; options: SearchOptions }[] = [
  { needsEveryWord: true, options: {} },
  { needsEveryWord: true, options: { fuzzy: (word) => Math.min(getMaxEditCount(word), 1) } },
  { needsEveryWord: true, options: { fuzzy: getMaxEditCount } },
  { needsEveryWord: false, options: { prefix: true, fuzzy: getMaxEditCount } },
];

/** Ranks the actions that match at least minWordCount words, as MiniSearch would. */
function rankIds(resultsByWord: SearchResult[][], minWordCount: number): number[] {
  if (resultsByWord.filter(({ length }) => length > 0).length < minWordCount) {
    return [];
  }
  const matches = new Map<number, { score: number; wordCount: number }>();
  for (const results of resultsByWord) {
    for (const { id, score } of results) {
      const match = matches.get(id) ?? { score: 0, wordCount: 0 };
      match.score += score;
      match.wordCount++;
      matches.set(id, match);
    }
  }
  return [...matches]
    .filter(([, { wordCount }]) => wordCount >= minWordCount)
    .map(([id, { score, wordCount }]) => ({ id, rank: score * wordCount }))
    .sort((left, right) => right.rank - left.rank)
    .map(({ id }) => id);
}

/** A keystroke changes only the last word, so the results of recent words are kept. */
function createWordSearch(
  index: MiniSearch,
  options: SearchOptions,
): (word: string) => SearchResult[] {
  const searchWord = memoize((word: string) => index.search(word, options));
  return (word) => {
    if (searchWord.cache.size > MAX_CACHED_WORD_COUNT) {
      searchWord.cache.clear();
    }
    return searchWord(word);
  };
}

/** Among equal matches, prefers actions that are often suggested and those with short titles. */
function computeActionBoosts(actions: readonly ActionDefinition[]): number[] {
  const suggestionCounts = countBy(
    actions.flatMap(({ suggestedNextTypes = [] }) => suggestedNextTypes),
    (type) => type,
  );
  return actions.map(({ type, category, getTexts }) => {
    const suggestionBoost = 1 + 0.1 * Math.min(suggestionCounts[type] ?? 0, 3);
    const titleBoost = 1 + 0.4 / splitWords(getTexts().title).length;
    return suggestionBoost * titleBoost * (category === 'integrations' ? CONNECTOR_BOOST : 1);
  });
}

/** Indexes the texts of actions in the current language. */
export function createActionSearch(actions: readonly ActionDefinition[]): SearchActions {
  const actionBoosts = computeActionBoosts(actions);
  const normalizeCachedWord = memoize(normalizeWord);
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitIndexedWords,
    processTerm: (word) => normalizeCachedWord(word),
    searchOptions: {
      tokenize: splitWords,
      boost: FIELD_BOOSTS,
      prefix: (word) => word.length > 1,
      // The length of a keyword list says nothing about an action, so field length is ignored.
      bm25: { k: 0.3, b: 0, d: 0.5 },
      boostDocument: (id: number) => actionBoosts[id] ?? 1,
    },
  });
  const documents = actions.map((action, id) => {
    const { title, keywords, description } = action.getTexts();
    return { id, title, keywords, description, group: getGroupTitle(action) };
  });
  index.addAll(documents);
  const titles = documents.map(({ title }) => title.toLowerCase());
  const attempts = ATTEMPTS.map(({ needsEveryWord, options }) => ({
    needsEveryWord,
    searchWord: createWordSearch(index, options),
  }));

  function findIds(query: string): number[] {
    if (query.length === 1) {
      return titles.flatMap((title, id) => (title.startsWith(query) ? [id] : []));
    }
    const words = uniq(splitWords(query)).filter(normalizeWord);
    for (const { needsEveryWord, searchWord } of attempts) {
      const ids = needsEveryWord
        ? rankIds(words.map(searchWord), words.length)
        : rankIds(selectLongWords(words).map(searchWord), 1);
      if (ids.length > 0) {
        return ids;
      }
    }
    return [];
  }

  return (rawQuery) => {
    const query = rawQuery.slice(0, MAX_QUERY_LENGTH).trim().toLowerCase();
    const exactIds = titles.flatMap((title, id) => (title === query ? [id] : []));
    const ids = new Set([...exactIds, ...findIds(query).slice(0, MAX_RESULT_COUNT)]);
    return [...ids].flatMap((id) => actions[id] ?? []);
  };
}
