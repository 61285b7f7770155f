export type InstalledApp = {
  packageName: string;
  label: string;
  isSystem: boolean;
};

export interface AppDetails extends InstalledApp {
  versionName: string;
  versionCode: number;
  installedAtMs: number;
  updatedAtMs: number;
  isEnabled: boolean;
}

export type IntentExtra = { name: string } & (
  | { type: 'string' | 'uri'; value: string }
  | { type: 'int' | 'long' | 'float' | 'double'; value: number }
  | { type: 'boolean'; value: boolean }
  | { type: 'stringArray'; value: string[] }
);

export interface IntentRequest {
  target: 'activity' | 'service' | 'broadcast';
  action?: string;
  data?: string;
  mimeType?: string;
  packageName?: string;
  /** Fully qualified. Needs packageName. */
  className?: string;
  categories?: string[];
  /** Intent.FLAG_* bits. An activity always gets FLAG_ACTIVITY_NEW_TASK. */
  flags?: number;
  extras?: IntentExtra[];
  /** Lets the user choose the app each time. */
  isChooserShown?: boolean;
  /**
   * A local file that the receiver may read, as the data or as EXTRA_STREAM. A temporary file is
   * copied under name first, because the receiver reads it after the run has ended.
   */
  file?: { path: string; name: string; role: 'data' | 'stream' };
}

/**
 * Starting an activity rejects with BACKGROUND_START_BLOCKED when Android would ignore it: the app
 * is in the background with neither the accessibility service nor the overlay permission.
 */
export interface Apps {
  /** The apps that have a launcher icon, in no particular order. */
  listApps(): Promise<InstalledApp[]>;
  /** Returns null when the package is not installed or not visible to the app. */
  getAppDetails(packageName: string): Promise<AppDetails | null>;
  /** An address that an Image can show, or null when the app has no icon. */
  getIconUri(packageName: string): Promise<string | null>;
  /** Resumes the app's task, or starts it from its first screen. Rejects with NO_MATCHING_APP. */
  launchApp(packageName: string, isRestarted: boolean): Promise<void>;
  /** Rejects with NO_MATCHING_APP or INTENT_REFUSED. */
  sendIntent(request: IntentRequest): Promise<void>;
  /**
   * Returns false where an app may end only its own processes: from Android 14, and with a security
   * update from 2023 or later.
   */
  endBackgroundProcess(packageName: string): Promise<boolean>;
}
