import type { JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PickKind } from '../../automation/picking/selection';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Value } from '../../macro/values/value';
import { PickMethods } from './PickMethods';
import { ScreenshotPicker } from './ScreenshotPicker';
import { usePicking, type Picking } from './usePicking';

export interface PickerProps {
  kind: PickKind;
  /** The app of the current value, which is offered first. */
  packageName?: string;
  /** Receives the stored value of a parameter of that kind. */
  onPick(value: Value): void;
  onClose(): void;
}

function PickingProgress({ picking: { phase, restart } }: { picking: Picking }): JSX.Element {
  const translate = useTranslate();
  const action = {
    label: translate('common.cancel'),
    variant: 'neutral',
    onPress: restart,
  } as const;
  if (phase.type !== 'capturing') {
    return (
      <EmptyState
        icon="crosshair"
        title={translate('picker.waiting.overlayTitle')}
        message={translate('picker.waiting.overlayMessage')}
        action={action}
      />
    );
  }
  return phase.remainingSeconds > 0 ? (
    <EmptyState
      icon="timer"
      title={translate('picker.waiting.countdownTitle', { seconds: phase.remainingSeconds })}
      message={translate('picker.waiting.countdownMessage')}
      action={action}
    />
  ) : (
    <EmptyState icon="scan" title={translate('picker.waiting.capturing')} action={action} />
  );
}

/** Picks a value from another app's screen. It is open while it is mounted. */
export function Picker({ kind, packageName, onPick, onClose }: PickerProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { isLoaded, activeBackend } = useStore(useRuntime().automation.backendStatuses);
  const picking = usePicking(kind, onPick, onClose);
  const { phase, errorMessage } = picking;

  if (phase.type === 'selecting') {
    return (
      <ScreenshotPicker
        capture={phase.capture}
        kind={kind}
        initialSelection={phase.selection}
        isBusy={phase.isSaving === true}
        errorMessage={errorMessage}
        onConfirm={(selection) => picking.confirmSelection(phase.capture, selection)}
        onRetake={picking.restart}
        onClose={onClose}
      />
    );
  }

  function openSetup(): void {
    onClose();
    navigation.navigate('Setup');
  }

  function renderContent(): JSX.Element {
    if (phase.type !== 'choosing') {
      return <PickingProgress picking={picking} />;
    }
    if (!isLoaded) {
      return <LoadingState />;
    }
    if (!activeBackend) {
      return (
        <EmptyState
          icon="eye-off"
          tone="warning"
          title={translate('picker.noBackend.title')}
          message={translate('picker.noBackend.message')}
          action={{ label: translate('picker.noBackend.action'), onPress: openSetup }}
        />
      );
    }
    return (
      <View>
        {errorMessage && <Notice tone="danger" message={errorMessage} className="mx-3.5 mb-2" />}
        <PickMethods picking={picking} packageName={packageName} />
      </View>
    );
  }

  return (
    <Sheet isOpen body="rows" title={translate(`picker.title.${kind}`)} onClose={onClose}>
      {renderContent()}
    </Sheet>
  );
}
