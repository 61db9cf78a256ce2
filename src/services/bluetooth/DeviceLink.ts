import {SECOND_MS} from '@chartwren/domain';
import type {
  BluetoothConnection,
  Characteristic,
  CharacteristicAddress,
  Clock,
} from '../interfaces';
import {BluetoothAuthenticationError} from './BluetoothAuthenticationError';
import {isSameAddress} from './profiles';

/** How long the user has to answer the system's pairing prompt. */
export const BOND_TIMEOUT_MS = 60 * SECOND_MS;
const BOND_RETRY_MS = SECOND_MS;
/** A subscription reports only failure, so this long without one counts as success. */
const BOND_CONFIRMATION_MS = 3 * SECOND_MS;

/** One connection to a device. Its accesses are retried while the system bonds. */
export class DeviceLink {
  isOpen = true;
  /** The monotonic time of the latest attempt to subscribe. */
  subscribedAtMs = Infinity;
  private readonly closeListeners = new Set<() => void>();
  private readonly bondDeadlineMs: number;
  private authenticationFailedAtMs = -Infinity;
  /** The latest read or write. The system keeps it pending while its prompt is open. */
  private requestState: 'none' | 'pending' | 'succeeded' | 'failed' = 'none';

  constructor(
    private readonly connection: BluetoothConnection,
    private readonly clock: Clock,
  ) {
    this.bondDeadlineMs = clock.getMonotonicTime() + BOND_TIMEOUT_MS;
    this.addCloseListener(connection.subscribeToDisconnect(() => this.close()));
  }

  findCharacteristic(
    address: CharacteristicAddress,
  ): Characteristic | undefined {
    return this.connection.characteristics.find(characteristic =>
      isSameAddress(characteristic, address),
    );
  }

  read(address: CharacteristicAddress): Promise<Uint8Array> {
    return this.sendRequest(() => this.connection.read(address));
  }

  write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void> {
    return this.sendRequest(() => this.connection.write(address, bytes));
  }

  /** Subscribes until the link closes. By default, a failure closes the link. */
  monitor(
    address: CharacteristicAddress,
    onValue: (bytes: Uint8Array) => void,
    onFailure: () => void = () => this.close(),
  ): void {
    const handleValue = (bytes: Uint8Array): void => {
      this.authenticationFailedAtMs = -Infinity;
      onValue(bytes);
    };
    const subscribe = (): Promise<never> =>
      new Promise((_resolve, reject) => {
        this.subscribedAtMs = this.clock.getMonotonicTime();
        this.addCloseListener(
          this.connection.monitor(address, handleValue, reject),
        );
      });
    this.retryWhileBonding(subscribe).catch(onFailure);
  }

  /** Resolves after `timeoutMs`, when `event` resolves or when the link closes. */
  wait(timeoutMs: number, event?: Promise<unknown>): Promise<void> {
    return new Promise(resolve => {
      const endWait = (): void => {
        cancelTimer();
        this.closeListeners.delete(endWait);
        resolve();
      };
      const cancelTimer = this.clock.setTimeout(endWait, timeoutMs);
      this.addCloseListener(endWait);
      event?.then(endWait);
    });
  }

  /** Resolves false if the link closes while an access is refused or unanswered. */
  async waitUntilBonded(): Promise<boolean> {
    const isBonding = (): boolean =>
      this.requestState === 'pending' ||
      this.clock.getMonotonicTime() - this.authenticationFailedAtMs <
        BOND_CONFIRMATION_MS;
    do {
      await this.wait(BOND_CONFIRMATION_MS);
    } while (this.isOpen && isBonding());
    return this.isOpen || (!isBonding() && this.requestState !== 'failed');
  }

  waitUntilClosed(): Promise<void> {
    return new Promise(resolve => this.addCloseListener(resolve));
  }

  /** Calls `listener` at once if the link is already closed. */
  addCloseListener(listener: () => void): void {
    if (this.isOpen) {
      this.closeListeners.add(listener);
    } else {
      listener();
    }
  }

  close(): void {
    if (!this.isOpen) {
      return;
    }
    this.isOpen = false;
    this.closeListeners.forEach(listener => listener());
    // The system also ends a connection that cannot be cancelled.
    this.connection.disconnect().catch(() => undefined);
  }

  private async sendRequest<Result>(
    request: () => Promise<Result>,
  ): Promise<Result> {
    this.requestState = 'pending';
    try {
      const result = await this.retryWhileBonding(request);
      this.requestState = 'succeeded';
      return result;
    } catch (error) {
      this.requestState = 'failed';
      throw error;
    }
  }

  private async retryWhileBonding<Result>(
    access: () => Promise<Result>,
  ): Promise<Result> {
    while (this.isOpen) {
      try {
        const result = await access();
        this.authenticationFailedAtMs = -Infinity;
        return result;
      } catch (error) {
        if (!(error instanceof BluetoothAuthenticationError)) {
          throw error;
        }
        this.authenticationFailedAtMs = this.clock.getMonotonicTime();
        if (this.authenticationFailedAtMs >= this.bondDeadlineMs) {
          throw error;
        }
        await this.wait(BOND_RETRY_MS);
      }
    }
    throw new Error('The Bluetooth link is closed');
  }
}
