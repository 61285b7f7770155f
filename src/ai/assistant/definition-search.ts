import { words, zip } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { ActionTexts } from '../../i18n/action-texts';

const FIELD_BOOSTS = { title: 3, type: 2, keywords: 2, description: 1 };
const MAX_RESULT_COUNT = 15;
const STOP_WORDS = new Set(
  'a an and are as at be by for from i in into is it its me my of on or that the then to with'.split(
    ' ',
  ),
);

export interface SearchDocument<Definition> {
  definition: Definition;
  type: string;
  texts: ActionTexts;
  /** Multiplies the score. */
  weight: number;
}

/** Returns the best match of each phrase, then the second best of each, and so on. */
export type SearchDefinitions<Definition> = (phrases: string[]) => Definition[];

function normalizeWord(word: string): string | null {
  const lowercaseWord = word.toLowerCase();
  return STOP_WORDS.has(lowercaseWord) ? null : lowercaseWord;
}

/** Unlike the picker's search, it takes whole phrases, of which any word may match. */
export function createDefinitionSearch<Definition>(
  documents: SearchDocument<Definition>[],
): SearchDefinitions<Definition> {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    processTerm: normalizeWord,
    searchOptions: {
      boost: FIELD_BOOSTS,
      prefix: (word) => word.length > 3,
      boostDocument: (id: number) => documents[id]!.weight,
    },
  });
  index.addAll(
    documents.map(({ type, texts }, id) => ({ ...texts, id, type: words(type).join(' ') })),
  );
  return (phrases) => {
    const rankings = phrases.map((phrase) => index.search(phrase).slice(0, MAX_RESULT_COUNT));
    const ids = (rankings.length > 0 ? zip(...rankings) : [])
      .flat()
      .flatMap((result) => (result ? [result.id as number] : []));
    return [...new Set(ids)].map((id) => documents[id]!.definition);
  };
}
