import { UserError } from '../i18n/user-error';
import type { UiNode, UiTree } from '../platform/automation';
import { readSettledTree, waitForTarget, type FoundElement } from './element-search';
import { KEY_CODES } from './key-codes';
import { findControl } from './node-relations';
import type { Screen } from './screen';
import type { Selector } from './selector';
import { createPress } from './strokes';
import { findFocusedNode } from './ui-tree';

const FOCUS_TIMEOUT_SECONDS = 3;
/** The length of a password is not read, so this many characters are deleted. */
const MAX_PASSWORD_LENGTH = 64;

/** Waits for the field that selector matches or labels. */
export function waitForField(
  screen: Screen,
  selector: Selector,
  timeoutSeconds: number,
): Promise<FoundElement> {
  return waitForTarget(screen, selector, {
    timeoutSeconds,
    refinement: {
      findTarget: (tree, node) => findControl(tree, node, ({ isEditable }) => isEditable),
      errorKey: 'screen.error.notField',
    },
  });
}

function findFocusedField(tree: UiTree): UiNode | undefined {
  const node = findFocusedNode(tree);
  return node?.isEditable ? node : undefined;
}

/** The tap before a typing step takes a moment to move the focus. */
export async function waitForFocusedField(screen: Screen): Promise<UiNode> {
  await readSettledTree(screen);
  const field = await screen.pollTree(findFocusedField, FOCUS_TIMEOUT_SECONDS);
  if (!field) {
    throw new UserError('screen.error.noFocusedField');
  }
  return field;
}

/** Returns the field as it is once it has the focus, since the keyboard may move it. */
export async function focusField(
  screen: Screen,
  { node, tapPoint }: FoundElement,
): Promise<UiNode> {
  if (node.isFocused) {
    return node;
  }
  await screen.performGesture([createPress(tapPoint)]);
  return waitForFocusedField(screen);
}

export async function requireKeyPress(screen: Screen, keyCode: number): Promise<void> {
  if (!(await screen.pressKey(keyCode))) {
    throw new UserError('screen.error.fieldRefused');
  }
}

async function deleteContent(screen: Screen, field: UiNode): Promise<void> {
  const length = field.isPassword ? MAX_PASSWORD_LENGTH : [...field.text].length;
  // The End key reaches only the end of the cursor's line.
  const keyCodes = [
    KEY_CODES.delete,
    ...(field.text.includes('\n') ? [KEY_CODES.forwardDelete] : []),
  ];
  for (let index = 0; index < length; index++) {
    for (const keyCode of keyCodes) {
      await requireKeyPress(screen, keyCode);
    }
  }
}

/** Sets the text directly where the backend can, and types it otherwise. */
export async function enterText(
  screen: Screen,
  element: FoundElement,
  text: string,
  mode: 'replace' | 'append',
): Promise<void> {
  const { node } = element;
  const isAppended = mode === 'append';
  const content = isAppended ? node.text + text : text;
  if (
    !(isAppended && node.isPassword) &&
    (await screen.performNodeAction(node, { type: 'setText', text: content }))
  ) {
    return;
  }
  const field = await focusField(screen, element);
  await screen.pressKey(KEY_CODES.moveEnd);
  if (!isAppended) {
    await deleteContent(screen, field);
  }
  if (text !== '') {
    await screen.typeText(text);
  }
}

/** Presses the keyboard's action key: Enter, Search, Send or Next, whichever the field has. */
export async function submitField(screen: Screen, field: UiNode): Promise<void> {
  if (!(await screen.performNodeAction(field, { type: 'imeEnter' }))) {
    await requireKeyPress(screen, KEY_CODES.enter);
  }
}
