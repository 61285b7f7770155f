import { requestMultiple } from 'react-native-permissions';
import NativeSpecialAccess from '../specs/NativeSpecialAccess';
import { createAndroidPermissions } from './android-permissions';

const mockGrantedNames = new Set();

jest.mock('react-native-permissions', () => ({
  checkMultiple: async (names) =>
    Object.fromEntries(
      names.map((name) => [name, mockGrantedNames.has(name) ? 'granted' : 'denied']),
    ),
  requestMultiple: jest.fn(),
}));
jest.mock('../specs/NativeSpecialAccess', () => ({
  isAccessGranted: async (name) => mockGrantedNames.has(name),
  openAccessSettings: jest.fn(async (name) => mockGrantedNames.add(name)),
}));

function answerDialogs(result) {
  requestMultiple.mockImplementation(async (names) => {
    if (result === 'granted') {
      names.forEach((name) => mockGrantedNames.add(name));
    }
    return Object.fromEntries(names.map((name) => [name, result]));
  });
}

beforeEach(() => {
  mockGrantedNames.clear();
  jest.clearAllMocks();
});

test.each([
  [32, 'android.permission.READ_EXTERNAL_STORAGE'],
  [33, 'android.permission.READ_MEDIA_IMAGES'],
])('photos on API level %i requests %s', async (apiLevel, expectedName) => {
  answerDialogs('granted');

  await createAndroidPermissions(apiLevel).requestPermission('photos');

  expect(requestMultiple).toHaveBeenCalledWith([expectedName]);
});

test('Bluetooth needs no request on Android 11', async () => {
  expect(await createAndroidPermissions(30).getStatus('bluetooth')).toBe('granted');
});

test('an approximate location does not count as granted', async () => {
  mockGrantedNames.add('android.permission.ACCESS_COARSE_LOCATION');

  expect(await createAndroidPermissions(36).getStatus('location')).toBe('denied');
});

test('the background location is requested after the foreground location', async () => {
  answerDialogs('granted');

  await createAndroidPermissions(36).requestPermission('backgroundLocation');

  const includesBackground = ([names]) => names.join().includes('BACKGROUND');
  expect(requestMultiple.mock.calls.map(includesBackground)).toEqual([false, true]);
});

test('the background location is not requested when the foreground location is denied', async () => {
  answerDialogs('denied');

  const status = await createAndroidPermissions(36).requestPermission('backgroundLocation');

  expect(status).toBe('denied');
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});

test('a blocked permission stays blocked until it is granted in the settings', async () => {
  const permissions = createAndroidPermissions(36);
  answerDialogs('blocked');
  await permissions.requestPermission('camera');
  expect(await permissions.getStatus('camera')).toBe('blocked');

  mockGrantedNames.add('android.permission.CAMERA');

  expect(await permissions.getStatus('camera')).toBe('granted');
});

test.each([
  ['overlay', 36],
  ['notifications', 32],
])('%s on API level %i is granted on a settings page', async (name, apiLevel) => {
  expect(await createAndroidPermissions(apiLevel).requestPermission(name)).toBe('granted');
  expect(NativeSpecialAccess.openAccessSettings).toHaveBeenCalledWith(name);
});
