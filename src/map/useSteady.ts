import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good, which calls the latest `callback`, so that markers need not re-render. */
export function useSteady<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
