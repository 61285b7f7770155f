import { useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { COUNTDOWN_SECONDS } from '../../automation/picking/screen-capture';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { AppIcon, AppSheet, useInstalledApps } from '../step-form/controls/AppSheet';
import { recentApp, type Picking } from './usePicking';

export interface PickMethodsProps {
  picking: Picking;
  /** The app of the current value. */
  packageName?: string;
}

/** The ways to get to the screen that holds the target. */
export function PickMethods({ picking, packageName }: PickMethodsProps): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { backendStatuses, apps } = useRuntime().automation;
  const hasOverlay = useStore(backendStatuses, (state) => state.availability.accessibility);
  const recentPackageName = useStore(recentApp, (state) => state.packageName);
  const appsState = useInstalledApps();
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const app = appsState.data?.find(
    (candidate) => candidate.packageName === (packageName ?? recentPackageName),
  );
  return (
    <>
      {hasOverlay && (
        <>
          <ListRow
            icon="crosshair"
            tileColor="blue"
            title={translate('picker.method.overlay')}
            subtitle={translate('picker.method.overlayHint')}
            hasChevron
            onPress={picking.startOverlay}
          />
          <SectionHeading
            title={translate('picker.method.screenshot')}
            className="mx-3 mb-1 mt-2"
          />
        </>
      )}
      {app && (
        <ListRow
          leading={<AppIcon packageName={app.packageName} />}
          title={translate('picker.method.recentApp', { app: app.label })}
          subtitle={translate('picker.method.recentAppHint')}
          hasChevron
          onPress={() => picking.startCapture(app.packageName)}
        />
      )}
      <ListRow
        icon="layout-grid"
        tileColor="slate"
        title={translate('picker.method.app')}
        subtitle={translate('picker.method.appHint')}
        hasChevron
        onPress={() => setIsChoosingApp(true)}
      />
      <ListRow
        icon="timer"
        tileColor="slate"
        title={translate('picker.method.countdown', { seconds: COUNTDOWN_SECONDS })}
        subtitle={translate('picker.method.countdownHint')}
        hasChevron
        onPress={() => picking.startCapture()}
      />
      {isChoosingApp && (
        <AppSheet
          appsState={appsState}
          onClose={() => setIsChoosingApp(false)}
          onSelect={(choice) =>
            runCommand(async () =>
              picking.startCapture(
                (typeof choice === 'string' ? await apps.getApp(choice) : choice).packageName,
              ),
            )
          }
        />
      )}
    </>
  );
}
