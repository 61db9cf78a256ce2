import type {Unsubscribe} from '../../src/services/interfaces';

export class Listeners<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }
}
