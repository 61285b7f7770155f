import type { ActionDefinition, EffectProvider } from '../engine/action-definition';
import { RunManager } from '../engine/run-manager';
import { GlobalVariables } from '../engine/variables/global-variables';
import { translate } from '../i18n/i18n';
import { LazyActionRegistry } from '../integrations/actions/action-registry';
import { createUuid } from '../macro/uuid';
import type { Platform } from '../platform/platform';
import { createGlobalVariableRepository } from '../storage/global-variable-repository';
import { MacroRepository } from '../storage/macro-repository';
import { migrateDatabase } from '../storage/migrations';
import { RunRepository } from '../storage/run-repository';
import { loadSettingsStore, type SettingsStore } from '../storage/settings-store';
import { TriggerRepository } from '../storage/trigger-repository';
import { UserSecrets } from '../storage/user-secrets';
import { BackgroundService } from './background-service';
import { startLanguageSync } from './language-sync';
import { createPermissionCheck } from './permission-check';
import { logWarning } from './run-alerts';

/** Storage and the engine. Every feature is built on these. */
export interface CoreServices {
  platform: Platform;
  settings: SettingsStore;
  registry: LazyActionRegistry;
  macroRepository: MacroRepository;
  triggerRepository: TriggerRepository;
  runRepository: RunRepository;
  globals: GlobalVariables;
  secrets: UserSecrets;
  runs: RunManager;
  backgroundService: BackgroundService;
  createId(): string;
  /** Stops the macro's runs, then deletes it with its triggers and logs. */
  deleteMacro(macroId: string): Promise<void>;
}

/** effectProviders is filled once the features exist, because they in turn need these services. */
export async function createCoreServices(
  platform: Platform,
  actions: ActionDefinition[],
  effectProviders: Record<string, EffectProvider>,
): Promise<CoreServices> {
  const { database, clock, random } = platform;
  const settings = await loadSettingsStore(platform.keyValueStorage);
  await startLanguageSync(settings, platform.appLifecycle);
  await migrateDatabase(database);
  const registry = new LazyActionRegistry(actions);
  const triggerRepository = new TriggerRepository(database);
  const macroRepository = new MacroRepository(database, triggerRepository);
  const runRepository = new RunRepository(database);
  const globals = new GlobalVariables(createGlobalVariableRepository(database, clock));
  const secrets = new UserSecrets(platform.keystore);
  const backgroundService = new BackgroundService(platform.foregroundService);
  await Promise.all([
    globals.load(),
    runRepository.failUnfinishedRuns(
      translate('error.interrupted'),
      new Date(clock.getEpochMs()).toISOString(),
    ),
  ]);

  const runs = new RunManager({
    registry,
    effectProviders,
    clock,
    random,
    globals,
    runStore: runRepository,
    findMacro: (macroReference) => macroRepository.findMacro(macroReference),
    findSecret: (name) => secrets.findSecret(name),
    checkRequirements: createPermissionCheck(platform),
    prepareRun: async (run) => (run.mode === 'dry' ? undefined : backgroundService.applyStatus()),
  });
  runs.activeRuns.subscribe(
    (state) => void backgroundService.setActiveRuns(state.runs).catch(logWarning),
  );
  platform.foregroundService.subscribeToStopRequests(() => void runs.stopAllRuns());

  return {
    platform,
    settings,
    registry,
    macroRepository,
    triggerRepository,
    runRepository,
    globals,
    secrets,
    runs,
    backgroundService,
    createId: () => createUuid(random),
    async deleteMacro(macroId) {
      // Turned off first, so that no trigger starts another run in between.
      await macroRepository.setEnabled(macroId, false);
      await runs.stopMacro(macroId);
      await macroRepository.deleteMacro(macroId);
      runRepository.notifyListeners();
    },
  };
}
