import { translate } from '../../i18n/i18n';
import { previewValue } from '../../macro/values/value-preview';
import type { UiNode, UiTree } from '../../platform/automation';
import { buildSelector } from '../selector-builder';
import { getSelectorLabel } from '../selector';
import { getNodeLabel } from '../ui-tree';
import { PICK_SHAPES, type PickKind, type Selection } from './selection';

const MAX_LABEL_LENGTH = 60;

export type ElementRole =
  'passwordField' | 'field' | 'toggle' | 'list' | 'button' | 'image' | 'text' | 'group';

export function getElementRole(node: UiNode): ElementRole {
  const roles: [ElementRole, boolean][] = [
    ['passwordField', node.isPassword],
    ['field', node.isEditable],
    ['toggle', node.isCheckable],
    ['list', node.isScrollable],
    ['button', node.isClickable || node.className.endsWith('Button')],
    ['image', node.className.includes('Image')],
    ['text', node.text !== ''],
  ];
  return roles.find(([, isMatch]) => isMatch)?.[0] ?? 'group';
}

/** `Button “Submit reading”`. */
export function formatElementName(role: ElementRole, label: string): string {
  return translate('picker.elementName', { role: translate(`picker.role.${role}`), label });
}

/** The headline of a picker: the selection, or what to do while there is none. */
export function describeSelection(
  tree: UiTree | null,
  kind: PickKind,
  selection: Selection | undefined,
): string {
  if (!selection) {
    return translate(`picker.prompt.${kind}`);
  }
  const { node, bounds } = selection;
  if (tree && node) {
    const label =
      kind === 'text' ? getNodeLabel(node) : getSelectorLabel(buildSelector(tree, node));
    return formatElementName(getElementRole(node), previewValue(label, MAX_LABEL_LENGTH));
  }
  const { left: x, top: y, right, bottom } = bounds;
  return PICK_SHAPES[kind] === 'point'
    ? translate('picker.point', { x, y })
    : translate('picker.area', { width: right - x, height: bottom - y, x, y });
}
