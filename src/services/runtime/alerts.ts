import type { Phone, Stop } from '../ports';
import type { Heartbeat } from './heartbeat';
import { attempt, RETRY_MS, type Outputs } from './outputs';
import { createSignal, createSwitch } from './signal';

export interface Alerts {
  /** Sound and vibration run until every holder has let go, so silencing a crew alert never mutes a drag. */
  holdSiren: () => Stop;
  /** Tried once. */
  chime: () => void;
  /** A chime that is tried until it plays. Stop it when its cause has passed, since a late one would mislead. */
  warn: () => Stop;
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

  function warn(): Stop {
    let triedAt = 0;
    const stop = heartbeat((now) => {
      if (Math.abs(now - triedAt) >= RETRY_MS) tryToPlay();
    });
    function tryToPlay() {
      triedAt = clock.now();
      play().then(stop, () => undefined);
    }
    tryToPlay();
    return stop;
  }

  return {
    holdSiren: () => holders.on(() => undefined),
    chime: () => void play().catch(() => undefined),
    warn,
  };
}
