import { uniq } from 'es-toolkit';
import { URL } from 'whatwg-url-minimum';
import {
  getRequiredPermissions,
  type ActionDefinition,
  type ActionRegistry,
} from '../engine/action-definition';
import { listExpressionSources } from '../engine/expressions/template';
import { applyDefaults } from '../engine/param-definition';
import { translate } from '../i18n/i18n';
import { REMOVED_SECRET_NAME } from '../macro/file-format/secret-patterns';
import type { Macro, StepParams } from '../macro/macro';
import type { PermissionName } from '../platform/permissions';
import type { EffectServices } from '../runtime/features';
import { listStrings } from './param-traversal';

/** In the order of the review, which starts with the most far-reaching ones. */
const CAPABILITY_TYPES = [
  'root',
  'shell',
  'runsCode',
  'screen',
  'sms',
  'cost',
  'dataLoss',
  'secrets',
  'network',
  'ai',
  'connections',
  'sendsData',
  'files',
  'macros',
  'device',
  'permissions',
] as const;
export type CapabilityType = (typeof CAPABILITY_TYPES)[number];

export interface Capability {
  type: CapabilityType;
  /** Hosts, secret names, permission labels or the titles of the actions concerned. */
  details: string[];
}

/** Any other effect counts as `device`, so that a new one is never left out of the review. */
const EFFECT_CAPABILITIES: Partial<Record<keyof EffectServices, CapabilityType | null>> = {
  stepState: null,
  macroReader: null,
  keyDerivation: null,
  macroControl: 'macros',
  macroBackup: 'files',
  serverControl: 'device',
  fileReader: 'files',
  fileWriter: 'files',
  filePicker: 'files',
  pdfEngine: 'files',
  pdfViewer: 'files',
  globalChanges: null,
  ai: 'ai',
  screen: 'screen',
  optionalScreen: 'screen',
  installedApps: 'device',
  appShell: 'device',
  privilegedShell: 'shell',
  adbShell: 'shell',
  rootShell: 'root',
};
const CATEGORY_CAPABILITIES: Partial<Record<ActionDefinition['category'], CapabilityType>> = {
  ui: 'screen',
  http: 'network',
  ai: 'ai',
  integrations: 'connections',
};
/** A step with one of these may contact any URL that it mentions. */
const CONNECTING_TYPES: CapabilityType[] = ['network', 'connections', 'runsCode', 'shell', 'root'];
const URL_ORIGIN = /\b(?:https?|wss?):\/\/[^\s/?#"'<>]+/gi;
const ADDRESS_PARAM_NAME = /(^url|Url|^host|Host)$/;

function readHost(address: string): string {
  const [origin = `https://${address.split('/')[0]}`] = address.match(URL_ORIGIN) ?? [];
  // The parser sees through `https://trusted.example@other.example` and look-alike letters.
  const isFixed = !address.startsWith('{{') && !origin.includes('{{') && URL.canParse(origin);
  return isFixed ? new URL(origin).hostname : translate('capability.network.dynamicHosts');
}

/** Reads the address parameters and, with isAnyTextAddress, the URLs in all other text. */
function listHosts(params: StepParams, isAnyTextAddress: boolean): string[] {
  return Object.entries(params)
    .filter(([name]) => isAnyTextAddress || ADDRESS_PARAM_NAME.test(name))
    .flatMap(([name, stored]) =>
      listStrings(stored).flatMap((text) =>
        ADDRESS_PARAM_NAME.test(name) && text !== '' ? [text] : (text.match(URL_ORIGIN) ?? []),
      ),
    )
    .map(readHost);
}

function listSecretNames(params: StepParams): string[] {
  return Object.values(params)
    .flatMap((stored) => listExpressionSources(stored ?? null))
    .flatMap((source) => [...source.matchAll(/\bsecret\W+(\w+)/g)].map((match) => match[1]!))
    .filter((name) => name !== REMOVED_SECRET_NAME);
}

function listActionCapabilities(
  action: ActionDefinition,
  permissions: PermissionName[],
): CapabilityType[] {
  const categoryType = CATEGORY_CAPABILITIES[action.category];
  const effectTypes = action.effects.map((effect) => {
    const type = EFFECT_CAPABILITIES[effect as keyof EffectServices];
    return type === undefined ? (categoryType ?? 'device') : type;
  });
  return [
    ...effectTypes,
    ...(action.risks ?? []),
    action.privilege,
    permissions.includes('sendSms') ? ('sms' as const) : null,
  ].filter((type) => type !== null && type !== undefined);
}

function listStepCapabilities(action: ActionDefinition, storedParams: StepParams): Capability[] {
  const params = applyDefaults(action.params, storedParams);
  const permissions = getRequiredPermissions(action, params);
  const types = listActionCapabilities(action, permissions);
  const hosts =
    types.length > 0
      ? listHosts(
          params,
          types.some((type) => CONNECTING_TYPES.includes(type)),
        )
      : [];
  const { title } = action.getTexts();
  return [
    ...types.filter((type) => type !== 'network').map((type) => ({ type, details: [title] })),
    { type: 'network', details: types.includes('network') && hosts.length === 0 ? [title] : hosts },
    { type: 'secrets', details: listSecretNames(params) },
    { type: 'permissions', details: permissions.map((name) => translate(`permission.${name}`)) },
  ];
}

/** Lists what a macro's own steps can do. Disabled steps count, because one tap enables them. */
export function listCapabilities(registry: ActionRegistry, macro: Macro): Capability[] {
  const capabilities = macro.graph.steps.flatMap(({ actionType, params }) => {
    const action = registry.get(actionType);
    return action ? listStepCapabilities(action, params) : [];
  });
  return CAPABILITY_TYPES.map((type) => ({
    type,
    details: uniq(
      capabilities.flatMap((capability) => (capability.type === type ? capability.details : [])),
    ),
  })).filter(({ details }) => details.length > 0);
}
