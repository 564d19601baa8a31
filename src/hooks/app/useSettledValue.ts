import { useEffect, useState } from 'react';

/** Returns `value` once it has stopped changing for `delayMs`, for search as the user types. */
export const useSettledValue = <Value>(value: Value, delayMs = 250) => {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return settledValue;
};
