import type { ResolvedParams } from '../actions/define-action';
import type { ParamDefinitions } from '../engine/param-definition';
import { getActionTexts, type ActionTextKey, type ActionTexts } from '../i18n/action-texts';
import type { StepParams } from '../macro/macro';
import type { ValueObject } from '../macro/values/value';
import type { DeviceEventPayloads, DeviceEventSource } from '../platform/device-events';
import type { PermissionName } from '../platform/permissions';
import type { IconName, TileColor } from '../theme/tokens';
import { CONSTRAINT_PARAMS } from './trigger-constraints';

type TypeOfTextKey<Key> = Key extends `${infer Type}Trigger` ? Type : never;
/** The texts of type X are the entry `XTrigger` of actions-triggers.json. */
export type TriggerType = TypeOfTextKey<ActionTextKey>;

/** One occurrence of a trigger. */
export interface Firing {
  /** The fields of `{{trigger.*}}`, to which `type` and `time` are added. */
  triggerData: ValueObject;
  /** Why the run starts, in the user's language. */
  causeDetail: string;
  /** Initial local variables. */
  inputs?: ValueObject;
  /** Values that the run must redact. */
  secrets?: string[];
  /** Firings with different keys have separate cooldowns. */
  cooldownKey?: string;
}

export interface MatchContext<Payload> {
  triggerId: string;
  timeZone: string;
  /** The source's payload before this one; null for the first since it was registered. */
  previousPayload: Payload | null;
  /**
   * Hysteresis. Pass true inside the target range, false well outside it, and null in between.
   * Returns true on a change from false to true. The last value outlives the process.
   * initialValue is the baseline when the first value is null.
   */
  detectRisingEdge(isInside: boolean | null, initialValue?: boolean): boolean;
}

export type EventMatcher<Payload = never> = (
  payload: Payload,
  context: MatchContext<Payload>,
) => Firing | null;

interface TriggerTraits {
  type: TriggerType;
  icon: IconName;
  color: TileColor;
  /** Needed before the trigger can fire. */
  permissions?: PermissionName[] | ((completeConfig: StepParams) => PermissionName[]);
  /** The declared fields of `{{trigger.*}}` besides `type` and `time`, with realistic values. */
  sample: ValueObject;
  /** A valid config. */
  example: StepParams;
  /** Android starts the app for this trigger's events, so it needs no standing service. */
  canStartApp?: boolean;
  maxStartsPerMinute?: number;
  getSentenceVariant?(completeConfig: StepParams): string | undefined;
}

export interface TriggerDefinition extends TriggerTraits {
  /** The type's own parameters. */
  params: ParamDefinitions;
  /** params, and the conditions, cooldown and deferral that every type has. */
  configParams: ParamDefinitions;
  /** The summary is the texts' sentence. */
  getTexts(): ActionTexts;
  /** Absent when the scheduler, the server or the overlay fires the trigger. */
  source?: DeviceEventSource;
  createMatcher?(params: Record<string, unknown>): EventMatcher;
}

interface TriggerSpecification<
  Params extends ParamDefinitions,
  Source extends DeviceEventSource,
> extends TriggerTraits {
  params: Params;
  source?: Source;
  createMatcher?(params: ResolvedParams<Params>): EventMatcher<DeviceEventPayloads[Source]>;
}

/** One definition gives the picker entry, the form, the summary, the variables and the matching. */
export function defineTrigger<
  Params extends ParamDefinitions,
  Source extends DeviceEventSource = never,
>(specification: TriggerSpecification<Params, Source>): TriggerDefinition {
  return {
    ...specification,
    configParams: { ...specification.params, ...CONSTRAINT_PARAMS },
    getTexts: () => getActionTexts(`${specification.type}Trigger`),
    // compileTrigger resolves this specification's params, and only its source reaches the matcher.
    createMatcher: specification.createMatcher as TriggerDefinition['createMatcher'],
  };
}
