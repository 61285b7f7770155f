import { runWithTimeout } from '../../device/device-waits';
import type { StepContext } from '../../engine/step-context';
import type { FileReader } from '../../files/file-reader';
import type { Value } from '../../macro/values/value';
import type { Clock } from '../../platform/core';
import { formatByteSize } from '../../i18n/format';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { strToU8 } from 'fflate';
import { listDeviceEntries, type DeviceEntry, type LanDevices } from './lan-devices';
import { MAX_DATA_BYTES, type LanMessage, type LanMessages } from './lan-messages';
import type { LanTransfers } from './lan-transfers';

export interface MessageQuery {
  kind: LanMessage['kind'];
  deviceReference?: string;
  topic?: string;
}

/** LAN transfer as a step sees it. A device reference is the id or the name of a paired device. */
export interface LanService {
  listDevices(searchMs: number): Promise<DeviceEntry[]>;
  sendData(deviceReference: string, topic: string, data: Value): Promise<void>;
  sendFile(deviceReference: string, reader: FileReader, path: string): Promise<void>;
  /** Resolves with null after timeoutMs. */
  waitForMessage(query: MessageQuery, timeoutMs: number | undefined): Promise<LanMessage | null>;
}

export interface LanServiceDependencies {
  clock: Clock;
  devices: LanDevices;
  transfers: LanTransfers;
  messages: LanMessages;
}

export function createLanService(
  { clock, devices, transfers, messages }: LanServiceDependencies,
  { run, signal, log, clock: stepClock }: StepContext,
): LanService {
  // The device stays visible until the run ends, so that a reply can reach a later step.
  const { ready } = run.getResource('lanLease', () => devices.acquireLease());

  function showProgress(transferredBytes: number, sizeBytes: number): void {
    log.setProgress(
      translate('lan.transfer.progress', {
        transferred: formatByteSize(transferredBytes),
        total: formatByteSize(sizeBytes),
      }),
    );
  }

  return {
    async listDevices(searchMs) {
      await ready;
      devices.checkIsActive();
      await stepClock.sleep(searchMs);
      return listDeviceEntries(devices.state.getState());
    },
    async sendData(deviceReference, topic, data) {
      const text = JSON.stringify(data);
      if (strToU8(text).length > MAX_DATA_BYTES) {
        throw new UserError('lan.error.dataTooLarge', { limit: formatByteSize(MAX_DATA_BYTES) });
      }
      await transfers.sendText(devices.getPairedDevice(deviceReference), 'data', topic, text, {
        signal,
      });
    },
    sendFile: async (deviceReference, reader, path) =>
      transfers.sendFile(devices.getPairedDevice(deviceReference), reader, path, {
        signal,
        onProgress: showProgress,
      }),
    async waitForMessage({ kind, deviceReference, topic }, timeoutMs) {
      if (devices.state.getState().config.pairedDevices.length === 0) {
        throw new UserError('lan.error.noPairedDevices');
      }
      const deviceId = deviceReference && devices.getPairedDevice(deviceReference).id;
      const filter = { kind, deviceId, topic, sinceEpochMs: Date.parse(run.record.startedAt) };
      return stepClock.waitIdle(() =>
        runWithTimeout(clock, signal, timeoutMs, (waitSignal) =>
          messages.waitForMessage(filter, waitSignal),
        ),
      );
    },
  };
}
