import { mkdirSync } from 'node:fs';
import { createHostStandIns } from '../../stand-ins/create-host-stand-ins';
import { RpcPeer } from './rpc-peer';
import { callServiceMethod } from './service-proxy';

const filesDirectory = process.argv[2]!;
mkdirSync(filesDirectory, { recursive: true });

const services = createHostStandIns({ filesDirectory });
// The callback absorbs the error of an answer that is sent after the page has closed.
const peer = new RpcPeer(
  (text) => process.send?.(text, undefined, undefined, () => undefined),
  (path: string[], args: unknown[]) => callServiceMethod(services, path, args),
);

process.on('message', (text: string) => peer.receiveText(text));
// A listener that throws in the page rejects a promise that its stand-in does not await.
process.on('unhandledRejection', (error) => console.error(error));
process.on('disconnect', () => {
  // Aborting the received signals ends running commands before the exit.
  peer.close(new Error('The preview page closed.'));
  process.exit();
});
