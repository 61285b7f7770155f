import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import { previewValue } from '../macro/values/value-preview';
import type { UiTree } from '../platform/automation';
import {
  getCriteriaLabel,
  getSelectorLabel,
  getShortClassName,
  getShortId,
  type ElementCriteria,
  type Selector,
} from './selector';
import { findClosestText } from './text-matching';
import { getNodeLabel, listContentNodes } from './ui-tree';

const MAX_QUOTE_LENGTH = 80;

/** `text “Send”, id send`. */
export function describeCriteria(criteria: ElementCriteria): string {
  const { text, description, resourceId, className, anchor, index } = criteria;
  return [
    text && translate('screen.criteria.text', { value: text }),
    description && translate('screen.criteria.description', { value: description }),
    resourceId && translate('screen.criteria.id', { value: getShortId(resourceId) }),
    className && translate('screen.criteria.class', { value: getShortClassName(className) }),
    anchor &&
      translate(`screen.criteria.${anchor.relation}`, { value: getCriteriaLabel(anchor.criteria) }),
    index && translate('screen.criteria.index', { value: index }),
  ]
    .filter(Boolean)
    .join(', ');
}

export function getQuotableLabel(selector: Selector): string {
  return previewValue(getSelectorLabel(selector), MAX_QUOTE_LENGTH);
}

/** False for games, video and protected apps, which expose no labelled element. */
export function hasReadableContent(tree: UiTree | null): tree is UiTree {
  return tree !== null && listContentNodes(tree).some((node) => getNodeLabel(node) !== '');
}

/** The failure of a wait for selector. tree is the last one that was read. */
export function createNotFoundError(
  tree: UiTree | null,
  selector: Selector,
  seconds: number,
): UserError {
  const target = getQuotableLabel(selector);
  if (!hasReadableContent(tree)) {
    return new UserError('screen.error.timeoutNoTree', { target, seconds });
  }
  const { packageName } = selector;
  if (packageName && !tree.windows.some((window) => window.packageName === packageName)) {
    return new UserError('screen.error.timeoutOtherApp', { target, seconds, packageName });
  }
  const closest = findClosestText(target, listContentNodes(tree).map(getNodeLabel));
  return closest
    ? new UserError('screen.error.timeoutClosest', {
        target,
        seconds,
        closest: previewValue(closest, MAX_QUOTE_LENGTH),
      })
    : new UserError('screen.error.timeout', { target, seconds });
}
