import { createContext, use, type Context } from "react";

/** Returns a context and a hook that reads it. The hook throws outside the provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useRequiredValue];
}
