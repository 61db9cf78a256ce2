import {Linking, Platform} from 'react-native';
import {openSettings, requestMultiple} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native', () => ({
  Platform: {},
  Linking: {sendIntent: jest.fn()},
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      ACCESS_FINE_LOCATION: 'ACCESS_FINE_LOCATION',
      BLUETOOTH_CONNECT: 'BLUETOOTH_CONNECT',
      BLUETOOTH_SCAN: 'BLUETOOTH_SCAN',
    },
    IOS: {BLUETOOTH: 'BLUETOOTH', CAMERA: 'CAMERA'},
  },
  requestMultiple: jest.fn(async () => ({})),
  openSettings: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Platform, {OS: 'android', Version: 31});
});

it.each([
  ['bluetooth', 'android', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ['bluetooth', 'android', 30, ['ACCESS_FINE_LOCATION']],
  ['bluetooth', 'ios', '18.1', ['BLUETOOTH']],
  ['camera', 'android', 31, []],
  ['camera', 'ios', '18.1', ['CAMERA']],
])('requests %s on %s %s as %j', async (name, OS, Version, expected) => {
  Object.assign(Platform, {OS, Version});

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it('grants the camera on Android', async () => {
  expect(await permissions.request('camera')).toBe('granted');
});

it.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])('combines %s and %s to %s', async (scanStatus, connectStatus, expected) => {
  requestMultiple.mockResolvedValueOnce({
    BLUETOOTH_SCAN: scanStatus,
    BLUETOOTH_CONNECT: connectStatus,
  });

  expect(await permissions.request('bluetooth')).toBe(expected);
});

it('opens the named settings page on Android', async () => {
  await permissions.openSettings('location');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});

it("opens the app's settings page on iOS", async () => {
  Platform.OS = 'ios';

  await permissions.openSettings('bluetooth');

  expect(openSettings).toHaveBeenCalledWith('application');
});
