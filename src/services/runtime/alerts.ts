import type { Phone, Stop } from '../ports';
import type { Heartbeat } from './heartbeat';
import { RETRY_MS, type Outputs } from './outputs';
import { attempt, createSignal, createSwitch, isolated } from './signal';

/** A notice's sound lasts under 30 s, and may be the only way left to make a noise. */
export const REPEAT_MS = 30_000;

export interface Alerts {
  /** Sound and vibration run until every holder has let go, so silencing a crew alert never mutes a drag. */
  holdSiren: () => Stop;
  /** Tried once. */
  chime: () => void;
  /**
   * A chime and its notice, both repeated until the chime has played: a notice can be dropped without a word.
   * Stop it when its cause has passed, since a late chime would mislead.
   */
  warn: (postNotice: (now: number) => void) => Stop;
}

export function createAlerts(
  { clock, sound, setVibrating }: Phone,
  outputs: Outputs,
  heartbeat: Heartbeat,
  chimeVolume: () => number,
): Alerts {
  const ways = [outputs.open('sound', sound.setSiren), outputs.open('vibration', setVibrating)];
  const holders = createSignal(
    createSwitch(() => {
      ways.forEach((way) => way.set(true));
      // A phone call or lost headphones pause the player.
      const stop = heartbeat(() => ways.forEach((way) => way.again()));
      return () => {
        stop();
        ways.forEach((way) => way.set(false));
      };
    }),
  );

  const play = () => attempt(() => sound.chime(chimeVolume()));

  function warn(postNotice: (now: number) => void): Stop {
    let triedAt = -Infinity;
    let postedAt = -Infinity;
    const stop = heartbeat(tryAgain);
    function tryAgain(now: number) {
      if (Math.abs(now - triedAt) < RETRY_MS) return;
      triedAt = now;
      play().then(stop, () => undefined);
      if (now >= postedAt && now - postedAt < REPEAT_MS) return;
      postedAt = now;
      isolated(() => postNotice(now));
    }
    tryAgain(clock.now());
    return stop;
  }

  return {
    holdSiren: () => holders.on(() => undefined),
    chime: () => void play().catch(() => undefined),
    warn,
  };
}
