import type { ActionDefinition, ActionRegistry } from '../engine/action-definition';
import { translate } from '../i18n/i18n';
import { findConnectionProblem } from '../integrations/connection-problem';
import type { ConnectionRecords } from '../integrations/connection-store';
import type { StepTree } from '../macro/step-tree';
import type { PermissionName } from '../platform/permissions';
import { getStepEntries, listEnclosingBlocks, type StepEntry } from './step-entries';
import { getStepFacts, type StepFacts } from './step-facts';
import { listContextVariables } from './step-scope';

/** The state of the phone and of the app that steps depend on. */
export interface CheckEnvironment {
  /** Global variables, and secrets as `secret.name`. */
  storedNames: ReadonlySet<string>;
  missingPermissions: ReadonlySet<PermissionName>;
  hasScreenBackend: boolean;
  hasShell: boolean;
  hasRoot: boolean;
  connections: ConnectionRecords;
}

export interface StepProblem {
  /** `error`: the step is certain to fail as written, and saving asks first. */
  severity: 'error' | 'warning';
  message: string;
  unknownName?: string;
  /** What resolves the problem outside the step's form. */
  fix?:
    | { type: 'permission'; permission: PermissionName }
    | { type: 'backend' }
    | { type: 'connection'; connectorId: string; label: string };
}

export type ProblemsByStepId = ReadonlyMap<string, StepProblem[]>;

interface CheckedStep {
  entry: StepEntry;
  action: ActionDefinition;
  facts: StepFacts;
  /** Variables that earlier steps create. */
  assignedNames: ReadonlySet<string>;
  registry: ActionRegistry;
}

type StepCheck = (step: CheckedStep, environment: CheckEnvironment) => StepProblem[];

const checkParams: StepCheck = ({ facts }) =>
  facts.paramErrors.map((message) => ({ severity: 'error', message }));

const checkParent: StepCheck = ({ entry, action: { requiredParent }, registry }) => {
  if (requiredParent === undefined || entry.isDetached) {
    return [];
  }
  if (requiredParent === 'loop') {
    const isInLoop = listEnclosingBlocks(entry).some(({ outlet }) => outlet === 'loop');
    return isInLoop ? [] : [{ severity: 'error', message: translate('error.outsideLoop') }];
  }
  if (entry.parent?.entry.step.actionType === requiredParent && entry.parent.outlet !== 'else') {
    return [];
  }
  const title = registry.get(requiredParent)?.getTexts().title ?? requiredParent;
  return [{ severity: 'error', message: translate('editor.problem.wrongParent', { title }) }];
};

// A warning only: a calling macro or a script can supply a variable that no step declares.
const checkVariables: StepCheck = ({ entry, facts, assignedNames, registry }, { storedNames }) =>
  facts.variables.required
    .filter(
      (name, index, names) =>
        !assignedNames.has(name) &&
        !storedNames.has(name) &&
        names.indexOf(name) === index &&
        !listContextVariables(entry, registry).some((variable) => variable.name === name),
    )
    .map((name) => ({
      severity: 'warning',
      message: name.startsWith('secret.')
        ? translate('editor.problem.unknownSecret', { name: name.slice('secret.'.length) })
        : translate('editor.problem.unknownVariable', { name }),
      unknownName: name,
    }));

const checkPermissions: StepCheck = ({ facts }, { missingPermissions }) =>
  facts.permissions
    .filter((permission) => missingPermissions.has(permission))
    .map((permission) => ({
      severity: 'warning',
      message: translate('editor.problem.permission', {
        permission: translate(`permission.${permission}`),
      }),
      fix: { type: 'permission', permission },
    }));

function findMissingBackend(
  { privilege, effects }: ActionDefinition,
  { hasRoot, hasShell, hasScreenBackend }: CheckEnvironment,
): 'root' | 'shell' | 'screen' | undefined {
  if (privilege === 'root' && !hasRoot) {
    return 'root';
  }
  if (privilege === 'shell' && !hasShell) {
    return 'shell';
  }
  return effects.includes('screen') && !hasScreenBackend ? 'screen' : undefined;
}

const checkBackend: StepCheck = ({ action }, environment) => {
  const backend = findMissingBackend(action, environment);
  return backend
    ? [
        {
          severity: 'warning',
          message: translate(`editor.problem.${backend}`),
          fix: { type: 'backend' },
        },
      ]
    : [];
};

const checkConnection: StepCheck = ({ action }, { connections }) => {
  const problem = findConnectionProblem(action.type, connections);
  if (!problem) {
    return [];
  }
  const { connectorId, message, fixLabel: label } = problem;
  return [{ severity: 'warning', message, fix: { type: 'connection', connectorId, label } }];
};

/** Each enabled step passes through these, and shows their problems in this order. */
const STEP_CHECKS: StepCheck[] = [
  checkParams,
  checkPermissions,
  checkBackend,
  checkConnection,
  checkParent,
  checkVariables,
];

/** Returns the problems of the steps that have any, in list order. */
export function findProblems(
  tree: StepTree,
  registry: ActionRegistry,
  environment: CheckEnvironment,
): ProblemsByStepId {
  const problemsByStepId = new Map<string, StepProblem[]>();
  const assignedNames = new Set<string>();
  for (const entry of getStepEntries(tree).values()) {
    const { step } = entry;
    const action = registry.get(step.actionType);
    const problems: StepProblem[] = [];
    if (entry.incomingPoint === null) {
      problems.push({ severity: 'warning', message: translate('editor.problem.unconnected') });
    }
    if (!action) {
      problems.push({
        severity: entry.isSkipped ? 'warning' : 'error',
        message: translate('editor.problem.unknownAction'),
      });
    } else if (!entry.isSkipped) {
      const facts = getStepFacts(action, step);
      const checkedStep = { entry, action, facts, assignedNames, registry };
      STEP_CHECKS.forEach((checkStep) => problems.push(...checkStep(checkedStep, environment)));
      facts.createdNames.forEach((name) => assignedNames.add(name));
    }
    if (problems.length > 0) {
      problemsByStepId.set(step.id, problems);
    }
  }
  return problemsByStepId;
}

/** Lists the connected steps that are certain to fail. */
export function listInvalidSteps(tree: StepTree, problemsByStepId: ProblemsByStepId): StepEntry[] {
  return [...getStepEntries(tree).values()].filter(
    ({ step, isDetached }) =>
      !isDetached && problemsByStepId.get(step.id)?.some(({ severity }) => severity === 'error'),
  );
}
