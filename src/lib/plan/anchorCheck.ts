import type { Anchor } from '../boat/gear';
import type { Seabed } from './conditions';
import { holdingRow, setsWell, typesFor, type HoldingRow } from './holding';
import type { Warning } from './warnings';
import { isLoaded, windForKn, type Load } from './working';

/** Under this the margin is thin, and under 1 there is none. */
export const GOOD_MARGIN = 1.5;

/** One anchor in this bottom and wind, whatever rode it is on. */
export interface AnchorCheck {
  anchor: Anchor;
  holding: HoldingRow;
  suitsBottom: boolean;
  holdingKg: number;
  /** Null with no load. */
  marginRatio: number | null;
  warnings: Warning[];
}

export function checkAnchor(anchor: Anchor, seabed: Seabed, load: Load): AnchorCheck {
  const holding = holdingRow(anchor.type, seabed);
  const { holdKgPerKgMass, setProbability } = holding;
  const suitsBottom = setsWell(holding);
  const holdingKg = anchor.massKg * holdKgPerKgMass * setProbability;
  const marginRatio = isLoaded(load) ? holdingKg / load.peakLoadKg : null;

  const warnings: Warning[] = [];
  if (!suitsBottom) {
    warnings.push({ kind: 'wrongBottom', anchor, seabed, setProbability, betterTypes: typesFor(seabed) });
  }
  if (marginRatio !== null && marginRatio < GOOD_MARGIN) {
    warnings.push({
      kind: marginRatio < 1 ? 'noMargin' : 'thinMargin',
      anchor,
      marginRatio,
      goodToKn: windForKn(load, holdingKg / GOOD_MARGIN),
      neededMassKg: (anchor.massKg * GOOD_MARGIN) / marginRatio,
    });
  }
  return { anchor, holding, suitsBottom, holdingKg, marginRatio, warnings };
}
