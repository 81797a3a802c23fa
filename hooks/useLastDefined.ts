import { useState } from 'react';

/** Returns `value`, or its last defined value. It keeps a form mounted when its record is deleted elsewhere. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
