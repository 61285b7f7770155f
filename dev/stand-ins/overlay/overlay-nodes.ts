import type { OverlayNode } from '../../../src/platform/overlay';

/** node and its descendants, in pre-order. */
export function listNodes(node: OverlayNode): OverlayNode[] {
  const children = 'children' in node ? node.children : 'child' in node ? [node.child] : [];
  return [node, ...children.flatMap(listNodes)];
}

export function listNodeTexts(node: OverlayNode): string[] {
  return listNodes(node).flatMap((item) => (item.type === 'text' ? [item.text] : []));
}

/** What TalkBack would read. */
export function getNodeLabel(node: OverlayNode): string {
  return ('label' in node ? node.label : undefined) ?? listNodeTexts(node).join(' ');
}
