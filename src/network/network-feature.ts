import type { Sockets, PageRenderer } from '../platform/network';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { CookieJars } from './cookie-jars';
import { HttpClient, type ClientRequest, type ClientResponse } from './http-client';

/** HTTP for one step: Stop cancels it, and cookies belong to the step's macro. */
export interface StepHttp {
  sendRequest(request: ClientRequest, options?: { keepsCookies: boolean }): Promise<ClientResponse>;
  clearCookies(domain?: string): Promise<void>;
}

export interface NetworkEffects {
  http: StepHttp;
  sockets: Sockets;
  pageRenderer: PageRenderer;
}

export interface NetworkFeature extends Feature<NetworkEffects> {
  httpClient: HttpClient;
}

export function createNetworkFeature({ platform }: CoreServices): NetworkFeature {
  const cookieJars = new CookieJars();
  const httpClient = new HttpClient(platform.http, platform.clock, cookieJars);
  return {
    httpClient,
    effects: {
      http: {
        createService: ({ macroId, signal }) => ({
          sendRequest: (request, options) =>
            httpClient.sendRequest(
              { ...request, cookieJarName: options?.keepsCookies ? macroId : undefined },
              signal,
            ),
          clearCookies: (domain) => cookieJars.clearCookies(macroId, domain),
        }),
      },
      sockets: provideService(platform.sockets),
      pageRenderer: provideService(platform.pageRenderer),
    },
  };
}
