import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { UiNode, UiTree } from '../platform/automation';
import { readSettledTree, tapTarget, type FoundElement } from './element-search';
import { getCenter } from './geometry';
import type { Screen } from './screen';
import { Scroller } from './scrolling';
import { createTextSelector } from './selector';
import { findMatches } from './selector-matching';
import { createPress } from './strokes';
import { normalizeText } from './text-matching';
import { getVisibleBounds, listNodeTexts } from './ui-tree';

const MAX_OPTION_SCROLL_COUNT = 60;
const OPTION_TIMEOUT_SECONDS = 2;

export function isSlider({ className, range }: UiNode): boolean {
  return (
    /SeekBar|Slider|RatingBar/.test(className) ||
    (range !== undefined && !className.endsWith('ProgressBar'))
  );
}

export function isDropdown({ className }: UiNode): boolean {
  return className.endsWith('Spinner');
}

/** Taps only when the state differs. */
export async function setChecked(
  screen: Screen,
  element: FoundElement,
  isChecked: boolean,
): Promise<void> {
  if (element.node.isChecked === isChecked) {
    screen.log.addMessage(translate('screen.log.alreadySet'));
  } else {
    await screen.performGesture([createPress(element.tapPoint)]);
  }
}

export async function setSlider(
  screen: Screen,
  { tree, node }: FoundElement,
  value: number,
  unit: 'percent' | 'value',
): Promise<void> {
  const { range } = node;
  if (unit === 'value' && !range) {
    throw new UserError('screen.error.sliderRangeUnknown');
  }
  const { min, max } = unit === 'value' && range ? range : { min: 0, max: 100 };
  if (value < min || value > max) {
    throw new UserError('error.numberOutOfRange', { min, max });
  }
  const share = max > min ? (value - min) / (max - min) : 0;
  const progress =
    range && (unit === 'value' ? value : range.min + share * (range.max - range.min));
  if (
    progress !== undefined &&
    (progress === range?.current ||
      (await screen.performNodeAction(node, { type: 'setProgress', value: progress })))
  ) {
    return;
  }
  const bounds = getVisibleBounds(tree, node);
  const x = Math.round(bounds.left + share * (bounds.right - 1 - bounds.left));
  await screen.performGesture([createPress({ x, y: getCenter(bounds).y })]);
  screen.log.addMessage(translate('screen.log.sliderTapped'));
}

/** Opens the dropdown, scrolls its list to option and taps it. */
export async function selectOption(
  screen: Screen,
  dropdown: FoundElement,
  option: string,
): Promise<void> {
  const currentTexts = listNodeTexts(dropdown.tree, dropdown.node).map(normalizeText);
  if (currentTexts.includes(normalizeText(option))) {
    screen.log.addMessage(translate('screen.log.alreadySet'));
    return;
  }
  await screen.performGesture([createPress(dropdown.tapPoint)]);
  const selector = createTextSelector(option, 'exact');
  const hasOption = (tree: UiTree): boolean => findMatches(tree, selector).nodes.length > 0;
  await readSettledTree(screen);
  if (!(await screen.pollTree((tree) => hasOption(tree) || undefined, 1))) {
    const scroller = await Scroller.create(screen, undefined, OPTION_TIMEOUT_SECONDS);
    // The list opens at the current option, which may lie below the requested one.
    if (
      scroller.container &&
      !(await scroller.scrollUntil('down', MAX_OPTION_SCROLL_COUNT, hasOption))
    ) {
      await scroller.scrollUntil('up', MAX_OPTION_SCROLL_COUNT * 2, hasOption);
    }
  }
  await tapTarget(screen, selector, { timeoutSeconds: OPTION_TIMEOUT_SECONDS, acceptsFirst: true });
}
