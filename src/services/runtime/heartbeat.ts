import type { Phone, Stop } from '../ports';
import type { Outputs } from './outputs';
import { createSignal, createSwitch, listening } from './signal';

/** A pulse quiet for this long has been paused by the system, and cannot wake itself. */
const DEAD_PULSE_MS = 3_000;

/** Calls the listener once a second, by whichever of timer, pulse and GPS the phone still allows. */
export type Heartbeat = (listener: (now: number) => void) => Stop;

export function createHeartbeat({ clock, pulse, location, settings }: Phone, outputs: Outputs): Heartbeat {
  const pulsing = outputs.open('pulse', pulse.setOn);
  let second = NaN;
  let pulsedAt = 0;

  function beat() {
    const now = clock.now();
    if (Math.floor(now / 1000) === second) return;
    second = Math.floor(now / 1000);
    beats.emit(now);
    outputs.retry();
    if (Math.abs(now - pulsedAt) > DEAD_PULSE_MS) pulsing.again();
  }

  function onPulse() {
    pulsedAt = clock.now();
    beat();
  }

  const beats = createSignal<number>(
    createSwitch(() => {
      pulsedAt = clock.now();
      pulsing.set(true);
      const stops = [
        () => clock.everySecond(beat),
        () => pulse.onTick(onPulse),
        () => location.onFixes(beat),
        () => settings.onReturn(beat),
      ].map(listening);
      return () => {
        pulsing.set(false);
        stops.forEach((stop) => stop());
      };
    }),
  );
  return beats.on;
}
