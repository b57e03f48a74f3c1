import { createContext, useContext } from 'react';

/** Creates a context, and a hook that throws when its provider is missing. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`component must be rendered inside ${providerName}`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
