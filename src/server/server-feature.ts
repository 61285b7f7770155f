import type { FilesFeature } from '../files/files-feature';
import type { LanEvent } from '../platform/lan';
import type { ServerResponse } from '../platform/server';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { logWarning } from '../runtime/run-alerts';
import type { TriggersFeature } from '../triggers/triggers-feature';
import { LanDevices } from './lan/lan-devices';
import { LanInbox } from './lan/lan-inbox';
import { LanMessages } from './lan/lan-messages';
import { LanPairing } from './lan/lan-pairing';
import { createLanService, type LanService } from './lan/lan-service';
import { LanTransfers } from './lan/lan-transfers';
import { LocalServer } from './local-server';
import { MacroApi } from './macro-api';

type Dependencies = { files: FilesFeature; triggers: TriggersFeature } & Record<string, unknown>;

export interface ServerEffects {
  /** sendResponse returns false when no request waits for this run's answer. */
  webhookResponder: { sendResponse(response: ServerResponse): boolean };
  serverControl: Pick<LocalServer, 'state' | 'updateConfig'>;
  lan: LanService;
}

export interface ServerFeature extends Feature<ServerEffects> {
  localServer: LocalServer;
  devices: LanDevices;
  pairing: LanPairing;
  transfers: LanTransfers;
  inbox: LanInbox;
}

export function createServerFeature(
  core: CoreServices,
  { files, triggers }: Dependencies,
): ServerFeature {
  const { clock, lanTransport } = core.platform;
  const api = new MacroApi(core, triggers);
  const localServer = new LocalServer(core, api);
  const devices = new LanDevices(core);
  const pairing = new LanPairing(core, devices);
  const messages = new LanMessages(clock);
  const inbox = new LanInbox(core, files, messages);
  const transfers = new LanTransfers(core, files, devices, inbox);

  function handleLanEvent(event: LanEvent): void {
    if (event.type === 'devices') {
      devices.state.setState({ nearbyDevices: event.devices });
    } else {
      Promise.all([pairing.handleEvent(event), transfers.handleEvent(event)]).catch(logWarning);
    }
  }

  return {
    localServer,
    devices,
    pairing,
    transfers,
    inbox,
    async start() {
      lanTransport.subscribeToEvents(handleLanEvent);
      await Promise.all([
        localServer.restoreConfig(),
        devices.restoreConfig(),
        inbox.loadEntries(),
      ]);
    },
    effects: {
      webhookResponder: {
        createService: ({ run }) => ({
          sendResponse: (response) =>
            api.respondToWebhook(String(run.triggerData.requestId), response),
        }),
      },
      serverControl: provideService(localServer),
      lan: {
        createService: (context) =>
          createLanService({ clock, devices, transfers, messages }, context),
      },
    },
  };
}
