import { ALL_ACTIONS } from '../actions/all-actions';
import type { EffectProvider } from '../engine/action-definition';
import type { Platform } from '../platform/platform';
import { createCoreServices, type CoreServices } from './core-services';
import type { Feature } from './feature';
import { createFeatures, type Features } from './features';
import { startLogRetention } from './log-retention';
import { logWarning, startFailureAlerts } from './run-alerts';

export interface Runtime extends CoreServices, Features {}

/** Builds the one runtime that serves both the screens and the headless task. */
export async function createRuntime(platform: Platform): Promise<Runtime> {
  const effectProviders: Record<string, EffectProvider> = {};
  const core = await createCoreServices(platform, ALL_ACTIONS, effectProviders);
  const features = createFeatures(core);
  const featureList: Feature<unknown>[] = Object.values(features);
  Object.assign(effectProviders, ...featureList.map((feature) => feature.effects));
  startLogRetention(core);
  startFailureAlerts(core.runs, platform);
  // A feature that cannot start must not keep the user from their macros.
  await Promise.all(
    featureList.map(async (feature) => feature.start?.()).map((start) => start.catch(logWarning)),
  );
  return { ...core, ...features };
}
