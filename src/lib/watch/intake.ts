import type { Fix, RawFix } from './fix';

/** What a receiver in the open manages when it does not say. */
const ASSUMED_ACCURACY_M = 5;
/** Phones open with a cached fix, sometimes days old. */
const FIRST_FIX_SKEW_MS = 10_000;
/** One fix in 5 s, less jitter. Real GPS spikes outlast three fixes at 1 Hz. */
const PACE_MS = 4_500;
/** The marking fix sets the GPS margin for the whole night. */
const MARKING_ACCURACY_M = 15;
const MARKING_AGE_MS = 10_000;

/** The fix with its gaps filled in, or null when it is invalid. Each test is written so that NaN fails it. */
export function validFix({ lat, lon, accuracyM, headingDeg, at }: RawFix): Fix | null {
  const statedM = accuracyM ?? 0;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  if (!onEarth || !Number.isFinite(at) || !Number.isFinite(statedM) || statedM < 0) return null;
  const course = headingDeg ?? NaN;
  return {
    lat,
    lon,
    at,
    accuracyM: statedM || ASSUMED_ACCURACY_M,
    headingDeg: course >= 0 && course <= 360 ? course : null,
  };
}

/** Judged against the fix just before, kept or not, so one stamp from the future costs one fix. */
export function isStale(fix: Fix, previousAt: number | null, now: number): boolean {
  return previousAt === null ? Math.abs(fix.at - now) > FIRST_FIX_SKEW_MS : fix.at <= previousAt;
}

/** Whether the armed watch takes this fix. Either way in time counts, since a clock can be set back. */
export function isDue(fix: Fix, lastTakenAt: number | null): boolean {
  return lastTakenAt === null || Math.abs(fix.at - lastTakenAt) >= PACE_MS;
}

export type MarkingFitness = 'good' | 'poor' | 'old';

export function markingFitness(fix: Fix, ageMs: number): MarkingFitness {
  if (Math.abs(ageMs) >= MARKING_AGE_MS) return 'old';
  return fix.accuracyM > MARKING_ACCURACY_M ? 'poor' : 'good';
}
