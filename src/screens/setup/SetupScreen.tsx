import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { FirstLine } from '../../components/FirstLine';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { AccessibilityCard } from './AccessibilityCard';
import { AdbCard } from './AdbCard';
import { RootCard } from './RootCard';
import { useBackendStates } from './useBackendStates';

/** The first screen of a fresh install, and later a page of Settings. */
export function SetupScreen({ navigation }: RouteProps<'Setup'>): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();
  const runCommand = useCommandRunner();
  const { settings } = useRuntime();
  const states = useBackendStates();
  const [isFirstScreen] = useState(() => !navigation.canGoBack());

  function finishSetup(): void {
    runCommand(() => settings.updateSettings({ isSetupDone: true }));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  async function handleContinue(): Promise<void> {
    const isConfirmed =
      Object.values(states).includes('ready') ||
      (await confirm({
        title: translate('setup.noBackendTitle'),
        message: translate('setup.noBackendMessage'),
        confirmLabel: translate('setup.noBackendConfirm'),
      }));
    if (isConfirmed) {
      finishSetup();
    }
  }

  const skipBar = (
    <View className="min-h-14 flex-row items-center justify-end px-1">
      <Button label={translate('setup.skip')} variant="plain" onPress={finishSetup} />
    </View>
  );
  const continueButton = (
    <Button label={translate('setup.continue')} onPress={handleContinue} className="flex-1" />
  );

  return (
    <Screen
      header={isFirstScreen ? skipBar : <Header title={translate('setup.title')} />}
      footer={isFirstScreen ? continueButton : undefined}
      footerVariant="plain"
    >
      {isFirstScreen && (
        <Text variant="display" role="heading">
          {translate('setup.headline')}
        </Text>
      )}
      <Text color="muted" className="mb-1.5">
        {translate(isFirstScreen ? 'setup.intro' : 'setup.introAgain')}
      </Text>
      <AccessibilityCard state={states.accessibility} />
      <AdbCard state={states.adb} />
      <RootCard state={states.root} />
      <View className="flex-row gap-2.5 px-1 pt-1.5">
        <FirstLine>
          <Icon name="shield-check" color="success" />
        </FirstLine>
        <Text variant="caption" color="muted" className="flex-1">
          {translate('setup.privacy')}
        </Text>
      </View>
    </Screen>
  );
}
