import {
  encodeDeviceTime,
  type DeviceTime,
} from '../../src/services/bluetooth/packets/deviceTime';

export interface BloodPressureValues {
  /** Each value is an SFLOAT, so an integer up to 2045 stands for itself. */
  systolic: number;
  diastolic: number;
  pulse?: number;
  isKilopascals?: boolean;
  status?: number;
}

export interface WeightValues {
  weight: number;
  isPounds?: boolean;
  /** Flag bits that the profile reserves. */
  vendorFlags?: number;
}

export interface GlucoseValues {
  /** An SFLOAT in kg/L, or in mol/L if `isMolesPerLiter`. */
  concentration?: number;
  isMolesPerLiter?: boolean;
  sample?: number;
  status?: number;
  offsetMinutes?: number;
  /** Announces a context packet with this meal value. */
  meal?: number;
}

const CAPILLARY_BLOOD_FROM_FINGER = 0x11;

export function encodeSfloat(mantissa: number, exponent: number): number {
  return ((exponent & 0xf) << 12) | (mantissa & 0xfff);
}

/** Returns the concentration in kg/L that stands for `mgPerDl`. */
export function encodeMgPerDl(mgPerDl: number): number {
  return encodeSfloat(mgPerDl, -5);
}

/** Encodes `bits`, least significant first. */
function encodeFlags(bits: (boolean | undefined)[]): number {
  return bits.reduce(
    (flags, isSet, index) => (isSet ? flags | (1 << index) : flags),
    0,
  );
}

function encodeUint16(value: number | undefined): number[] {
  return value === undefined ? [] : [value & 0xff, (value >> 8) & 0xff];
}

function encodeOptionalTime(time: DeviceTime | undefined): Iterable<number> {
  return time === undefined ? [] : encodeDeviceTime(time);
}

export function buildBloodPressurePacket(
  values: BloodPressureValues,
  time?: DeviceTime,
): Uint8Array {
  const {systolic, diastolic, pulse, isKilopascals, status} = values;
  const meanPressure = 0;
  return Uint8Array.of(
    encodeFlags([
      isKilopascals,
      time !== undefined,
      pulse !== undefined,
      false,
      status !== undefined,
    ]),
    ...[systolic, diastolic, meanPressure].flatMap(encodeUint16),
    ...encodeOptionalTime(time),
    ...[pulse, status].flatMap(encodeUint16),
  );
}

export function buildWeightPacket(
  {weight, isPounds, vendorFlags = 0}: WeightValues,
  time?: DeviceTime,
): Uint8Array {
  return Uint8Array.of(
    encodeFlags([isPounds, time !== undefined]) | vendorFlags,
    ...encodeUint16(Math.round(weight * (isPounds ? 100 : 200))),
    ...encodeOptionalTime(time),
  );
}

export function buildGlucosePacket(
  values: GlucoseValues,
  time: DeviceTime,
  sequenceNumber = 1,
): Uint8Array {
  const {
    concentration,
    isMolesPerLiter,
    sample = CAPILLARY_BLOOD_FROM_FINGER,
    status,
    offsetMinutes,
    meal,
  } = values;
  return Uint8Array.of(
    encodeFlags([
      offsetMinutes !== undefined,
      concentration !== undefined,
      isMolesPerLiter,
      status !== undefined,
      meal !== undefined,
    ]),
    ...encodeUint16(sequenceNumber),
    ...encodeDeviceTime(time),
    ...encodeUint16(offsetMinutes),
    ...(concentration === undefined
      ? []
      : [...encodeUint16(concentration), sample]),
    ...encodeUint16(status),
  );
}

export function buildGlucoseContextPacket(
  sequenceNumber: number,
  meal: number,
): Uint8Array {
  return Uint8Array.of(
    encodeFlags([false, true]),
    ...encodeUint16(sequenceNumber),
    meal,
  );
}
