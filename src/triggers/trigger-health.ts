import { uniq } from 'es-toolkit';
import type { AutomationFeature } from '../automation/automation-feature';
import { translate } from '../i18n/i18n';
import type { PermissionName } from '../platform/permissions';
import type { CoreServices } from '../runtime/core-services';
import type { ActiveTrigger } from './active-triggers';
import { inspectTrigger } from './trigger-inspection';
import { listTriggerPermissions } from './trigger-registry';
import type { TriggerService } from './trigger-service';

/** Their own battery managers end background apps even when Android's optimization is off. */
const RESTRICTIVE_MANUFACTURERS = [
  'xiaomi',
  'huawei',
  'honor',
  'oneplus',
  'oppo',
  'realme',
  'vivo',
  'samsung',
  'meizu',
  'asus',
  'tecno',
  'infinix',
];
const VENDOR_NOTICE_KEY = 'triggers.isVendorNoticeDismissed';

export type HealthFix =
  | { type: 'permissions'; names: PermissionName[] }
  | { type: 'trigger'; macroId: string }
  | { type: 'retry' | 'locationSettings' | 'screenControl' | 'vendorSettings' };

/** Something that will, or may, keep a macro from firing. */
export interface HealthProblem {
  title: string;
  message: string;
  macroNames: string[];
  fix: HealthFix;
}

function listMacroNames(triggers: ActiveTrigger[]): string[] {
  return uniq(triggers.map(({ macroName }) => macroName));
}

export class TriggerHealth {
  constructor(
    private readonly core: CoreServices,
    private readonly service: TriggerService,
    private readonly automation: AutomationFeature,
  ) {}

  /** The most serious first. */
  async listProblems(): Promise<HealthProblem[]> {
    const { activeTriggers, invalidTriggers } = await this.service.getTriggerSet();
    const triggers = [...activeTriggers.values()];
    const unattendedTriggers = triggers.filter(({ trigger }) => trigger.type !== 'manualShortcut');
    const problemLists = await Promise.all([
      this.findTriggerProblems(triggers),
      invalidTriggers.map(({ trigger, macroName }): HealthProblem => ({
        title: translate('triggers.health.invalid'),
        message: inspectTrigger(trigger, this.core.globals.store).error ?? '',
        macroNames: [macroName],
        fix: { type: 'trigger', macroId: trigger.macroId },
      })),
      this.findScreenControlProblems(triggers),
      unattendedTriggers.length > 0 ? this.findBackgroundProblems(unattendedTriggers) : [],
    ]);
    return problemLists.flat();
  }

  async dismissVendorNotice(): Promise<void> {
    await this.core.platform.keyValueStorage.setItem(VENDOR_NOTICE_KEY, 'true');
    this.service.notifyListeners();
  }

  private async isGranted(name: PermissionName): Promise<boolean> {
    return (await this.core.platform.permissions.getStatus(name)) === 'granted';
  }

  /** Reports each trigger under its first problem only, since the later ones follow from it. */
  private async findTriggerProblems(triggers: ActiveTrigger[]): Promise<HealthProblem[]> {
    const { subscriptions, entryPoints } = this.service;
    const problems: HealthProblem[] = [];
    const remainingTriggers = new Map(
      triggers.map((active) => [
        active,
        listTriggerPermissions(active.definition, active.trigger.config),
      ]),
    );

    function reportProblem(
      problem: Omit<HealthProblem, 'macroNames'>,
      isAffected: (active: ActiveTrigger, names: PermissionName[]) => boolean,
    ): void {
      const affectedTriggers = [...remainingTriggers]
        .filter(([active, names]) => isAffected(active, names))
        .map(([active]) => active);
      affectedTriggers.forEach((active) => remainingTriggers.delete(active));
      if (affectedTriggers.length > 0) {
        problems.push({ ...problem, macroNames: listMacroNames(affectedTriggers) });
      }
    }

    const permissionNames = uniq([...remainingTriggers.values()].flat());
    for (const name of permissionNames) {
      if (!(await this.isGranted(name))) {
        const title = translate('triggers.health.permission', {
          permission: translate(`permission.${name}`),
        });
        reportProblem(
          {
            title,
            message: translate(`permissions.reason.${name}`),
            fix: { type: 'permissions', names: [name] },
          },
          (_active, names) => names.includes(name),
        );
      }
    }
    if (
      permissionNames.includes('location') &&
      !(await this.core.platform.deviceSettings.isSwitchOn('location'))
    ) {
      reportProblem(
        {
          title: translate('triggers.health.locationOff'),
          message: translate('triggers.health.locationOffHint'),
          fix: { type: 'locationSettings' },
        },
        (_active, names) => names.includes('location'),
      );
    }
    for (const [failedId, message] of [...subscriptions.failures, ...entryPoints.failures]) {
      reportProblem(
        { title: translate('triggers.health.notListening'), message, fix: { type: 'retry' } },
        ({ definition, trigger }) => definition.source === failedId || trigger.id === failedId,
      );
    }
    return problems;
  }

  private async findScreenControlProblems(triggers: ActiveTrigger[]): Promise<HealthProblem[]> {
    const { macroRepository, registry } = this.core;
    const { isLoaded, activeBackend } = this.automation.backendStatuses.getState();
    if (!isLoaded || activeBackend !== null || triggers.length === 0) {
      return [];
    }
    const macroIds = new Set(triggers.map(({ trigger }) => trigger.macroId));
    const macroNames = (await macroRepository.listMacros())
      .filter(
        ({ id, graph }) =>
          macroIds.has(id) &&
          graph.steps.some(
            ({ actionType, disabled }) =>
              !disabled && registry.get(actionType)?.effects.includes('screen'),
          ),
      )
      .map(({ name }) => name);
    const problem = {
      title: translate('triggers.health.noBackend'),
      message: translate('triggers.health.noBackendHint'),
      macroNames,
    };
    return macroNames.length > 0 ? [{ ...problem, fix: { type: 'screenControl' } }] : [];
  }

  private async findBackgroundProblems(triggers: ActiveTrigger[]): Promise<HealthProblem[]> {
    const { deviceInformation, keyValueStorage } = this.core.platform;
    const problems: HealthProblem[] = [];
    function addProblem(
      key: 'battery' | 'service' | 'exactAlarms' | 'vendor',
      fix: HealthFix,
      values = {},
      affectedTriggers = triggers,
    ): void {
      problems.push({
        title: translate(`triggers.health.${key}`, values),
        message: translate(`triggers.health.${key}Hint`, values),
        macroNames: listMacroNames(affectedTriggers),
        fix,
      });
    }

    if (!(await this.isGranted('unrestrictedBattery'))) {
      addProblem('battery', { type: 'permissions', names: ['unrestrictedBattery'] });
    } else if (this.service.isServiceRefused) {
      addProblem('service', { type: 'retry' });
    }
    const schedules = triggers.filter(({ trigger }) => trigger.type === 'schedule');
    if (schedules.length > 0 && !(await this.isGranted('exactAlarms'))) {
      addProblem('exactAlarms', { type: 'permissions', names: ['exactAlarms'] }, {}, schedules);
    }
    const { manufacturer } = await deviceInformation.getDeviceInfo();
    if (
      RESTRICTIVE_MANUFACTURERS.includes(manufacturer.toLowerCase()) &&
      (await keyValueStorage.getItem(VENDOR_NOTICE_KEY)) === null
    ) {
      addProblem('vendor', { type: 'vendorSettings' }, { manufacturer });
    }
    return problems;
  }
}
