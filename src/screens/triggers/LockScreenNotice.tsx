import { useCallback, type JSX } from 'react';
import { Notice } from '../../components/Notice';
import type { ActionRegistry } from '../../engine/action-definition';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Macro, StepParams } from '../../macro/macro';
import type { Constraints } from '../../triggers/trigger-constraints';

/** True if the macro has screen steps and no step that gets it past a secure lock screen. */
function needsUnlockedPhone({ graph }: Macro, registry: ActionRegistry): boolean {
  const steps = graph.steps.filter(({ disabled }) => !disabled);
  const handlesLock = steps.some(
    ({ actionType, params }) =>
      actionType === 'waitForUnlock' || (actionType === 'unlockScreen' && Boolean(params.pin)),
  );
  return (
    !handlesLock &&
    steps.some(({ actionType }) => registry.get(actionType)?.effects.includes('screen'))
  );
}

export interface LockScreenNoticeProps {
  macroId: string;
  constraints: Constraints;
  onChange(changes: StepParams): void;
}

/** Offers to defer the runs that a secure lock screen would make fail. */
export function LockScreenNotice({
  macroId,
  constraints: { deferUntil, onlyScreen },
  onChange,
}: LockScreenNoticeProps): JSX.Element | null {
  const translate = useTranslate();
  const { macroRepository, registry } = useRuntime();
  const { data: macro } = useAsyncData(
    useCallback(() => macroRepository.findMacro(macroId), [macroRepository, macroId]),
  );
  const canRunLocked =
    onlyScreen !== 'unlocked' && (deferUntil === 'none' || deferUntil === 'online');
  if (!canRunLocked || !macro || !needsUnlockedPhone(macro, registry)) {
    return null;
  }
  return (
    <Notice
      icon="lock"
      title={translate('triggers.lockTitle')}
      message={translate('triggers.lockHint')}
      action={{
        label: translate('triggers.waitForUnlock'),
        onPress: () =>
          onChange({ deferUntil: deferUntil === 'online' ? 'unlockedAndOnline' : 'unlocked' }),
      }}
    />
  );
}
