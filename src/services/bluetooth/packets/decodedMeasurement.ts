import {
  measurementValuesSchema,
  type MeasurementValues,
} from '@chartwren/domain';
import type {DeviceTime} from './deviceTime';

export type DiscardReason =
  | 'malformed'
  | 'control_solution'
  | 'device_error'
  | 'too_high'
  | 'too_low'
  | 'unsupported'
  | 'not_a_number'
  | 'out_of_range';

export type PacketTime = DeviceTime | 'invalid' | 'absent';

type DecodedReading = MeasurementValues & {
  outcome: 'reading';
  time: PacketTime;
};

interface DiscardedMeasurement {
  outcome: 'discarded';
  reason: DiscardReason;
  time: PacketTime;
}

export type DecodedMeasurement = DecodedReading | DiscardedMeasurement;

export function discardMeasurement(
  reason: DiscardReason,
  time: PacketTime,
): DiscardedMeasurement {
  return {outcome: 'discarded', reason, time};
}

/** Applies the same limits to `values` as to a typed measurement. */
export function validateReading(
  values: Partial<MeasurementValues>,
  time: PacketTime,
): DecodedMeasurement {
  const result = measurementValuesSchema.safeParse(values);
  return result.success
    ? {outcome: 'reading', ...result.data, time}
    : discardMeasurement('out_of_range', time);
}
