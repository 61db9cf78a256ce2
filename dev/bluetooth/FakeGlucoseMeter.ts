import {
  getMeasurementAddress,
  GLUCOSE_CONTEXT_ADDRESS,
  RECORD_ACCESS_ADDRESS,
} from '../../src/services/bluetooth/profiles';
import type {CharacteristicAddress, Clock} from '../../src/services/interfaces';
import {FakeDevice} from './FakeDevice';
import {
  buildGlucoseContextPacket,
  buildGlucosePacket,
  type GlucoseValues,
} from './packets';

const RESULT_CODES = {success: 0x01, unsupported: 0x02, noRecords: 0x06};

interface GlucoseRecord {
  measurement: Uint8Array;
  context: Uint8Array | null;
}

/** A meter that keeps its records and reports the last one on request. */
export class FakeGlucoseMeter extends FakeDevice {
  /** If true, announced context packets are lost. */
  isDroppingContext = false;
  readonly writtenValues: number[][] = [];
  private readonly records: GlucoseRecord[] = [];

  constructor(name: string, clock: Clock) {
    super('glucose', name, clock);
  }

  /** Stores a record measured `ageMs` ago, without waking the meter. */
  storeRecord(values: GlucoseValues, ageMs: number): void {
    const sequenceNumber = this.records.length + 1;
    this.records.push({
      measurement: buildGlucosePacket(
        values,
        this.getTime() - ageMs,
        sequenceNumber,
      ),
      context:
        values.meal === undefined
          ? null
          : buildGlucoseContextPacket(sequenceNumber, values.meal),
    });
  }

  takeMeasurement(values: GlucoseValues): void {
    this.storeRecord(values, 0);
    this.startAdvertising();
  }

  protected listNotifyingAddresses(): CharacteristicAddress[] {
    return [
      ...super.listNotifyingAddresses(),
      GLUCOSE_CONTEXT_ADDRESS,
      RECORD_ACCESS_ADDRESS,
    ];
  }

  protected handleWrite(bytes: Uint8Array): void {
    this.writtenValues.push([...bytes]);
    const [opcode, operator] = bytes;
    const isLastRecordRequest = opcode === 0x01 && operator === 0x06;
    const resultCode = isLastRecordRequest
      ? this.sendLastRecord()
      : RESULT_CODES.unsupported;
    this.notify(
      RECORD_ACCESS_ADDRESS,
      Uint8Array.of(0x06, 0x00, opcode, resultCode),
    );
  }

  private sendLastRecord(): number {
    const record = this.records.at(-1);
    if (!record) {
      return RESULT_CODES.noRecords;
    }
    this.notify(getMeasurementAddress('glucose'), record.measurement);
    if (record.context && !this.isDroppingContext) {
      this.notify(GLUCOSE_CONTEXT_ADDRESS, record.context);
    }
    return RESULT_CODES.success;
  }
}
