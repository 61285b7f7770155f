import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { GuideStep } from './GuideStep';

const TCP_PORT_COMMAND = 'adb tcpip 5555';

export function UsbGuide(): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const { adbClient, textCopier } = useRuntime().platform;

  function copyCommand(): void {
    textCopier.copyText(TCP_PORT_COMMAND);
    showSnackbar({ message: translate('common.copied') });
  }

  return (
    <Card>
      <View className="gap-4">
        <GuideStep
          stepNumber={1}
          title={translate('setup.adb.developerTitle')}
          text={translate('setup.adb.developerText')}
        />
        <GuideStep
          stepNumber={2}
          title={translate('setup.usb.debuggingTitle')}
          text={translate('setup.usb.debuggingText')}
        >
          <Button
            label={translate('setup.usb.openSettings')}
            variant="soft"
            size="compact"
            onPress={() => runCommand(() => adbClient.openDeveloperSettings())}
          />
        </GuideStep>
        <GuideStep
          stepNumber={3}
          title={translate('setup.usb.commandTitle')}
          text={translate('setup.usb.commandText')}
        >
          <View className="flex-row items-center rounded-xl bg-field pl-3">
            <Text weight="mono" selectable className="flex-1">
              {TCP_PORT_COMMAND}
            </Text>
            <IconButton
              icon="copy"
              color="link"
              label={translate('common.copy')}
              onPress={copyCommand}
            />
          </View>
        </GuideStep>
        <GuideStep
          stepNumber={4}
          title={translate('setup.usb.connectTitle')}
          text={translate('setup.usb.connectText')}
        />
      </View>
    </Card>
  );
}
