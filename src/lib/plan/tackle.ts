import { fenceTypeOf, type Tackle } from '../fence/berth';
import type { RodeOut } from '../fence/swing';
import type { Conditions } from './conditions';
import type { PlanInput } from './input';
import type { Rig } from './rig';
import type { Depths } from './working';

/** One for each mark that the fence needs. A ring has a single mark, however many anchors are down. */
function rodesOut(conditions: Conditions, rigs: Rig[]): RodeOut[] {
  const type = fenceTypeOf(conditions);
  if (type === 'ball') return conditions.pennantM ? [{ chainM: conditions.pennantM, ropeM: 0 }] : [];
  const outs = rigs.map(({ out: { chainM, ropeM } }) => ({ chainM, ropeM }));
  return type === 'ring' ? outs.slice(0, 1) : outs;
}

/** How these rigs make the boat fast. Null when nothing does. */
export function tackleFor({ boat, conditions }: PlanInput, depths: Depths, rigs: Rig[]): Tackle | null {
  const [first, ...others] = rodesOut(conditions, rigs);
  if (!first) return null;
  // With gear for only one of two anchors she swings a full circle, and must still be watched.
  const isOneShort = fenceTypeOf(conditions) === 'corridor' && others.length === 0;
  return {
    boat: { id: boat.id, name: boat.name },
    planId: null,
    gearIds: rigs.flatMap(({ anchorId, rodeId }) => [anchorId, rodeId]),
    loaM: boat.loaM,
    mode: isOneShort ? 'regular' : conditions.mode,
    storm: conditions.storm && !isOneShort,
    highHeightM: depths.highHeightM,
    lowHeightM: depths.lowHeightM,
    rodes: [first, ...others],
  };
}
