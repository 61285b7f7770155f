import {
  findElements,
  getAndroidName,
  isRemoval,
  MANIFEST_PATH,
  RESOURCE_DIRECTORY,
} from './android-xml';
import { findCaptures, readProjectFile } from './project-files';

const appGradleSource = readProjectFile('android/app/build.gradle');

test.each([
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
])("the manifest removes the telemetry uploader's %s %s", (tagName, className) => {
  expect(findElements(MANIFEST_PATH, tagName).filter(isRemoval).map(getAndroidName)).toContain(
    `com.google.android.datatransport.runtime.${className}`,
  );
});

test('Gradle excludes the install referrer', () => {
  expect(appGradleSource).toMatch(/^\s*exclude group: "com.android.installreferrer"$/m);
});

test('Gradle excludes every script model that the ML Kit wrapper adds to Latin', () => {
  const wrapperSource = readProjectFile(
    'node_modules/@react-native-ml-kit/text-recognition/android/build.gradle',
  );
  const excludedModules = findCaptures(
    appGradleSource,
    /^\s*exclude group: "com.google.mlkit", module: "(.+)"/gm,
  );

  expect(excludedModules).toEqual(findCaptures(wrapperSource, /mlkit:(text-recognition-\w+):/g));
});

test('backups are off', () => {
  const [application] = findElements(MANIFEST_PATH, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all data', (tagName) => {
  const [rules] = findElements(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`, tagName);
  const excludedDomains = [...rules.getElementsByTagName('exclude')].map((rule) =>
    rule.getAttribute('domain'),
  );

  expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});
