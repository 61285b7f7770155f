import type { ShellPlatform } from '../../platform/shell';

export function createAndroidShellPlatform(): ShellPlatform {
  return {};
}
