import type {
  DeviceSettings,
  DoNotDisturbMode,
  RingerMode,
  VolumeStream,
} from '../platform/device-settings';
import type { VolumeControl } from '../platform/media';
import {
  changeDoNotDisturbMode,
  changeRingerMode,
  changeSystemSetting,
  verifyChange,
  type ShellSettingsContext,
} from './setting-changes';

export const SNAPSHOT_PARTS = [
  'volumes',
  'ringer',
  'doNotDisturb',
  'brightness',
  'rotation',
] as const;
export type SnapshotPart = (typeof SNAPSHOT_PARTS)[number];

type SnapshotContext = ShellSettingsContext & { volumeControl: VolumeControl };
type SettingEntry = [name: string, value: string];

export interface SettingsSnapshot {
  volumes: [stream: VolumeStream, index: number][];
  ringer: RingerMode;
  doNotDisturb: DoNotDisturbMode;
  brightness: SettingEntry[];
  rotation: SettingEntry[];
}

async function readEntries(settings: DeviceSettings, names: string[]): Promise<SettingEntry[]> {
  const entries: SettingEntry[] = [];
  for (const name of names) {
    const value = await settings.getSetting('system', name);
    if (value !== null) {
      entries.push([name, value]);
    }
  }
  return entries;
}

/** Android reports 0 for a muted stream, and restoring that would lose the stream's real volume. */
function listAudibleStreams(ringer: RingerMode, doNotDisturb: DoNotDisturbMode): VolumeStream[] {
  if (doNotDisturb === 'silence') {
    return [];
  }
  return ringer === 'normal' ? ['media', 'alarm', 'ring', 'notification'] : ['media', 'alarm'];
}

export async function captureSnapshot(
  settings: DeviceSettings,
  volumeControl: VolumeControl,
): Promise<SettingsSnapshot> {
  const ringer = await settings.getRingerMode();
  const doNotDisturb = await settings.getDoNotDisturbMode();
  const volumes: SettingsSnapshot['volumes'] = [];
  for (const stream of listAudibleStreams(ringer, doNotDisturb)) {
    volumes.push([stream, (await volumeControl.getVolume(stream)).index]);
  }
  // In an automatic mode Android changes the level or the angle itself, so only the mode is kept.
  const isBrightnessAutomatic =
    (await settings.getSetting('system', 'screen_brightness_mode')) === '1';
  const isRotationAutomatic =
    (await settings.getSetting('system', 'accelerometer_rotation')) === '1';
  return {
    volumes,
    ringer,
    doNotDisturb,
    brightness: await readEntries(settings, [
      'screen_brightness_mode',
      ...(isBrightnessAutomatic ? [] : ['screen_brightness']),
    ]),
    rotation: await readEntries(settings, [
      'accelerometer_rotation',
      ...(isRotationAutomatic ? [] : ['user_rotation']),
    ]),
  };
}

async function restorePart(
  context: SnapshotContext,
  snapshot: SettingsSnapshot,
  part: SnapshotPart,
): Promise<void> {
  const { volumeControl, clock } = context;
  if (part === 'ringer') {
    await changeRingerMode(context, snapshot.ringer);
  } else if (part === 'doNotDisturb') {
    await changeDoNotDisturbMode(context, snapshot.doNotDisturb);
  } else if (part === 'volumes') {
    for (const [stream, index] of snapshot.volumes) {
      await volumeControl.setVolumeIndex(stream, index, false);
      await verifyChange(clock, async () => (await volumeControl.getVolume(stream)).index, index);
    }
  } else {
    for (const [name, value] of snapshot[part]) {
      await changeSystemSetting(context, name, value);
    }
  }
}

/** Restores every part that it can, and then throws the first failure. */
export async function restoreSnapshot(
  context: SnapshotContext,
  snapshot: SettingsSnapshot,
  parts: SnapshotPart[],
): Promise<void> {
  // Do Not Disturb blocks volume changes, and a change of the ringer can end Do Not Disturb.
  const soundParts: SnapshotPart[] =
    snapshot.doNotDisturb === 'off'
      ? ['doNotDisturb', 'ringer', 'volumes']
      : ['ringer', 'volumes', 'doNotDisturb'];
  const errors: unknown[] = [];
  for (const part of [...soundParts, 'brightness', 'rotation'] as const) {
    await context.clock.yieldControl();
    if (parts.includes(part)) {
      await restorePart(context, snapshot, part).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
