import type { ActionTexts } from '../i18n/action-texts';
import type { Outlet, StepParams } from '../macro/macro';
import type { Value, ValueObject, ValueType } from '../macro/values/value';
import type { PermissionName } from '../platform/permissions';
import type { IconName } from '../theme/tokens';
import type { ParamDefinitions } from './param-definition';
import type { StepContext } from './step-context';

export const CATEGORIES = [
  'ui',
  'wait',
  'ocrImage',
  'logic',
  'variables',
  'script',
  'http',
  'filesDocs',
  'media',
  'overlay',
  'device',
  'integrations',
  'ai',
] as const;
export type Category = (typeof CATEGORIES)[number];

export interface OutputDefinition {
  type: ValueType | 'any';
  /** The variable name that the form proposes. */
  defaultName: string;
  /** The result in a dry run. The variable list offers the fields of an object or of a row. */
  mock?: Value;
  /** Replaces mock when the parameters decide the result's shape. They may be invalid. */
  getMock?(params: StepParams): Value;
}

/** What the user should know before adding or importing a step. */
export type ActionRisk = 'cost' | 'dataLoss' | 'sendsData' | 'runsCode';

/** The traits of an action that do not depend on its parameter types. */
export interface ActionTraits {
  icon: IconName;
  output?: OutputDefinition;
  /** The step returns a boolean that selects its then or else block. */
  isCondition?: boolean;
  /** Blocks that the step runs itself through `flow`. */
  outlets?: Outlet[];
  /** false hides the "If it fails" option. */
  canFail?: boolean;
  /** The step is valid only inside a loop, or directly inside a step of this action type. */
  requiredParent?: string;
  /** Requested when the step is saved and checked before it runs. */
  permissions?: PermissionName[] | ((params: StepParams) => PermissionName[]);
  /** `shell` needs ADB or root. `root` also hides the action until root is opted in and granted. */
  privilege?: 'shell' | 'root';
  risks?: ActionRisk[];
  /** Action types that the picker suggests after this one. */
  suggestedNextTypes?: string[];
  /** Valid parameters, for the reference page, the assistant and the library-wide tests. */
  example: StepParams;
  /** Samples of the local variables that the step sets by itself, such as `ai`. */
  getMockVariables?(params: StepParams): ValueObject;
  /** Selects one of the texts' sentenceVariants; undefined selects the sentence. */
  getSentenceVariant?(params: StepParams): string | undefined;
}

export interface ActionDefinition extends ActionTraits {
  type: string;
  category: Category;
  group: string;
  params: ParamDefinitions;
  effects: readonly string[];
  getTexts(): ActionTexts;
  executeStep(params: Record<string, unknown>, context: StepContext): unknown;
}

export type ActionRegistry = ReadonlyMap<string, ActionDefinition>;

/** Gives the steps that declare one effect their interface to it. */
export interface EffectProvider<Service = unknown> {
  /** The service changes nothing, so a dry run uses it for real. */
  isReadOnly?: boolean;
  createService(context: StepContext): Service;
}

export type EffectProviders<Services> = {
  [Name in keyof Services]: EffectProvider<Services[Name]>;
};

/** True when the step's else block handles its failure rather than being one of its own outlets. */
export function hasErrorOutlet(action: ActionDefinition): boolean {
  return action.canFail !== false && !action.isCondition && !action.outlets?.includes('else');
}

/** The outlets that a step of this action always shows, the error outlet aside. */
export function getOwnOutlets(action: ActionDefinition): Outlet[] {
  return action.isCondition ? ['then', 'else'] : (action.outlets ?? []);
}

export function getRequiredPermissions(
  action: ActionDefinition,
  completeParams: StepParams,
): PermissionName[] {
  return typeof action.permissions === 'function'
    ? action.permissions(completeParams)
    : (action.permissions ?? []);
}
