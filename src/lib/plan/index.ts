import { anchorsNeeded } from './conditions';
import { badConditions, type PlanInput } from './input';
import { alternativesTo, pickRigs, rankRigs } from './ranking';
import { refused, resultOf, type PlanResult } from './result';
import { sharesGear, type Pairing } from './rig';
import { depthsOf, loadOf } from './working';

/** The best gear aboard for these conditions, how much to pay out, and what is wrong with that. */
export function planAnchorage(input: PlanInput): PlanResult {
  return planWithGear(input, []);
}

/** The same with the skipper's own choice. The ranking fills in what is not chosen, or no longer aboard. */
export function planWithGear(input: PlanInput, chosen: readonly Pairing[]): PlanResult {
  const { boat, conditions } = input;
  const faults = badConditions(conditions);
  if (faults.length > 0) return refused(input, faults);
  const working = { ...depthsOf(boat, conditions), ...loadOf(boat, conditions) };
  const count = anchorsNeeded(conditions);
  const ranked = count > 0 ? rankRigs(input, working) : [];
  const rigs = pickRigs(ranked, count, chosen);
  return resultOf(input, working, rigs, alternativesTo(rigs, ranked));
}

/** The choice that puts an alternative in one rig's place. The other rig stays unless its gear is taken. */
export function choosing({ rigs }: PlanResult, pairing: Pairing, index = 0): Pairing[] {
  return rigs
    .map((rig, i) => (i === index ? pairing : rig))
    .filter((each, i) => i === index || !sharesGear(each, pairing))
    .map(({ anchorId, rodeId }) => ({ anchorId, rodeId }));
}
