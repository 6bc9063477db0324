import { degreesToRadians, radiansToDegrees } from '@turf/helpers';

import { SLACK_M } from '../units/units';
import { riseM, runM, solveRising, topSine, type Arc } from './curve';
import { lengthOfM, wetChainNPerM, type Makeup } from './makeup';

/** Some rode lies on the bottom; all of it is lifted, right to the anchor; or the anchor hangs clear. */
type Regime = 'flat' | 'lifted' | 'hanging';

export interface Catenary {
  regime: Regime;
  /** Anchor to roller, over the ground. */
  reachM: number;
  groundedM: number;
  /** Of the pull on the anchor, above the seabed. */
  anchorAngleDeg: number;
  /** At the roller, without the weight of a hanging anchor. */
  topTensionN: number;
  /** The lifted chain. Null where nothing curves. */
  arc: Arc | null;
}

/** A tenth of a gram: any less is no pull at all, and is not divided by. */
export const LEAST_PULL_N = 0.001;

/** How the rode hangs under a horizontal pull. Height is roller to seabed. */
export function solveCatenary(out: Makeup, heightM: number, pullN: number): Catenary {
  if (hangsClear(out, heightM) || pullN < LEAST_PULL_N) return upAndDown(out, heightM);
  const straightReachM = Math.sqrt(lengthOfM(out) ** 2 - heightM ** 2);
  const straightSlope = heightM / straightReachM;
  if (out.chainM === 0) {
    return {
      regime: 'lifted',
      reachM: straightReachM,
      groundedM: 0,
      anchorAngleDeg: radiansToDegrees(Math.atan(straightSlope)),
      topTensionN: pullN * Math.hypot(1, straightSlope),
      arc: null,
    };
  }

  const weightNPerM = wetChainNPerM(out.chainMm);
  const scaleM = pullN / weightNPerM;
  const arcTo = (toM: number): Arc => ({ scaleM, fromM: Math.max(0, toM - out.chainM), toM });
  const heightOf = (arc: Arc) => riseM(arc) + out.ropeM * topSine(arc);
  // A sagging rode leaves the anchor less steeply than a straight one, which bounds the search.
  const arc = arcTo(solveRising((toM) => heightOf(arcTo(toM)), heightM, out.chainM + scaleM * straightSlope));
  const groundedM = Math.max(0, out.chainM - arc.toM);
  const topTensionN = Math.hypot(pullN, weightNPerM * arc.toM);
  return {
    regime: groundedM > 0 ? 'flat' : 'lifted',
    reachM: groundedM + runM(arc) + (out.ropeM * pullN) / topTensionN,
    groundedM,
    anchorAngleDeg: radiansToDegrees(Math.atan2(arc.fromM, scaleM)),
    topTensionN,
    arc,
  };
}

function hangsClear(out: Makeup, heightM: number): boolean {
  return lengthOfM(out) - heightM <= SLACK_M;
}

/** With nothing to pull against, the rode drops straight from the roller. */
function upAndDown(out: Makeup, heightM: number): Catenary {
  const isHanging = hangsClear(out, heightM);
  const groundedM = isHanging ? 0 : lengthOfM(out) - heightM;
  return {
    regime: isHanging ? 'hanging' : 'flat',
    reachM: groundedM,
    groundedM,
    anchorAngleDeg: isHanging ? 90 : 0,
    topTensionN: wetChainNPerM(out.chainMm) * Math.max(0, out.chainM - groundedM),
    arc: null,
  };
}

/** The pull that lifts the last link off the bottom. Null with no chain there to lift. */
export function liftOffPullN(out: Makeup, heightM: number): number | null {
  if (out.chainM === 0 || hangsClear(out, heightM)) return null;
  const heightAt = (topRad: number) => out.chainM * Math.tan(topRad / 2) + out.ropeM * Math.sin(topRad);
  return (wetChainNPerM(out.chainMm) * out.chainM) / Math.tan(solveRising(heightAt, heightM, Math.PI / 2));
}

/** The pay-out that brings the pull on the anchor down to an angle, were the rode's rope endless. */
export function lengthForAngleM(rode: Makeup, heightM: number, pullN: number, angleDeg: number): number {
  const angleRad = degreesToRadians(angleDeg);
  if (rode.chainM === 0) return heightM / Math.sin(angleRad);
  const scaleM = pullN / wetChainNPerM(rode.chainMm);
  const fromM = scaleM * Math.tan(angleRad);
  const allChainM = Math.sqrt(fromM ** 2 + heightM ** 2 + 2 * heightM * Math.hypot(scaleM, fromM)) - fromM;
  if (allChainM <= rode.chainM) return allChainM;
  const arc = { scaleM, fromM, toM: fromM + rode.chainM };
  return rode.chainM + (heightM - riseM(arc)) / topSine(arc);
}
