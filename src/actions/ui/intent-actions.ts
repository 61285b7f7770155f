import { INTENT_FLAGS, type AppControl } from '../../automation/app-control';
import { UserError } from '../../i18n/user-error';
import {
  convertToBoolean,
  convertToList,
  convertToNumber,
  convertToText,
  createValueError,
} from '../../macro/values/conversion';
import type { IntentExtra, IntentRequest } from '../../platform/automation';
import { defineAction, defineGroup, type ResolvedParams } from '../define-action';
import {
  defineChoiceParam,
  defineListParam,
  defineMultiChoiceParam,
  defineRowsParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineLinkParam, START_EFFECTS, startActivity } from './link-actions';
import { defineAppParam } from './screen-params';

const EXTRA_FIELDS = {
  name: defineTextParam({ isIdentifier: true, labelKey: 'screen.intent.extraName' }),
  type: defineChoiceParam({
    options: ['string', 'int', 'long', 'float', 'double', 'boolean', 'uri', 'stringArray'],
    isVerbatim: true,
    labelKey: 'screen.intent.extraType',
  }),
  value: defineTextParam({ defaultValue: '', labelKey: 'screen.intent.extraValue' }),
};

const INTENT_PARAMS = {
  action: makeOptional(
    defineTextParam({
      isIdentifier: true,
      labelKey: 'screen.intent.action',
      suggestions: ['VIEW', 'SEND', 'SENDTO', 'DIAL', 'MAIN'].map(
        (name) => `android.intent.action.${name}`,
      ),
    }),
  ),
  data: makeOptional(defineLinkParam({ labelKey: 'screen.intent.data' })),
  appIdentifier: makeOptional(defineAppParam()),
  extras: defineRowsParam({ fields: EXTRA_FIELDS, labelKey: 'screen.intent.extras' }),
  className: makeOptional(
    defineTextParam({ isIdentifier: true, isAdvanced: true, labelKey: 'screen.intent.className' }),
  ),
  mimeType: makeOptional(
    defineTextParam({ isIdentifier: true, isAdvanced: true, labelKey: 'screen.intent.mimeType' }),
  ),
  categories: defineListParam({
    defaultValue: [],
    isAdvanced: true,
    labelKey: 'screen.intent.categories',
  }),
};

function parseExtra({ name, type, value }: ResolvedParams<typeof EXTRA_FIELDS>): IntentExtra {
  switch (type) {
    case 'string':
    case 'uri':
      return { name, type, value };
    case 'boolean':
      return { name, type, value: convertToBoolean(value) };
    case 'stringArray':
      return {
        name,
        type,
        value: value.startsWith('[') ? convertToList(value).map(convertToText) : value.split('\n'),
      };
    default: {
      const number = convertToNumber(value);
      if (
        (type === 'int' && number !== (number | 0)) ||
        (type === 'long' && !Number.isSafeInteger(number))
      ) {
        throw createValueError('screen.error.extraOutOfRange', value);
      }
      return { name, type, value: number };
    }
  }
}

async function buildRequest(
  params: ResolvedParams<typeof INTENT_PARAMS>,
  apps: AppControl,
): Promise<Omit<IntentRequest, 'target'>> {
  const { action, data, mimeType, appIdentifier, className } = params;
  if (className && !appIdentifier) {
    throw new UserError('screen.error.classNeedsApp');
  }
  if (!action && !className) {
    throw new UserError('screen.error.emptyIntent');
  }
  // A package without a launcher icon is not visible to the app, but can still receive an intent.
  const packageName =
    appIdentifier && ((await apps.findApp(appIdentifier))?.packageName ?? appIdentifier);
  return {
    action,
    data,
    mimeType,
    packageName,
    className: className?.startsWith('.') ? `${packageName}${className}` : className,
    categories: params.categories.map(convertToText),
    extras: params.extras.map(parseExtra),
  };
}

const sendIntent = defineAction({
  type: 'sendIntent',
  icon: 'send',
  params: {
    target: defineChoiceParam({ options: ['activity', 'service'] }),
    ...INTENT_PARAMS,
    flags: defineMultiChoiceParam({
      options: Object.keys(INTENT_FLAGS) as (keyof typeof INTENT_FLAGS)[],
      defaultValue: [],
      isVerbatim: true,
      isAdvanced: true,
    }),
  },
  effects: START_EFFECTS,
  example: { action: 'android.intent.action.SHOW_ALARMS' },
  getSentenceVariant: ({ action }) => (action ? undefined : 'component'),
  async executeStep({ target, flags, ...params }, context) {
    const request = {
      ...(await buildRequest(params, context.apps)),
      flags: flags.reduce((bits, name) => bits | INTENT_FLAGS[name], 0),
    };
    await (target === 'activity'
      ? startActivity(context, request)
      : context.apps.sendIntent({ ...request, target }));
  },
});

const sendBroadcast = defineAction({
  type: 'sendBroadcast',
  icon: 'radio-tower',
  params: INTENT_PARAMS,
  effects: ['apps'],
  example: { action: 'com.example.REFRESH' },
  getSentenceVariant: ({ action }) => (action ? undefined : 'component'),
  executeStep: async (params, { apps }) =>
    apps.sendIntent({ ...(await buildRequest(params, apps)), target: 'broadcast' }),
});

export const intentActions = defineGroup('ui', 'apps', [sendIntent, sendBroadcast]);
