import type {DeviceModel} from '../deviceModel';
import {isBitSet} from './bits';
import {
  discardMeasurement,
  validateReading,
  type DecodedMeasurement,
} from './decodedMeasurement';
import type {PacketReader} from './PacketReader';
import {isSpecialSfloat, scaleSfloat} from './sfloat';

const FLAG_BITS = {kilopascals: 0, time: 1, pulse: 2, userId: 3, status: 4};

/** Body movement, a loose cuff and an improper position. */
const STATUS_ERROR_MASK = 0x0023;

const MMHG_PER_KILOPASCAL = 7.50062;

export function decodeBloodPressure(
  reader: PacketReader,
  model: DeviceModel,
): DecodedMeasurement {
  // The BM85 sends pulse and status big-endian, and a user id without its flag.
  const isBm85 = model === 'beurer_bm85';
  const flags = reader.readUint8();
  const systolic = reader.readUint16();
  const diastolic = reader.readUint16();
  reader.readUint16(); // Mean pressure
  const time = isBitSet(flags, FLAG_BITS.time) ? reader.readTime() : 'absent';
  const pulse = isBitSet(flags, FLAG_BITS.pulse)
    ? reader.readUint16(isBm85)
    : null;
  if (isBitSet(flags, FLAG_BITS.userId) || isBm85) {
    reader.readUint8();
  }
  const status = isBitSet(flags, FLAG_BITS.status)
    ? reader.readUint16(isBm85)
    : 0;

  if (status & STATUS_ERROR_MASK) {
    return discardMeasurement('device_error', time);
  }
  if (isSpecialSfloat(systolic) || isSpecialSfloat(diastolic)) {
    return discardMeasurement('not_a_number', time);
  }
  const mmHgPerUnit = isBitSet(flags, FLAG_BITS.kilopascals)
    ? MMHG_PER_KILOPASCAL
    : 1;
  return validateReading(
    {
      type: 'bp',
      systolic: Math.round(scaleSfloat(systolic) * mmHgPerUnit),
      diastolic: Math.round(scaleSfloat(diastolic) * mmHgPerUnit),
      pulse:
        pulse === null || isSpecialSfloat(pulse)
          ? null
          : Math.round(scaleSfloat(pulse)),
    },
    time,
  );
}
