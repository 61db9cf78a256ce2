import {SECOND_MS} from '@chartwren/domain';
import type {
  Advertisement,
  AppServices,
  BluetoothState,
  CancelTimer,
  PermissionStatus,
  ScanFailure,
  Unsubscribe,
} from '../interfaces';
import {SERVICE_UUIDS} from './profiles';

/** Android ignores an app that starts more than 5 scans in 30 seconds. */
export const SCAN_RETRY_MS = 10 * SECOND_MS;

type ScanProblem =
  | 'permission_denied'
  | 'powered_off'
  | 'unsupported'
  | ScanFailure;

export type ScanStatus = 'idle' | 'scanning' | ScanProblem;

const STATUS_BY_BLUETOOTH_STATE: Record<BluetoothState, ScanStatus> = {
  Unknown: 'idle',
  Resetting: 'idle',
  Unsupported: 'unsupported',
  Unauthorized: 'permission_denied',
  PoweredOff: 'powered_off',
  PoweredOn: 'scanning',
};

export type ScannerServices = Pick<
  AppServices,
  'bluetooth' | 'permissions' | 'appState' | 'clock'
>;

interface ScanListener {
  onStatusChange(status: ScanStatus): void;
  onAdvertisement(advertisement: Advertisement): void;
}

/** Scans whenever Bluetooth is allowed and on, and the app is in the foreground. */
export class BluetoothScanner {
  private status: ScanStatus = 'idle';
  private isStopped = false;
  private isDenied = false;
  private bluetoothState: BluetoothState = 'Unknown';
  private failure: ScanFailure | null = null;
  private stopScan?: Unsubscribe;
  private cancelRetry?: CancelTimer;
  private unsubscribeFromAppState?: Unsubscribe;
  private unsubscribeFromBluetoothState?: Unsubscribe;

  constructor(
    private readonly services: ScannerServices,
    private readonly listener: ScanListener,
  ) {}

  start(): void {
    const {appState, permissions} = this.services;
    this.unsubscribeFromAppState = appState.subscribe(appStatus => {
      if (appStatus === 'active') {
        // The user may be back from the system settings.
        this.failure = null;
        this.applyPermission(permissions.check('bluetooth'));
      }
      this.updateScan();
    });
    this.applyPermission(permissions.request('bluetooth'));
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
    this.unsubscribeFromAppState?.();
    this.unsubscribeFromBluetoothState?.();
    this.updateScan();
  }

  private async applyPermission(
    result: Promise<PermissionStatus>,
  ): Promise<void> {
    const permission = await result.catch((): PermissionStatus => 'denied');
    // iOS reports `unavailable` while Bluetooth is off, so the radio's state decides.
    this.isDenied = permission === 'denied' || permission === 'blocked';
    if (!this.isDenied && !this.isStopped) {
      this.unsubscribeFromBluetoothState ??=
        this.services.bluetooth.subscribeToState(state => {
          this.bluetoothState = state;
          this.failure = null;
          this.updateScan();
        });
    }
    this.updateScan();
  }

  private computeStatus(): ScanStatus {
    if (this.isStopped || this.services.appState.getStatus() === 'background') {
      return 'idle';
    }
    if (this.isDenied) {
      return 'permission_denied';
    }
    const status = STATUS_BY_BLUETOOTH_STATE[this.bluetoothState];
    return status === 'scanning' ? this.failure ?? status : status;
  }

  private updateScan(): void {
    const status = this.computeStatus();
    if (status === this.status) {
      return;
    }
    this.status = status;
    this.stopScan?.();
    this.stopScan = undefined;
    this.listener.onStatusChange(status);
    if (status === 'scanning') {
      this.stopScan = this.services.bluetooth.startScan(
        SERVICE_UUIDS,
        advertisement => this.listener.onAdvertisement(advertisement),
        failure => this.handleFailure(failure),
      );
    }
  }

  private handleFailure(failure: ScanFailure): void {
    this.failure = failure;
    this.updateScan();
    this.cancelRetry?.();
    this.cancelRetry = this.services.clock.setTimeout(() => {
      this.failure = null;
      this.updateScan();
    }, SCAN_RETRY_MS);
  }
}
