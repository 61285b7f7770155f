import { RpcPeer } from './rpc-peer';
import { createServiceProxy } from './service-proxy';

/** Returns the stand-ins that run in Node. profileId selects their files directory. */
export async function connectToHost<Services>(profileId: string): Promise<Services> {
  // A POST request carries the Origin header, which the server checks.
  const token = await (await fetch('/host-bridge/token', { method: 'POST' })).text();
  const socket = new WebSocket(
    `ws://${location.host}/host-bridge?${new URLSearchParams({ token, profileId })}`,
  );
  const peer = new RpcPeer((text) => socket.send(text));
  socket.onmessage = (event) => peer.receiveText(event.data);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => {
      const error = new Error('The connection to the preview server closed. Reload the page.');
      peer.close(error);
      reject(error);
    };
  });
  return createServiceProxy<Services>(peer);
}
