import { caseSchema } from '../../dev/replay/cases';
import { replay } from '../../dev/replay/run';
import { travel } from '../../src/lib/geo/position';

const ANCHORAGE = {
  track: '',
  fence: 'circle',
  anchor: [50.6, -1.9],
  swingM: 40,
  accuracyM: 5,
  toleranceM: 0,
};
const muteAt = (t) => [{ t, do: 'mute' }];

/** So many fixes, 5 s apart, at one range and bearing from the anchor. */
const lies = (count, rangeM, bearingDeg = 180, row = {}) => Array(count).fill({ rangeM, bearingDeg, row });
const poor = (count, rangeM, accuracyM) => lies(count, rangeM, 180, { accuracyM });
const inside = (count) => lies(count, 30);
const outside = (count) => lies(count, 70);
const DRAG = '5 CAUTION chime, 15 DRAGGING siren';

// Each: what it shows, the fixes from 0 s on, everything seen and heard, and how it differs from ANCHORAGE.
// prettier-ignore
const SCRIPTS = [
  ['two out, one in, three out', [inside(1), outside(2), inside(1), outside(3)],
    '5 CAUTION chime, 15 SAFE, 20 CAUTION chime, 30 DRAGGING siren', { endS: 35 }],
  ['just outside neither counts nor resets', [inside(1), lies(4, 53), outside(2), lies(1, 53), outside(1)],
    '5 CAUTION, 25 CAUTION chime, 40 DRAGGING siren'],
  ['tolerance widens the fence', [inside(1), lies(4, 64), lies(3, 75)],
    '25 CAUTION chime, 35 DRAGGING siren', { toleranceM: 15, fenceM: 65 }],
  ['the fence stops at the swing', [inside(2), lies(4, 38)],
    '', { actions: [{ t: 7, do: 'fence', m: 10 }], fenceM: 40 }],
  ['poor GPS does not widen the fence', [inside(1), poor(1, 30, 25), poor(3, 80, 25)],
    '10 CAUTION chime, 20 DRAGGING siren'],
  ['vague fixes still show a long drag', [inside(1), poor(1, 280, 80), poor(1, 285, 80), poor(1, 290, 80)],
    DRAG],
  ['positions of 0, 0 are no fixes', [inside(2), lies(18, 0, 0, { lat: 0, lon: 0 })],
    '65 NO GPS chime'],
  ['one fix delivered three times counts once', [inside(1), lies(3, 70, 180, { stampS: 5 }), inside(1)],
    '5 CAUTION chime, 20 SAFE'],
  ['a mute ends while she is still outside', [inside(1), outside(70)],
    `${DRAG}, 22 DRAGGING, 322 DRAGGING siren`, { actions: muteAt(22) }],
  ['an alarm rings until it is heard', [inside(1), outside(3), inside(10), outside(3)],
    `${DRAG}, 52 SAFE, 70 CAUTION chime, 80 DRAGGING siren`, { actions: muteAt(52) }],
  ['a muted swing does not mute a drag', [lies(1, 30, 60), lies(2, 30, 100), lies(3, 70, 100)],
    '5 SWING siren, 7 SWING, 15 SWING chime, 25 DRAGGING siren', { sector: [80, 120], actions: muteAt(7) }],
  ['long outside on poor GPS rings', [inside(1), poor(30, 75, 35)],
    '5 CAUTION, 125 DRAGGING siren'],
  ['an old mute does not swallow a new drag', [inside(1), outside(3), inside(9), outside(3)],
    `${DRAG}, 17 DRAGGING, 20 SAFE, 65 CAUTION chime, 75 DRAGGING siren`, { actions: muteAt(17) }],
  ['a mute holds at the edge of the sector', [lies(1, 30, 60), lies(1, 30, 85), lies(12, 30, 60), lies(2, 30, 85)],
    '5 SWING siren, 17 SAFE, 70 SWING', { sector: [80, 120], actions: muteAt(17) }],
  ['a sector may cross north', [inside(1), lies(1, 30, 340), lies(1, 30, 20), lies(1, 2, 0), lies(1, 30, 5)],
    '20 SWING siren', { sector: [350, 10] }],
  ['GPS silence becomes an alarm', [inside(3)],
    '70 NO GPS chime, 310 NO GPS siren', { endS: 330 }],
  ['GPS silence leaves a drag ringing', [inside(1), outside(3)],
    `${DRAG}, 75 DRAGGING siren chime`, { endS: 200 }],
  ['a restart keeps ringing', [inside(1), outside(8)],
    DRAG, { actions: [{ t: 22, do: 'restart' }] }],
  ['the date line is no fence', [lies(1, 30, 270), lies(3, 30, 90), lies(3, 75, 90)],
    '20 CAUTION chime, 30 DRAGGING siren', { anchor: [-16.8, 179.9999] }],
  ['one anchor of a corridor lets go', [lies(1, 30, 90), lies(1, 36, 60), lies(1, 36, 120), lies(3, 10, 270)],
    '15 CAUTION chime, 25 DRAGGING siren', { fence: 'corridor', anchor2: [50.6, -1.8991499] }],
];

for (const [name, legs, story, { fenceM = 50, ...changes } = {}] of SCRIPTS) {
  test(name, async () => {
    const testCase = caseSchema.parse({ ...ANCHORAGE, name, ...changes });
    const [lat, lon] = testCase.anchor;
    const rows = legs.flat().map(({ rangeM, bearingDeg, row }, index) => ({
      stampS: 5 * index,
      accuracyM: 5,
      ...travel({ lat, lon }, bearingDeg, rangeM),
      ...row,
    }));
    const result = await replay(testCase, rows);
    const told = result.events.map(
      (e) => `${e.t} ${e.status}${e.siren ? ' siren' : ''}${e.chime ? ' chime' : ''}`,
    );
    expect([told.join(', '), result.fenceM]).toEqual([story, fenceM]);
  });
}
