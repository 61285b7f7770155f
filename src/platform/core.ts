import type { Permissions } from './permissions';

export type Unsubscribe = () => void;

/** Time and delays. JavaScript timers stall in the background, so the phone's clock is Kotlin. */
export interface Clock {
  getEpochMs(): number;
  /** Monotonic time that includes device sleep. Use it for deadlines and durations. */
  getElapsedMs(): number;
  /** IANA name of the current time zone. */
  getTimeZone(): string;
  /** Resolves after durationMs of elapsed time. Rejects when signal aborts. */
  sleep(durationMs: number, signal?: AbortSignal): Promise<void>;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  /** The statement runs once for each row of bound parameters. Omitted: once, without any. */
  parameterRows?: SqlValue[][];
}

/** The app's own SQLite database, with foreign keys on. Calls execute in the order made. */
export interface Database {
  queryRows<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Applies every statement or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

/** Strings encrypted with a hardware-backed key. */
export interface Keystore {
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, value: string): Promise<void>;
  deleteSecret(alias: string): Promise<void>;
  listAliases(): Promise<string[]>;
}

/** The subset of AsyncStorage that holds small settings. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ServiceStatus {
  title: string;
  text: string;
  /** Label of the notification's Stop button; null hides the button. */
  stopLabel: string | null;
  isWakeLockHeld: boolean;
}

/** Keeps the process and the JavaScript runtime alive while the app is in the background. */
export interface ForegroundService {
  /** Starts or updates the service; null stops it. Rejects when Android refuses the start. */
  setStatus(status: ServiceStatus | null): Promise<void>;
  subscribeToStopRequests(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls listener each time the app's activity resumes. */
  subscribeToResume(listener: () => void): Unsubscribe;
  /** Brings the app's activity to the front. */
  bringToForeground(): Promise<void>;
  /** BCP 47 tag of the system language. */
  getSystemLocale(): string;
}

export interface Haptics {
  playFeedback(type: 'longPress' | 'tick' | 'confirm' | 'reject'): void;
}

/** Notifications about the app itself. Macros post theirs through the device platform. */
export interface AppAlerts {
  /** Replaces the alert with the same id. A tap opens link, a `tapwren://` address. */
  showAlert(alert: { id: string; title: string; text: string; link: string }): Promise<void>;
}

export interface RandomSource {
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** Native, because scrypt in Hermes would block the JavaScript thread for seconds. */
export interface KeyDerivation {
  /** Returns 32 bytes of scrypt with N=16384, r=8 and p=1. */
  deriveKey(passphrase: Uint8Array, salt: Uint8Array): Promise<Uint8Array>;
}

export interface CorePlatform {
  clock: Clock;
  database: Database;
  keystore: Keystore;
  keyValueStorage: KeyValueStorage;
  foregroundService: ForegroundService;
  appLifecycle: AppLifecycle;
  appAlerts: AppAlerts;
  haptics: Haptics;
  permissions: Permissions;
  random: RandomSource;
  keyDerivation: KeyDerivation;
}
