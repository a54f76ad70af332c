import { useLayoutEffect, useMemo, useRef, useState } from 'react';

/** Returns an object that never changes, whose functions call the latest `handlers`. */
export function useStableHandlers(handlers) {
  const handlersRef = useRef(handlers);
  const [names] = useState(Object.keys(handlers));
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  return useMemo(() => {
    const stableHandlers = {};
    for (const name of names)
      stableHandlers[name] = (...args) => handlersRef.current[name](...args);
    return stableHandlers;
  }, [names]);
}
