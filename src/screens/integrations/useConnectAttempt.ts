import { useEffect, useRef, useState } from 'react';
import { useConfirm } from '../../components/ConfirmDialog';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { UserError } from '../../i18n/user-error';
import { getRedirectUri } from '../../integrations/auth/oauth-sign-in';
import {
  authorizeInBrowser,
  describeConnectionFailure,
  type ConnectAttempt,
} from '../../integrations/connect-service';
import type { Connection } from '../../integrations/connection-store';
import type { Connector } from '../../integrations/connector-schema';
import type { SignInViewProps } from '../../platform/integrations';

export interface ConnectAttemptState {
  isBusy: boolean;
  failure: string | undefined;
  /** Set while the provider's page is to be shown in the app. */
  signInPage: SignInViewProps | undefined;
  startAttempt(
    connection: Connection,
    runAttempt: (attempt: ConnectAttempt) => Promise<void>,
  ): Promise<void>;
  cancelAttempt(): void;
}

/** Runs one cancellable attempt to connect or pair, with the dialogs that it needs. */
export function useConnectAttempt(connector: Connector): ConnectAttemptState {
  const translate = useTranslate();
  const confirm = useConfirm();
  const { integrations, backgroundService } = useRuntime();
  const { services } = integrations;
  const controller = useRef<AbortController>(undefined);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [signInPage, setSignInPage] = useState<SignInViewProps>();
  useEffect(() => () => controller.current?.abort(), []);

  function authorize(url: string, signal: AbortSignal): Promise<string> {
    const { auth } = connector;
    if (auth.type !== 'oauth2' || auth.usesSystemBrowser) {
      return authorizeInBrowser(services, backgroundService, url, signal);
    }
    return new Promise<string>((resolve, reject) => {
      signal.addEventListener('abort', reject);
      setSignInPage({
        url,
        redirectUri: getRedirectUri(auth),
        onRedirect: resolve,
        onError: (reason) => reject(new UserError('integrations.error.signInPage', { reason })),
      });
    }).finally(() => setSignInPage(undefined));
  }

  const startAttempt: ConnectAttemptState['startAttempt'] = async (connection, runAttempt) => {
    controller.current?.abort();
    const { signal } = (controller.current = new AbortController());
    setIsBusy(true);
    setFailure(undefined);
    try {
      await runAttempt({
        services,
        connector,
        connection,
        signal,
        authorize: (url) => authorize(url, signal),
        approveCertificate: (host, fingerprint) =>
          confirm({
            title: translate('network.certificate.confirmTitle', { host }),
            message: translate('integrations.certificateMessage', { fingerprint }),
            confirmLabel: translate('network.certificate.trust'),
          }),
      });
    } catch (error) {
      if (!signal.aborted) {
        setFailure(describeConnectionFailure(connector, error));
      }
    }
    if (!signal.aborted) {
      setIsBusy(false);
    }
  };

  function cancelAttempt(): void {
    controller.current?.abort();
    setIsBusy(false);
  }

  return { isBusy, failure, signInPage, startAttempt, cancelAttempt };
}
