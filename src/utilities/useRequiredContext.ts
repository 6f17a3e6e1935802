import { use, type Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`The component has no ${providerName} ancestor.`);
  return value;
}
