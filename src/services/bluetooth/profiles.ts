import type {Advertisement, CharacteristicAddress} from '../interfaces';

/** The 16-bit UUIDs of each device type's service and measurement characteristic. */
export const PROFILES = {
  bp: {service: '1810', measurement: '2a35'},
  scale: {service: '181d', measurement: '2a9d'},
  glucose: {service: '1808', measurement: '2a18'},
} as const;

export type DeviceType = keyof typeof PROFILES;

export type MeasurementCharacteristic =
  (typeof PROFILES)[DeviceType]['measurement'];

export interface DeviceIdentity {
  /** The Bluetooth peripheral id. */
  id: string;
  type: DeviceType;
  /** The name that the user sees and can edit. */
  name: string;
  /** The name at pairing, which identifies the model. */
  advertised_name: string | null;
}

const DEVICE_TYPES = Object.keys(PROFILES) as DeviceType[];

export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function createAddress(
  service: string,
  characteristic: string,
): CharacteristicAddress {
  return {
    serviceUuid: expandUuid(service),
    characteristicUuid: expandUuid(characteristic),
  };
}

export function isSameAddress(
  first: CharacteristicAddress,
  second: CharacteristicAddress,
): boolean {
  return (
    first.serviceUuid === second.serviceUuid &&
    first.characteristicUuid === second.characteristicUuid
  );
}

export function getMeasurementAddress(type: DeviceType): CharacteristicAddress {
  return createAddress(PROFILES[type].service, PROFILES[type].measurement);
}

export function getDateTimeAddress(type: DeviceType): CharacteristicAddress {
  return createAddress(PROFILES[type].service, '2a08');
}

export function findDeviceType({
  serviceUuids,
}: Advertisement): DeviceType | undefined {
  return DEVICE_TYPES.find(type =>
    serviceUuids.includes(expandUuid(PROFILES[type].service)),
  );
}

export const SERVICE_UUIDS = DEVICE_TYPES.map(type =>
  expandUuid(PROFILES[type].service),
);
export const CURRENT_TIME_ADDRESS = createAddress('1805', '2a2b');
export const GLUCOSE_CONTEXT_ADDRESS = createAddress('1808', '2a34');
export const RECORD_ACCESS_ADDRESS = createAddress('1808', '2a52');
