import { clamp } from 'es-toolkit';
import type { InstalledApps } from '../../automation/app-control';
import type { StepParams } from '../../macro/macro';
import type { PermissionName } from '../../platform/permissions';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineDurationParam, defineTextParam, makeOptional } from '../params';
import { defineAppParam } from '../ui/screen-params';

const PLAYER_PARAM = makeOptional(defineAppParam({ labelKey: 'media.param.player' }));
const SEARCH_FOCUSES = {
  any: 'vnd.android.cursor.item/*',
  artist: 'vnd.android.cursor.item/artist',
  album: 'vnd.android.cursor.item/album',
  title: 'vnd.android.cursor.item/audio',
  playlist: 'vnd.android.cursor.item/playlist',
};

/** Only a chosen player needs its session. A media key reaches the current one. */
const listPlayerPermissions = ({ appIdentifier }: StepParams): PermissionName[] =>
  appIdentifier ? ['notificationAccess'] : [];

async function resolvePackageName(
  apps: InstalledApps,
  appIdentifier: string | undefined,
): Promise<string | undefined> {
  return appIdentifier === undefined ? undefined : (await apps.getApp(appIdentifier)).packageName;
}

const setPlaybackState = defineAction({
  type: 'setPlaybackState',
  icon: 'play',
  params: {
    state: defineChoiceParam({ options: ['play', 'pause', 'toggle', 'stop'] }),
    appIdentifier: PLAYER_PARAM,
  },
  effects: ['players', 'installedApps'],
  permissions: listPlayerPermissions,
  example: { state: 'pause' },
  executeStep: async ({ state, appIdentifier }, { players, installedApps }) =>
    players.setPlaybackState(state, await resolvePackageName(installedApps, appIdentifier)),
});

const skipTrack = defineAction({
  type: 'skipTrack',
  icon: 'skip-forward',
  params: {
    direction: defineChoiceParam({ options: ['next', 'previous'] }),
    appIdentifier: PLAYER_PARAM,
  },
  effects: ['players', 'installedApps'],
  permissions: listPlayerPermissions,
  example: { direction: 'next' },
  executeStep: async ({ direction, appIdentifier }, { players, installedApps }) =>
    players.skipTrack(direction, await resolvePackageName(installedApps, appIdentifier)),
});

const seekPlayback = defineAction({
  type: 'seekPlayback',
  icon: 'fast-forward',
  params: {
    mode: defineChoiceParam({ options: ['forward', 'back', 'absolute'] }),
    offsetSeconds: defineDurationParam({ defaultValue: 30 }),
    appIdentifier: PLAYER_PARAM,
  },
  effects: ['players', 'installedApps'],
  permissions: ['notificationAccess'],
  example: { mode: 'back', offsetSeconds: 15 },
  getSentenceVariant: ({ mode }) => (mode === 'back' || mode === 'absolute' ? mode : undefined),
  async executeStep({ mode, offsetSeconds, appIdentifier }, { players, installedApps }) {
    const session = await players.getSession(
      await resolvePackageName(installedApps, appIdentifier),
    );
    const offsetMs = Math.round(offsetSeconds * 1000);
    const positionMs = {
      forward: session.positionMs + offsetMs,
      back: session.positionMs - offsetMs,
      absolute: offsetMs,
    }[mode];
    await players.seekSession(session, clamp(positionMs, 0, session.durationMs || Infinity));
  },
});

const getCurrentTrack = defineAction({
  type: 'getCurrentTrack',
  icon: 'list-music',
  params: { appIdentifier: PLAYER_PARAM },
  effects: ['players', 'installedApps'],
  permissions: ['notificationAccess'],
  output: {
    type: 'json',
    defaultName: 'track',
    mock: {
      title: 'Morning Song',
      artist: 'The Wrens',
      album: 'Dawn',
      appName: 'Music',
      packageName: 'com.example.music',
      isPlaying: true,
      positionSeconds: 42,
      durationSeconds: 215,
    },
  },
  example: {},
  async executeStep({ appIdentifier }, { players, installedApps }) {
    const { title, artist, album, appName, packageName, isPlaying, positionMs, durationMs } =
      await players.getSession(await resolvePackageName(installedApps, appIdentifier));
    return {
      title,
      artist,
      album,
      appName,
      packageName,
      isPlaying,
      positionSeconds: Math.floor(positionMs / 1000),
      durationSeconds: Math.round(durationMs / 1000),
    };
  },
});

const playMediaSearch = defineAction({
  type: 'playMediaSearch',
  icon: 'list-music',
  params: {
    query: defineTextParam(),
    focus: defineChoiceParam({ options: ['any', 'artist', 'album', 'title', 'playlist'] }),
    appIdentifier: PLAYER_PARAM,
  },
  effects: ['apps'],
  example: { query: 'Morning jazz' },
  async executeStep({ query, focus, appIdentifier }, { apps }) {
    const extras = {
      query,
      'android.intent.extra.focus': SEARCH_FOCUSES[focus],
      ...(focus !== 'any' && { [`android.intent.extra.${focus}`]: query }),
    };
    await apps.sendIntent({
      target: 'activity',
      action: 'android.media.action.MEDIA_PLAY_FROM_SEARCH',
      packageName: await resolvePackageName(apps, appIdentifier),
      extras: Object.entries(extras).map(([name, value]) => ({ name, type: 'string', value })),
    });
  },
});

export const playerActions = [
  setPlaybackState,
  skipTrack,
  seekPlayback,
  getCurrentTrack,
  playMediaSearch,
];
