import type { Runtime } from '../../src/runtime/create-runtime';
import type { StandInPlatform } from '../stand-ins/create-stand-in-platform';
import type { StandInEnvironment } from '../stand-ins/environment';

/** What the simulated phone and each control panel receive. */
export interface PreviewProps {
  runtime: Runtime;
  platform: StandInPlatform;
  environment: StandInEnvironment;
}
