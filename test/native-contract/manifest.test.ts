import { getPermissionMappings } from '../../src/native/core/permission-mapping';
import { findElements, getAndroidName, isRemoval, MANIFEST_PATH } from './android-xml';
import { appFiles, declaredNames } from './kotlin-source';
import { findCaptures, listLibraryManifests, readProjectFile } from './project-files';

const SUPPORTED_API_LEVELS = [30, 31, 32, 33, 34, 35, 36];

const components = ['application', 'activity', 'service', 'receiver', 'provider']
  .flatMap((tagName) => findElements(MANIFEST_PATH, tagName))
  .filter((element) => !isRemoval(element));
const componentNames = components.map((element) =>
  getAndroidName(element).replace(/^\./, 'com.tapwren.'),
);

function getDeclaredPermissions(apiLevel) {
  return findElements(MANIFEST_PATH, 'uses-permission')
    .filter((element) => !isRemoval(element))
    .filter(
      (element) => apiLevel <= Number(element.getAttribute('android:maxSdkVersion') ?? Infinity),
    )
    .map((element) => getAndroidName(element).replace('android.permission.', ''));
}

test('every component of the manifest is a Kotlin class', () => {
  const ownNames = componentNames.filter((name) => name.startsWith('com.tapwren.'));

  expect(ownNames.filter((name) => !declaredNames.has(name))).toEqual([]);
});

test('every activity, service and named receiver is in the manifest', () => {
  const classNames = appFiles.flatMap(({ code, packageName }) =>
    findCaptures(code, /^class (\w+) :\s+\w*(?:Activity|Service|Receiver)\(/gm).map(
      (className) => `${packageName}.${className}`,
    ),
  );

  expect(classNames.filter((name) => !componentNames.includes(name))).toEqual([]);
});

test('every component with an intent filter states whether it is exported', () => {
  const undecidedComponents = components
    .filter((element) => element.tagName !== 'application')
    .filter((element) => element.getElementsByTagName('intent-filter').length > 0)
    .filter((element) => !element.hasAttribute('android:exported'));

  expect(undecidedComponents.map(getAndroidName)).toEqual([]);
});

test('only MainActivity has an intent filter among the activities, as assertIntentAllowed assumes', () => {
  const filteredActivities = findElements(MANIFEST_PATH, 'activity').filter(
    (element) => element.getElementsByTagName('intent-filter').length > 0,
  );

  expect(filteredActivities.map(getAndroidName)).toEqual(['.MainActivity']);
});

test('only the Bluetooth receiver and MainActivity are exported without a permission', () => {
  const openComponents = components
    .filter((element) => element.getAttribute('android:exported') === 'true')
    .filter((element) => !element.hasAttribute('android:permission'));

  expect(openComponents.map(getAndroidName)).toEqual([
    '.MainActivity',
    '.triggers.BluetoothReceiver',
  ]);
});

test('every permission that an npm library adds is declared or removed', () => {
  const decidedNames = findElements(MANIFEST_PATH, 'uses-permission').map(getAndroidName);
  const addedNames = listLibraryManifests().flatMap((manifestPath) =>
    findCaptures(readProjectFile(manifestPath), /<uses-permission\s+android:name="(.+?)"/g),
  );

  expect(addedNames).not.toHaveLength(0);
  expect(addedNames.filter((name) => !decidedNames.includes(name))).toEqual([]);
});

test('every foreground service type has its permission', () => {
  const expectedPermissions = components
    .flatMap((element) => element.getAttribute('android:foregroundServiceType')?.split('|') ?? [])
    .map((type) => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`);

  expect(getDeclaredPermissions(36)).toEqual(expect.arrayContaining(expectedPermissions));
});

// An action or a trigger can declare only a PermissionName, so this covers all of them.
test.each(SUPPORTED_API_LEVELS)('every PermissionName is declared for API level %i', (apiLevel) => {
  const declaredPermissions = getDeclaredPermissions(apiLevel);
  const requiredPermissions = Object.values(getPermissionMappings(apiLevel)).flatMap(
    (mapping) => mapping.manifestNames,
  );

  expect(requiredPermissions.filter((name) => !declaredPermissions.includes(name))).toEqual([]);
});

test('every permission that Kotlin checks is declared', () => {
  const declaredPermissions = getDeclaredPermissions(30);
  const checkedPermissions = appFiles.flatMap(({ code }) =>
    findCaptures(code, /Manifest\.permission\.(\w+)/g),
  );

  expect(checkedPermissions.filter((name) => !declaredPermissions.includes(name))).toEqual([]);
});

test('Kotlin checks and opens every permission that a settings page grants', () => {
  const source = readProjectFile(
    'android/app/src/main/java/com/tapwren/system/SpecialAccessModule.kt',
  );
  const accessNames = Object.entries(getPermissionMappings(30))
    .filter(([, mapping]) => mapping.grantMethod === 'settingsPage')
    .map(([name]) => name);

  expect(findCaptures(source, /"(\w+)" ->/g)).toEqual([...accessNames, ...accessNames]);
});
