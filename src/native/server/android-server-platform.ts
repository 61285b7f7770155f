import type { EventSubscription } from 'react-native';
import type { LanEvent, LanTransport } from '../../platform/lan';
import type {
  HttpServer,
  LocalNetwork,
  ServerPlatform,
  ServerRequest,
} from '../../platform/server';
import NativeHttpServer from '../specs/NativeHttpServer';
import NativeLan from '../specs/NativeLan';
import NativeLocalNetwork from '../specs/NativeLocalNetwork';

function createHttpServer(): HttpServer {
  let subscription: EventSubscription | undefined;
  return {
    startServer(options, handleRequest) {
      subscription?.remove();
      subscription = NativeHttpServer.onRequest(async (messageJson) => {
        const message = JSON.parse(messageJson) as { requestId: number; request: ServerRequest };
        const response = await handleRequest(message.request);
        NativeHttpServer.sendResponse(message.requestId, JSON.stringify(response));
      });
      return NativeHttpServer.startServer(JSON.stringify(options));
    },
    stopServer: () => NativeHttpServer.stopServer(),
  };
}

function createLocalNetwork(): LocalNetwork {
  const subscriptions = new Set<EventSubscription>();
  return {
    findAddress: () => NativeLocalNetwork.findAddress(),
    subscribeToChanges(listener) {
      const subscription = NativeLocalNetwork.onChange(listener);
      subscriptions.add(subscription);
      NativeLocalNetwork.setWatching(true);
      return () => {
        subscription.remove();
        subscriptions.delete(subscription);
        NativeLocalNetwork.setWatching(subscriptions.size > 0);
      };
    },
  };
}

const lanTransport: LanTransport = {
  createIdentity: () => NativeLan.createIdentity(),
  startNode: (identity, address) => NativeLan.startNode(identity, address),
  stopNode: () => NativeLan.stopNode(),
  setAccess: (access) => NativeLan.setAccess(JSON.stringify(access)),
  startPairing: (sessionId, device) => NativeLan.startPairing(sessionId, JSON.stringify(device)),
  startSending: (sessionId, device, item, localPath) =>
    NativeLan.startSending(sessionId, JSON.stringify(device), JSON.stringify(item), localPath),
  answerSession: (sessionId, isAccepted) => NativeLan.answerSession(sessionId, isAccepted),
  cancelSession: (sessionId) => NativeLan.cancelSession(sessionId),
  subscribeToEvents(listener) {
    const subscription = NativeLan.onEvent((json) => listener(JSON.parse(json) as LanEvent));
    return () => subscription.remove();
  },
};

export function createAndroidServerPlatform(): ServerPlatform {
  return { httpServer: createHttpServer(), localNetwork: createLocalNetwork(), lanTransport };
}
