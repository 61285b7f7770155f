import type { ValueObject } from '../../../src/macro/values/value';
import type { AiPlatform, LoadedModel, LocalRequest } from '../../../src/platform/ai';
import type { StandInEnvironment } from '../environment';
import { getReplyText, type ModelReply } from './stand-in-replies';

const GIGABYTE = 1024 ** 3;
const COPY_CHUNK_COUNT = 10;

export interface SimulatedLocalModel {
  /** What the user picks. Only its header is ever written. null cancels. */
  pickedFile: { name: string; sizeBytes: number; header: string } | null;
  freeBytes: number;
  copyDurationMs: number;
  replies: ModelReply[];
  requests: LocalRequest[];
  isLoaded: boolean;
  /** The simulated size of each model file, by path. */
  fileSizes: Map<string, number>;
}

export type AiStandIns = AiPlatform & { simulatedLocalModel: SimulatedLocalModel };

function loadStandInModel(simulated: SimulatedLocalModel): LoadedModel {
  let endHang: (() => void) | undefined;
  simulated.isLoaded = true;
  return {
    async generateText(request) {
      simulated.requests.push(request);
      const reply = simulated.replies.shift() ?? {};
      if (reply.hangs) {
        await new Promise<void>((resolve) => (endHang = resolve));
      }
      const text = getReplyText(reply, request.schema as ValueObject | undefined);
      return { text, stopReason: reply.stopReason === 'truncated' ? 'truncated' : 'complete' };
    },
    stopGeneration: async () => endHang?.(),
    async release() {
      simulated.isLoaded = false;
    },
  };
}

export function createAiStandIns({ host, clock }: StandInEnvironment): AiStandIns {
  const simulated: SimulatedLocalModel = {
    pickedFile: { name: 'stand-in-1b-q4.gguf', sizeBytes: 0.8 * GIGABYTE, header: 'GGUF' },
    freeBytes: 40 * GIGABYTE,
    copyDurationMs: 2_000,
    replies: [],
    requests: [],
    isLoaded: false,
    fileSizes: new Map(),
  };
  return {
    simulatedLocalModel: simulated,
    aiEndpoints: {
      getBaseUrl: async (providerId) => `${await host.aiServer.getUrl()}/${providerId}`,
    },
    localModelEngine: { loadModel: async () => loadStandInModel(simulated) },
    modelFiles: {
      pickFile: async () => simulated.pickedFile && { ...simulated.pickedFile, uri: 'content://' },
      createPath: () => host.fileSystem.createTemporaryPath('.gguf'),
      async copyFile(_uri, localPath, signal) {
        const { header, sizeBytes } = simulated.pickedFile!;
        for (let chunkNumber = 1; chunkNumber <= COPY_CHUNK_COUNT; chunkNumber++) {
          if (simulated.copyDurationMs > 0) {
            await clock.sleep(simulated.copyDurationMs / COPY_CHUNK_COUNT, signal);
          }
          simulated.fileSizes.set(localPath, (sizeBytes * chunkNumber) / COPY_CHUNK_COUNT);
        }
        await host.fileSystem.writeLocalFile(localPath, new TextEncoder().encode(header));
      },
      getFileSize: async (localPath) => simulated.fileSizes.get(localPath) ?? 0,
      getFreeBytes: async () => simulated.freeBytes,
      async deleteFile(localPath) {
        simulated.fileSizes.delete(localPath);
        await host.fileSystem.deleteLocalFile(localPath);
      },
    },
  };
}
