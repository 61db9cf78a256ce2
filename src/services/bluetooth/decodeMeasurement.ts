import {identifyModel} from './deviceModel';
import {decodeBloodPressure} from './packets/decodeBloodPressure';
import {
  discardMeasurement,
  type DecodedMeasurement,
} from './packets/decodedMeasurement';
import {decodeGlucose} from './packets/decodeGlucose';
import {decodeWeight} from './packets/decodeWeight';
import {PacketReader} from './packets/PacketReader';
import type {MeasurementCharacteristic} from './profiles';

const DECODERS = {
  '2a35': decodeBloodPressure,
  '2a9d': decodeWeight,
  '2a18': decodeGlucose,
};

interface MeasurementPacket {
  characteristic: MeasurementCharacteristic;
  bytes: Uint8Array;
  /** The advertised name, not the name that the user gave the device. */
  deviceName?: string | null;
}

/** Returns the packet's reading, or the reason to discard it. Never throws. */
export function decodeMeasurement({
  characteristic,
  bytes,
  deviceName,
}: MeasurementPacket): DecodedMeasurement {
  try {
    return DECODERS[characteristic](
      new PacketReader(bytes),
      identifyModel(deviceName),
    );
  } catch {
    // PacketReader throws if `bytes` is shorter than its flags require.
    return discardMeasurement('malformed', 'invalid');
  }
}
