import type {DeviceModel} from '../deviceModel';
import {isBitSet} from './bits';
import {
  discardMeasurement,
  validateReading,
  type DecodedMeasurement,
} from './decodedMeasurement';
import type {PacketReader} from './PacketReader';

const FLAG_BITS = {pounds: 0, time: 1, userId: 2, bmiAndHeight: 3};
const MI_SCALE_FLAG_BITS = {stable: 5, loadRemoved: 7};

const UNSUCCESSFUL_WEIGHT = 0xffff;

const KILOGRAMS_PER_POUND = 0.45359237;

export function isFinalMiScaleWeight(flags: number): boolean {
  return (
    isBitSet(flags, MI_SCALE_FLAG_BITS.stable) &&
    !isBitSet(flags, MI_SCALE_FLAG_BITS.loadRemoved)
  );
}

export function decodeWeight(
  reader: PacketReader,
  model: DeviceModel,
): DecodedMeasurement {
  const flags = reader.readUint8();
  const rawWeight = reader.readUint16();
  const time = isBitSet(flags, FLAG_BITS.time) ? reader.readTime() : 'absent';
  reader.readBytes(isBitSet(flags, FLAG_BITS.userId) ? 1 : 0);
  reader.readBytes(isBitSet(flags, FLAG_BITS.bmiAndHeight) ? 4 : 0);

  if (rawWeight === UNSUCCESSFUL_WEIGHT) {
    return discardMeasurement('device_error', time);
  }
  // Renpho scales count in 0.05 kg, so 94.9 kg would decode as 9.49 kg.
  if (
    model === 'renpho' ||
    (model === 'mi_scale' && !isFinalMiScaleWeight(flags))
  ) {
    return discardMeasurement('unsupported', time);
  }
  // `rawWeight` counts 0.01 lb or 0.005 kg.
  const hundredthsOfKilogram = isBitSet(flags, FLAG_BITS.pounds)
    ? rawWeight * KILOGRAMS_PER_POUND
    : rawWeight / 2;
  return validateReading(
    {type: 'weight', weight_kg: Math.round(hundredthsOfKilogram) / 100},
    time,
  );
}
