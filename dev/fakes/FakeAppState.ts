import type {
  AppStateAdapter,
  AppStateStatus,
  Unsubscribe,
} from '../../src/services/interfaces';
import {Listeners} from '../../src/shared/utils/Listeners';

export class FakeAppState implements AppStateAdapter {
  private status: AppStateStatus = 'active';
  private readonly listeners = new Listeners<AppStateStatus>();

  getStatus(): AppStateStatus {
    return this.status;
  }

  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  setStatus(status: AppStateStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.listeners.emit(status);
    }
  }
}
