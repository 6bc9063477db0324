import { createStore } from 'zustand/vanilla';

export const LINKS = ['good', 'slow', 'cut'] as const;
/** Longer than the app waits before it tries again. */
const SLOW_S = 12;

/** One simulated phone's connection. A cut one fails what goes out, and holds what comes in until it is back. */
export function createLine() {
  const link = createStore<(typeof LINKS)[number]>(() => 'good');
  const underWay: { dueS: number; arrive: () => void }[] = [];
  let seconds = 0;

  function flush() {
    if (link.getState() === 'cut') return;
    while (underWay[0] && (link.getState() === 'good' || underWay[0].dueS <= seconds))
      underWay.shift()?.arrive();
  }
  link.subscribe(flush);

  function carry(arrive: () => void) {
    underWay.push({ dueS: seconds + SLOW_S, arrive });
    flush();
  }

  return {
    link,
    receive: carry,
    send: (call: () => Promise<void> | void) =>
      new Promise<void>((resolve, reject) => {
        if (link.getState() === 'cut') reject(new Error('The link is cut.'));
        else carry(() => resolve(call()));
      }),
    second: () => {
      seconds += 1;
      flush();
    },
  };
}
