import { areBoundsEqual } from '../automation/geometry';
import { getNodeLabel, listContentNodes, listTexts } from '../automation/ui-tree';
import type { Screen } from '../automation/screen';
import { UserError } from '../i18n/user-error';
import type { ValueObject } from '../macro/values/value';
import type { UiNode, UiTree } from '../platform/automation';

const MAX_ELEMENT_COUNT = 150;
const CONTENT_TIMEOUT_SECONDS = 3;

/** The nodes that a model may see. A password field is not one of them, not even by its label. */
function listReadableNodes(tree: UiTree): UiNode[] {
  return listContentNodes(tree).filter(({ isPassword }) => !isPassword);
}

export async function readScreenContent(screen: Screen): Promise<string> {
  const text = await screen.pollTree(
    (tree) => listTexts(listReadableNodes(tree), true).join('\n') || undefined,
    CONTENT_TIMEOUT_SECONDS,
  );
  if (text === undefined) {
    throw new UserError('screen.error.noTree');
  }
  return text;
}

/** With packageNames, only the elements in those apps' windows. */
export function listElements(tree: UiTree, packageNames?: string[]): UiNode[] {
  return listReadableNodes(tree)
    .filter(
      ({ windowIndex }) => packageNames?.includes(tree.windows[windowIndex]!.packageName) ?? true,
    )
    .filter(
      (node) =>
        getNodeLabel(node) !== '' || node.isClickable || node.isEditable || node.isCheckable,
    )
    .slice(0, MAX_ELEMENT_COUNT);
}

/** A model names an element by its `number`, counted from 1. */
export function describeElements(nodes: UiNode[]): ValueObject[] {
  return nodes.map((node, index) => ({
    number: index + 1,
    type: node.className.split('.').at(-1)!,
    label: getNodeLabel(node),
    id: node.resourceId.split('/').at(-1)!,
    at: [node.bounds.left, node.bounds.top],
    ...(node.isEditable && { isEditable: true }),
    ...(node.isCheckable && { isChecked: node.isChecked }),
    ...(!node.isEnabled && { isEnabled: false }),
  }));
}

/** Finds node again among currentNodes: the screen may have changed while the model answered. */
export function findSameNode(currentNodes: UiNode[], node: UiNode): UiNode | undefined {
  return currentNodes.find(
    (candidate) =>
      areBoundsEqual(candidate.bounds, node.bounds) &&
      candidate.className === node.className &&
      candidate.resourceId === node.resourceId &&
      getNodeLabel(candidate) === getNodeLabel(node),
  );
}
