import type { ActionDefinition } from '../engine/action-definition';
import { i18n, translate } from '../i18n/i18n';
import type { TranslationKey } from '../i18n/translation-key';
import { findConnector } from '../integrations/catalog';

/** The heading of an action's group. A connector's group is named after its service. */
export function getGroupTitle({
  category,
  group,
}: Pick<ActionDefinition, 'category' | 'group'>): string {
  const key = `group.${category}.${group}`;
  return i18n.exists(key)
    ? translate(key as TranslationKey)
    : (findConnector(group)?.name ?? group);
}
