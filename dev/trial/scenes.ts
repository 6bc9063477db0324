import type { Berth } from '../../src/lib/fence/berth';
import { fenceOf, isInSector, seaRoomM, sectorSpanDeg } from '../../src/lib/fence/fence';
import { travel } from '../../src/lib/geo/position';
import { boatAt } from '../sim/boat';
import { HOME } from './sea';
import type { Trial } from './trial';

const ACCURACY_M = 5;

const DEMO_BERTH: Berth = {
  boat: { id: 'demo', name: 'Tern' },
  planId: null,
  gearIds: [],
  loaM: 11.4,
  mode: 'regular',
  storm: false,
  highHeightM: 5.8,
  lowHeightM: 5,
  rodes: [{ chainM: 35, ropeM: 0 }],
  marks: [{ ...HOME, accuracyM: ACCURACY_M }],
  toleranceM: 5,
  trimM: 0,
  sector: { fromDeg: 80, toDeg: 120 },
};

/** Arms a watch, and runs its first few minutes so that she is lying back on her chain. */
export async function startDemoNight({ sea, app, skip }: Trial): Promise<void> {
  sea.steer(() => boatAt(travel(HOME, 220, 33)));
  app().watch.arm(DEMO_BERTH);
  await skip(300);
}

export type Place = 'inside' | 'outside' | 'sector';

/** Hands one fix straight to the engine. The boat's own GPS falls silent, or it would undo the count. */
export function handFix({ sea, app, handset }: Trial, place: Place): void {
  const berth = app().watch.view.getState().watch?.berth;
  if (!berth || (place === 'sector' && !berth.sector)) {
    sea.state.setState({ remark: berth ? 'Set a sector first.' : 'Arm the watch first.' });
    return;
  }

  const fence = fenceOf(berth);
  const { centre, radiusM } = fence.circles[0];
  const at = (deg: number, lengthM: number) => ({ ...travel(centre, deg, lengthM), accuracyM: ACCURACY_M });
  const inside = Array.from({ length: 72 }, (_, index) => at(220 + 5 * index, 0.6 * radiusM)).find(
    (spot) => seaRoomM(fence, spot) > 0 && !isInSector(fence, spot),
  );
  const spot = {
    inside: inside ?? at(0, 0),
    outside: at(220, radiusM + 3 * ACCURACY_M),
    sector: at(berth.sector ? berth.sector.fromDeg + sectorSpanDeg(berth.sector) / 2 : 0, 0.6 * radiusM),
  }[place];

  sea.setSource('silence');
  app().watch.take({ ...spot, headingDeg: null, at: handset.now() });
}
