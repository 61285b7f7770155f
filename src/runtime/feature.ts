import type { EffectProvider, EffectProviders } from '../engine/action-definition';

/** A part of the app beyond the core: its services for screens, and its effects for actions. */
export interface Feature<Effects> {
  effects: EffectProviders<Effects>;
  /** Called once every feature exists. Starts listeners and restores state. */
  start?(): void | Promise<void>;
}

/** An effect whose service is the same for every step. */
export function provideService<Service>(service: Service): EffectProvider<Service> {
  return { createService: () => service };
}
