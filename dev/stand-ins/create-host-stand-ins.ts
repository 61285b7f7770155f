import { createAiHost, type AiHost } from './ai/ai-host';
import { createCoreHost, type CoreHost } from './core/core-host';
import { createFilesHost, type FilesHost } from './files/files-host';
import { createIntegrationsHost, type IntegrationsHost } from './integrations/integrations-host';
import { createNetworkHost, type NetworkHost } from './network/network-host';
import { createScriptHost, type ScriptHost } from './script/script-host';
import { createServerHost, type ServerHost } from './server/server-host';
import { createShellHost, type ShellHost } from './shell/shell-host';
import { createVisionHost, type VisionHost } from './vision/vision-host';

export interface HostOptions {
  /** The simulated app's files directory, and the root of relative paths. */
  filesDirectory: string;
  /** Holds temporary files, as Android's cache directory does. A sibling of filesDirectory by default. */
  cacheDirectory?: string;
}

/**
 * The services that need Node, by name. Each is an object of asynchronous methods, so that the
 * preview can call them through its development server.
 */
export type HostStandIns = CoreHost &
  FilesHost &
  NetworkHost &
  ShellHost &
  VisionHost &
  ScriptHost &
  AiHost &
  IntegrationsHost &
  ServerHost;

export function createHostStandIns(options: HostOptions): HostStandIns {
  return {
    ...createCoreHost(),
    ...createFilesHost(options),
    ...createNetworkHost(),
    ...createShellHost(options),
    ...createVisionHost(),
    ...createScriptHost(options),
    ...createAiHost(),
    ...createIntegrationsHost(),
    ...createServerHost(),
  };
}
