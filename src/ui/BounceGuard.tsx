import { createContext, useEffect, useState, type ReactNode } from 'react';

const BOUNCE_MS = 350;

export const BouncingContext = createContext(false);
export const SetBouncingContext = createContext<(bouncing: boolean) => void>(() => undefined);

/**
 * Each step's main button appears where the last one was, so a bounced thumb would take two steps. For a moment
 * after a main button is pressed, pinned buttons take no touches.
 */
export function BounceGuard({ children }: { children: ReactNode }) {
  const [bouncing, setBouncing] = useState(false);
  useEffect(() => {
    if (!bouncing) return;
    const timer = setTimeout(() => setBouncing(false), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [bouncing]);

  return (
    <SetBouncingContext value={setBouncing}>
      <BouncingContext value={bouncing}>{children}</BouncingContext>
    </SetBouncingContext>
  );
}
