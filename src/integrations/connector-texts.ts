import { mapValues, once, pickBy } from 'es-toolkit';
import { i18n, translate } from '../i18n/i18n';
import type { ActionTexts } from '../i18n/action-texts';
import type { TranslationKey, TranslationValues } from '../i18n/translation-key';
import {
  getFields,
  getParams,
  listChoiceNames,
  splitOperationName,
  type CatalogConnector,
} from './connector';
import type { Connector, Operation, ParamOptions } from './connector-schema';

/** Translates `connector.<key>`. The catalog test checks the keys that definitions imply. */
function translateTerm(key: string, values?: TranslationValues): string {
  return translate(`connector.${key}` as TranslationKey, values);
}

function findTerm(...keys: string[]): string | undefined {
  const key = keys.find((candidate) => i18n.exists(`connector.${candidate}`));
  return key && translateTerm(key);
}

export function getCategoryTitle(category: CatalogConnector['category']): string {
  return translateTerm(`category.${category}`);
}

/** The label of a step parameter or of a connection field. */
export function getLabel(name: string, { label }: { label?: string }): string {
  return translateTerm(`label.${label ?? name}`);
}

export function findHint(connector: Connector, name: string): string | undefined {
  return findTerm(`hint.${connector.id}.${name}`, `hint.${name}`);
}

/** The numbered steps that say where to get the credentials. */
export function listSetupSteps({ id, auth }: Connector): string[] {
  const guide = auth.type === 'oauth2' ? (auth.guide ?? 'oauth') : id;
  return findTerm(`setup.${id}`, `setup.${guide}`)?.split('\n') ?? [];
}

export function getOperationTitle(operationName: string): string {
  const { verb, noun } = splitOperationName(operationName);
  return translateTerm(`verb.${verb}`, { noun: translateTerm(`noun.${noun}`) });
}

function buildSentence(connector: Connector, operationName: string, operation: Operation): string {
  const { verb, noun } = splitOperationName(operationName);
  const phrases = [...(operation.sentence ?? '').matchAll(/(?:(\w+) )?\{(\w+)\}/g)];
  const subject = phrases.find(([, preposition]) => !preposition)?.[2];
  // "Send “Hello”" reads better than "Send message “Hello”".
  const isNounImplied =
    verb === 'send' && subject !== undefined && getParams(operation)[subject]?.type === 'multiline';
  // The values are inserted afterwards, because i18next would read their braces as its own.
  const object = [
    ...(isNounImplied ? [] : [translateTerm(`noun.${noun}`)]),
    ...phrases.map(([, preposition, name]) =>
      preposition
        ? translateTerm(`preposition.${preposition}`, { value: `<${name}>` })
        : `<${name}>`,
    ),
  ].join(' ');
  return translateTerm('sentence', {
    action: translateTerm(`verb.${verb}`, { noun: object }),
    service: connector.name,
  }).replace(/<(\w+)>/g, '{$1}');
}

function getOptionLabels(param: ParamOptions): Record<string, string> {
  const verbatimNames = Array.isArray(param.options) ? param.options : [];
  return Object.fromEntries(
    listChoiceNames(param).map((name) => [
      name,
      verbatimNames.includes(name) ? name : translateTerm(`option.${name}`),
    ]),
  );
}

function buildParamTexts(
  connector: Connector,
  operation: Operation,
): Required<Pick<ActionTexts, 'params' | 'hints' | 'options'>> {
  const params = getParams(operation);
  const fields = getFields(connector);
  const hints = mapValues(params, (_param, name) =>
    [findHint(connector, name), name in fields && translateTerm('defaultFromConnection')]
      .filter(Boolean)
      .join(' '),
  );
  return {
    params: mapValues(params, (param, name) => getLabel(name, param)),
    hints: pickBy(hints, Boolean) as typeof hints,
    options: mapValues(params, getOptionLabels),
  };
}

/**
 * Composes an operation's texts from the shared vocabulary, in the current language. The search
 * reads every operation's title, description and keywords, so the others are composed on first use.
 */
export function buildOperationTexts(
  connector: CatalogConnector,
  operationName: string,
  operation: Operation,
): ActionTexts {
  const title = getOperationTitle(operationName);
  const getSentence = once(() => buildSentence(connector, operationName, operation));
  const getParamTexts = once(() => buildParamTexts(connector, operation));
  return {
    title,
    description: translateTerm('description', { action: title, service: connector.name }),
    keywords: [connector.name, connector.keywords, getCategoryTitle(connector.category)].join(' '),
    get sentence() {
      return getSentence();
    },
    get params() {
      return getParamTexts().params;
    },
    get hints() {
      return getParamTexts().hints;
    },
    get options() {
      return getParamTexts().options;
    },
  };
}
