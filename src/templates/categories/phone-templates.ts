import { translate } from '../../i18n/i18n';
import { buildStep, defineInput, defineTemplate } from '../template-definition';

const TRACKING_PARAMETERS = '(utm_\\w+|fbclid|gclid|igshid|mc_eid|si)=[^&#\\s]*';

const meetingMode = defineTemplate({
  id: 'meetingMode',
  icon: 'bell-off',
  color: 'indigo',
  inputs: {
    durationSeconds: defineInput('waitForDuration', 'durationSeconds', { defaultValue: 3600 }),
  },
  buildSteps({ durationSeconds }) {
    const snapshotName = translate('template.meetingMode.snapshotName');
    return [
      buildStep('saveDeviceSettings', { snapshotName }),
      buildStep('setRingerMode', { mode: 'vibrate' }),
      buildStep('setDoNotDisturb', { mode: 'priority' }),
      buildStep('waitForDuration', { durationSeconds }),
      buildStep('restoreDeviceSettings', { snapshotName, parts: ['ringer', 'doNotDisturb'] }),
    ];
  },
});

const bedtimeMode = defineTemplate({
  id: 'bedtimeMode',
  icon: 'moon',
  color: 'violet',
  inputs: {
    levelPercent: defineInput('setBrightness', 'levelPercent', { defaultValue: 5 }),
    time: defineInput('waitUntilTime', 'time', { defaultValue: '07:00' }),
  },
  buildSteps({ levelPercent, time }) {
    const snapshotName = translate('template.bedtimeMode.snapshotName');
    return [
      buildStep('saveDeviceSettings', { snapshotName }),
      buildStep('setBrightness', { levelPercent }),
      buildStep('setDoNotDisturb', { mode: 'alarms' }),
      buildStep('waitUntilTime', { time }),
      buildStep('restoreDeviceSettings', { snapshotName, parts: ['brightness', 'doNotDisturb'] }),
    ];
  },
});

const textMyLocation = defineTemplate({
  id: 'textMyLocation',
  icon: 'map-pin',
  color: 'green',
  inputs: { phoneNumber: defineInput('sendSms', 'phoneNumber') },
  buildSteps: ({ phoneNumber }) => [
    buildStep('getLocation', { outputName: 'location' }),
    buildStep('sendSms', {
      phoneNumber,
      text: `${translate('template.textMyLocation.message')} {{location.mapUrl}}`,
    }),
  ],
});

const cleanCopiedLink = defineTemplate({
  id: 'cleanCopiedLink',
  icon: 'link',
  color: 'sky',
  inputs: {},
  buildSteps: () => [
    buildStep('getClipboardText', { outputName: 'link' }),
    buildStep('replaceRegex', {
      text: '{{link}}',
      pattern: `&${TRACKING_PARAMETERS}`,
      outputName: 'link',
    }),
    buildStep('replaceRegex', {
      text: '{{link}}',
      pattern: `(\\?)${TRACKING_PARAMETERS}&|\\?${TRACKING_PARAMETERS}`,
      replacement: '$1',
      outputName: 'link',
    }),
    buildStep('setClipboardText', { text: '{{link}}' }),
  ],
});

const saveClipboardNote = defineTemplate({
  id: 'saveClipboardNote',
  icon: 'clipboard-pen',
  color: 'amber',
  inputs: { path: defineInput('appendTextFile', 'path', { defaultValue: 'notes.txt' }) },
  buildSteps: ({ path }) => [
    buildStep('getClipboardText', { outputName: 'note' }),
    buildStep('getCurrentDate', { style: 'dateTime', outputName: 'time' }),
    buildStep('appendTextFile', { path, text: '{{time}}: {{note}}' }),
  ],
});

const copyOneTimeCode = defineTemplate({
  id: 'copyOneTimeCode',
  icon: 'shield-check',
  color: 'slate',
  inputs: { seed: defineInput('generateTotp', 'seed') },
  buildSteps: ({ seed }) => [
    buildStep('generateTotp', { seed, outputName: 'code' }),
    buildStep('setClipboardText', { text: '{{code}}' }),
  ],
});

export const phoneTemplates = [
  meetingMode,
  bedtimeMode,
  textMyLocation,
  cleanCopiedLink,
  saveClipboardNote,
  copyOneTimeCode,
];
