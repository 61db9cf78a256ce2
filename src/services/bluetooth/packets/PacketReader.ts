import type {PacketTime} from './decodedMeasurement';
import {decodeDeviceTime, DEVICE_TIME_BYTE_LENGTH} from './deviceTime';

/** Reads fields in order. Throws a RangeError past the end of the packet. */
export class PacketReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBytes(length: number): Uint8Array {
    const start = this.offset;
    this.offset += length;
    if (this.offset > this.bytes.length) {
      throw new RangeError(
        `offset ${this.offset} exceeds the packet length ${this.bytes.length}`,
      );
    }
    return this.bytes.subarray(start, this.offset);
  }

  readUint8(): number {
    return this.readBytes(1)[0];
  }

  readUint16(isBigEndian = false): number {
    return this.readView(2).getUint16(0, !isBigEndian);
  }

  readInt16(): number {
    return this.readView(2).getInt16(0, true);
  }

  readTime(): PacketTime {
    return (
      decodeDeviceTime(this.readBytes(DEVICE_TIME_BYTE_LENGTH)) ?? 'invalid'
    );
  }

  private readView(length: number): DataView {
    const {buffer, byteOffset} = this.readBytes(length);
    return new DataView(buffer, byteOffset, length);
  }
}
