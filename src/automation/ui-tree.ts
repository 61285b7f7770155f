import type { Bounds, Point, UiNode, UiTree } from '../platform/automation';
import { containsPoint, getArea, getCenter, getScreenBounds, intersectBounds } from './geometry';

/** StopButton.kt reports this class, so that the button is excluded on every backend. */
const STOP_BUTTON_CLASS_NAME = 'com.tapwren.StopButton';
/** A system window up to this share of the screen is a bar, not the notification shade. */
const MAX_BAR_AREA_SHARE = 0.2;

export function getNodeLabel({ text, description, hint }: UiNode): string {
  return text || description || hint;
}

export function getParent(tree: UiTree, node: UiNode): UiNode | undefined {
  return tree.nodes[node.parentIndex];
}

/** Nearest first. */
export function listAncestors(tree: UiTree, node: UiNode): UiNode[] {
  const ancestors: UiNode[] = [];
  for (let parent = getParent(tree, node); parent; parent = getParent(tree, parent)) {
    ancestors.push(parent);
  }
  return ancestors;
}

/** In pre-order the descendants of a node directly follow it. */
export function listDescendants({ nodes }: UiTree, node: UiNode): UiNode[] {
  const index = nodes.indexOf(node);
  let endIndex = index + 1;
  while (endIndex < nodes.length && nodes[endIndex]!.parentIndex >= index) {
    endIndex++;
  }
  return nodes.slice(index + 1, endIndex);
}

/** False for a node without area on the screen, a key of the keyboard, and the Stop button. */
export function isNodeVisible({ screenSize, windows }: UiTree, node: UiNode): boolean {
  const { left, top, right, bottom } = node.bounds;
  return (
    Math.min(right, screenSize.width) > Math.max(left, 0) &&
    Math.min(bottom, screenSize.height) > Math.max(top, 0) &&
    windows[node.windowIndex]?.type !== 'keyboard' &&
    node.className !== STOP_BUTTON_CLASS_NAME
  );
}

export function listVisibleNodes(tree: UiTree): UiNode[] {
  return tree.nodes.filter((node) => isNodeVisible(tree, node));
}

/** The visible nodes outside the status bar and the navigation bar. */
export function listContentNodes(tree: UiTree): UiNode[] {
  const maxBarArea = getArea(getScreenBounds(tree.screenSize)) * MAX_BAR_AREA_SHARE;
  const isBar = tree.windows.map(
    ({ type, bounds }) => type === 'system' && getArea(bounds) <= maxBarArea,
  );
  return listVisibleNodes(tree).filter((node) => !isBar[node.windowIndex]);
}

export function findKeyboardBounds(tree: UiTree): Bounds | undefined {
  return tree.windows.find(({ type, bounds }) => type === 'keyboard' && getArea(bounds) > 0)
    ?.bounds;
}

export function findFocusedNode(tree: UiTree): UiNode | undefined {
  const focusedNodes = listVisibleNodes(tree).filter((node) => node.isFocused);
  return focusedNodes.find((node) => node.isEditable) ?? focusedNodes[0];
}

/** The node's bounds, clipped to the screen and to the lists that hold it. */
export function getVisibleBounds(tree: UiTree, node: UiNode): Bounds {
  return listAncestors(tree, node)
    .filter((ancestor) => ancestor.isScrollable)
    .reduce(
      (bounds, ancestor) => {
        const clipped = intersectBounds(bounds, ancestor.bounds);
        return getArea(clipped) > 0 ? clipped : bounds;
      },
      intersectBounds(node.bounds, getScreenBounds(tree.screenSize)),
    );
}

/** The larger of the parts of bounds above and below cover, or bounds when neither has area. */
export function excludeCover(bounds: Bounds, cover: Bounds): Bounds {
  const upper = { ...bounds, bottom: Math.min(bounds.bottom, cover.top) };
  const lower = { ...bounds, top: Math.max(bounds.top, cover.bottom) };
  const larger = getArea(upper) >= getArea(lower) ? upper : lower;
  return getArea(larger) > 0 ? larger : bounds;
}

/** The centre of the node itself, never of a clickable ancestor, moved out from under a system bar. */
export function getTapPoint(tree: UiTree, node: UiNode): Point {
  const bounds = getVisibleBounds(tree, node);
  const center = getCenter(bounds);
  const cover = tree.windows
    .slice(0, node.windowIndex)
    .find((window) => window.type === 'system' && containsPoint(window.bounds, center));
  return cover ? getCenter(excludeCover(bounds, cover.bounds)) : center;
}

/** The smallest visible node at point in the topmost window that has one. For the element picker. */
export function findNodeAtPoint(tree: UiTree, point: Point): UiNode | undefined {
  return listVisibleNodes(tree)
    .filter((node) => containsPoint(node.bounds, point))
    .reverse()
    .sort(
      (first, second) =>
        first.windowIndex - second.windowIndex || getArea(first.bounds) - getArea(second.bounds),
    )[0];
}

function isOnSameLine(first: Bounds, second: Bounds): boolean {
  return (
    getCenter(second).y < first.bottom &&
    getCenter(first).y >= second.top &&
    getCenter(first).y < second.bottom
  );
}

/** Top to bottom, and left to right within a line. */
export function sortInReadingOrder(nodes: UiNode[]): UiNode[] {
  const lines: UiNode[][] = [];
  for (const node of [...nodes].sort((first, second) => first.bounds.top - second.bounds.top)) {
    const line = lines[lines.length - 1];
    if (line && isOnSameLine(line[0]!.bounds, node.bounds)) {
      line.push(node);
    } else {
      lines.push([node]);
    }
  }
  return lines.flatMap((line) =>
    line.sort((first, second) => first.bounds.left - second.bounds.left),
  );
}

/** The texts of nodes in reading order. A description stands in only for a missing text. */
export function listTexts(nodes: UiNode[], includesDescriptions = false): string[] {
  const texts = new Set(nodes.map(({ text }) => text));
  const getText = ({ text, description, isPassword }: UiNode): string => {
    if (isPassword) {
      return '';
    }
    return (text || (includesDescriptions && !texts.has(description) ? description : '')).trim();
  };
  return sortInReadingOrder(nodes.filter((node) => getText(node) !== '')).map(getText);
}

/** The texts of a node and its visible descendants, or their descriptions when they have no text. */
export function listNodeTexts(tree: UiTree, node: UiNode): string[] {
  const nodes = [node, ...listDescendants(tree, node)].filter((item) => isNodeVisible(tree, item));
  const texts = listTexts(nodes);
  return texts.length > 0 || node.isEditable ? texts : listTexts(nodes, true);
}

/** Equal for two lists of nodes that look the same. */
export function getSignature(nodes: UiNode[]): string {
  return nodes
    .map(({ text, description, isChecked, bounds }) =>
      [text, description, isChecked, bounds.left, bounds.top, bounds.right, bounds.bottom].join(),
    )
    .join('\n');
}
