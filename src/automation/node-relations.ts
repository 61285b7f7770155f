import type { Bounds, UiNode, UiTree } from '../platform/automation';
import { containsPoint, getArea, getCenter } from './geometry';
import type { AnchorRelation } from './selector';
import {
  getNodeLabel,
  isNodeVisible,
  listAncestors,
  listDescendants,
  listVisibleNodes,
} from './ui-tree';

/** An ancestor up to this many times as high as a label is that label's row. */
const MAX_ROW_HEIGHT_RATIO = 5;

function getHeight({ top, bottom }: Bounds): number {
  return bottom - top;
}

/** Orders the nodes that stand in relation to anchor. Undefined for a node that does not. */
function getDistance(node: Bounds, relation: AnchorRelation, anchor: Bounds): number | undefined {
  const center = getCenter(node);
  const sharesRow = node.top < anchor.bottom && node.bottom > anchor.top;
  const sharesColumn = node.left < anchor.right && node.right > anchor.left;
  // Breaks the tie between nodes at the same gap in favour of the better aligned one.
  const rowOffset = Math.abs(center.y - getCenter(anchor).y) / 10;
  const columnOffset = Math.abs(node.left - anchor.left) / 10;
  const isAround = containsPoint(node, getCenter(anchor));
  switch (relation) {
    case 'rightOf':
      return sharesRow && !isAround && center.x >= anchor.right
        ? node.left - anchor.right + rowOffset
        : undefined;
    case 'leftOf':
      return sharesRow && !isAround && center.x < anchor.left
        ? anchor.left - node.right + rowOffset
        : undefined;
    case 'below':
      return sharesColumn && !isAround && center.y >= anchor.bottom
        ? node.top - anchor.bottom + columnOffset
        : undefined;
    case 'above':
      return sharesColumn && !isAround && center.y < anchor.top
        ? anchor.top - node.bottom + columnOffset
        : undefined;
    case 'inside':
      return containsPoint(anchor, center) && getArea(node) <= getArea(anchor) ? 0 : undefined;
    case 'containing':
      return isAround && getArea(node) >= getArea(anchor) ? getArea(node) : undefined;
  }
}

/** The nearest candidates in that relation to anchor, within its window. Several on a tie. */
export function findNearestNodes(
  candidates: UiNode[],
  relation: AnchorRelation,
  anchor: UiNode,
): UiNode[] {
  let nearestNodes: UiNode[] = [];
  let shortestDistance = Infinity;
  for (const node of candidates) {
    const distance =
      node !== anchor && node.windowIndex === anchor.windowIndex
        ? getDistance(node.bounds, relation, anchor.bounds)
        : undefined;
    if (distance === shortestDistance) {
      nearestNodes.push(node);
    } else if (distance !== undefined && distance < shortestDistance) {
      nearestNodes = [node];
      shortestDistance = distance;
    }
  }
  return nearestNodes;
}

/** The node and the ancestors that make up its row or button, nearest first. */
export function listRowNodes(tree: UiTree, node: UiNode): UiNode[] {
  const maxHeight = getHeight(node.bounds) * MAX_ROW_HEIGHT_RATIO;
  return [node, ...listAncestors(tree, node)].filter(
    (item) => item === node || (!item.isScrollable && getHeight(item.bounds) <= maxHeight),
  );
}

/** The node that reacts to a tap on node, if it is in node's own row. */
export function findClickableNode(tree: UiTree, node: UiNode): UiNode | undefined {
  return listRowNodes(tree, node).find((item) => item.isClickable);
}

/**
 * Returns the control that node is or labels: the only one in its row, or its direct neighbour to
 * the right or below. Users name a field or a switch by its label.
 */
export function findControl(
  tree: UiTree,
  node: UiNode,
  isControl: (node: UiNode) => boolean,
): UiNode | undefined {
  for (const rowNode of listRowNodes(tree, node)) {
    if (isControl(rowNode)) {
      return rowNode;
    }
    const controls = listDescendants(tree, rowNode).filter(
      (item) => isControl(item) && isNodeVisible(tree, item),
    );
    if (controls.length === 1) {
      return controls[0];
    }
  }
  const neighbors = listVisibleNodes(tree).filter(
    (item) => isControl(item) || item.isEditable || getNodeLabel(item) !== '',
  );
  return [
    ...findNearestNodes(neighbors, 'rightOf', node),
    // A checkbox below a text has a label of its own.
    ...findNearestNodes(neighbors, 'below', node).filter((item) => !item.isCheckable),
  ].find(isControl);
}
