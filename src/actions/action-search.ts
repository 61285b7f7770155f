import { countBy, deburr, memoize } from 'es-toolkit';
import MiniSearch, { type SearchOptions } from 'minisearch';
import type { ActionDefinition } from '../engine/action-definition';
import { getGroupTitle } from './group-title';

const MAX_RESULT_COUNT = 50;
const MAX_QUERY_LENGTH = 80;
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
function splitLongWords(text: string): string[] {
  const words = splitWords(text);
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
const ATTEMPTS: SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: (word) => Math.min(getMaxEditCount(word), 1) },
  { combineWith: 'AND', fuzzy: getMaxEditCount },
  { combineWith: 'OR', tokenize: splitLongWords, prefix: true, fuzzy: getMaxEditCount },
];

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

  function findIds(query: string): number[] {
    if (query.length === 1) {
      return titles.flatMap((title, id) => (title.startsWith(query) ? [id] : []));
    }
    for (const options of ATTEMPTS) {
      const results = index.search(query, options);
      if (results.length > 0) {
        return results.map(({ id }) => id as number);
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
