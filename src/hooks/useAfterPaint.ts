import { startTransition, useEffect, useState } from 'react';

/** The value, a frame late. `useDeferredValue` can start its work before that frame is painted, and hold it up. */
export function useAfterPaint<T extends object>(value: T): T {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
