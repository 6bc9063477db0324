import type { Boat, Windage } from '../boat/boat';
import { LEAST_PULL_N } from '../rode/catenary';
import { N_PER_KG } from '../rode/makeup';
import type { Conditions, SeaState } from './conditions';

/** John Knox's rule for flat water: LOA² × wind² / 500, in kg, metres and knots. */
export const LOAD_DIVISOR = 500;
const WINDAGE_FACTORS: Record<Windage, number> = { low: 0.8, med: 1, high: 1.5 };
const SEA_FACTORS: Record<SeaState, number> = { calm: 1, moderate: 1.4, rough: 2 };

export interface Depths {
  /** What is added to the sounder's reading to give the water now. */
  offsetM: number;
  waterM: number;
  highWaterM: number;
  lowWaterM: number;
  /** Roller to seabed. */
  highHeightM: number;
  lowHeightM: number;
  clearanceLowM: number;
}

export interface Load {
  windageFactor: number;
  seaFactor: number;
  /** The peak load is this times the wind squared. */
  kgPerKn2: number;
  peakLoadKg: number;
}

/** The part of the sum that no choice of gear changes. */
export type Working = Depths & Load;

export function depthsOf(
  boat: Pick<Boat, 'draftM' | 'bowRollerM' | 'sounderRef' | 'sounderOffsetM'>,
  { depthM, tideRiseM, tideFallM }: Pick<Conditions, 'depthM' | 'tideRiseM' | 'tideFallM'>,
): Depths {
  const offsetM = { surface: 0, keel: boat.draftM, transducer: boat.sounderOffsetM }[boat.sounderRef];
  const waterM = depthM + offsetM;
  const highWaterM = waterM + tideRiseM;
  const lowWaterM = Math.max(0, waterM - tideFallM);
  return {
    offsetM,
    waterM,
    highWaterM,
    lowWaterM,
    highHeightM: highWaterM + boat.bowRollerM,
    lowHeightM: lowWaterM + boat.bowRollerM,
    clearanceLowM: waterM - tideFallM - boat.draftM,
  };
}

export function loadOf(
  boat: Pick<Boat, 'loaM' | 'windage'>,
  { seaState, windKn }: Pick<Conditions, 'seaState' | 'windKn'>,
): Load {
  const windageFactor = WINDAGE_FACTORS[boat.windage];
  const seaFactor = SEA_FACTORS[seaState];
  const kgPerKn2 = (boat.loaM ** 2 / LOAD_DIVISOR) * windageFactor * seaFactor;
  return { windageFactor, seaFactor, kgPerKn2, peakLoadKg: kgPerKn2 * windKn ** 2 };
}

export function pullN({ peakLoadKg }: Load): number {
  return peakLoadKg * N_PER_KG;
}

export function isLoaded(load: Load): boolean {
  return pullN(load) >= LEAST_PULL_N;
}

/** The gust that gives a load, in the same sea. */
export function windForKn({ kgPerKn2 }: Load, loadKg: number): number {
  return Math.sqrt(loadKg / kgPerKn2);
}
