import type { ServiceBehavior, ServiceServer } from './service-server';

export interface IntegrationsHost {
  connectorServices: {
    /** The address of a loopback server that answers in place of url, with behavior. */
    getLoopbackUrl(url: string, behavior: ServiceBehavior): Promise<string>;
  };
}

export function createIntegrationsHost(): IntegrationsHost {
  const servers: Partial<Record<ServiceBehavior, Promise<ServiceServer>>> = {};
  return {
    connectorServices: {
      async getLoopbackUrl(url, behavior) {
        const { RESPONDERS, startServiceServer } = await import('./service-server');
        servers[behavior] ??= startServiceServer(RESPONDERS[behavior]);
        return (await servers[behavior]).getLoopbackUrl(url);
      },
    },
  };
}
