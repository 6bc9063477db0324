import type { Case } from './cases';
import type { Replayed } from './run';

/** Each expectation that the replay did not meet, in words. */
export function missesOf(
  { first = {}, siren = [], chimes, fenceM }: Case['expect'],
  result: Replayed,
): string[] {
  const misses: string[] = [];

  for (const [status, span] of Object.entries(first)) {
    const t = result.events.find((event) => event.status === status)?.t;
    const right = span ? t !== undefined && t >= span[0] && t <= span[1] : t === undefined;
    if (!right) misses.push(`${status} first at ${t ?? 'never'}, expected ${span?.join(' to ') ?? 'never'}`);
  }

  for (const [t, expected] of siren) {
    const ringing = result.events.findLast((event) => event.t <= t)?.siren ?? false;
    if (ringing !== expected) misses.push(`siren ${ringing ? 'on' : 'off'} at ${t}`);
  }

  const chimed = result.events.filter((event) => event.chime).map((event) => event.t);
  if (chimes && chimes.join() !== chimed.join())
    misses.push(`chimes at [${chimed.join()}], not [${chimes.join()}]`);
  if (fenceM !== undefined && Math.abs(fenceM - result.fenceM) > 0.01) {
    misses.push(`fence ${result.fenceM} m, expected ${fenceM} m`);
  }
  return misses;
}
