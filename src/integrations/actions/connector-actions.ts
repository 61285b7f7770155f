import { mapValues, pickBy } from 'es-toolkit';
import {
  defineConflictParam,
  definePathParam,
  defineTextParam,
  defineTimeoutParam,
  makeOptional,
} from '../../actions/params';
import type {
  ActionDefinition,
  ActionRisk,
  OutputDefinition,
} from '../../engine/action-definition';
import type { ParamDefinitions } from '../../engine/param-definition';
import { i18n } from '../../i18n/i18n';
import type { ActionTexts } from '../../i18n/action-texts';
import { getValueType } from '../../macro/values/conversion';
import { RESERVED_NAMES } from '../../macro/values/value';
import type { IconName } from '../../theme/tokens';
import { CONNECTORS } from '../catalog';
import {
  getActionType,
  getFields,
  getParams,
  isReadOnly,
  splitOperationName,
  type CatalogConnector,
  type ConnectorCategory,
} from '../connector';
import type { Operation } from '../connector-schema';
import { DEFAULT_TIMEOUT_SECONDS } from '../connector-session';
import { buildOperationTexts } from '../connector-texts';
import { isListing } from '../run-operation';
import { executeOperation, type OperationContext } from './execute-operation';
import { defineOperationParam, getExampleValue } from './operation-params';

const CATEGORY_ICONS: Record<ConnectorCategory, IconName> = {
  messengers: 'message-circle',
  mail: 'mail',
  spreadsheets: 'table',
  trackers: 'list-checks',
  cloudStorage: 'cloud',
  smartHome: 'house',
  marketData: 'trending-up',
  notes: 'notebook',
  calendar: 'calendar',
  push: 'bell',
  webData: 'globe',
};

const TIMEOUT_PARAM = defineTimeoutParam({
  defaultValue: DEFAULT_TIMEOUT_SECONDS,
  isAdvanced: true,
});
const DOWNLOAD_PARAMS: ParamDefinitions = {
  downloadDirectory: definePathParam({ target: 'directory', access: 'write', defaultValue: '.' }),
  downloadName: makeOptional(
    defineTextParam({ isIdentifier: true, labelKey: 'integrations.downloadName' }),
  ),
  ifExists: defineConflictParam({ defaultValue: 'keepBoth' }),
};

function defineOutput(operationName: string, operation: Operation): OutputDefinition | undefined {
  const { output, response } = operation;
  const { noun } = splitOperationName(operationName);
  const defaultName = (RESERVED_NAMES as readonly string[]).includes(noun) ? 'result' : noun;
  if (response === 'file') {
    return { type: 'text', defaultName: 'path', mock: 'download.pdf' };
  }
  if (!output) {
    return isListing(operation) ? { type: 'list', defaultName, mock: [] } : undefined;
  }
  const row = Array.isArray(output) ? output[1] : mapValues(output, ([, mock]) => mock);
  const mock = isListing(operation) ? [row] : row;
  return { type: getValueType(mock), defaultName, mock };
}

function listRisks(operationName: string, operation: Operation): ActionRisk[] {
  const risks: Partial<Record<ActionRisk, boolean>> = {
    sendsData: !isReadOnly(operation),
    cost: operation.hasCost,
    dataLoss: ['delete', 'clear'].includes(splitOperationName(operationName).verb),
  };
  return Object.keys(pickBy(risks, Boolean)) as ActionRisk[];
}

function defineOperationAction(
  connector: CatalogConnector,
  operationName: string,
  operation: Operation,
): ActionDefinition {
  const params = getParams(operation);
  const fields = getFields(connector);
  const isDownload = operation.response === 'file';
  const textsByLanguage: Record<string, ActionTexts> = {};
  return {
    type: getActionType(connector, operationName),
    category: 'integrations',
    group: connector.id,
    icon: CATEGORY_ICONS[connector.category],
    params: {
      ...mapValues(params, (param, name) => defineOperationParam(param, name in fields)),
      ...(isDownload && DOWNLOAD_PARAMS),
      timeoutSeconds: TIMEOUT_PARAM,
    },
    output: defineOutput(operationName, operation),
    effects: [
      'integrations',
      ...(Object.values(params).some(({ type }) => type === 'file') ? ['fileReader'] : []),
      ...(isDownload ? ['fileWriter'] : []),
    ],
    risks: listRisks(operationName, operation),
    example: mapValues(
      pickBy(
        params,
        (param) => !param.isOptional && param.default === undefined && param.type !== 'choice',
      ) as typeof params,
      getExampleValue,
    ),
    getTexts: () =>
      (textsByLanguage[i18n.language] ??= buildOperationTexts(connector, operationName, operation)),
    // The interpreter adds the services of the effects above to the context.
    executeStep: (resolvedParams, context) =>
      executeOperation(connector, operation, resolvedParams, context as OperationContext),
  };
}

/** One action for each operation of each connector. */
export function createConnectorActions(): ActionDefinition[] {
  return CONNECTORS.flatMap((connector) =>
    Object.entries(connector.operations).map((entry) => defineOperationAction(connector, ...entry)),
  );
}
