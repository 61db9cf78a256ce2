import type {Advertisement} from '../interfaces';
import {findDeviceType, type DeviceIdentity} from './profiles';

export type NearbyDevice = Omit<DeviceIdentity, 'name'>;

/** Returns `devices` itself if `advertisement` adds neither a device nor a name. */
export function addNearbyDevice(
  devices: NearbyDevice[],
  advertisement: Advertisement,
): NearbyDevice[] {
  const type = findDeviceType(advertisement);
  // Some devices pad their name with NUL characters.
  const name = advertisement.name?.replaceAll('\0', '').trim() || null;
  const known = devices.find(({id}) => id === advertisement.deviceId);
  if (!known) {
    return type
      ? [...devices, {id: advertisement.deviceId, type, advertised_name: name}]
      : devices;
  }
  // The name can arrive in a later packet than the service UUID.
  return known.advertised_name === null && name !== null
    ? devices.map(device =>
        device === known ? {...known, advertised_name: name} : device,
      )
    : devices;
}
