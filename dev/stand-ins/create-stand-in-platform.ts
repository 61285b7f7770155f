import { createAiStandIns, type AiStandIns } from './ai/ai-stand-ins';
import {
  createAutomationStandIns,
  type AutomationStandIns,
} from './automation/automation-stand-ins';
import { createBillingStandIns, type BillingStandIns } from './billing/billing-stand-ins';
import { createCoreStandIns, type CoreStandIns } from './core/core-stand-ins';
import { createDeviceStandIns, type DeviceStandIns } from './device/device-stand-ins';
import { createFilesStandIns, type FilesStandIns } from './files/files-stand-ins';
import {
  createIntegrationsStandIns,
  type IntegrationsStandIns,
} from './integrations/integrations-stand-ins';
import { createLibraryStandIns, type LibraryStandIns } from './library/library-stand-ins';
import { createMediaStandIns, type MediaStandIns } from './media/media-stand-ins';
import { createNetworkStandIns, type NetworkStandIns } from './network/network-stand-ins';
import { createOverlayStandIns, type OverlayStandIns } from './overlay/overlay-stand-ins';
import { createScriptStandIns, type ScriptStandIns } from './script/script-stand-ins';
import { createServerStandIns, type ServerStandIns } from './server/server-stand-ins';
import { createShellStandIns, type ShellStandIns } from './shell/shell-stand-ins';
import { createTriggersStandIns, type TriggersStandIns } from './triggers/triggers-stand-ins';
import { createVisionStandIns, type VisionStandIns } from './vision/vision-stand-ins';
import type { StandInEnvironment } from './environment';

/** A Platform, plus the `simulated…` handles through which tests and the preview control it. */
export type StandInPlatform = CoreStandIns &
  BillingStandIns &
  FilesStandIns &
  NetworkStandIns &
  AutomationStandIns &
  DeviceStandIns &
  ShellStandIns &
  OverlayStandIns &
  VisionStandIns &
  ScriptStandIns &
  MediaStandIns &
  LibraryStandIns &
  TriggersStandIns &
  AiStandIns &
  IntegrationsStandIns &
  ServerStandIns;

/** Runs in Node and in the browser. Each group receives the earlier stand-ins that it depends on. */
export function createStandInPlatform(environment: StandInEnvironment): StandInPlatform {
  const core = createCoreStandIns(environment);
  const files = createFilesStandIns(environment);
  const network = createNetworkStandIns(environment);
  const automation = createAutomationStandIns(environment);
  const device = createDeviceStandIns(environment, automation);
  const shell = createShellStandIns(environment, { ...automation, ...device });
  const overlay = createOverlayStandIns(environment, { ...core, ...files });
  const vision = createVisionStandIns(environment, automation);
  const script = createScriptStandIns(environment);
  const media = createMediaStandIns(environment, { ...files, ...device, ...shell, ...overlay });
  const library = createLibraryStandIns();
  const triggers = createTriggersStandIns(environment, { ...automation, ...device });
  const ai = createAiStandIns(environment);
  const integrations = createIntegrationsStandIns(environment, network);
  const server = createServerStandIns(environment, { ...files, ...device });
  return {
    ...core,
    ...createBillingStandIns(environment),
    ...files,
    ...network,
    ...automation,
    ...device,
    ...shell,
    ...overlay,
    ...vision,
    ...script,
    ...media,
    ...library,
    ...triggers,
    ...ai,
    ...integrations,
    ...server,
  };
}
