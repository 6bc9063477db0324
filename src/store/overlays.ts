import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Overlays {
  /** Open sheets, the top one last. */
  sheets: { id: number; content: ReactNode; close: () => void }[];
  /** The screen in front has a Mute button of its own. */
  ownMute: boolean;
  /** Opens a sheet and settles with what it finishes with, or undefined if it is dismissed. */
  openSheet: <T = void>(render: (finish: (result: T) => void) => ReactNode) => Promise<T | undefined>;
}

export function createOverlays(): StoreApi<Overlays> {
  let lastId = 0;
  return createStore<Overlays>((set) => ({
    sheets: [],
    ownMute: false,
    openSheet: <T>(render: (finish: (result: T) => void) => ReactNode) =>
      new Promise<T | undefined>((resolve) => {
        const id = (lastId += 1);
        const finish = (result?: T) => {
          set(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) }));
          resolve(result);
        };
        set(({ sheets }) => ({
          sheets: [...sheets, { id, content: render(finish), close: () => finish() }],
        }));
      }),
  }));
}
