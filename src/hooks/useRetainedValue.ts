import {useState} from 'react';

/** The latest `value` that was not null, so that a closing sheet keeps its content while it fades. */
export function useRetainedValue<Value>(value: Value | null): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
