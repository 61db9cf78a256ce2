import {SECOND_MS} from '@chartwren/domain';
import type {Repositories} from '../database/createRepositories';
import type {Advertisement} from '../interfaces';
import {INACTIVITY_MS} from './BatchCollector';
import {
  describeBatch,
  saveFreshReading,
  type ReadingResult,
} from './batchResult';
import {
  BluetoothScanner,
  type ScannerServices,
  type ScanStatus,
} from './BluetoothScanner';
import {connectDevice} from './connectDevice';
import {DeviceClock} from './DeviceClock';
import type {RecordBatch} from './deviceRecord';
import type {DeviceIdentity} from './profiles';

/** Keeps a device that refuses every connection from being retried in a tight loop. */
const RECONNECT_DELAY_MS = SECOND_MS;

export type ConnectionState = 'waiting' | 'connecting' | 'connected';

interface ReadingReceiverOptions {
  services: ScannerServices;
  repositories: Pick<Repositories, 'devices' | 'readings'>;
  timezone: string;
  /** The visit from which Take reading was opened. */
  visitId?: string;
  /** The list can grow after `start`, because a pairing outlasts the Devices screen. */
  getPairedDevices(): DeviceIdentity[];
  onStatusChange(status: ScanStatus): void;
  onConnectionChange(deviceId: string, state: ConnectionState): void;
  onResult(result: ReadingResult): void;
}

/** Connects to each paired device as it wakes, and receives its readings. */
export class ReadingReceiver {
  private readonly scanner: BluetoothScanner;
  private readonly abortController = new AbortController();
  private readonly busyDeviceIds = new Set<string>();
  private readonly disconnectedAtMs = new Map<string, number>();
  private readonly deviceClocks = new Map<string, DeviceClock>();
  /** A monotonic time, or Infinity while the phone does not scan. */
  private scanStartedAtMs = Infinity;

  constructor(private readonly options: ReadingReceiverOptions) {
    this.scanner = new BluetoothScanner(options.services, {
      onStatusChange: status => this.handleStatusChange(status),
      onAdvertisement: advertisement => this.handleAdvertisement(advertisement),
    });
  }

  start(): void {
    this.scanner.start();
  }

  stop(): void {
    this.abortController.abort();
    this.scanner.stop();
  }

  private handleStatusChange(status: ScanStatus): void {
    const {services, onStatusChange} = this.options;
    this.scanStartedAtMs =
      status === 'scanning' ? services.clock.getMonotonicTime() : Infinity;
    onStatusChange(status);
  }

  private handleAdvertisement({deviceId}: Advertisement): void {
    const {services, getPairedDevices} = this.options;
    const device = getPairedDevices().find(({id}) => id === deviceId);
    const nowMs = services.clock.getMonotonicTime();
    const disconnectedAtMs = this.disconnectedAtMs.get(deviceId) ?? -Infinity;
    if (
      device &&
      !this.busyDeviceIds.has(deviceId) &&
      nowMs - disconnectedAtMs >= RECONNECT_DELAY_MS
    ) {
      const unseenSinceMs = Math.max(
        this.scanStartedAtMs,
        disconnectedAtMs + RECONNECT_DELAY_MS,
      );
      this.receiveFromDevice(device, nowMs - unseenSinceMs >= INACTIVITY_MS);
    }
  }

  private async receiveFromDevice(
    device: DeviceIdentity,
    wasInactive: boolean,
  ): Promise<void> {
    const {services, repositories, timezone, onConnectionChange} = this.options;
    this.busyDeviceIds.add(device.id);
    onConnectionChange(device.id, 'connecting');
    try {
      const link = await connectDevice({
        services,
        device,
        deviceClock: this.getDeviceClock(device, wasInactive),
        timezone,
        wasInactive,
        signal: this.abortController.signal,
        listener: {
          storeRecord: record => repositories.readings.storeRecord(record),
          onBatch: (batch, storageError) =>
            this.handleBatch(batch, storageError),
        },
      });
      onConnectionChange(device.id, 'connected');
      await Promise.allSettled([
        repositories.devices.markSeen(device.id),
        link.waitUntilClosed(),
      ]);
    } catch {
      // A device often sleeps again before the connection completes. Its next advertisement retries.
    }
    this.busyDeviceIds.delete(device.id);
    this.disconnectedAtMs.set(device.id, services.clock.getMonotonicTime());
    onConnectionChange(device.id, 'waiting');
  }

  /** A device that has not slept can still hold records from before its clock was set. */
  private getDeviceClock(
    {id, type}: DeviceIdentity,
    wasInactive: boolean,
  ): DeviceClock {
    let deviceClock = this.deviceClocks.get(id);
    if (!deviceClock || wasInactive) {
      deviceClock = new DeviceClock(type, this.options.services.clock);
      this.deviceClocks.set(id, deviceClock);
    }
    return deviceClock;
  }

  private async handleBatch(
    {records, followsInactivity}: RecordBatch,
    storageError: unknown,
  ): Promise<void> {
    const {services, repositories, visitId, onResult} = this.options;
    const {clock} = services;
    // Before the current scan, the doctor may have been with another patient.
    const openedAtMs =
      clock.now() - (clock.getMonotonicTime() - this.scanStartedAtMs);
    const openVisit = visitId ? {id: visitId, openedAtMs} : null;
    const batch = {
      records,
      followsInactivity:
        followsInactivity &&
        records[0].receivedAtMs - openedAtMs >= INACTIVITY_MS,
    };
    try {
      if (!storageError) {
        await saveFreshReading(repositories.readings, batch, openVisit);
      }
      onResult(describeBatch(batch, storageError));
    } catch (error) {
      onResult(describeBatch(batch, error));
    }
  }
}
