export interface Observable<Value> {
  getState: () => Value;
  setState: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getState: () => currentValue,
    setState(value) {
      currentValue = value;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
