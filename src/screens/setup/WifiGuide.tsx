import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { GuideStep } from './GuideStep';

export function WifiGuide(): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { pairing, status } = useRuntime().shell;
  const { phase, errorMessage } = useStore(pairing.state);
  const isRootGranted = useStore(status, ({ rootState }) => rootState === 'granted');
  const [code, setCode] = useState('');
  const submitCode = (): void => runCommand(() => pairing.submitCode(code));
  const stepKeys = [
    'setup.adb.developer',
    'setup.wifi.debugging',
    'setup.wifi.dialog',
    isRootGranted ? 'setup.wifi.root' : 'setup.wifi.code',
  ] as const;

  return (
    <>
      <Card>
        <View className="gap-4">
          {stepKeys.map((key, index) => (
            <GuideStep
              key={key}
              stepNumber={index + 1}
              title={translate(`${key}Title`)}
              text={translate(`${key}Text`)}
            />
          ))}
        </View>
      </Card>
      <SectionHeading title={translate('setup.wifi.splitScreen')} />
      <Card>
        <TextField
          label={translate('setup.wifi.codeLabel')}
          hint={translate('setup.wifi.codeHint')}
          error={errorMessage}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={submitCode}
          keyboardType="number-pad"
          maxLength={6}
          placeholder="000000"
          isMono
          trailing={
            <Button
              label={translate('setup.adb.pair')}
              variant="plain"
              size="compact"
              isBusy={phase === 'pairing'}
              onPress={submitCode}
            />
          }
        />
      </Card>
    </>
  );
}
