import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Point, UiNode, UiTree } from '../platform/automation';
import { areBoundsEqual, containsPoint } from './geometry';
import { findClickableNode } from './node-relations';
import type { Screen } from './screen';
import type { Selector } from './selector';
import { resolveSelector, type Resolution } from './selector-matching';
import { createNotFoundError, describeCriteria, getQuotableLabel } from './selector-messages';
import { createPress } from './strokes';
import { findKeyboardBounds, getSignature, getTapPoint, listContentNodes } from './ui-tree';

/** Several frames, so that an animation has moved its target between two reads. */
const SETTLE_INTERVAL_MS = 60;
/** A fallback is not touched earlier, because the screen with the real target may still be opening. */
const FALLBACK_DELAY_MS = 1_000;
/** A target that is still missing after this share of the timeout may be behind the keyboard. */
const KEYBOARD_TIMEOUT_SHARE = 0.3;
const KEYBOARD_HIDE_SECONDS = 2;
const SETTLE_TIMEOUT_MS = 3_000;

export interface FoundElement {
  tree: UiTree;
  node: UiNode;
  tapPoint: Point;
}

export interface SearchOptions {
  timeoutSeconds: number;
  /** Takes the first of several full matches. */
  acceptsFirst?: boolean;
  /** The step only reads the element, so it may be moving, disabled or behind the keyboard. */
  isReadOnly?: boolean;
  /** Maps the match to the real target, such as a label to its field. */
  refinement?: {
    findTarget(tree: UiTree, node: UiNode): UiNode | undefined;
    errorKey: UserError['key'];
  };
}

/** Presses Back only while the keyboard is up, as otherwise it would leave the screen. */
export async function hideKeyboard(screen: Screen): Promise<boolean> {
  if (!findKeyboardBounds(await screen.readTree())) {
    return false;
  }
  await screen.performGlobalAction('back');
  const isHidden = await screen.pollTree(
    (tree) => (findKeyboardBounds(tree) ? undefined : true),
    KEYBOARD_HIDE_SECONDS,
  );
  if (!isHidden) {
    throw new UserError('screen.error.keyboardStays');
  }
  return true;
}

/** Returns the tree once two reads in a row look the same, or the last one on an animated screen. */
export async function readSettledTree(screen: Screen): Promise<UiTree> {
  const deadlineMs = screen.clock.getElapsedMs() + SETTLE_TIMEOUT_MS;
  let signature: string | undefined;
  for (;;) {
    await screen.clock.sleep(SETTLE_INTERVAL_MS);
    const tree = await screen.readTree();
    const previousSignature = signature;
    signature = getSignature(listContentNodes(tree));
    if (signature === previousSignature || screen.clock.getElapsedMs() >= deadlineMs) {
      return tree;
    }
  }
}

type Found = Extract<Resolution, { status: 'found' }>;

/** One wait for one element. It keeps why the last attempt failed, for the timeout message. */
class ElementSearch {
  private startMs = 0;
  private hasHiddenKeyboard = false;
  private lastTree: UiTree | null = null;
  private obstacle: { key: UserError['key']; count?: number } | undefined;

  constructor(
    private readonly screen: Screen,
    private readonly selector: Selector,
    private readonly options: SearchOptions,
  ) {}

  async run(): Promise<FoundElement> {
    const { screen, selector } = this;
    const { timeoutSeconds: seconds } = this.options;
    await screen.acquire();
    this.startMs = screen.clock.getElapsedMs();
    const element = await screen.pollUntil(() => this.findReadyElement(), seconds);
    if (element) {
      return element;
    }
    const { key, count = 0 } = this.obstacle ?? {};
    throw key
      ? new UserError(key, { target: getQuotableLabel(selector), seconds, matchCount: count })
      : createNotFoundError(this.lastTree, selector, seconds);
  }

  private getWaitedMs(): number {
    return this.screen.clock.getElapsedMs() - this.startMs;
  }

  private async locateElement(): Promise<(FoundElement & { match: Found }) | undefined> {
    const { acceptsFirst, refinement } = this.options;
    const tree = await this.screen.findTree();
    if (!tree) {
      return undefined;
    }
    this.lastTree = tree;
    const match = resolveSelector(tree, this.selector, acceptsFirst);
    if (match.status !== 'found') {
      this.obstacle =
        match.status === 'ambiguous'
          ? { key: 'screen.error.ambiguous', count: match.matchCount }
          : undefined;
      return undefined;
    }
    const node = refinement ? refinement.findTarget(tree, match.node) : match.node;
    this.obstacle = node || !refinement ? undefined : { key: refinement.errorKey };
    return node && { tree, node, tapPoint: getTapPoint(tree, node), match };
  }

  private async findReadyElement(): Promise<FoundElement | undefined> {
    const timeoutMs = this.options.timeoutSeconds * 1000;
    let element = await this.locateElement();
    if (this.options.isReadOnly) {
      return element && this.acceptElement(element, element.match);
    }
    const keyboard = this.lastTree && findKeyboardBounds(this.lastTree);
    const isBehindKeyboard =
      keyboard &&
      (element
        ? containsPoint(keyboard, element.tapPoint)
        : this.getWaitedMs() >= timeoutMs * KEYBOARD_TIMEOUT_SHARE);
    if (isBehindKeyboard && (element || !this.hasHiddenKeyboard)) {
      this.hasHiddenKeyboard = await hideKeyboard(this.screen);
      element = await this.locateElement();
    }
    if (element?.match.isFallback && this.getWaitedMs() < Math.min(FALLBACK_DELAY_MS, timeoutMs)) {
      return undefined;
    }
    return element && this.waitForRest(element);
  }

  private async waitForRest(first: FoundElement): Promise<FoundElement | undefined> {
    let previous = first;
    do {
      await this.screen.clock.sleep(SETTLE_INTERVAL_MS);
      const element = await this.locateElement();
      if (!element) {
        return undefined;
      }
      const { tree, node, match } = element;
      if (areBoundsEqual(node.bounds, previous.node.bounds)) {
        const keyboard = findKeyboardBounds(tree);
        if (keyboard && containsPoint(keyboard, element.tapPoint)) {
          this.obstacle = { key: 'screen.error.keyboardStays' };
        } else if (!(findClickableNode(tree, node) ?? node).isEnabled) {
          this.obstacle = { key: 'screen.error.disabled' };
        }
        return this.obstacle ? undefined : this.acceptElement(element, match);
      }
      this.obstacle = { key: 'screen.error.moving' };
      previous = element;
    } while (this.getWaitedMs() < this.options.timeoutSeconds * 1000);
    return undefined;
  }

  private acceptElement(element: FoundElement, match: Found): FoundElement {
    const { alternatives } = this.selector;
    const { log } = this.screen;
    if (alternatives.length > 1) {
      log.addMessage(
        translate('screen.log.matchedAlternative', {
          number: match.alternativeIndex + 1,
          total: alternatives.length,
          criteria: describeCriteria(alternatives[match.alternativeIndex]!),
        }),
      );
    } else if (match.matchCount > 1) {
      log.addMessage(translate('screen.log.severalMatches', { matchCount: match.matchCount }));
    }
    return element;
  }
}

/** Waits until selector identifies one element that is enabled, at rest and clear of the keyboard. */
export function waitForTarget(
  screen: Screen,
  selector: Selector,
  options: SearchOptions,
): Promise<FoundElement> {
  return new ElementSearch(screen, selector, options).run();
}

/** Taps once. A screen that does not react is no reason to tap again. */
export async function tapTarget(
  screen: Screen,
  selector: Selector,
  options: SearchOptions,
): Promise<FoundElement> {
  const element = await waitForTarget(screen, selector, options);
  await screen.performGesture([createPress(element.tapPoint)]);
  screen.log.addMessage(translate('screen.log.tapped', element.tapPoint));
  return element;
}
