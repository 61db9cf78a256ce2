import {isBitSet} from './bits';
import {GLUCOSE_FLAG_BITS} from './decodeGlucose';
import {PacketReader} from './PacketReader';

const FLAG_BITS = {carbohydrate: 0, meal: 1, extendedFlags: 7};

/** The CareSens Dual marks a ketone result with this meal value. */
const KETONE_MEAL = 6;

export interface GlucoseContext {
  sequenceNumber: number;
  isKetone: boolean;
}

/** Returns the sequence number of the context that must follow `measurementBytes`, if any. */
export function findAnnouncedContext(
  measurementBytes: Uint8Array,
): number | null {
  if (measurementBytes.length < 3) {
    return null;
  }
  const reader = new PacketReader(measurementBytes);
  return isBitSet(reader.readUint8(), GLUCOSE_FLAG_BITS.contextFollows)
    ? reader.readUint16()
    : null;
}

/** Returns null if `bytes` is shorter than its flags require. */
export function decodeGlucoseContext(bytes: Uint8Array): GlucoseContext | null {
  const reader = new PacketReader(bytes);
  try {
    const flags = reader.readUint8();
    const sequenceNumber = reader.readUint16();
    reader.readBytes(isBitSet(flags, FLAG_BITS.extendedFlags) ? 1 : 0);
    reader.readBytes(isBitSet(flags, FLAG_BITS.carbohydrate) ? 3 : 0);
    const meal = isBitSet(flags, FLAG_BITS.meal) ? reader.readUint8() : null;
    return {sequenceNumber, isKetone: meal === KETONE_MEAL};
  } catch {
    return null;
  }
}
