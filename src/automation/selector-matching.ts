import type { UiNode, UiTree } from '../platform/automation';
import { findClickableNode, findNearestNodes } from './node-relations';
import type { ElementAttributes, ElementCriteria, Selector } from './selector';
import { createTextMatcher, FULL_MATCH, NO_MATCH } from './text-matching';
import { isNodeVisible, listAncestors, sortInReadingOrder } from './ui-tree';

const STATE_NAMES = [
  'isClickable',
  'isEditable',
  'isScrollable',
  'isEnabled',
  'isChecked',
  'isSelected',
  'isFocused',
] as const;

/** Below every other match: the query typed into a search box must not hide its result. */
const FIELD_CONTENT_MATCH = 1;

export interface CriteriaMatch {
  /** In reading order. */
  nodes: UiNode[];
  /** No text matched in full, so these are the next best. */
  isPartial: boolean;
}

function createNodeMatcher(attributes: ElementAttributes): (node: UiNode) => number {
  const { text, description, resourceId, className, matchMode = 'best' } = attributes;
  const matchText = text ? createTextMatcher(text, matchMode) : undefined;
  const matchDescription = description ? createTextMatcher(description, matchMode) : undefined;
  const stateNames = STATE_NAMES.filter((name) => attributes[name] !== undefined);
  const idSuffix = `/${resourceId}`;
  const classSuffix = `.${className}`;
  return (node) => {
    if (
      (resourceId && node.resourceId !== resourceId && !node.resourceId.endsWith(idSuffix)) ||
      (className && node.className !== className && !node.className.endsWith(classSuffix)) ||
      stateNames.some((name) => node[name] !== attributes[name])
    ) {
      return NO_MATCH;
    }
    const descriptionGrade = matchDescription?.(node.description) ?? FULL_MATCH;
    if (!matchText) {
      return descriptionGrade;
    }
    const maxTextGrade = node.isEditable ? FIELD_CONTENT_MATCH : FULL_MATCH;
    const textGrade = node.isPassword ? NO_MATCH : Math.min(matchText(node.text), maxTextGrade);
    return Math.min(
      descriptionGrade,
      Math.max(textGrade, matchText(node.hint), matchText(node.description)),
    );
  };
}

function matchAttributes(
  tree: UiTree,
  attributes: ElementAttributes,
  packageName: string | undefined,
): CriteriaMatch {
  const matchNode = createNodeMatcher(attributes);
  let nodes: UiNode[] = [];
  let bestGrade = FIELD_CONTENT_MATCH;
  for (const node of tree.nodes) {
    const grade = matchNode(node);
    if (
      grade >= bestGrade &&
      isNodeVisible(tree, node) &&
      (!packageName || tree.windows[node.windowIndex]?.packageName === packageName)
    ) {
      if (grade > bestGrade) {
        nodes = [];
        bestGrade = grade;
      }
      nodes.push(node);
    }
  }
  if (attributes.text && !attributes.className && nodes.length > 1) {
    // A button that repeats its label as its description is one element.
    const ancestors = new Set(nodes.flatMap((node) => listAncestors(tree, node)));
    nodes = nodes.filter((node) => !ancestors.has(node));
  }
  return { nodes, isPartial: bestGrade < FULL_MATCH };
}

export function matchCriteria(
  tree: UiTree,
  criteria: ElementCriteria,
  packageName?: string,
): CriteriaMatch {
  const { anchor, index } = criteria;
  const match = matchAttributes(tree, criteria, packageName);
  const relatedNodes = anchor
    ? matchAttributes(tree, anchor.criteria, packageName).nodes.flatMap((anchorNode) =>
        findNearestNodes(match.nodes, anchor.relation, anchorNode),
      )
    : match.nodes;
  const nodes = sortInReadingOrder([...new Set(relatedNodes)]);
  if (!index) {
    return { ...match, nodes };
  }
  const node = nodes[index > 0 ? index - 1 : nodes.length + index];
  return { ...match, nodes: node ? [node] : [] };
}

export interface SelectorMatch extends CriteriaMatch {
  alternativeIndex: number;
}

/**
 * The matches of the first alternative that has any. A later alternative identified one element
 * when it was picked, so it counts only while it still does.
 */
export function findMatches(tree: UiTree, selector: Selector): SelectorMatch {
  for (const [alternativeIndex, criteria] of selector.alternatives.entries()) {
    const match = matchCriteria(tree, criteria, selector.packageName);
    if (match.nodes.length === 1 || (match.nodes.length > 1 && alternativeIndex === 0)) {
      return { ...match, alternativeIndex };
    }
  }
  return { nodes: [], isPartial: false, alternativeIndex: 0 };
}

export type Resolution =
  | {
      status: 'found';
      node: UiNode;
      alternativeIndex: number;
      /** A later alternative or a partial text matched. */
      isFallback: boolean;
      matchCount: number;
    }
  | { status: 'ambiguous'; matchCount: number }
  | { status: 'missing' };

/**
 * Finds the one element that selector means. With acceptsFirst, the first of several full matches
 * is taken; several fallback matches are always ambiguous.
 */
export function resolveSelector(
  tree: UiTree,
  selector: Selector,
  acceptsFirst = false,
): Resolution {
  let resolution: Resolution = { status: 'missing' };
  for (const [alternativeIndex, criteria] of selector.alternatives.entries()) {
    const { nodes, isPartial } = matchCriteria(tree, criteria, selector.packageName);
    const isFallback = isPartial || alternativeIndex > 0;
    // A heading often repeats the label of its button.
    const clickableNodes =
      nodes.length > 1 && !isFallback && selector.alternatives.length === 1
        ? nodes.filter((node) => findClickableNode(tree, node))
        : [];
    const [node, otherNode] = clickableNodes.length > 0 ? clickableNodes : nodes;
    if (node && (!otherNode || (acceptsFirst && !isFallback))) {
      return { status: 'found', node, alternativeIndex, isFallback, matchCount: nodes.length };
    }
    if (node && resolution.status === 'missing') {
      resolution = { status: 'ambiguous', matchCount: nodes.length };
    }
  }
  return resolution;
}
