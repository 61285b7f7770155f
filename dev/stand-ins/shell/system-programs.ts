import { SIMULATED_APPS } from '../automation/phone-apps';
import type { Program } from './simulated-programs';

const SAMPLE_LOG = `--------- beginning of main
1799654400.120  1480  1502 I ActivityTaskManager: Displayed com.example.clock
1799654401.500  2210  2210 W Chat    : Retrying: no network
1799654402.000  2210  2231 E Chat    : Upload failed
`;

export interface SimulatedSystem {
  packages: Map<string, { isEnabled: boolean; hasData: boolean; permissions: Set<string> }>;
  properties: Map<string, string>;
  /** The files that only root can open, by path. */
  files: Map<string, string>;
  powerRequests: string[];
}

export function createSimulatedSystem(): SimulatedSystem {
  const packageNames = [...SIMULATED_APPS.map((app) => app.packageName), 'com.example.notes'];
  return {
    packages: new Map(
      packageNames.map((name) => [
        name,
        { isEnabled: true, hasData: true, permissions: new Set() },
      ]),
    ),
    properties: new Map([
      ['ro.product.model', 'Simulated phone'],
      ['ro.build.version.release', '16'],
    ]),
    files: new Map([['/sys/class/power_supply/battery/capacity', '87\n']]),
    powerRequests: [],
  };
}

function runPackageManager({ packages }: SimulatedSystem, operands: string[]): string | undefined {
  const [command] = operands;
  const [packageName = '', permission = ''] = operands.slice(operands.indexOf('--user') + 2);
  const app = packages.get(packageName);
  if (command === 'list') {
    return app && !(operands.includes('-d') && app.isEnabled) ? `package:${packageName}\n` : '';
  }
  if (command === 'install') {
    return 'Success\n';
  }
  if (!app) {
    throw new Error(`Unknown package: ${packageName}`);
  }
  const changes: Record<string, () => unknown> = {
    uninstall: () => packages.delete(packageName),
    enable: () => (app.isEnabled = true),
    'disable-user': () => (app.isEnabled = false),
    clear: () => (app.hasData = false),
    grant: () => app.permissions.add(permission),
    revoke: () => app.permissions.delete(permission),
  };
  const applyChange = changes[command ?? ''];
  applyChange?.();
  return applyChange && 'Success\n';
}

function runCat({ files }: SimulatedSystem, [first = '', path]: string[], inputText = ''): string {
  if (path !== undefined) {
    files.set(path, (first === '>>' ? (files.get(path) ?? '') : '') + inputText);
    return '';
  }
  const text = files.get(first);
  if (text === undefined) {
    throw new Error(`cat: ${first}: No such file or directory`);
  }
  return text;
}

/** The programs behind the administration actions. */
export function createSystemPrograms(system: SimulatedSystem): Record<string, Program> {
  return {
    echo: (operands) => `${operands.join(' ')}\n`,
    id: (_operands, _request, target) =>
      target === 'root' ? 'uid=0(root)\n' : 'uid=2000(shell)\n',
    am: ([command]) => (command === 'get-current-user' ? '0\n' : undefined),
    pm: (operands) => runPackageManager(system, operands),
    cat: (operands, { inputText }) => runCat(system, operands, inputText),
    getprop: ([name = '']) => `${system.properties.get(name) ?? ''}\n`,
    setprop([name = '', value = '']) {
      if (name.startsWith('ro.')) {
        throw new Error(`Failed to set property '${name}' to '${value}'.`);
      }
      system.properties.set(name, value);
      return '';
    },
    logcat(operands) {
      const hiddenLetters = 'VDIWEF'.split(operands.at(-1)!.slice(-1))[0];
      return SAMPLE_LOG.replace(new RegExp(`^[\\d. ]+ [${hiddenLetters}] .*\n`, 'gm'), '');
    },
    svc([service, ...operands]) {
      if (service !== 'power') {
        return undefined;
      }
      system.powerRequests.push(operands.join(' '));
      return '';
    },
    dumpsys([service, packageName = '']) {
      const permissions = [...(system.packages.get(packageName)?.permissions ?? [])];
      const lines = permissions.map((name) => `        ${name}: granted=true\n`);
      return service === 'package' ? `    User 0: installed=true\n${lines.join('')}` : undefined;
    },
  };
}
