import type { RodeUnit } from '../boat/boat';
import type { RodeMark } from '../boat/gear';
import type { RodeOut } from '../fence/swing';
import type { Range } from '../units/range';
import { inUnit, SLACK_M, toStored, type LengthUnit } from '../units/units';
import { lengthOfM } from './makeup';

/** How a boat counts her rode. */
export interface RodeScale {
  unit: RodeUnit;
  marks: readonly Pick<RodeMark, 'label' | 'distanceM'>[];
  /** The unit in Settings: it gives a mark's length, and takes over past the last mark. */
  lengthUnit: LengthUnit;
}

export interface RodeLength {
  lengthM: number;
  /** For showing, in `unit`, with two decimals at most. */
  amount: number;
  unit: Exclude<RodeUnit, 'marks'>;
  /** The label of the mark at the roller. */
  mark: string | null;
  /** Set when this is the whole rode, or all its chain and none of its rope. */
  all: 'rode' | 'chain' | null;
}

const STEPS = { ft: 1, m: 1, fathom: 0.5, shot: 0.1 };

/** The unit that a length is typed and shown in. */
export function unitOf({ unit, lengthUnit }: RodeScale): RodeLength['unit'] {
  return unit === 'marks' ? lengthUnit : unit;
}

/** Fathoms and shots are counted in feet. */
export function systemOf(scale: RodeScale): LengthUnit {
  return unitOf(scale) === 'm' ? 'm' : 'ft';
}

export function decimalsOf({ unit }: RodeScale): number {
  return unit === 'shot' ? 2 : 1;
}

/** What can be reported as paid out. The slack lets 100 ft and 150 ft make 250 ft. */
export function payoutRange(rode: RodeOut): Range {
  return { min: 0.1, max: lengthOfM(rode) + SLACK_M };
}

/** A length as it stands, in the boat's unit. */
export function rodeLength(lengthM: number, rode: RodeOut, scale: RodeScale): RodeLength {
  const unit = unitOf(scale);
  const isAt = (otherM: number) => Math.abs(otherM - lengthM) <= SLACK_M;
  return {
    lengthM,
    amount: Number(inUnit(lengthM, unit).toFixed(decimalsOf(scale))),
    unit,
    mark: scale.marks.find(({ distanceM }) => isAt(distanceM))?.label ?? null,
    all: isAt(lengthOfM(rode)) ? 'rode' : isAt(rode.chainM) ? 'chain' : null,
  };
}

/** Where paying out can stop near a length. The chain's end counts, so rounding alone puts no rope out. */
function stopsNearM(lengthM: number, rode: RodeOut, scale: RodeScale): number[] {
  const unit = unitOf(scale);
  const wholeM = lengthOfM(rode);
  const marksM = scale.unit === 'marks' ? scale.marks.map((mark) => mark.distanceM) : [];
  const lastMarkM = Math.max(0, ...marksM.filter((markM) => markM - wholeM <= SLACK_M));
  const nearest = Math.round(inUnit(lengthM, unit) / STEPS[unit]);
  const stepsM = [nearest - 1, nearest, nearest + 1]
    .map((count) => toStored(count * STEPS[unit], unit))
    .filter((stepM) => stepM > lastMarkM);
  return [...marksM, ...stepsM, rode.chainM, wholeM].filter((stopM) => stopM > 0 && stopM <= wholeM);
}

/** A pay-out as the skipper is told it: up to the next step or mark, and never more than there is. */
export function roundedUp(lengthM: number, rode: RodeOut, scale: RodeScale): RodeLength {
  const enoughM = stopsNearM(lengthM, rode, scale).filter((stopM) => lengthM - stopM <= SLACK_M);
  return rodeLength(Math.min(lengthOfM(rode), ...enoughM), rode, scale);
}

/** The − and + of a pay-out: one step or mark, staying put at either end. */
export function steppedM(lengthM: number, way: 1 | -1, rode: RodeOut, scale: RodeScale): number {
  const aheadM = stopsNearM(lengthM, rode, scale).filter((stopM) => way * (stopM - lengthM) > SLACK_M);
  return aheadM.sort((a, b) => way * (a - b))[0] ?? lengthM;
}
