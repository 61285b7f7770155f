import type { UiNode, UiTree } from '../platform/automation';
import { getCenter } from './geometry';
import { findNearestNodes } from './node-relations';
import {
  getShortClassName,
  getShortId,
  type ElementAttributes,
  type ElementCriteria,
  type Selector,
} from './selector';
import { matchCriteria } from './selector-matching';
import { normalizeText } from './text-matching';
import { listNodeTexts, listVisibleNodes } from './ui-tree';

const MAX_ANCHOR_CANDIDATE_COUNT = 8;
const MAX_LABEL_LENGTH = 60;
const ANCHOR_RELATION_ORDER = ['containing', 'rightOf', 'below', 'leftOf', 'above'] as const;

/** Text with `{{` is left out, because a stored selector would read it as a variable. */
function getStorableText(text: string): string | undefined {
  return normalizeText(text) === '' || text.includes('{{') ? undefined : text;
}

/** The node's own name. A field's content changes, so a field goes by its hint. */
function getNameAttributes(node: UiNode): ElementAttributes | undefined {
  const text = getStorableText(node.isEditable || node.isPassword ? node.hint : node.text);
  const description = getStorableText(node.description);
  if (text) {
    return { text, matchMode: 'exact' };
  }
  return description ? { description, matchMode: 'exact' } : undefined;
}

function getKindAttributes({ resourceId, className }: UiNode): ElementAttributes {
  return { ...(getStorableText(resourceId) && { resourceId }), ...(className && { className }) };
}

function listDirectCandidates(node: UiNode): ElementCriteria[] {
  const name = getNameAttributes(node);
  const resourceId = getStorableText(node.resourceId);
  const description = name?.text && getStorableText(node.description);
  const candidates: (ElementCriteria | undefined)[] = [
    name && resourceId ? { ...name, resourceId } : undefined,
    name,
    // The platform's ids, such as android:id/button1, mean something else in every dialog.
    resourceId && !(name && resourceId.startsWith('android:')) ? { resourceId } : undefined,
    description ? { description, matchMode: 'exact' } : undefined,
  ];
  return candidates.filter((criteria) => criteria !== undefined);
}

/** Criteria that locate node from the named nodes around it, nearest anchor first. */
function listAnchoredCandidates(tree: UiTree, node: UiNode): ElementCriteria[] {
  const center = getCenter(node.bounds);
  // A neighbour in the same row says more about an element than one in the next row.
  const getDistance = ({ bounds }: UiNode): number =>
    Math.abs(getCenter(bounds).y - center.y) * 10 + Math.abs(getCenter(bounds).x - center.x);
  const attributes = { ...getNameAttributes(node), ...getKindAttributes(node) };
  return listVisibleNodes(tree)
    .filter((anchor) => anchor !== node && getNameAttributes(anchor))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_ANCHOR_CANDIDATE_COUNT)
    .flatMap((anchor) =>
      ANCHOR_RELATION_ORDER.filter(
        (relation) => findNearestNodes([node], relation, anchor).length > 0,
      ).map((relation) => ({
        ...attributes,
        anchor: { relation, criteria: getNameAttributes(anchor)! },
      })),
    );
}

function buildIndexedCriteria(tree: UiTree, node: UiNode, packageName?: string): ElementCriteria {
  const attributes = { ...(node.className && getNameAttributes(node)), ...getKindAttributes(node) };
  const index = matchCriteria(tree, attributes, packageName).nodes.indexOf(node) + 1;
  return { ...attributes, index };
}

function getLabel(tree: UiTree, node: UiNode): string {
  const name = getNameAttributes(node);
  const innerText = node.isEditable || node.isScrollable ? '' : listNodeTexts(tree, node)[0];
  const label =
    name?.text ??
    name?.description ??
    getStorableText(innerText ?? '') ??
    getStorableText(getShortId(node.resourceId)) ??
    getShortClassName(node.className);
  return [...label].slice(0, MAX_LABEL_LENGTH).join('');
}

/**
 * Builds the ranked selector of a visible node of tree. Each alternative finds exactly that node
 * now. A position in reading order is used only when nothing else identifies it, because it would
 * match on any screen.
 */
export function buildSelector(tree: UiTree, node: UiNode): Selector {
  const packageName = tree.windows[node.windowIndex]?.packageName || undefined;
  const isUnique = (criteria: ElementCriteria): boolean => {
    const { nodes } = matchCriteria(tree, criteria, packageName);
    return nodes.length === 1 && nodes[0] === node;
  };
  const alternatives = listDirectCandidates(node).filter(isUnique);
  const anchored =
    alternatives.length < 2 ? listAnchoredCandidates(tree, node).find(isUnique) : undefined;
  if (anchored) {
    alternatives.push(anchored);
  }
  if (alternatives.length === 0) {
    alternatives.push(buildIndexedCriteria(tree, node, packageName));
  }
  return { alternatives, label: getLabel(tree, node), ...(packageName && { packageName }) };
}
