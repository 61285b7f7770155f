import { createTable, type Table } from '../macro/values/table';
import type { ValueObject } from '../macro/values/value';
import type { UiNode, UiTree } from '../platform/automation';
import { getTapPoint, listNodeTexts } from './ui-tree';

/** What a dry run returns for an element. */
export const MOCK_ELEMENT = {
  text: 'Start',
  description: '',
  hint: '',
  id: 'com.example.clock:id/start',
  className: 'android.widget.Button',
  packageName: 'com.example.clock',
  x: 540,
  y: 915,
  left: 300,
  top: 840,
  width: 480,
  height: 150,
  isClickable: true,
  isEnabled: true,
  isChecked: false,
  isSelected: false,
  isFocused: false,
  isEditable: false,
  isScrollable: false,
  isPassword: false,
};

/** The node's own text, or the texts inside it for a row or a button without one. */
export function getElementText(tree: UiTree, node: UiNode): string {
  return node.isPassword ? '' : node.text || listNodeTexts(tree, node).join('\n');
}

/** An element as a macro sees it. x and y are its centre, so the value also serves as a point. */
export function describeElement(
  tree: UiTree,
  node: UiNode,
  text = getElementText(tree, node),
): typeof MOCK_ELEMENT {
  const { description, hint, className, bounds } = node;
  const { isClickable, isEnabled, isChecked, isSelected } = node;
  const { isFocused, isEditable, isScrollable, isPassword } = node;
  return {
    text: isPassword ? '' : text,
    description,
    hint,
    id: node.resourceId,
    className,
    packageName: tree.windows[node.windowIndex]?.packageName ?? '',
    ...getTapPoint(tree, node),
    left: bounds.left,
    top: bounds.top,
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
    isClickable,
    isEnabled,
    isChecked,
    isSelected,
    isFocused,
    isEditable,
    isScrollable,
    isPassword,
  };
}

export function createElementTable(rows: ValueObject[]): Table {
  return createTable(Object.keys(MOCK_ELEMENT), rows);
}
