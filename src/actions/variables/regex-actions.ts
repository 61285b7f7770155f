import type { Matcher } from 're2js';
import { compilePattern } from '../../engine/expressions/pattern';
import { parseTemplate } from '../../engine/expressions/template';
import type { StepClock } from '../../engine/step-context';
import { convertToText, createValueError } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup, type ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDeferredValueParam,
  definePatternParam,
} from '../params';
import { FALLBACK_PARAMS, IGNORE_CASE_PARAM, resolveFallback, TEXT_PARAM } from './data-params';
import { createSizeGuard } from './iteration';

const SEARCH_PARAMS = {
  text: TEXT_PARAM,
  pattern: definePatternParam({ subjectParamName: 'text', labelKey: 'data.pattern' }),
  ignoreCase: IGNORE_CASE_PARAM,
  multiline: defineBooleanParam({ isAdvanced: true, labelKey: 'data.multiline' }),
  dotAll: defineBooleanParam({ isAdvanced: true, labelKey: 'data.dotAll' }),
};
type Search = ResolvedParams<typeof SEARCH_PARAMS>;

const MATCH_MOCK = { text: 'Order 4821', groups: ['4821'], named: { id: '4821' } };
const GROUP_REFERENCE_PATTERN = /\$(?:(\$)|[&0]|([1-9]\d?)|[<{](\w+)[>}])/g;

function createMatcher(search: Search): Matcher {
  return compilePattern(search.pattern, search).matcher(search.text);
}

/** A group that took no part in the match is empty text. */
function describeMatch(matcher: Matcher): ValueObject {
  return {
    text: matcher.group() ?? '',
    groups: Array.from(
      { length: matcher.groupCount() },
      (_item, index) => matcher.group(index + 1) ?? '',
    ),
    named: Object.fromEntries(
      Object.entries(matcher.getNamedGroups()).map(([name, text]) => [name, text ?? '']),
    ),
  };
}

/** Visits each match until visit returns false. */
async function forEachMatch(
  search: Search,
  clock: StepClock,
  visit: (matcher: Matcher) => boolean | void,
): Promise<void> {
  const matcher = createMatcher(search);
  while (matcher.find() && visit(matcher) !== false) {
    await clock.yieldControl();
  }
}

/** Rewrites `$1` and `$<name>` as templates. A `$` inside a variable's value stays text. */
function expandGroupReferences(stored: Value): string {
  const expandReference = (
    _reference: string,
    dollar?: string,
    number?: string,
    name?: string,
  ): string => {
    const field = number ? `groups[${number}]` : name ? `named["${name}"]` : 'text';
    return dollar ?? `{{match.${field}}}`;
  };
  return parseTemplate(convertToText(stored))
    .map((segment) =>
      segment.type === 'literal'
        ? segment.text.replace(GROUP_REFERENCE_PATTERN, expandReference)
        : `{{${segment.source}}}`,
    )
    .join('');
}

const DEFERRED_REPLACEMENT_PARAM = defineDeferredValueParam({
  localNames: ['match'],
  defaultValue: '',
  labelKey: 'data.replacement',
});

const testRegex = defineAction({
  type: 'testRegex',
  icon: 'regex',
  isCondition: true,
  params: { ...SEARCH_PARAMS, isWholeText: defineBooleanParam() },
  output: { type: 'bool', defaultName: 'isMatch', mock: true },
  example: { text: 'Order 4821', pattern: '\\d+' },
  executeStep: (params) =>
    params.isWholeText ? createMatcher(params).matches() : createMatcher(params).find(),
});

const matchRegex = defineAction({
  type: 'matchRegex',
  icon: 'regex',
  params: { ...SEARCH_PARAMS, ...FALLBACK_PARAMS },
  output: { type: 'json', defaultName: 'match', mock: MATCH_MOCK },
  example: { text: 'Order 4821', pattern: 'Order (?<id>\\d+)' },
  executeStep(params) {
    const matcher = createMatcher(params);
    return matcher.find()
      ? describeMatch(matcher)
      : resolveFallback(params, createValueError('dataError.noMatch', params.text));
  },
});

const matchAllRegex = defineAction({
  type: 'matchAllRegex',
  icon: 'regex',
  params: {
    ...SEARCH_PARAMS,
    result: defineChoiceParam({ options: ['text', 'firstGroup', 'details'] }),
  },
  output: { type: 'list', defaultName: 'matches', mock: ['4821', '4822'] },
  suggestedNextTypes: ['getListItem', 'joinText'],
  example: { text: 'Orders 4821 and 4822', pattern: '\\d+' },
  async executeStep(params, { clock }) {
    const guardSize = createSizeGuard();
    const matches: Value[] = [];
    await forEachMatch(params, clock, (matcher) => {
      const groupNumber = params.result === 'firstGroup' ? Math.min(1, matcher.groupCount()) : 0;
      matches.push(
        guardSize(
          params.result === 'details' ? describeMatch(matcher) : (matcher.group(groupNumber) ?? ''),
        ),
      );
    });
    return matches;
  },
});

const replaceRegex = defineAction({
  type: 'replaceRegex',
  icon: 'replace-all',
  params: {
    ...SEARCH_PARAMS,
    replacement: {
      ...DEFERRED_REPLACEMENT_PARAM,
      compileValue: (stored: Value) =>
        DEFERRED_REPLACEMENT_PARAM.compileValue(expandGroupReferences(stored)),
    },
    isFirstOnly: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isFirstOnly' }),
  },
  output: { type: 'text', defaultName: 'text', mock: 'Order #4821' },
  example: { text: 'Order 4821', pattern: '(\\d+)', replacement: '#$1' },
  async executeStep(params, { clock }) {
    const guardSize = createSizeGuard();
    const parts: string[] = [];
    let index = 0;
    await forEachMatch(params, clock, (matcher) => {
      const replacement = convertToText(params.replacement({ match: describeMatch(matcher) }));
      parts.push(params.text.slice(index, matcher.start()), guardSize(replacement));
      index = matcher.end();
      return !params.isFirstOnly;
    });
    return parts.join('') + params.text.slice(index);
  },
});

const splitByRegex = defineAction({
  type: 'splitByRegex',
  icon: 'split',
  params: {
    ...SEARCH_PARAMS,
    areEmptyPartsRemoved: defineBooleanParam({
      defaultValue: true,
      labelKey: 'data.areEmptyPartsRemoved',
    }),
  },
  output: { type: 'list', defaultName: 'parts', mock: ['milk', 'eggs'] },
  suggestedNextTypes: ['getListItem'],
  example: { text: 'milk, eggs; bread', pattern: '[,;]\\s*' },
  async executeStep(params, { clock }) {
    const parts: string[] = [];
    let index = 0;
    await forEachMatch(params, clock, (matcher) => {
      parts.push(params.text.slice(index, matcher.start()));
      index = matcher.end();
    });
    return [...parts, params.text.slice(index)].filter(
      (part) => part !== '' || !params.areEmptyPartsRemoved,
    );
  },
});

export const regexActions = defineGroup('variables', 'regex', [
  testRegex,
  matchRegex,
  matchAllRegex,
  replaceRegex,
  splitByRegex,
]);
