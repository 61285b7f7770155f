import type { AiPlatform } from './ai';
import type { AutomationPlatform } from './automation';
import type { BillingPlatform } from './billing';
import type { CorePlatform } from './core';
import type { DevicePlatform } from './device';
import type { FilesPlatform } from './files';
import type { IntegrationsPlatform } from './integrations';
import type { LibraryPlatform } from './library';
import type { MediaPlatform } from './media';
import type { NetworkPlatform } from './network';
import type { OverlayPlatform } from './overlay';
import type { ScriptPlatform } from './script';
import type { ServerPlatform } from './server';
import type { ShellPlatform } from './shell';
import type { TriggersPlatform } from './triggers';
import type { VisionPlatform } from './vision';

/** Everything that the app needs from the device. The entry point passes an implementation in. */
export type Platform = CorePlatform &
  FilesPlatform &
  NetworkPlatform &
  ShellPlatform &
  DevicePlatform &
  OverlayPlatform &
  AutomationPlatform &
  VisionPlatform &
  ScriptPlatform &
  MediaPlatform &
  LibraryPlatform &
  TriggersPlatform &
  AiPlatform &
  IntegrationsPlatform &
  ServerPlatform &
  BillingPlatform;
