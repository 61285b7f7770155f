import { useCallback } from 'react';
import { useConfirm } from '../../components/ConfirmDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Macro } from '../../macro/macro';
import { listMacrosUsingVariable } from './variable-usage';

const MAX_LISTED_MACRO_COUNT = 8;

export interface VariableUsage {
  /** A secret is named `secret.name`. */
  listMacros(name: string): Promise<Macro[]>;
  /** Asks before a deletion and lists the macros that it affects. */
  confirmDeletion(name: string): Promise<boolean>;
  /** Asks only when macros use the old name. */
  confirmRenaming(name: string): Promise<boolean>;
}

export function useVariableUsage(): VariableUsage {
  const translate = useTranslate();
  const confirm = useConfirm();
  const { macroRepository, triggerRepository, registry } = useRuntime();
  const listMacros = useCallback(
    async (name: string) =>
      listMacrosUsingVariable(
        name,
        await macroRepository.listMacros(),
        await triggerRepository.listTriggers(),
        registry,
      ),
    [macroRepository, triggerRepository, registry],
  );

  function describeMacros(macros: Macro[]): string {
    const lines = macros.slice(0, MAX_LISTED_MACRO_COUNT).map(({ name }) => `• ${name}`);
    if (macros.length > MAX_LISTED_MACRO_COUNT) {
      lines.push(
        translate('variables.moreMacros', { count: macros.length - MAX_LISTED_MACRO_COUNT }),
      );
    }
    return `${translate('variables.usageWarning', { count: macros.length })}\n\n${lines.join('\n')}`;
  }

  return {
    listMacros,
    async confirmDeletion(name) {
      const macros = await listMacros(name);
      return confirm({
        title: translate('variables.deleteTitle', { name }),
        message: macros.length > 0 ? describeMacros(macros) : translate('variables.unused'),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
      });
    },
    async confirmRenaming(name) {
      const macros = await listMacros(name);
      return (
        macros.length === 0 ||
        confirm({
          title: translate('variables.renameTitle', { name }),
          message: describeMacros(macros),
          confirmLabel: translate('values.rename'),
          isDestructive: true,
        })
      );
    },
  };
}
