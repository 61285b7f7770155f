import { useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { AccessibilityDisclosureSheet } from './AccessibilityDisclosureSheet';
import { BackendCard } from './BackendCard';
import { GuideStep } from './GuideStep';
import type { BackendState } from './useBackendStates';

const RESTRICTED_SETTINGS_STEPS = [1, 2, 3] as const;

export function AccessibilityCard({ state }: { state: BackendState }): JSX.Element {
  const translate = useTranslate();
  const { accessibility, permissions } = useRuntime().platform;
  const runCommand = useCommandRunner();
  const [openSheet, setOpenSheet] = useState<'disclosure' | 'restricted' | null>(null);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const closeSheet = (): void => setOpenSheet(null);

  function openSettings(): void {
    closeSheet();
    runCommand(() => accessibility.openSettings().then(() => setHasOpenedSettings(true)));
  }

  function openAppInfo(): void {
    closeSheet();
    runCommand(() => permissions.openAppSettings());
  }

  const grantAction = {
    label: translate('setup.grant'),
    accessibilityLabel: translate('setup.grantNamed', {
      name: translate('setup.accessibility.title'),
    }),
    onPress: () => setOpenSheet('disclosure'),
  };
  const restartAction = {
    label: translate('setup.accessibility.openSettings'),
    onPress: openSettings,
  };

  return (
    <>
      <BackendCard
        name="accessibility"
        state={state}
        action={state === 'notRunning' ? restartAction : grantAction}
      >
        {state === 'notRunning' && (
          <Notice tone="warning" message={translate('setup.accessibility.notRunning')} />
        )}
        {state === 'notSetUp' && hasOpenedSettings && (
          <Notice
            message={translate('setup.accessibility.restrictedHint')}
            action={{
              label: translate('setup.accessibility.restrictedAction'),
              onPress: () => setOpenSheet('restricted'),
            }}
          />
        )}
      </BackendCard>
      <AccessibilityDisclosureSheet
        isOpen={openSheet === 'disclosure'}
        onAgree={openSettings}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'restricted'}
        onClose={closeSheet}
        title={translate('setup.restricted.title')}
        footer={
          <Button
            label={translate('setup.restricted.open')}
            onPress={openAppInfo}
            className="flex-1"
          />
        }
      >
        <Text color="muted">{translate('setup.restricted.intro')}</Text>
        {RESTRICTED_SETTINGS_STEPS.map((stepNumber) => (
          <GuideStep
            key={stepNumber}
            stepNumber={stepNumber}
            text={translate(`setup.restricted.step${stepNumber}`)}
          />
        ))}
      </Sheet>
    </>
  );
}
