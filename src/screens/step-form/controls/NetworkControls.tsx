import { useState, type JSX } from 'react';
import { URL } from 'whatwg-url-minimum';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmDialog';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { getErrorMessage, UserError } from '../../../i18n/user-error';
import { convertToText } from '../../../macro/values/conversion';
import { nameHostOnFailure } from '../../../network/network-error';
import { ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';
import { CodeField } from './TextControls';

const HANDSHAKE_TIMEOUT_MS = 10_000;

export function HttpBodyControl(control: ParamControlProps): JSX.Element {
  return (
    <CodeField
      control={control}
      language={control.params.bodyType === 'json' ? 'json' : 'plain'}
      hasVariables
    />
  );
}

/** Reads the certificate of the form's `url` and stores its fingerprint once the user approves it. */
export function CertificateControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();
  const { platform } = useRuntime();
  const [isChecking, setIsChecking] = useState(false);
  const [checkError, setCheckError] = useState<string>();
  const trustedFingerprint = convertToText(control.value ?? '');

  async function approveCertificate(): Promise<void> {
    const url = URL.parse(convertToText(control.params.url ?? ''));
    if (url?.protocol !== 'https:' || url.host.includes('{')) {
      throw new UserError('network.certificate.needsAddress');
    }
    const target = {
      host: url.hostname,
      port: Number(url.port) || 443,
      timeoutMs: HANDSHAKE_TIMEOUT_MS,
    };
    const fingerprint = await nameHostOnFailure(url.host, platform.sockets.readFingerprint(target));
    const isApproved = await confirm({
      title: translate('network.certificate.confirmTitle', { host: url.host }),
      message: translate('network.certificate.confirmMessage', { fingerprint }),
      confirmLabel: translate('network.certificate.trust'),
    });
    if (isApproved) {
      control.onChange(fingerprint);
    }
  }

  function handleCheck(): void {
    setIsChecking(true);
    setCheckError(undefined);
    approveCertificate()
      .catch((error: unknown) => setCheckError(getErrorMessage(error)))
      .finally(() => setIsChecking(false));
  }

  return (
    <ControlField
      control={{
        ...control,
        hint: translate('network.certificate.hint'),
        error: checkError ?? control.error,
      }}
    >
      {trustedFingerprint ? (
        <>
          <Text variant="caption" weight="mono">
            {trustedFingerprint}
          </Text>
          <Button
            label={translate('network.certificate.remove')}
            variant="danger"
            onPress={() => control.onChange(undefined)}
          />
        </>
      ) : (
        <Button
          label={translate('network.certificate.check')}
          icon="shield-check"
          variant="soft"
          isBusy={isChecking}
          onPress={handleCheck}
        />
      )}
    </ControlField>
  );
}
