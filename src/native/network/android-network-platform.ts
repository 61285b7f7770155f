import type { HttpResponse, HttpTransport, NetworkPlatform } from '../../platform/network';
import { callCancellable } from '../call-cancellable';
import NativeNetwork from '../specs/NativeNetwork';
import NativePageRenderer from '../specs/NativePageRenderer';

function callNetwork<Result>(
  signal: AbortSignal | undefined,
  startRequest: (requestId: number) => Promise<Result>,
): Promise<Result> {
  return callCancellable(signal, startRequest, (requestId) =>
    NativeNetwork.cancelRequest(requestId),
  );
}

const sendRequest: HttpTransport['sendRequest'] = (request, signal, onProgress) =>
  callNetwork(signal, async (requestId) => {
    const subscription = NativeNetwork.onDownloadProgress((progress) => {
      if (progress.requestId === requestId) {
        onProgress?.(progress.receivedBytes, progress.totalBytes);
      }
    });
    try {
      return JSON.parse(
        await NativeNetwork.sendRequest(requestId, JSON.stringify(request)),
      ) as HttpResponse;
    } finally {
      subscription.remove();
    }
  });

export function createAndroidNetworkPlatform(): NetworkPlatform {
  return {
    http: { sendRequest },
    sockets: {
      resolveHostname: (host) => NativeNetwork.resolveHostname(host),
      isHostReachable: (host, timeoutMs) => NativeNetwork.isHostReachable(host, timeoutMs),
      readFingerprint: ({ host, port, timeoutMs }) =>
        NativeNetwork.readFingerprint(host, port, timeoutMs),
      exchangeTcp: (message, signal) =>
        callNetwork(signal, (requestId) =>
          NativeNetwork.exchangeTcp(requestId, JSON.stringify(message)),
        ),
      exchangeUdp: (message, signal) =>
        callNetwork(signal, (requestId) =>
          NativeNetwork.exchangeUdp(requestId, JSON.stringify(message)),
        ),
      exchangeWebSocket: (message, signal) =>
        callNetwork(signal, (requestId) =>
          NativeNetwork.exchangeWebSocket(requestId, JSON.stringify(message)),
        ),
    },
    pageRenderer: {
      renderHtml: ({ url, readySelector, settleMs, timeoutMs }, signal) =>
        callCancellable(
          signal,
          (requestId) =>
            NativePageRenderer.renderHtml(requestId, url, readySelector, settleMs, timeoutMs),
          (requestId) => NativePageRenderer.cancelRequest(requestId),
        ),
    },
  };
}
