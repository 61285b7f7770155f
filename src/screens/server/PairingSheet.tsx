import type { JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';

const STAGE_TEXT_KEYS = {
  connecting: 'lan.pairing.connecting',
  comparing: 'lan.pairing.compare',
  confirmed: 'lan.pairing.waiting',
} as const;

export function PairingSheet(): JSX.Element | null {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const lanPairing = useRuntime().server.pairing;
  const { pairing } = useStore(lanPairing.state);
  if (!pairing) {
    return null;
  }
  const { stage, code, deviceId, deviceName: name, errorMessage } = pairing;
  const closeSheet = (): void => runCommand(() => lanPairing.closePairing());
  const footer =
    stage === 'paired' ? (
      <Button label={translate('common.done')} onPress={closeSheet} className="shrink grow" />
    ) : (
      <>
        <Button
          variant="neutral"
          label={translate('common.cancel')}
          onPress={closeSheet}
          className="shrink grow"
        />
        {stage === 'failed' ? (
          <Button
            label={translate('common.retry')}
            onPress={() => runCommand(() => lanPairing.startPairing(deviceId))}
            className="shrink grow"
          />
        ) : (
          <Button
            label={translate('lan.pairing.confirm')}
            isBusy={stage !== 'comparing'}
            onPress={() => runCommand(() => lanPairing.confirmCode())}
            className="shrink grow"
          />
        )}
      </>
    );

  return (
    <Sheet isOpen onClose={closeSheet} title={translate('lan.pairWith', { name })} footer={footer}>
      {stage === 'paired' && (
        <Notice
          tone="success"
          title={translate('lan.paired')}
          message={translate('lan.pairing.done', { name })}
        />
      )}
      {stage === 'failed' && <Notice tone="danger" message={errorMessage} />}
      {stage !== 'paired' && stage !== 'failed' && (
        <>
          <View className="items-center rounded-control bg-field py-5">
            <Text variant="display" weight="mono" aria-label={[...code].join(' ')}>
              {code ? `${code.slice(0, 3)} ${code.slice(3)}` : '··· ···'}
            </Text>
          </View>
          <Text color="muted" aria-live="polite" className="text-center">
            {translate(STAGE_TEXT_KEYS[stage], { name })}
          </Text>
        </>
      )}
    </Sheet>
  );
}
