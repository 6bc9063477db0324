import { BERTH_RANGES, berthSchema } from '../../../src/lib/fence/berth';
import { within } from '../../../src/lib/units/range';
import { aBerth, ANCHOR } from '../../support/anchorage';

test.each(['regular', 'ball', 'bahamian', 'med', 'linesAshore'])('a %s berth is read whole', (mode) => {
  const berth = aBerth({ mode, boat: { id: 'b', name: 'Tern' }, sector: { fromDeg: 350, toDeg: 10 } });
  expect(berthSchema.parse(berth)).toEqual(berth);
});

test.each([
  { marks: [] },
  { rodes: [] },
  { marks: [{ ...ANCHOR, lat: 91 }] },
  { toleranceM: -1 },
  { loaM: NaN },
  { trimM: Infinity },
  { mode: 'aground' },
])('a berth with %p is refused', (changes) => {
  expect(berthSchema.safeParse(aBerth(changes)).success).toBe(false);
});

test.each([
  ['loaM', 2.4, 60, 0],
  ['depthM', 0.5, 60, 0],
  ['rodeM', 5, 300, 0],
  ['pennantM', 1, 30, 0],
  ['toleranceM', 0, 100, -1],
  ['bearingDeg', 0, 360, 361],
])('%s may be typed as %d or %d, but not %d', (name, small, large, wrong) => {
  const allowed = [small, large, wrong].filter((n) => within(BERTH_RANGES[name]).safeParse(n).success);
  expect(allowed).toEqual([small, large]);
});
