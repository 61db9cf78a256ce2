import type {Unsubscribe} from '../../services/interfaces';

export class Listeners<Value = void> {
  private readonly listeners = new Set<(value: Value) => void>();

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  clear(): void {
    this.listeners.clear();
  }

  emit(value: Value): void {
    for (const listener of [...this.listeners]) {
      listener(value);
    }
  }
}
