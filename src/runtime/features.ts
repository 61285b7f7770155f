import { createAiFeature, type AiEffects, type AiFeature } from '../ai/ai-feature';
import {
  createAutomationFeature,
  type AutomationEffects,
  type AutomationFeature,
} from '../automation/automation-feature';
import { createBillingFeature, type BillingFeature } from '../billing/billing-feature';
import {
  createDeviceFeature,
  type DeviceEffects,
  type DeviceFeature,
} from '../device/device-feature';
import { createFilesFeature, type FilesEffects, type FilesFeature } from '../files/files-feature';
import {
  createIntegrationsFeature,
  type IntegrationsEffects,
  type IntegrationsFeature,
} from '../integrations/integrations-feature';
import {
  createLibraryFeature,
  type LibraryEffects,
  type LibraryFeature,
} from '../library/library-feature';
import { createMediaFeature, type MediaEffects, type MediaFeature } from '../media/media-feature';
import {
  createNetworkFeature,
  type NetworkEffects,
  type NetworkFeature,
} from '../network/network-feature';
import {
  createOverlayFeature,
  type OverlayEffects,
  type OverlayFeature,
} from '../overlay/overlay-feature';
import {
  createScriptFeature,
  type ScriptEffects,
  type ScriptFeature,
} from '../script/script-feature';
import {
  createServerFeature,
  type ServerEffects,
  type ServerFeature,
} from '../server/server-feature';
import { createShellFeature, type ShellEffects, type ShellFeature } from '../shell/shell-feature';
import {
  createTriggersFeature,
  type TriggersEffects,
  type TriggersFeature,
} from '../triggers/triggers-feature';
import {
  createVisionFeature,
  type VisionEffects,
  type VisionFeature,
} from '../vision/vision-feature';
import type { CoreServices } from './core-services';
import {
  createKeyDerivationFeature,
  type KeyDerivationEffects,
  type KeyDerivationFeature,
} from './key-derivation-feature';
import {
  createMacroControlFeature,
  type MacroControlEffects,
  type MacroControlFeature,
} from './macro-control-feature';

export interface Features {
  billing: BillingFeature;
  macroControl: MacroControlFeature;
  keyDerivation: KeyDerivationFeature;
  files: FilesFeature;
  network: NetworkFeature;
  shell: ShellFeature;
  device: DeviceFeature;
  overlay: OverlayFeature;
  automation: AutomationFeature;
  vision: VisionFeature;
  script: ScriptFeature;
  media: MediaFeature;
  library: LibraryFeature;
  triggers: TriggersFeature;
  ai: AiFeature;
  integrations: IntegrationsFeature;
  server: ServerFeature;
}

/** The services that an action can declare as its `effects`, by name. */
export type EffectServices = MacroControlEffects &
  KeyDerivationEffects &
  FilesEffects &
  NetworkEffects &
  ShellEffects &
  DeviceEffects &
  OverlayEffects &
  AutomationEffects &
  VisionEffects &
  ScriptEffects &
  MediaEffects &
  LibraryEffects &
  TriggersEffects &
  AiEffects &
  IntegrationsEffects &
  ServerEffects;

/** Each feature receives the earlier features that it depends on. */
export function createFeatures(core: CoreServices): Features {
  const macroControl = createMacroControlFeature(core);
  const files = createFilesFeature(core);
  const network = createNetworkFeature(core);
  const shell = createShellFeature(core);
  const device = createDeviceFeature(core);
  const overlay = createOverlayFeature(core);
  const automation = createAutomationFeature(core, { shell, overlay });
  const vision = createVisionFeature(core, { files });
  const script = createScriptFeature(core);
  const media = createMediaFeature(core, { files, shell, overlay });
  const library = createLibraryFeature(core);
  const triggers = createTriggersFeature(core, { device, overlay, automation });
  const ai = createAiFeature(core, { network });
  const integrations = createIntegrationsFeature(core, { network });
  const server = createServerFeature(core, { files, triggers });
  return {
    // First, so that its guard is set before another feature starts a run.
    billing: createBillingFeature(core),
    macroControl,
    keyDerivation: createKeyDerivationFeature(core),
    files,
    network,
    shell,
    device,
    overlay,
    automation,
    vision,
    script,
    media,
    library,
    triggers,
    ai,
    integrations,
    server,
  };
}
