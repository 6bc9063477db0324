import fc from 'fast-check';

import { MODES } from '../../../src/lib/fence/berth';
import { trimmed } from '../../../src/lib/fence/fence';
import { travel } from '../../../src/lib/geo/position';
import { arm, step } from '../../../src/lib/watch/engine';
import { validFix } from '../../../src/lib/watch/intake';
import { aBerth, ARMED_AT } from '../../support/anchorage';
import { anyPlace, between } from '../../support/globe';

const anyRode = fc.record({ chainM: between(0, 80), ropeM: between(0, 40) });
const anySector = fc.option(fc.record({ fromDeg: between(0, 360), toDeg: between(0, 360) }));

const anyBerth = fc
  .record({
    place: anyPlace,
    apartM: between(0, 40),
    accuracyM: between(0, 30),
    mode: fc.constantFrom(...MODES),
    storm: fc.boolean(),
    loaM: between(2, 30),
    lowHeightM: between(0, 60),
    rodes: fc.tuple(anyRode, anyRode),
    toleranceM: between(0, 30),
    sector: anySector,
  })
  .map(({ place, apartM, accuracyM, rodes, ...rest }) => {
    const count = rest.mode === 'bahamian' || (rest.mode === 'regular' && rest.storm) ? 2 : 1;
    const marks = [place, travel(place, 70, apartM)].map((each) => ({ ...each, accuracyM }));
    return aBerth({ ...rest, marks: marks.slice(0, count), rodes: rodes.slice(0, count) });
  });

const happening = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const mostly = (usual, rare) => fc.oneof({ weight: 12, arbitrary: usual }, rare);
const nonsense = fc.record(
  { lat: fc.double(), lon: fc.double(), accuracyM: fc.double() },
  { requiredKeys: [] },
);

const anyMoment = fc.record({
  afterMs: mostly(fc.integer({ min: 0, max: 10_000 }), fc.integer({ min: 0, max: 400_000 })),
  clockSetMs: mostly(fc.constant(0), fc.integer({ min: -86_400_000, max: 86_400_000 })),
  what: fc.oneof(
    happening(12, 'fix', {
      rangeM: between(0, 400),
      towardDeg: between(0, 360),
      accuracyM: fc.oneof(between(0, 15), between(0, 120)),
      garbled: mostly(fc.constant({}), nonsense),
    }),
    happening(3, 'tick'),
    happening(2, 'mute'),
    happening(1, 'relaunch'),
    happening(1, 'battery', { battery: fc.record({ level: between(0, 1), charging: fc.boolean() }) }),
    happening(2, 'edit', { byM: between(-100, 30), toleranceM: between(0, 30), sector: anySector }),
  ),
});

function eventOf(what, berth, at) {
  if (what.type === 'edit') {
    const { byM, toleranceM, sector } = what;
    return { type: 'edit', edit: 'fence', berth: { ...trimmed(berth, byM), toleranceM, sector } };
  }
  if (what.type !== 'fix') return what;
  const place = travel(berth.marks[0], what.towardDeg, what.rangeM);
  const fix = validFix({ ...place, accuracyM: what.accuracyM, headingDeg: null, at, ...what.garbled });
  return fix ? { type: 'fix', fix } : { type: 'tick' };
}

/** Each turn of the engine. `realMs` is the time that has truly passed, whatever the clock was set to. */
function* played(berth, moments) {
  let { watch } = arm('watch', berth, ARMED_AT);
  let [now, realMs] = [ARMED_AT, 0];
  function turn(event) {
    const before = watch;
    ({ watch } = step(before, event, now));
    return { before, event, watch, now, realMs };
  }
  for (const { afterMs, clockSetMs, what } of moments) {
    realMs += afterMs;
    now += afterMs;
    yield turn(eventOf(what, watch.berth, now));
    now += clockSetMs;
    if (clockSetMs !== 0) yield turn({ type: 'tick' });
  }
}

/** Runs a check on the turns of many nights: any berth on the globe, any events in any order. */
export function onAnyNight(check, numRuns = 300) {
  const moments = fc.array(anyMoment, { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(anyBerth, moments, (...night) => check(played(...night))),
    { numRuns },
  );
}
