import { mapValues } from 'es-toolkit';
import type { Value } from '../macro/values/value';
import type {
  Connector,
  FieldOptions,
  Operation,
  ParamOptions,
  RequestTemplate,
} from './connector-schema';

export const CONNECTOR_CATEGORIES = [
  'messengers',
  'mail',
  'spreadsheets',
  'trackers',
  'cloudStorage',
  'smartHome',
  'marketData',
  'notes',
  'calendar',
  'push',
  'webData',
] as const;
export type ConnectorCategory = (typeof CONNECTOR_CATEGORIES)[number];

export interface CatalogConnector extends Connector {
  category: ConnectorCategory;
}

/** The values of a connection's fields, by field name. */
export type Credentials = Record<string, string>;

const READ_ONLY_METHODS = ['GET', 'HEAD', 'PROPFIND'];
export const DEFAULT_MAX_ITEM_COUNT = 100;

/** Expands `'text?'` to `{ type: 'text', isOptional: true }`. */
function expandShorthand<Options>(declaration: string | Options): Options {
  return typeof declaration === 'string'
    ? ({ type: declaration.replace('?', ''), isOptional: declaration.endsWith('?') } as Options)
    : declaration;
}

/** The fields of the connection form, those that OAuth implies included. */
export function getFields({ auth, fields = {} }: Connector): Record<string, FieldOptions> {
  const clientFields: Record<string, FieldOptions> = {};
  if (auth.type === 'oauth2') {
    clientFields.clientId = { type: 'text' };
    if (auth.clientSecret !== 'none') {
      clientFields.clientSecret = { type: 'secret', isOptional: auth.clientSecret === 'optional' };
    }
  }
  return {
    ...clientFields,
    ...mapValues(fields, (declaration) => {
      const field = expandShorthand<FieldOptions>(declaration);
      return { ...field, default: field.default ?? field.options?.[0] };
    }),
  };
}

/** The parameters of the step form, the item limit that paging implies included. */
export function getParams({ params = {}, paging }: Operation): Record<string, ParamOptions> {
  return {
    ...mapValues(params, (declaration) => {
      const param = expandShorthand<ParamOptions>(declaration);
      // A switch has no third position for leaving a value as it is.
      return param.type === 'boolean' && param.isOptional && param.default === undefined
        ? { ...param, type: 'choice' as const, options: { true: true, false: false } }
        : param;
    }),
    ...(paging && {
      maxItems: { type: 'integer', min: 1, max: 10_000, default: DEFAULT_MAX_ITEM_COUNT },
    }),
  };
}

/** The value sent for each option of a choice. An optional choice starts with `notSet`. */
export function getChoiceValues({ options, isOptional }: ParamOptions): Record<string, Value> {
  const values = Array.isArray(options)
    ? Object.fromEntries(options.map((option) => [option, option]))
    : options;
  return values && isOptional ? { notSet: null, ...values } : (values ?? {});
}

/** In the order of the definition, which an object does not keep for numeric names. */
export function listChoiceNames(param: ParamOptions): string[] {
  return Array.isArray(param.options)
    ? [...(param.isOptional ? ['notSet'] : []), ...param.options]
    : Object.keys(getChoiceValues(param));
}

/** False for a public service, whose steps run without being connected. */
export function needsConnection(connector: Connector): boolean {
  return Object.values(getFields(connector)).some(
    (field) => !field.isOptional && field.default === undefined,
  );
}

export function splitRequestLine({ request }: RequestTemplate): { method: string; target: string } {
  const [method = '', target = ''] = request.split(' ');
  return { method, target };
}

export function isReadOnly(template: RequestTemplate): boolean {
  return template.isReadOnly ?? READ_ONLY_METHODS.includes(splitRequestLine(template).method);
}

/** Splits `listTimeEntries` into `list` and `timeEntries`. */
export function splitOperationName(operationName: string): { verb: string; noun: string } {
  const index = operationName.search(/[A-Z]/);
  return {
    verb: operationName.slice(0, index),
    noun: operationName.charAt(index).toLowerCase() + operationName.slice(index + 1),
  };
}

export function getActionType(connector: Connector, operationName: string): string {
  return `${connector.id}.${operationName}`;
}

/** Returns undefined for a built-in action, whose type has no dot. Loads no connector. */
export function getConnectorId(actionType: string): string | undefined {
  return actionType.includes('.') ? actionType.split('.')[0] : undefined;
}
