import {SECOND_MS} from '@chartwren/domain';
import {fromByteArray} from 'base64-js';
import {v4 as generateUuid} from 'uuid';
import type {CancelTimer, Clock} from '../interfaces';
import {decodeMeasurement} from './decodeMeasurement';
import type {BatchPhase, DeviceClock} from './DeviceClock';
import type {DeviceLink} from './DeviceLink';
import {
  computeMeasuredAt,
  type DeviceRecord,
  type RecordBatch,
} from './deviceRecord';
import {
  discardMeasurement,
  type DecodedMeasurement,
} from './packets/decodedMeasurement';
import {PROFILES, type DeviceIdentity} from './profiles';

const BATCH_TIMEOUT_MS = 1.5 * SECOND_MS;

/** A device that sends nothing for this long has no stored records left to send. */
export const INACTIVITY_MS = 10 * SECOND_MS;

export interface RecordListener {
  /** Stores `record` on arrival. Resolves false if it was already stored. */
  storeRecord(record: DeviceRecord): Promise<boolean>;
  /** `storageError` is set if a record of `batch` could not be stored. */
  onBatch?(batch: RecordBatch, storageError: unknown): void;
}

interface OpenBatch {
  phase: BatchPhase;
  /** By packet. Each resolves null if the record is a duplicate. */
  pendingRecords: Map<string, Promise<DeviceRecord | null>>;
  storageError?: unknown;
  cancelTimer?: CancelTimer;
}

interface BatchCollectorOptions {
  device: DeviceIdentity;
  link: DeviceLink;
  deviceClock: DeviceClock;
  clock: Clock;
  listener: RecordListener;
  /** True if the scan ran for INACTIVITY_MS before the device appeared. */
  wasInactive: boolean;
}

/** Decodes and stores one connection's packets, and groups them into batches. */
export class BatchCollector {
  private batch: OpenBatch | null = null;
  private lastPacketAtMs = -Infinity;

  constructor(private readonly options: BatchCollectorOptions) {}

  addPacket(bytes: Uint8Array, isKetone = false): void {
    const {clock} = this.options;
    this.batch ??= {phase: this.getNextPhase(), pendingRecords: new Map()};
    const {batch} = this;
    this.lastPacketAtMs = clock.getMonotonicTime();
    batch.cancelTimer?.();
    batch.cancelTimer = clock.setTimeout(
      () => this.endBatch(),
      BATCH_TIMEOUT_MS,
    );

    const packetKey = fromByteArray(bytes);
    if (!batch.pendingRecords.has(packetKey)) {
      const record = this.createRecord(bytes, isKetone, batch.phase);
      batch.pendingRecords.set(packetKey, this.storeRecord(record, batch));
    }
  }

  async endBatch(): Promise<void> {
    const {batch} = this;
    if (batch === null) {
      return;
    }
    this.batch = null;
    batch.cancelTimer?.();
    const results = await Promise.all(batch.pendingRecords.values());
    const records = results.filter(record => record !== null);
    if (records.length > 0) {
      const {phase, storageError} = batch;
      const followsInactivity =
        phase === 'initial' ? this.options.wasInactive : phase === 'live';
      this.options.listener.onBatch?.(
        {records, followsInactivity},
        storageError,
      );
    }
  }

  private getNextPhase(): BatchPhase {
    const {clock, link} = this.options;
    // A subscription that the device still refuses observes nothing.
    const observedSinceMs = Math.max(this.lastPacketAtMs, link.subscribedAtMs);
    if (clock.getMonotonicTime() - observedSinceMs >= INACTIVITY_MS) {
      return 'live';
    }
    return this.lastPacketAtMs === -Infinity ? 'initial' : 'continued';
  }

  private createRecord(
    bytes: Uint8Array,
    isKetone: boolean,
    phase: BatchPhase,
  ): DeviceRecord {
    const {device, deviceClock, clock} = this.options;
    const decoded = decodeMeasurement({
      characteristic: PROFILES[device.type].measurement,
      bytes,
      deviceName: device.advertised_name,
    });
    const receivedAtMs = clock.now();
    const ageMs =
      typeof decoded.time === 'number'
        ? deviceClock.getAgeMs(decoded.time, phase)
        : null;
    return {
      id: generateUuid(),
      device,
      measurement: isKetone
        ? discardMeasurement('unsupported', decoded.time)
        : decoded,
      duplicateKey: createDuplicateKey(device, bytes, decoded),
      measuredAtMs: computeMeasuredAt(ageMs, receivedAtMs),
      receivedAtMs,
    };
  }

  private async storeRecord(
    record: DeviceRecord,
    batch: OpenBatch,
  ): Promise<DeviceRecord | null> {
    try {
      return (await this.options.listener.storeRecord(record)) ? record : null;
    } catch (error) {
      batch.storageError = error;
      return record;
    }
  }
}

function createDuplicateKey(
  device: DeviceIdentity,
  bytes: Uint8Array,
  {time}: DecodedMeasurement,
): string | null {
  if (device.type === 'glucose') {
    // The sequence number and base time. The time offset changes with the meter's clock.
    return fromByteArray(bytes.subarray(1, 10));
  }
  // Without a timestamp, two patients can produce the same packet.
  return typeof time === 'number' ? fromByteArray(bytes) : null;
}
