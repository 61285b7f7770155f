import mime from 'mime/lite';
import type { AppControl } from '../../automation/app-control';
import type { Screen } from '../../automation/screen';
import { compileSegments, type ResolvedSegment } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import type { FileReader } from '../../files/file-reader';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { encodeUrlComponent, joinUrlSegments } from '../../network/url';
import type { IntentRequest } from '../../platform/automation';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineNumberParam,
  defineParam,
  definePathParam,
  defineTextParam,
  makeOptional,
  type KindOptions,
  type TextSettings,
} from '../params';
import { defineAppParam } from './screen-params';

const VIEW_ACTION = 'android.intent.action.VIEW';
const SEND_ACTION = 'android.intent.action.SEND';
const TARGET_APP_PARAM = makeOptional(defineAppParam({ labelKey: 'screen.param.targetApp' }));

const SETTINGS_ACTIONS = {
  main: 'SETTINGS',
  wifi: 'WIFI_SETTINGS',
  bluetooth: 'BLUETOOTH_SETTINGS',
  mobileNetwork: 'DATA_ROAMING_SETTINGS',
  airplaneMode: 'AIRPLANE_MODE_SETTINGS',
  nfc: 'NFC_SETTINGS',
  vpn: 'VPN_SETTINGS',
  display: 'DISPLAY_SETTINGS',
  sound: 'SOUND_SETTINGS',
  batterySaver: 'BATTERY_SAVER_SETTINGS',
  storage: 'INTERNAL_STORAGE_SETTINGS',
  apps: 'APPLICATION_SETTINGS',
  location: 'LOCATION_SOURCE_SETTINGS',
  security: 'SECURITY_SETTINGS',
  accessibility: 'ACCESSIBILITY_SETTINGS',
  language: 'LOCALE_SETTINGS',
  dateTime: 'DATE_SETTINGS',
  developer: 'APPLICATION_DEVELOPMENT_SETTINGS',
  about: 'DEVICE_INFO_SETTINGS',
};

/** Schemes such as `tel:` and `spotify://`. Their variables are data, never part of a host name. */
const APP_SCHEME_PATTERN = /^(?!https?:)[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;

function joinLinkSegments(segments: ResolvedSegment[]): string {
  const [first] = segments;
  if (first?.type !== 'literal' || !APP_SCHEME_PATTERN.test(first.text)) {
    return joinUrlSegments(segments);
  }
  return segments
    .map((segment) =>
      segment.type === 'literal' ? segment.text : encodeUrlComponent(convertToText(segment.value)),
    )
    .join('');
}

/** A URI of any scheme. A leading variable may supply it; later ones are percent-encoded. */
export function defineLinkParam(options: KindOptions = {}): ParamDefinition<string, TextSettings> {
  return defineParam(
    'text',
    { isIdentifier: true, placeholder: 'https://', ...options },
    {
      compileValue(stored) {
        const resolveSegments = compileSegments(convertToText(stored).trim());
        return (scope) => {
          const link = joinLinkSegments(resolveSegments(scope));
          if (/^[\w-]+(\.[\w-]+)+(:\d+)?([/?#]|$)/.test(link)) {
            return `https://${link}`;
          }
          if (!/^[a-z][a-z\d+.-]*:/i.test(link)) {
            throw createValueError('screen.error.notLink', link);
          }
          return link;
        };
      },
    },
  );
}

export const START_EFFECTS: ['apps', 'optionalScreen'] = ['apps', 'optionalScreen'];

/** Waits for its turn on the screen, so that it opens nothing over another macro's app. */
export async function startActivity(
  { apps, optionalScreen }: { apps: AppControl; optionalScreen: Screen },
  request: Omit<IntentRequest, 'target'>,
  appIdentifier?: string,
): Promise<void> {
  const packageName = appIdentifier
    ? (await apps.getApp(appIdentifier)).packageName
    : request.packageName;
  if (await optionalScreen.hasBackend()) {
    await optionalScreen.acquire({ ignoresApp: true, allowsLocked: true });
  }
  await apps.sendIntent({ ...request, target: 'activity', packageName });
}

const openAppSettings = defineAction({
  type: 'openAppSettings',
  icon: 'cog',
  params: {
    appIdentifier: defineAppParam(),
    page: defineChoiceParam({ options: ['details', 'notifications'] }),
  },
  effects: START_EFFECTS,
  example: { appIdentifier: 'Clock' },
  async executeStep({ appIdentifier, page }, context) {
    const { packageName } = await context.apps.getApp(appIdentifier);
    await startActivity(
      context,
      page === 'details'
        ? {
            action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
            data: `package:${packageName}`,
          }
        : {
            action: 'android.settings.APP_NOTIFICATION_SETTINGS',
            extras: [
              { name: 'android.provider.extra.APP_PACKAGE', type: 'string', value: packageName },
            ],
          },
    );
  },
});

const openSystemSettings = defineAction({
  type: 'openSystemSettings',
  icon: 'settings',
  params: {
    page: defineChoiceParam({
      options: Object.keys(SETTINGS_ACTIONS) as (keyof typeof SETTINGS_ACTIONS)[],
    }),
  },
  effects: START_EFFECTS,
  suggestedNextTypes: ['tapText', 'setCheckedState'],
  example: { page: 'wifi' },
  executeStep: ({ page }, context) =>
    startActivity(context, { action: `android.settings.${SETTINGS_ACTIONS[page]}` }),
});

const openUrl = defineAction({
  type: 'openUrl',
  icon: 'external-link',
  params: { url: defineLinkParam(), appIdentifier: TARGET_APP_PARAM },
  effects: START_EFFECTS,
  suggestedNextTypes: ['waitForText'],
  example: { url: 'https://example.com' },
  executeStep: ({ url, appIdentifier }, context) =>
    // Android compares schemes case-sensitively.
    startActivity(
      context,
      { action: VIEW_ACTION, data: url.replace(/^[^:]+/, (scheme) => scheme.toLowerCase()) },
      appIdentifier,
    ),
});

async function resolveFile(
  fileReader: FileReader,
  path: string,
  role: 'data' | 'stream',
): Promise<IntentRequest['file']> {
  return {
    path: await fileReader.resolveLocalPath(path),
    name: path.slice(path.lastIndexOf('/') + 1),
    role,
  };
}

const openFile = defineAction({
  type: 'openFile',
  icon: 'file-symlink',
  params: {
    path: definePathParam(),
    appIdentifier: TARGET_APP_PARAM,
    mimeType: makeOptional(
      defineTextParam({ isIdentifier: true, isAdvanced: true, placeholder: 'application/pdf' }),
    ),
  },
  effects: [...START_EFFECTS, 'fileReader'],
  example: { path: 'report.pdf' },
  async executeStep({ path, appIdentifier, mimeType }, context) {
    const file = await resolveFile(context.fileReader, path, 'data');
    await startActivity(
      context,
      { action: VIEW_ACTION, mimeType: mimeType ?? mime.getType(path) ?? undefined, file },
      appIdentifier,
    );
  },
});

const openMapLocation = defineAction({
  type: 'openMapLocation',
  icon: 'map-pin',
  params: {
    mode: defineChoiceParam({ options: ['show', 'navigate'] }),
    locationType: defineChoiceParam({ options: ['address', 'coordinates'] }),
    address: defineTextParam({ isVisible: ({ locationType }) => locationType === 'address' }),
    latitude: defineNumberParam({
      min: -90,
      max: 90,
      isVisible: ({ locationType }) => locationType === 'coordinates',
    }),
    longitude: defineNumberParam({
      min: -180,
      max: 180,
      isVisible: ({ locationType }) => locationType === 'coordinates',
    }),
    appIdentifier: { ...TARGET_APP_PARAM, isAdvanced: true },
  },
  effects: START_EFFECTS,
  example: { address: 'Alexanderplatz, Berlin' },
  getSentenceVariant: ({ locationType }) =>
    locationType === 'coordinates' ? 'coordinates' : undefined,
  executeStep({ mode, locationType, address, latitude, longitude, appIdentifier }, context) {
    const query =
      locationType === 'address' ? encodeUrlComponent(address) : `${latitude},${longitude}`;
    const data = mode === 'show' ? `geo:0,0?q=${query}` : `google.navigation:q=${query}`;
    return startActivity(context, { action: VIEW_ACTION, data }, appIdentifier);
  },
});

const searchWeb = defineAction({
  type: 'searchWeb',
  icon: 'globe',
  params: { query: defineTextParam(), appIdentifier: { ...TARGET_APP_PARAM, isAdvanced: true } },
  effects: START_EFFECTS,
  example: { query: 'weather tomorrow' },
  executeStep: ({ query, appIdentifier }, context) =>
    startActivity(
      context,
      {
        action: 'android.intent.action.WEB_SEARCH',
        extras: [{ name: 'query', type: 'string', value: query }],
      },
      appIdentifier,
    ),
});

function buildShareRequest(
  appIdentifier: string | undefined,
  texts: { TEXT?: string; SUBJECT?: string },
): Omit<IntentRequest, 'target'> {
  return {
    action: SEND_ACTION,
    isChooserShown: !appIdentifier,
    extras: Object.entries(texts).flatMap(([name, value]) =>
      value ? [{ name: `android.intent.extra.${name}`, type: 'string', value } as const] : [],
    ),
  };
}

const shareText = defineAction({
  type: 'shareText',
  icon: 'share-2',
  params: {
    text: defineTextParam({ isMultiline: true, labelKey: 'screen.param.text' }),
    appIdentifier: TARGET_APP_PARAM,
    subject: makeOptional(defineTextParam({ isAdvanced: true })),
  },
  effects: START_EFFECTS,
  example: { text: 'On my way' },
  executeStep: ({ text, subject, appIdentifier }, context) =>
    startActivity(
      context,
      {
        ...buildShareRequest(appIdentifier, { TEXT: text, SUBJECT: subject }),
        mimeType: 'text/plain',
      },
      appIdentifier,
    ),
});

const shareFile = defineAction({
  type: 'shareFile',
  icon: 'file-up',
  params: {
    path: definePathParam(),
    appIdentifier: TARGET_APP_PARAM,
    text: makeOptional(defineTextParam({ isMultiline: true, isAdvanced: true })),
  },
  effects: [...START_EFFECTS, 'fileReader'],
  example: { path: 'report.pdf' },
  async executeStep({ path, text, appIdentifier }, context) {
    const file = await resolveFile(context.fileReader, path, 'stream');
    const request = buildShareRequest(appIdentifier, { TEXT: text });
    await startActivity(
      context,
      { ...request, mimeType: mime.getType(path) ?? undefined, file },
      appIdentifier,
    );
  },
});

export const linkActions = defineGroup('ui', 'apps', [
  openAppSettings,
  openSystemSettings,
  openUrl,
  openFile,
  openMapLocation,
  searchWeb,
  shareText,
  shareFile,
]);
