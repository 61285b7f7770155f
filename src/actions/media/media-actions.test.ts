import { existsSync, writeFileSync } from 'node:fs';
import { createOverlayTestRuntime } from '../../../test/support/overlay-test-runtime';
import { createTestRuntime } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';

let phone;
const getMedia = () => phone.platform.simulatedMedia.state.getState();
const hasFile = (path) => existsSync(`${phone.filesDirectory}/${path}`);

describe('results', () => {
  beforeEach(async () => {
    phone = await createTestRuntime();
    writeFileSync(`${phone.filesDirectory}/a.jpg`, '');
    writeFileSync(`${phone.filesDirectory}/a.txt`, '');
  });

  test.each([
    ['setPlaybackState', { state: 'toggle' }, 'Player: play'],
    ['skipTrack', {}, 'Player: next'],
    ['seekPlayback', { mode: 'back', offsetSeconds: 60 }, 'Player: 0'],
    ['playAudioFile', { path: 'a.txt' }, 'Played a.txt as media'],
    ['playSystemSound', { sound: 'ringtone' }, 'Played ringtone as ring'],
    ['playTone', { stream: 'alarm' }, 'as alarm'],
    ['speakText', { text: 'Hi' }, 'Said: Hi'],
    ['saveToGallery', { path: 'a.jpg' }, 'Gallery: Tapwren/a.jpg'],
    ['setWallpaper', { path: 'a.jpg', target: 'lock' }, 'Wallpaper: lock'],
  ])('%s reaches the phone', async (actionType, params, expected) => {
    await phone.runAction(actionType, params);
    expect(getMedia().history).toEqual([expect.stringContaining(expected)]);
  });

  test.each([
    [
      'getCurrentTrack',
      {},
      expect.objectContaining({ title: 'Morning Song', positionSeconds: 42 }),
    ],
    [
      'recordAudio',
      { durationSeconds: 5 },
      { path: 'Recordings/Recording.m4a', durationSeconds: 5 },
    ],
    ['measureSoundLevel', {}, { averageDecibels: -40, peakDecibels: -20 }],
    ['takePhoto', {}, 'Photos/Photo.jpg'],
    ['getLatestPhoto', {}, expect.objectContaining({ path: 'Photos/IMG_0042.jpg' })],
    ['recognizeSpeech', {}, 'turn on the lights'],
    ['adjustVolume', { stepCount: 99 }, 100],
    ['getAudioOutput', {}, { type: 'speaker', name: 'Phone' }],
  ])('%s returns its result', async (actionType, params, expected) => {
    expect(await phone.runAction(actionType, params)).toEqual(expected);
  });

  test.each([
    ['setPlaybackState', {}, { session: null }, 'No player reacted'],
    ['skipTrack', {}, { session: null }, 'Nothing is playing'],
    ['getCurrentTrack', {}, { session: null }, 'No player is open'],
    ['seekPlayback', {}, { session: { appName: 'Radio', canSeek: false } }, 'Radio doesn’t allow'],
    ['playMediaSearch', { query: 'Jazz', appIdentifier: 'Nowhere' }, {}, 'Nowhere'],
    ['playAudioFile', { path: 'missing.mp3' }, {}, 'missing.mp3'],
    ['getMediaInfo', { path: 'a.txt' }, {}, 'isn’t audio or video'],
    ['stopAudioRecording', {}, {}, 'Nothing is being recorded'],
    ['measureSoundLevel', {}, { peakAmplitude: 0 }, 'gave no sound'],
    ['takePhoto', { path: 'a.jpg', ifExists: 'fail' }, {}, 'exists'],
    ['recordScreen', {}, {}, 'ADB'],
    ['getLatestPhoto', {}, { hasPhoto: false }, 'No such picture'],
    ['saveToGallery', { path: 'a.jpg', album: '../x' }, {}, 'slash'],
    ['saveSpeechToFile', { text: 'word '.repeat(900) }, {}, 'Split the text'],
    ['speakText', { text: ' ' }, {}, 'nothing to say'],
    ['recognizeSpeech', {}, { spokenText: '' }, 'No speech'],
  ])('%s explains its failure', async (actionType, params, state, message) => {
    phone.platform.simulatedMedia.state.setState(state);
    await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
  });

  test.each([
    ['playSystemSound', {}, 'audioOutput', 'playSound', 'AUDIO_UNPLAYABLE', 'set to None'],
    ['playTone', {}, 'audioOutput', 'playSound', 'AUDIO_UNPLAYABLE', 'couldn’t be played'],
    [
      'speakText',
      { text: 'Hi', waitsForEnd: false },
      'audioOutput',
      'speakText',
      'VOICE_MISSING',
      'No voice',
    ],
    ['recordAudio', {}, 'microphone', 'recordAudio', 'MICROPHONE_BUSY', 'gave no sound'],
    ['startAudioRecording', {}, 'microphone', 'recordAudio', 'MICROPHONE_BUSY', 'gave no sound'],
    [
      'setWallpaper',
      { path: 'a.jpg' },
      'mediaLibrary',
      'setWallpaper',
      'WALLPAPER_REFUSED',
      'device policy',
    ],
    [
      'adjustVolume',
      { stream: 'ring' },
      'volumeControl',
      'setVolumeIndex',
      'VOLUME_PROTECTED',
      'Do Not Disturb',
    ],
    ['getVolume', {}, 'volumeControl', 'getVolume', 'NATIVE_ERROR', 'Injected failure'],
    ['getAudioOutput', {}, 'volumeControl', 'listOutputs', 'NATIVE_ERROR', 'Injected failure'],
  ])(
    '%s with %j fails when %s.%s rejects with %s',
    async (actionType, params, serviceName, methodName, code, message) => {
      jest
        .spyOn(phone.platform[serviceName], methodName)
        .mockRejectedValue(new PlatformError(code, 'Injected failure'));
      await expect(phone.runAction(actionType, params)).rejects.toThrow(message);
    },
  );

  test.each(['setStreamMuted', 'setMicrophoneMuted'])(
    '%s fails when Android ignores it',
    async (actionType) => {
      jest.spyOn(phone.platform.volumeControl, actionType).mockResolvedValue(undefined);
      await expect(phone.runAction(actionType, { state: 'mute' })).rejects.toThrow('didn’t apply');
    },
  );

  test('saved speech is a file with a duration', async () => {
    const path = await phone.runAction('saveSpeechToFile', { text: 'Hi' });
    expect(await phone.runAction('getMediaInfo', { path })).toMatchObject({ durationSeconds: 1 });
  });

  test('a low volume does not round down to silence', async () => {
    await phone.runAction('setVolume', { percent: 1 });
    expect(await phone.runAction('getVolume')).toBe(7);
  });

  test('a volume change that Android ignores fails', async () => {
    phone.platform.simulatedDevice.state.setState({ ignoresChanges: true });
    await expect(phone.runAction('setVolume', { percent: 100 })).rejects.toThrow('kept the volume');
  });

  test.each([
    ['setStreamMuted', 'media'],
    ['setMicrophoneMuted', 'microphone'],
  ])('%s toggles', async (actionType, name) => {
    await phone.runAction(actionType, { state: 'toggle' });
    expect(getMedia().mutedNames).toEqual([name]);
  });

  test("a screen recording is saved and the shell's copy is deleted", async () => {
    const { simulatedShell } = phone.platform;
    simulatedShell.serveUiDump('');
    await phone.runtime.shell.adb.setUpTransport('usb');
    expect(hasFile(await phone.runAction('recordScreen'))).toBe(true);
    expect(simulatedShell.commands.at(-1).command).toMatch(/^rm -f .*\.mp4$/);
  });
});

describe('while time stands still', () => {
  beforeEach(async () => {
    phone = await createOverlayTestRuntime();
  });

  test.each([
    ['playSystemSound', {}, 'stopAudio'],
    ['speakText', { text: 'Hi' }, 'stopSpeech'],
  ])('%s outlives its run until it is stopped', async (actionType, params, stopType) => {
    await phone.runAction(actionType, { ...params, waitsForEnd: false });
    expect(getMedia().playingCount).toBe(1);
    await phone.runAction(stopType);
    expect(getMedia().playingCount).toBe(0);
  });

  test('a recording shows that it is on until another run stops it', async () => {
    await phone.runAction('startAudioRecording');
    expect(getMedia().captureNotice).toBe('The microphone is on');
    await phone.clock.advanceTime(4000);
    expect(await phone.runAction('stopAudioRecording')).toMatchObject({ durationSeconds: 4 });
    expect(getMedia().captureNotice).toBeNull();
  });

  test('stopping the run keeps what was recorded', async () => {
    await phone.startStep('recordAudio', {}, 'Stop recording');
    await phone.runtime.runs.stopAllRuns();
    await phone.waitUntil(() => hasFile('Recordings/Recording.m4a'));
    expect(getMedia().captureNotice).toBeNull();
  });

  test.each([
    ['Start', 'ok'],
    ['Cancel', 'failed'],
  ])('in the background the camera waits for %s', async (label, status) => {
    phone.environment.conditions.setState({ isAppInForeground: false });
    const { result } = await phone.startStep('takePhoto', {}, 'Take a photo?');
    phone.overlays.tapControl(label);
    expect((await result).run.status).toBe(status);
  });
});
