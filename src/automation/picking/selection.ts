import { clamp } from 'es-toolkit';
import type { Bounds, Point, Size, UiNode, UiTree } from '../../platform/automation';
import { areBoundsEqual, containsPoint, getScreenBounds, intersectBounds } from '../geometry';
import {
  findNodeAtPoint,
  getNodeLabel,
  getVisibleBounds,
  isNodeVisible,
  listAncestors,
  listContentNodes,
  listDescendants,
  sortInReadingOrder,
} from '../ui-tree';

export type PickKind = 'element' | 'text' | 'point' | 'color' | 'region' | 'image';

/** What the user marks on the screen for each kind. */
export const PICK_SHAPES = {
  element: 'node',
  text: 'node',
  point: 'point',
  color: 'point',
  region: 'area',
  image: 'area',
} as const satisfies Record<PickKind, string>;

/** A point has bounds of one pixel. node is set for the shape `node`. */
export interface Selection {
  bounds: Bounds;
  node?: UiNode;
}

/** What hit-testing needs of a capture. */
export interface SelectableScreen {
  size: Size;
  tree: UiTree | null;
}

const MIN_AREA_SIDE = 8;
const DEFAULT_AREA_RADIUS = 80;

function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: clamp(Math.round(x), 0, width - 1), y: clamp(Math.round(y), 0, height - 1) };
}

function selectNode(tree: UiTree, node: UiNode): Selection {
  return { node, bounds: getVisibleBounds(tree, node) };
}

export function getOrigin({ left, top }: Bounds): Point {
  return { x: left, y: top };
}

/** The part of bounds, grown by margin on every side, that is on a screen of size. */
export function expandBounds(bounds: Bounds, margin: Point, size: Size): Bounds {
  return intersectBounds(getScreenBounds(size), {
    left: bounds.left - margin.x,
    top: bounds.top - margin.y,
    right: bounds.right + margin.x,
    bottom: bounds.bottom + margin.y,
  });
}

/** The nodes worth outlining, in reading order. Bare containers are reached through Parent. */
export function listPickableNodes(tree: UiTree, kind: PickKind): UiNode[] {
  return sortInReadingOrder(
    listContentNodes(tree).filter(
      (node) =>
        getNodeLabel(node) !== '' ||
        (kind !== 'text' && (node.isClickable || node.isEditable || node.isCheckable)),
    ),
  );
}

/** The text at a tap: of the node there, of a text inside it, or of an ancestor. */
function findTextNode(tree: UiTree, node: UiNode): UiNode | undefined {
  const innerNodes = node.isClickable ? listDescendants(tree, node) : [];
  return [node, ...innerNodes, ...listAncestors(tree, node)].find(
    (item) => getNodeLabel(item) !== '' && isNodeVisible(tree, item),
  );
}

/** A tap for an area selects the bounds of the element there, or else a square around it. */
export function selectAtPoint(
  { size, tree }: SelectableScreen,
  kind: PickKind,
  tapPoint: Point,
): Selection | undefined {
  const { x, y } = clampPoint(tapPoint, size);
  const pixel = { left: x, top: y, right: x + 1, bottom: y + 1 };
  const hit = tree ? findNodeAtPoint(tree, { x, y }) : undefined;
  if (PICK_SHAPES[kind] === 'point') {
    return { bounds: pixel };
  }
  if (PICK_SHAPES[kind] === 'area') {
    const margin = { x: DEFAULT_AREA_RADIUS, y: DEFAULT_AREA_RADIUS };
    const isElement = tree && hit && hit.parentIndex !== -1;
    return { bounds: isElement ? getVisibleBounds(tree, hit) : expandBounds(pixel, margin, size) };
  }
  const node = tree && hit && (kind === 'text' ? findTextNode(tree, hit) : hit);
  return node ? selectNode(tree, node) : undefined;
}

/** The area between two opposite corners. Undefined when it is too thin to use. */
export function selectArea(size: Size, start: Point, end: Point): Selection | undefined {
  const first = clampPoint(start, { width: size.width + 1, height: size.height + 1 });
  const second = clampPoint(end, { width: size.width + 1, height: size.height + 1 });
  const bounds = {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
  const shorterSide = Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top);
  return shorterSide >= MIN_AREA_SIDE ? { bounds } : undefined;
}

export function listCorners({ left, top, right, bottom }: Bounds): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Moves bounds by offset, as far as the screen allows. */
export function moveBounds(bounds: Bounds, offset: Point, size: Size): Bounds {
  const x = clamp(Math.round(offset.x), -bounds.left, size.width - bounds.right);
  const y = clamp(Math.round(offset.y), -bounds.top, size.height - bounds.bottom);
  return {
    left: bounds.left + x,
    top: bounds.top + y,
    right: bounds.right + x,
    bottom: bounds.bottom + y,
  };
}

/** A drag resizes bounds from within gripRadius of a corner, moves it from inside, or draws anew. */
export function dragArea(
  size: Size,
  bounds: Bounds | undefined,
  { start, end, gripRadius }: { start: Point; end: Point; gripRadius: number },
): Selection | undefined {
  const offset = { x: end.x - start.x, y: end.y - start.y };
  const corners = bounds ? listCorners(bounds) : [];
  const distances = corners.map(({ x, y }) => Math.hypot(x - start.x, y - start.y));
  const index = distances.indexOf(Math.min(...distances));
  const corner = corners[index];
  if (corner && distances[index]! <= gripRadius) {
    const movedCorner = { x: corner.x + offset.x, y: corner.y + offset.y };
    return selectArea(size, corners[(index + 2) % 4]!, movedCorner);
  }
  return bounds && containsPoint(bounds, start)
    ? { bounds: moveBounds(bounds, offset, size) }
    : selectArea(size, start, end);
}

/** Skips ancestors that have the same bounds and nothing of their own, which would look the same. */
export function selectParent(tree: UiTree | null, selection?: Selection): Selection | undefined {
  const node = selection?.node;
  const parent =
    tree &&
    node &&
    listAncestors(tree, node).find(
      (ancestor) =>
        isNodeVisible(tree, ancestor) &&
        (ancestor.isClickable ||
          ancestor.isScrollable ||
          !areBoundsEqual(ancestor.bounds, node.bounds)),
    );
  return parent ? selectNode(tree, parent) : undefined;
}

/** The next or previous pickable node in reading order, wrapping around. */
export function selectAdjacentNode(
  tree: UiTree,
  nodes: UiNode[],
  selection: Selection | undefined,
  step: 1 | -1,
): Selection | undefined {
  const index = selection?.node ? nodes.indexOf(selection.node) : -1;
  const node =
    index === -1 ? nodes.at(step === 1 ? 0 : -1) : nodes.at((index + step) % nodes.length);
  return node && selectNode(tree, node);
}
