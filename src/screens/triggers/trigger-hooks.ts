import { useCallback, useEffect } from 'react';
import { useSnackbar } from '../../components/Snackbar';
import { useAsyncData, type AsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { i18n } from '../../i18n/i18n';
import type { Trigger } from '../../macro/macro';
import type { Unsubscribe } from '../../platform/core';
import type { MacroSummary } from '../../storage/macro-repository';
import type { HealthProblem } from '../../triggers/trigger-health';
import { permissionChanges } from '../permissions/permission-traits';

export interface MacroTriggers {
  /** null for a macro that is not saved. */
  macro: MacroSummary | null;
  triggers: Trigger[];
}

export function useMacroTriggers(macroId: string): AsyncData<MacroTriggers> {
  const { macroRepository, triggerRepository, runRepository, triggers } = useRuntime();
  const loadTriggers = useCallback(
    async () => ({
      macro: await macroRepository.findSummary(macroId),
      triggers: await triggerRepository.listTriggers(macroId),
    }),
    [macroRepository, triggerRepository, macroId],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      // A new run is the sign that a trigger's lastFiredAt changed.
      const subscriptions = [triggerRepository, runRepository, triggers].map((source) =>
        source.subscribeToChanges(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [triggerRepository, runRepository, triggers],
  );
  return useAsyncData(loadTriggers, subscribe);
}

/** Returns a function that deletes a trigger and offers Undo. */
export function useTriggerDeletion(): (trigger: Trigger) => Promise<void> {
  const translate = useTranslate();
  const { triggerRepository } = useRuntime();
  const runCommand = useCommandRunner();
  const showSnackbar = useSnackbar();
  return async (trigger) => {
    await triggerRepository.deleteTrigger(trigger.id);
    showSnackbar({
      message: translate('triggers.deleted'),
      onUndo: () => runCommand(() => triggerRepository.saveTrigger(trigger)),
    });
  };
}

function subscribeToLanguage(listener: () => void): Unsubscribe {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export interface TriggerOverview {
  activeCount: number;
  problems: HealthProblem[];
}

export function useTriggerOverview(): AsyncData<TriggerOverview> {
  const { triggers, automation } = useRuntime();
  // A source that lacked a permission can register now.
  useEffect(
    () => permissionChanges.subscribeToChanges(() => void triggers.service.refresh()),
    [triggers],
  );
  const loadOverview = useCallback(
    async () => ({
      activeCount: (await triggers.service.getTriggerSet()).activeTriggers.size,
      problems: await triggers.health.listProblems(),
    }),
    [triggers],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        triggers.subscribeToChanges(listener),
        automation.backendStatuses.subscribe(listener),
        subscribeToLanguage(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [triggers, automation],
  );
  return useAsyncData(loadOverview, subscribe);
}
