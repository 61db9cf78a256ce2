import {SECOND_MS} from '@chartwren/domain';
import type {Repositories} from '../database/createRepositories';
import type {Advertisement} from '../interfaces';
import {INACTIVITY_MS} from './BatchCollector';
import {
  describeBatch,
  saveFreshReading,
  type OpenVisit,
  type ReadingResult,
} from './batchResult';
import {
  BluetoothScanner,
  type ScannerServices,
  type ScanStatus,
} from './BluetoothScanner';
import {connectDevice} from './connectDevice';
import type {RecordBatch} from './deviceRecord';
import type {DeviceIdentity} from './profiles';

/** Keeps a device that refuses every connection from being retried in a tight loop. */
const RECONNECT_DELAY_MS = SECOND_MS;

export type ConnectionState = 'waiting' | 'connecting' | 'connected';

export interface ReadingReceiverOptions {
  services: ScannerServices;
  repositories: Pick<Repositories, 'devices' | 'readings'>;
  timezone: string;
  /** The visit from which Take reading was opened. */
  visitId?: string;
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
  private pairedDevices: DeviceIdentity[] = [];
  private scanStartedAtMs = 0;
  private openVisit: OpenVisit | null = null;

  constructor(private readonly options: ReadingReceiverOptions) {
    this.scanner = new BluetoothScanner(options.services, {
      onStatusChange: status => this.handleStatusChange(status),
      onAdvertisement: advertisement => this.handleAdvertisement(advertisement),
    });
  }

  async start(): Promise<void> {
    this.scanner.start();
    // The screen's own query reports a failed read.
    this.pairedDevices = await this.options.repositories.devices
      .list()
      .catch(() => []);
  }

  stop(): void {
    this.abortController.abort();
    this.scanner.stop();
  }

  private handleStatusChange(status: ScanStatus): void {
    const {
      services: {clock},
      visitId,
      onStatusChange,
    } = this.options;
    this.scanStartedAtMs = clock.getMonotonicTime();
    // While the app is in the background, the doctor may be with another patient.
    this.openVisit =
      visitId && status === 'scanning'
        ? {id: visitId, openedAtMs: clock.now()}
        : null;
    onStatusChange(status);
  }

  private handleAdvertisement({deviceId}: Advertisement): void {
    const device = this.pairedDevices.find(({id}) => id === deviceId);
    const nowMs = this.options.services.clock.getMonotonicTime();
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

  private async handleBatch(
    batch: RecordBatch,
    storageError: unknown,
  ): Promise<void> {
    const {repositories, onResult} = this.options;
    try {
      if (this.openVisit && !storageError) {
        await saveFreshReading(repositories.readings, batch, this.openVisit);
      }
      onResult(describeBatch(batch, storageError));
    } catch (error) {
      onResult(describeBatch(batch, error));
    }
  }
}
