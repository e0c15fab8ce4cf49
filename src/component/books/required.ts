import { useContext, type Context } from 'react';

/** Reads a context that a provider above must have filled. */
export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This component is outside its provider');
  }
  return value;
}
