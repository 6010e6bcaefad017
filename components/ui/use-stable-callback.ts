import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns one function that calls the latest `callback`, for an event prop of a memoized row. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...parameters: Arguments) => Result,
): (...parameters: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
