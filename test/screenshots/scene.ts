import type { Page } from 'playwright-core';
import type { AppOptions } from '../browser/harness/app-page';

/** Each file in ./scenes exports `scenes: Scene[]`. */
export interface Scene extends Pick<AppOptions, 'skipSetup' | 'path' | 'viewport'> {
  /** Unique, in kebab-case, starting with the area: `logs-empty`. */
  name: string;
  /** Brings a fresh install to the state to capture. */
  prepare?(page: Page): Promise<unknown>;
}
