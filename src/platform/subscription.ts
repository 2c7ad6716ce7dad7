export type Unsubscribe = () => void;

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

interface Observable<Value> {
  getValue(): Value;
  /** Notifies listeners only when `value` differs from the current one. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const {emit, subscribe} = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        emit(value);
      }
    },
    subscribe,
  };
}
