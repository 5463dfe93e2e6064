import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A context was read outside its provider');
  return value;
}
