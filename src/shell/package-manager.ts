import { UserError } from '../i18n/user-error';
import { createCommandError, type CommandOptions, type CommandRunner } from './command-runner';
import { buildCommand, type ShellArgument } from './shell-quoting';

export const OWN_PACKAGE_NAME = 'com.tapwren';

/** A label is not accepted: these commands destroy data, so they must not guess the app. */
export function checkPackageName(packageName: string): void {
  if (!/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/.test(packageName)) {
    throw new UserError('administration.error.notPackageName', { packageName });
  }
  if (packageName === OWN_PACKAGE_NAME) {
    throw new UserError('administration.error.ownPackage');
  }
}

/** Android's package manager, for the current user. */
export class PackageManager {
  private userId: Promise<string> | undefined;

  constructor(private readonly runner: CommandRunner) {}

  /** filterFlags are those of `pm list packages`, such as -d for disabled apps. */
  async isListed(packageName: string, ...filterFlags: string[]): Promise<boolean> {
    const output = await this.runForUser(['list', 'packages', ...filterFlags], [packageName]);
    return output.split('\n').some((line) => line.trim() === `package:${packageName}`);
  }

  async checkInstalled(packageName: string): Promise<void> {
    checkPackageName(packageName);
    if (!(await this.isListed(packageName))) {
      throw new UserError('administration.error.notInstalled', { packageName });
    }
  }

  async isPermissionGranted(packageName: string, permission: string): Promise<boolean> {
    const dump = await this.runner.runCommand(['dumpsys', 'package', packageName]);
    const userId = await this.getUserId();
    // Install permissions precede the users' sections, and each section has its runtime ones.
    const [commonSection = '', ...userSections] = dump.split(/^ +User (?=\d+:)/m);
    return [commonSection, ...userSections.filter((section) => section.startsWith(`${userId}:`))]
      .flatMap((section) => section.split('\n'))
      .some((line) => line.trim().startsWith(`${permission}: granted=true`));
  }

  async runForUser(
    command: ShellArgument[],
    operands: ShellArgument[],
    options?: CommandOptions,
  ): Promise<string> {
    const words = ['pm', ...command, '--user', await this.getUserId(), ...operands];
    const result = await this.runner.runScript(buildCommand(words), options);
    // Some versions print a failure and still exit with 0.
    if (result.exitCode !== 0 || /^(Failure|Failed|Error)\b/m.test(result.stdout + result.stderr)) {
      throw createCommandError(result);
    }
    return result.stdout;
  }

  private getUserId(): Promise<string> {
    this.userId ??= this.runner.runCommand(['am', 'get-current-user']).then((text) => text.trim());
    return this.userId;
  }
}
