import type { Clock } from '../ports';

export const clock: Clock = {
  now: () => Date.now(),
  everySecond(onTick) {
    const timer = setInterval(onTick, 1000);
    return () => clearInterval(timer);
  },
};
