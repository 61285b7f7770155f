import { omitBy } from 'es-toolkit';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../../../actions/params';
import { ANCHOR_RELATIONS, TEXT_MATCH_MODES } from '../../../automation/selector';
import type { ParamDefinitions } from '../../../engine/param-definition';
import { translate } from '../../../i18n/i18n';
import type { StepParams } from '../../../macro/macro';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject, type Value, type ValueObject } from '../../../macro/values/value';

// The form edits unfinished selectors, which the selector schema would reject, as plain values.

/** One alternative of a selector as a form, with its anchor flattened into two fields. */
export const CRITERIA_FIELDS: ParamDefinitions = {
  text: defineTextParam({ labelKey: 'screenControl.text' }),
  matchMode: defineChoiceParam({
    options: TEXT_MATCH_MODES,
    optionKeyPrefix: 'screenControl.matchMode',
    labelKey: 'screenControl.matchMode',
  }),
  resourceId: defineTextParam({ isIdentifier: true, labelKey: 'screenControl.resourceId' }),
  description: defineTextParam({ isAdvanced: true, labelKey: 'screenControl.description' }),
  className: defineTextParam({
    isAdvanced: true,
    isIdentifier: true,
    labelKey: 'screenControl.className',
  }),
  anchorText: defineTextParam({ isAdvanced: true, labelKey: 'screenControl.anchorText' }),
  anchorRelation: defineChoiceParam({
    options: ANCHOR_RELATIONS,
    optionKeyPrefix: 'screenControl.relation',
    labelKey: 'screenControl.anchorRelation',
    isAdvanced: true,
    isVisible: ({ anchorText }) => Boolean(anchorText),
  }),
  index: makeOptional(
    defineNumberParam({ isAdvanced: true, isInteger: true, labelKey: 'screenControl.index' }),
  ),
  isClickable: defineBooleanParam({ isAdvanced: true, labelKey: 'screenControl.isClickable' }),
  isEditable: defineBooleanParam({ isAdvanced: true, labelKey: 'screenControl.isEditable' }),
};

function readObject(value: Value | undefined): ValueObject {
  return isValueObject(value) ? value : {};
}

function removeUnsetFields(fields: StepParams): ValueObject {
  return omitBy(fields, (value) => value === undefined || value === '') as ValueObject;
}

/** Reads the alternatives of any stored form of an element: a selector, one criteria object or text. */
export function readAlternatives(stored: Value | undefined): ValueObject[] {
  if (!isValueObject(stored)) {
    return [removeUnsetFields({ text: convertToText(stored ?? '') })];
  }
  return Array.isArray(stored.alternatives) ? stored.alternatives.filter(isValueObject) : [stored];
}

/** Keeps the selector's other fields. Its label and thumbnail go, because they described the old criteria. */
export function replaceAlternatives(
  stored: Value | undefined,
  alternatives: ValueObject[],
): Value | undefined {
  const selector = isValueObject(stored) && 'alternatives' in stored ? stored : {};
  return alternatives.length === 0
    ? undefined
    : removeUnsetFields({ ...selector, label: undefined, thumbnailId: undefined, alternatives });
}

export function flattenCriteria({ anchor, ...criteria }: ValueObject): StepParams {
  const { relation, criteria: anchorCriteria } = readObject(anchor);
  return { ...criteria, anchorRelation: relation, anchorText: readObject(anchorCriteria).text };
}

export function changeCriteria(criteria: ValueObject, changes: StepParams): ValueObject {
  const {
    anchorText,
    anchorRelation = ANCHOR_RELATIONS[0],
    ...fields
  } = { ...flattenCriteria(criteria), ...changes };
  const anchorCriteria = removeUnsetFields({
    ...readObject(readObject(criteria.anchor).criteria),
    text: anchorText,
  });
  const hasAnchor = Object.keys(anchorCriteria).some((name) => name !== 'matchMode');
  // A switch that is turned off stops filtering; false would require the opposite state.
  const switchedOffNames = Object.keys(changes).filter((name) => changes[name] === false);
  return removeUnsetFields({
    ...fields,
    ...Object.fromEntries(switchedOffNames.map((name) => [name, undefined])),
    anchor: hasAnchor ? { relation: anchorRelation, criteria: anchorCriteria } : undefined,
  });
}

/** "Found by id, then by text". */
export function describeAlternatives(alternatives: ValueObject[]): string {
  const ways = alternatives.map((criteria) => {
    const name = (['resourceId', 'text', 'description', 'anchor', 'className'] as const).find(
      (field) => criteria[field],
    );
    return translate(`screenControl.way.${name ?? 'state'}`);
  });
  return translate('screenControl.foundBy', {
    ways: [...new Set(ways)].reduce((first, second) =>
      translate('screenControl.thenBy', { first, second }),
    ),
  });
}
