import { type Context, useContext } from 'react';

/** Throws when the component is not inside the provider that `providerName` names. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The context is null; expected an enclosing ${providerName}.`);
  }
  return value;
}
