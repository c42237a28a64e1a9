import { useState } from 'react';

export interface GestureState<Value> {
  get: () => Value | undefined;
  set: (value: Value | undefined) => void;
}

function createGestureState<Value>(): GestureState<Value> {
  let current: Value | undefined;
  return {
    get: () => current,
    set(value) {
      current = value;
    },
  };
}

/** A value that the callbacks of a gesture share on the JavaScript thread. It survives renders and causes none. */
export function useGestureState<Value>(): GestureState<Value> {
  const [state] = useState(createGestureState<Value>);
  return state;
}
