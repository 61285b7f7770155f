import { UserError } from '../i18n/user-error';
import type { Bounds, UiNode, UiTree } from '../platform/automation';
import { readSettledTree, waitForTarget } from './element-search';
import { getArea, getScreenBounds, intersectBounds } from './geometry';
import type { Screen } from './screen';
import type { Selector } from './selector';
import {
  createSwipe,
  getSwipePoints,
  NO_FLING_REST_MS,
  OPPOSITE_DIRECTIONS,
  type Direction,
} from './strokes';
import {
  excludeCover,
  findKeyboardBounds,
  getSignature,
  getVisibleBounds,
  isNodeVisible,
  listAncestors,
  listContentNodes,
  listDescendants,
} from './ui-tree';

/** Half a page, so that every row is whole on one page even when the list flings a little. */
export const PAGE_SHARE = 0.5;
const SCROLL_DURATION_MS = 400;
const FLING_DURATION_MS = 120;

/** Of nested containers of equal size, such as a list in a pager, the inner one. */
function findLargestScrollable(nodes: UiNode[]): UiNode | undefined {
  return nodes
    .filter((node) => node.isScrollable)
    .reverse()
    .sort((first, second) => getArea(second.bounds) - getArea(first.bounds))[0];
}

/** Scrolls one container and follows it from tree to tree. Without one, it scrolls the screen. */
export class Scroller {
  constructor(
    private readonly screen: Screen,
    public tree: UiTree,
    public container: UiNode | undefined,
  ) {}

  /** selector names the container or anything in it. Without one, the largest container is used. */
  static async create(
    screen: Screen,
    selector: Selector | undefined,
    timeoutSeconds: number,
  ): Promise<Scroller> {
    if (!selector) {
      const tree = await readSettledTree(screen);
      return new Scroller(screen, tree, findLargestScrollable(listContentNodes(tree)));
    }
    const { tree, node } = await waitForTarget(screen, selector, { timeoutSeconds });
    // A list whose rows all fit is not marked as scrollable.
    const container =
      [node, ...listAncestors(tree, node)].find((item) => item.isScrollable) ?? node;
    return new Scroller(screen, tree, container);
  }

  /** The part of the container that a finger can reach. */
  getBounds(): Bounds {
    const { tree, container } = this;
    const bounds = container ? getVisibleBounds(tree, container) : getScreenBounds(tree.screenSize);
    const keyboard = findKeyboardBounds(tree);
    return keyboard ? excludeCover(bounds, keyboard) : bounds;
  }

  listNodes(): UiNode[] {
    const { tree, container } = this;
    return container
      ? listDescendants(tree, container).filter((node) => isNodeVisible(tree, node))
      : listContentNodes(tree);
  }

  /** Shows more of the content that lies in direction. Returns false when nothing moved. */
  async scroll(direction: Direction, share = PAGE_SHARE, isFling = false): Promise<boolean> {
    const signature = getSignature(this.listNodes());
    const points = getSwipePoints(this.getBounds(), OPPOSITE_DIRECTIONS[direction], share);
    await this.screen.performGesture([
      isFling
        ? createSwipe(points, FLING_DURATION_MS)
        : { ...createSwipe(points, SCROLL_DURATION_MS), restMs: NO_FLING_REST_MS },
    ]);
    await this.refresh();
    return getSignature(this.listNodes()) !== signature;
  }

  /** Scrolls until isFound holds. Returns false at the end of the content or after maxScrollCount. */
  async scrollUntil(
    direction: Direction,
    maxScrollCount: number,
    isFound: (tree: UiTree) => boolean,
  ): Promise<boolean> {
    for (let count = 0; !isFound(this.tree); count++) {
      if (count >= maxScrollCount || !(await this.scroll(direction))) {
        return isFound(this.tree);
      }
    }
    return true;
  }

  private async refresh(): Promise<void> {
    const previous = this.container;
    this.tree = await readSettledTree(this.screen);
    if (!previous) {
      return;
    }
    // A collapsing toolbar changes the container's bounds, so the most similar ones identify it.
    const getOverlap = ({ bounds }: UiNode): number =>
      getArea(intersectBounds(bounds, previous.bounds)) /
      Math.max(getArea(bounds), getArea(previous.bounds));
    [this.container] = listContentNodes(this.tree)
      .filter(
        (node) => node.className === previous.className && node.resourceId === previous.resourceId,
      )
      .sort((first, second) => getOverlap(second) - getOverlap(first));
    if (!this.container) {
      throw new UserError('screen.error.listGone');
    }
  }
}
