import { SLACK_M } from '../units/units';
import type { Conditions, SeaState } from './conditions';

const ALL_CHAIN_SCOPES: Record<SeaState, number> = { calm: 4, moderate: 5, rough: 7 };

export interface Need {
  /** For all chain in this sea. */
  baseScope: number;
  /** What the share of rope asks for. Null when the chain alone is enough. */
  mixedScope: number | null;
  /** What storm mode adds. */
  stormScope: number;
  scope: number;
  lengthM: number;
}

/** The root of scope = 4 + 3 × rope's share that iterating from 7 settles on. */
function mixedScopeOf(chainM: number, heightM: number): number {
  return chainM >= 4 * heightM ? 4 : (7 + Math.sqrt(49 - (12 * chainM) / heightM)) / 2;
}

/** What must go out of a rode that starts with this much chain. Height is roller to seabed at high water. */
export function needOf(
  chainM: number,
  heightM: number,
  { seaState, storm }: Pick<Conditions, 'seaState' | 'storm'>,
): Need {
  const baseScope = ALL_CHAIN_SCOPES[seaState];
  const stormScope = storm ? 1 : 0;
  const isChainEnough = (baseScope + stormScope) * heightM - chainM <= SLACK_M;
  const mixedScope = isChainEnough ? null : mixedScopeOf(chainM, heightM);
  // Less chain must never mean less scope.
  const scope = Math.max(baseScope, mixedScope ?? 0) + stormScope;
  return { baseScope, mixedScope, stormScope, scope, lengthM: scope * heightM };
}
