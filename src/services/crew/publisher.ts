import { shallow } from 'zustand/vanilla/shallow';

import type { Errands, Progress } from './errands';

/** Five can be lost in a row before the crew see NO LINK. */
const PUBLISH_MS = 10_000;

/** Keeps one target up to date. Each try seals the picture afresh, so old news never queues before new. */
export function createPublisher(
  errands: Errands,
  publish: (isWanted: () => boolean) => Promise<void>,
  onProgress: (progress: Progress) => void,
) {
  let last: { at: number; headlines: unknown[] } | null = null;
  let stops = 0;
  const errand = errands.open(() => {
    const stopsBefore = stops;
    return publish(() => stops === stopsBefore);
  }, onProgress);

  return {
    /** Publishes at once if any of the headlines has changed, and otherwise when it is due. */
    keepUp(headlines: unknown[], now: number) {
      const isNews = !last || !shallow(headlines, last.headlines);
      if (!isNews && (errand.isRunning() || Math.abs(now - (last?.at ?? 0)) < PUBLISH_MS)) return;
      last = { at: now, headlines };
      errand.run();
    },
    stop() {
      stops += 1;
      last = null;
      errand.cancel();
    },
  };
}
