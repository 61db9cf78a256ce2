import {GLUCOSE_MG_DL_PER_MMOL, MINUTE_MS} from '@chartwren/domain';
import {isBitSet} from './bits';
import {
  discardMeasurement,
  validateReading,
  type DecodedMeasurement,
  type DiscardReason,
  type PacketTime,
} from './decodedMeasurement';
import type {PacketReader} from './PacketReader';
import {
  isSpecialSfloat,
  scaleSfloat,
  SFLOAT_NEGATIVE_INFINITY,
  SFLOAT_POSITIVE_INFINITY,
  type Sfloat,
} from './sfloat';

export const GLUCOSE_FLAG_BITS = {
  timeOffset: 0,
  concentration: 1,
  molesPerLiter: 2,
  status: 3,
  contextFollows: 4,
};

const STATUS_BITS = {tooHigh: 5, tooLow: 6, timeFault: 11};

/** Malfunction, small sample, strip, temperature and general faults. */
const STATUS_ERROR_MASK = 0x079e;

const CONTROL_SOLUTION_TYPE = 10;
const CONTROL_SOLUTION_LOCATION = 4;

function findReportedFault(
  concentration: Sfloat | null,
  sample: number,
  status: number,
): DiscardReason | null {
  if (
    (sample & 0x0f) === CONTROL_SOLUTION_TYPE ||
    sample >> 4 === CONTROL_SOLUTION_LOCATION
  ) {
    return 'control_solution';
  }
  if (status & STATUS_ERROR_MASK) {
    return 'device_error';
  }
  if (
    isBitSet(status, STATUS_BITS.tooHigh) ||
    concentration === SFLOAT_POSITIVE_INFINITY
  ) {
    return 'too_high';
  }
  if (
    isBitSet(status, STATUS_BITS.tooLow) ||
    concentration === SFLOAT_NEGATIVE_INFINITY
  ) {
    return 'too_low';
  }
  return null;
}

function convertToMmol(
  concentration: Sfloat,
  isMolesPerLiter: boolean,
): number {
  // 1 mol/L is 10^4 tenths of a mmol/L, and 1 kg/L is 10^6 tenths of a mg/dL.
  const tenthsOfMmol = isMolesPerLiter
    ? scaleSfloat(concentration, 4)
    : scaleSfloat(concentration, 6) / GLUCOSE_MG_DL_PER_MMOL;
  return Math.round(tenthsOfMmol) / 10;
}

export function decodeGlucose(reader: PacketReader): DecodedMeasurement {
  const flags = reader.readUint8();
  reader.readUint16(); // Sequence number
  const baseTime = reader.readTime();
  const offsetMinutes = isBitSet(flags, GLUCOSE_FLAG_BITS.timeOffset)
    ? reader.readInt16()
    : 0;
  const hasConcentration = isBitSet(flags, GLUCOSE_FLAG_BITS.concentration);
  const concentration = hasConcentration ? reader.readUint16() : null;
  const sample = hasConcentration ? reader.readUint8() : 0;
  const status = isBitSet(flags, GLUCOSE_FLAG_BITS.status)
    ? reader.readUint16()
    : 0;

  const time: PacketTime =
    typeof baseTime === 'number' && !isBitSet(status, STATUS_BITS.timeFault)
      ? baseTime + offsetMinutes * MINUTE_MS
      : 'invalid';
  const fault = findReportedFault(concentration, sample, status);
  if (fault !== null) {
    return discardMeasurement(fault, time);
  }
  if (concentration === null) {
    return discardMeasurement('unsupported', time);
  }
  if (isSpecialSfloat(concentration)) {
    return discardMeasurement('not_a_number', time);
  }
  const isMolesPerLiter = isBitSet(flags, GLUCOSE_FLAG_BITS.molesPerLiter);
  return validateReading(
    {
      type: 'glucose',
      glucose_mmol: convertToMmol(concentration, isMolesPerLiter),
    },
    time,
  );
}
