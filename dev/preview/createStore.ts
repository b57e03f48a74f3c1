/** An observable value, in the form that `useSyncExternalStore` takes. */
export function createStore<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue: (nextValue: Value) => {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
