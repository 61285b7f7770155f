import { base64 } from '@scure/base';
import { createElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readConnectorId } from '../../../src/integrations/requests/user-agent';
import type { IntegrationsPlatform, SignIn } from '../../../src/platform/integrations';
import type { HttpTransport } from '../../../src/platform/network';
import { PlatformError } from '../../../src/platform/platform-error';
import type { StandInEnvironment } from '../environment';
import type { ServiceBehavior } from './service-server';

const MAX_LOGGED_REQUEST_COUNT = 20;

export interface SimulatedServices {
  behavior: ServiceBehavior;
  /** The latest requests of connectors, oldest first. */
  requests: { method: string; url: string; body?: string }[];
}

export interface IntegrationsStandIns extends IntegrationsPlatform {
  http: HttpTransport;
  simulatedServices: StoreApi<SimulatedServices>;
}

/** The address to which a provider sends the user after the sign-in at authorizationUrl. */
function buildRedirectUrl(authorizationUrl: string, result: string): string {
  const query = new URL(authorizationUrl).searchParams;
  return `${query.get('redirect_uri')}?${result}&state=${query.get('state')}`;
}

const signIn: SignIn = {
  View({ url, onRedirect }) {
    const createButton = (label: string, result: string) =>
      createElement('button', { onClick: () => onRedirect(buildRedirectUrl(url, result)) }, label);
    const style = {
      flex: 1,
      display: 'grid',
      placeContent: 'center',
      gap: 12,
      background: 'white',
      color: 'black',
      fontFamily: 'sans-serif',
    };
    return createElement(
      'div',
      { style },
      `Stand-in for ${new URL(url).host}`,
      createButton('Allow', 'code=sample-code'),
      createButton('Deny', 'error=access_denied'),
    );
  },
  authorizeInBrowser: async ({ url }) => buildRedirectUrl(url, 'code=sample-code'),
  async signRs256(privateKey, text) {
    const algorithm = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };
    const key = await crypto.subtle
      .importKey('pkcs8', base64.decode(privateKey).slice(), algorithm, false, ['sign'])
      .catch(() => {
        throw new PlatformError('INVALID_RSA_KEY', 'privateKey is not a PKCS #8 RSA key.');
      });
    const signature = await crypto.subtle.sign(algorithm, key, new TextEncoder().encode(text));
    return base64.encode(new Uint8Array(signature));
  },
};

/** Sends each connector request to the loopback stand-in, unless it is for loopback already. */
export function createIntegrationsStandIns(
  { host }: StandInEnvironment,
  { http }: { http: HttpTransport },
): IntegrationsStandIns {
  const simulatedServices = createStore<SimulatedServices>(() => ({
    behavior: 'ok',
    requests: [],
  }));
  return {
    signIn,
    simulatedServices,
    http: {
      async sendRequest(request, signal, onProgress) {
        const { method, url, headers, body } = request;
        if (
          !readConnectorId(headers) ||
          ['127.0.0.1', 'localhost'].includes(new URL(url).hostname)
        ) {
          return http.sendRequest(request, signal, onProgress);
        }
        const { behavior, requests } = simulatedServices.getState();
        const entry = { method, url, body: body?.type === 'text' ? body.text : undefined };
        simulatedServices.setState({
          requests: [...requests, entry].slice(-MAX_LOGGED_REQUEST_COUNT),
        });
        const loopbackUrl = await host.connectorServices.getLoopbackUrl(url, behavior);
        return http.sendRequest(
          { ...request, url: loopbackUrl, trustedFingerprint: undefined },
          signal,
          onProgress,
        );
      },
    },
  };
}
