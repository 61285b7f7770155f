import type { Unsubscribe } from '../../../src/platform/core';
import type { RpcPeer } from './rpc-peer';

/** Calls the method at path, such as `['files', 'readBytes']`, on services. */
export function callServiceMethod(services: object, path: string[], args: unknown[]): unknown {
  const owner = path
    .slice(0, -1)
    .reduce((parent, name) => Reflect.get(parent ?? {}, name), services);
  const method: unknown = Reflect.get(owner ?? {}, path.at(-1) ?? '');
  if (typeof method !== 'function') {
    throw new Error(`The host has no method ${path.join('.')}.`);
  }
  return method.apply(owner, args);
}

/**
 * Mirrors the services that the other peer serves with callServiceMethod. Every method returns a
 * promise, except that a `subscribe…` method returns its unsubscribe function at once.
 * The mirror has no enumerable keys, so it cannot be spread.
 */
export function createServiceProxy<Services>(peer: RpcPeer, path: string[] = []): Services {
  return new Proxy(() => undefined, {
    // Without a `then` property the proxy can be the result of a promise.
    get: (_target, name) =>
      typeof name === 'string' && name !== 'then'
        ? createServiceProxy(peer, [...path, name])
        : undefined,
    apply(_target, _thisValue, args) {
      const result = peer.callEntryFunction(path, args);
      return path.at(-1)?.startsWith('subscribe')
        ? () => void result.then((unsubscribe) => (unsubscribe as Unsubscribe)())
        : result;
    },
  }) as Services;
}
