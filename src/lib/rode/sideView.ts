import { solveCatenary, type Catenary } from './catenary';
import { riseM, runM } from './curve';
import { lengthOfM, type Makeup } from './makeup';

/** From the anchor toward the boat, and up from the seabed. */
export interface Point {
  xM: number;
  yM: number;
}

export interface SideView extends Catenary {
  anchor: Point;
  roller: Point;
  /** Lines that run from the anchor's end. A part that is not out has no points. */
  chain: Point[];
  rope: Point[];
}

const ARC_SEGMENTS = 32;

/** The rode to scale, from the same solution that the warnings are judged on. */
export function sideView(out: Makeup, heightM: number, pullN: number): SideView {
  const catenary = solveCatenary(out, heightM, pullN);
  const { regime, reachM, groundedM } = catenary;
  const anchor = { xM: 0, yM: regime === 'hanging' ? Math.max(0, heightM - lengthOfM(out)) : 0 };
  const roller = { xM: reachM, yM: heightM };
  const chain = out.chainM > 0 ? chainPoints(out.chainM, anchor, catenary) : [];
  const ropeLeavesBottom = groundedM > out.chainM ? [{ xM: groundedM, yM: 0 }] : [];
  const rope = out.ropeM > 0 ? [chain.at(-1) ?? anchor, ...ropeLeavesBottom, roller] : [];
  return { ...catenary, anchor, roller, chain, rope };
}

function chainPoints(chainM: number, anchor: Point, { groundedM, arc }: Catenary): Point[] {
  const flatM = Math.min(chainM, groundedM);
  const flat = flatM > 0 ? [anchor, { xM: flatM, yM: 0 }] : [anchor];
  if (!arc) return [...flat, { xM: flatM, yM: anchor.yM + chainM - flatM }];
  const curve = Array.from({ length: ARC_SEGMENTS }, (_, index) => {
    // The points crowd at the foot, where a slack chain turns sharply.
    const share = ((index + 1) / ARC_SEGMENTS) ** 2;
    const part = { ...arc, toM: arc.fromM + share * (arc.toM - arc.fromM) };
    return { xM: flatM + runM(part), yM: riseM(part) };
  });
  return [...flat, ...curve];
}
