import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '../interfaces';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  security: 'android.settings.SECURITY_SETTINGS',
};

const REFUSALS_BY_SEVERITY = ['blocked', 'denied', 'unavailable'] as const;

function getSystemPermissions(name: PermissionName): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [name === 'camera' ? IOS.CAMERA : IOS.BLUETOOTH];
  }
  if (name === 'camera') {
    // The system's camera app takes the photo.
    return [];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

async function getCombinedStatus(
  name: PermissionName,
  getStatuses: typeof checkMultiple,
): Promise<PermissionStatus> {
  const statuses = Object.values(await getStatuses(getSystemPermissions(name)));
  return (
    REFUSALS_BY_SEVERITY.find(status => statuses.includes(status)) ?? 'granted'
  );
}

export const permissions: PermissionsAdapter = {
  check: name => getCombinedStatus(name, checkMultiple),
  request: name => getCombinedStatus(name, requestMultiple),
  openSettings: page =>
    Platform.OS === 'android' && page !== 'application'
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : openSettings('application'),
};
