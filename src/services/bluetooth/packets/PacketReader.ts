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
    const [first, second] = this.readBytes(2);
    return isBigEndian ? (first << 8) | second : first | (second << 8);
  }

  readInt16(): number {
    return (this.readUint16() << 16) >> 16;
  }

  readTime(): PacketTime {
    return (
      decodeDeviceTime(this.readBytes(DEVICE_TIME_BYTE_LENGTH)) ?? 'invalid'
    );
  }
}
