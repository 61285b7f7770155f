import iconNodes from 'lucide-static/icon-nodes.json';
import type { IconName } from './tokens';

/**
 * Metro defers a named import until its first use, but not a default import. So the modules that
 * start with the runtime call this function instead of importing the large icon table.
 */
export function isIconName(name: string): name is IconName {
  return Object.hasOwn(iconNodes, name);
}
