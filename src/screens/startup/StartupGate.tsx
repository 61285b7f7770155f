import type { JSX, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { UiProviders } from '../../components/UiProviders';
import { useTranslate } from '../../hooks/useTranslate';
import type { Runtime } from '../../runtime/create-runtime';
import type { RuntimeLoader } from '../../runtime/runtime-loader';

export interface StartupGateProps {
  runtimeLoader: RuntimeLoader;
  children: (runtime: Runtime) => ReactNode;
}

/** Shows progress or the reason for a failed start until the runtime exists. */
export function StartupGate({ runtimeLoader, children }: StartupGateProps): ReactNode {
  const state = useStore(runtimeLoader.state);
  if (state.status === 'ready') {
    return children(state.runtime);
  }
  return (
    <UiProviders preference="system">
      {state.status === 'loading' ? (
        <LoadingState />
      ) : (
        <StartupFailure runtimeLoader={runtimeLoader} {...state} />
      )}
    </UiProviders>
  );
}

interface StartupFailureProps {
  runtimeLoader: RuntimeLoader;
  message: string;
  isDatabaseCorrupt: boolean;
}

function StartupFailure({
  runtimeLoader,
  message,
  isDatabaseCorrupt,
}: StartupFailureProps): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();

  async function confirmEmptyStart(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('startup.emptyTitle'),
      message: translate('startup.emptyMessage'),
      confirmLabel: translate('startup.startEmpty'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runtimeLoader.startWithEmptyDatabase();
    }
  }

  return (
    <EmptyState
      icon="circle-exclamation-point"
      tone="danger"
      title={translate('startup.failedTitle')}
      message={message}
      action={{
        label: translate('common.retry'),
        icon: 'rotate-cw',
        onPress: runtimeLoader.retryStartup,
      }}
    >
      {isDatabaseCorrupt && (
        <Button
          label={translate('startup.startEmpty')}
          variant="neutral"
          onPress={confirmEmptyStart}
        />
      )}
    </EmptyState>
  );
}
