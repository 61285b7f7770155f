import { UserError } from '../i18n/user-error';
import type { AppDetails, Apps, IntentExtra, IntentRequest } from '../platform/automation';
import { getErrorCode, PlatformError } from '../platform/platform-error';
import type { CommandRunner } from '../shell/command-runner';
import { buildCommand } from '../shell/shell-quoting';
import { assertIntentAllowed } from './intent-restrictions';
import { findClosestText, normalizeText } from './text-matching';

export const INTENT_FLAGS = {
  newTask: 0x10000000,
  clearTask: 0x00008000,
  clearTop: 0x04000000,
  singleTop: 0x20000000,
  noHistory: 0x40000000,
  noAnimation: 0x00010000,
  excludeFromRecents: 0x00800000,
  reorderToFront: 0x00020000,
} as const;

const LAUNCHER_CATEGORY = 'android.intent.category.LAUNCHER';
const EXTRA_OPTIONS: Record<IntentExtra['type'], string> = {
  string: '--es',
  uri: '--eu',
  int: '--ei',
  long: '--el',
  float: '--ef',
  double: '--ed',
  boolean: '--ez',
  stringArray: '--esa',
};

/** The `installedApps` effect, which only reads. */
export class InstalledApps {
  constructor(protected readonly apps: Apps) {}

  listApps(): ReturnType<Apps['listApps']> {
    return this.apps.listApps();
  }

  /** identifier is a package name or a label. Throws when several apps have that label. */
  async findApp(identifier: string): Promise<AppDetails | null> {
    const details = await this.apps.getAppDetails(identifier);
    if (details) {
      return details;
    }
    const label = normalizeText(identifier);
    const matches = (await this.listApps()).filter((app) => normalizeText(app.label) === label);
    if (matches.length > 1) {
      throw new UserError('screen.error.appAmbiguous', {
        app: identifier,
        packageNames: matches.map(({ packageName }) => packageName).join(', '),
      });
    }
    return matches[0] ? this.apps.getAppDetails(matches[0].packageName) : null;
  }

  async getApp(identifier: string): Promise<AppDetails> {
    const app = await this.findApp(identifier);
    if (app) {
      return app;
    }
    const labels = (await this.listApps()).map(({ label }) => label);
    const closest = findClosestText(identifier, labels);
    throw closest
      ? new UserError('screen.error.appMissingClosest', { app: identifier, closest })
      : new UserError('screen.error.appMissing', { app: identifier });
  }
}

function buildStartArguments(request: IntentRequest): string[] {
  const { action, data, mimeType, packageName, className, categories = [], extras = [] } = request;
  const options: [string, string | undefined][] = [
    ['-a', action],
    ['-d', data],
    ['-t', mimeType],
    className ? ['-n', `${packageName}/${className}`] : ['-p', packageName],
    ['-f', String((request.flags ?? 0) | INTENT_FLAGS.newTask)],
    ...categories.map((category): [string, string] => ['-c', category]),
  ];
  return [
    ...options.flatMap(([option, value]) => (value ? [option, value] : [])),
    ...extras.flatMap(({ name, type, value }) => [
      EXTRA_OPTIONS[type],
      name,
      Array.isArray(value)
        ? value.map((item) => item.replaceAll(',', '\\,')).join()
        : String(value),
    ]),
  ];
}

/** The `apps` effect. A start that Android blocks in the background goes through ADB or root. */
export class AppControl extends InstalledApps {
  constructor(
    apps: Apps,
    readonly shell: CommandRunner,
  ) {
    super(apps);
  }

  async launchApp(packageName: string, isRestarted = false): Promise<void> {
    try {
      await this.apps.launchApp(packageName, isRestarted);
    } catch (error) {
      await this.requireShellFallback(error);
      const output = await this.shell.runCommand([
        ...['cmd', 'package', 'resolve-activity', '--brief'],
        ...['-c', LAUNCHER_CATEGORY, packageName],
      ]);
      await this.startThroughShell({
        target: 'activity',
        action: 'android.intent.action.MAIN',
        categories: [LAUNCHER_CATEGORY],
        packageName,
        className: output.slice(output.lastIndexOf('/') + 1).trim(),
        flags: isRestarted ? INTENT_FLAGS.clearTask : 0,
      });
    }
  }

  async sendIntent(request: IntentRequest): Promise<void> {
    assertIntentAllowed(request);
    try {
      await this.apps.sendIntent(request);
    } catch (error) {
      // The shell cannot grant access to the app's files.
      if (request.file) {
        throw error;
      }
      await this.requireShellFallback(error);
      await this.startThroughShell(request);
    }
  }

  endBackgroundProcess(packageName: string): Promise<boolean> {
    return this.apps.endBackgroundProcess(packageName);
  }

  private async requireShellFallback(error: unknown): Promise<void> {
    if (getErrorCode(error) !== 'BACKGROUND_START_BLOCKED' || !(await this.shell.isAvailable())) {
      throw error;
    }
  }

  private async startThroughShell(request: IntentRequest): Promise<void> {
    const { stdout, stderr, exitCode } = await this.shell.runScript(
      buildCommand(['am', 'start', ...buildStartArguments(request)]),
    );
    // Older versions of am exit with 0 after an error.
    const errorLine = /^Error.*/m.exec(`${stderr}\n${stdout}`)?.[0];
    if (exitCode !== 0 || errorLine) {
      throw new PlatformError('INTENT_REFUSED', errorLine ?? stderr.trim().split('\n')[0] ?? '');
    }
  }
}
