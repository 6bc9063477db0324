import type { Phone, Stop } from '../ports';
import type { Heartbeat } from './heartbeat';
import { attempt, type Outputs } from './outputs';
import { createSignal, createSwitch } from './signal';

export interface Alerts {
  /** Sound and vibration run until every holder has let go, so silencing a crew alert never mutes a drag. */
  holdSiren: () => Stop;
  chime: () => void;
}

export function createAlerts(
  { sound, setVibrating }: Phone,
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

  return {
    holdSiren: () => holders.on(() => undefined),
    // Never made again: a late chime would mislead, and its notice carries the sound too.
    chime: () => void attempt(() => sound.chime(chimeVolume())).catch(() => undefined),
  };
}
