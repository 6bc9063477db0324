import { fenceOf, seaRoomM } from '../../../src/lib/fence/fence';
import { ringingCauses, statusOf } from '../../../src/lib/watch/status';
import { watchSchema } from '../../../src/lib/watch/watch';
import { chordM } from '../../support/globe';
import { onAnyNight } from './anyNight';

// The fence is worked out afresh here, so that the engine is not its own judge.
const CLOSE_M = 0.01;
const isRing = ({ mode }) => mode === 'med' || mode === 'linesAshore';

function leastM(berth, index) {
  if (isRing(berth)) return 10;
  const lengthM = berth.rodes[index].chainM + 1.1 * berth.rodes[index].ropeM;
  const heightM = berth.mode === 'ball' ? 0 : Math.min(lengthM, berth.lowHeightM);
  return Math.sqrt(lengthM ** 2 - heightM ** 2) + berth.loaM;
}

function beyondM(berth, fix) {
  const past = berth.marks.map((mark, index) => {
    const marginM = isRing(berth) ? 0 : Math.max(10, 2 * mark.accuracyM);
    return chordM(mark, fix) - leastM(berth, index) - Math.max(0, marginM + berth.toleranceM + berth.trimM);
  });
  return Math.max(...past);
}

const numbersIn = (value) =>
  typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(numbersIn)
    : typeof value === 'number'
      ? [value]
      : [];

test('never SAFE without a good fix inside the fence in the last minute', () => {
  let tried = 0;
  onAnyNight((turns) => {
    let good = { realMs: -Infinity };
    for (const { event, watch, now, realMs } of turns) {
      if (event.fix?.accuracyM <= 50) good = { fix: event.fix, realMs };
      if (statusOf(watch, now) !== 'SAFE') continue;
      tried += 1;
      expect(realMs - good.realMs).toBeLessThan(60_000);
      expect(beyondM(watch.berth, good.fix)).toBeLessThan(CLOSE_M);
    }
  });
  expect(tried).toBeGreaterThan(200);
});

test('never three fixes clearly outside, with none inside between, without a siren or a live mute', () => {
  const tried = { ringing: 0, muted: 0 };
  onAnyNight((turns) => {
    let [count, mutedAtMs, insideSinceMs] = [0, -Infinity, Infinity];
    for (const { before, event, watch, realMs } of turns) {
      if (event.type === 'mute' && ringingCauses(before).includes('drag')) mutedAtMs = realMs;
      if (realMs - insideSinceMs >= 30_000) mutedAtMs = -Infinity;
      if (event.type === 'edit') insideSinceMs = Infinity;
      if (event.fix) {
        const pastM = beyondM(watch.berth, event.fix);
        const isGood = event.fix.accuracyM <= 50;
        if (pastM > event.fix.accuracyM + CLOSE_M) count += 1;
        if (isGood && pastM < CLOSE_M) count = 0;
        if (pastM > 0) insideSinceMs = Infinity;
        else if (isGood) insideSinceMs = Math.min(insideSinceMs, realMs);
      }
      if (count < 3) continue;
      const isMuted = realMs - mutedAtMs < 300_000;
      tried[isMuted ? 'muted' : 'ringing'] += 1;
      if (!isMuted) expect(ringingCauses(watch)).toContain('drag');
    }
  });
  expect(Math.min(tried.ringing, tried.muted)).toBeGreaterThan(200);
});

test('nothing but Mute stops a siren, save a charger the battery’s', () => {
  onAnyNight((turns) => {
    for (const { before, event, watch } of turns) {
      const stopped = ringingCauses(before).filter((cause) => !ringingCauses(watch).includes(cause));
      if (event.type !== 'mute')
        expect(event.battery?.charging ? ['battery'] : []).toEqual(expect.arrayContaining(stopped));
    }
  });
});

test('never NaN, and never a fence under its least radius', () => {
  onAnyNight((turns) => {
    for (const { watch } of turns) {
      const fence = fenceOf(watch.berth);
      const numbers = numbersIn([watch, fence, watch.fix && seaRoomM(fence, watch.fix)]);
      expect(numbers.every(Number.isFinite)).toBe(true);
      const spareM = fence.circles.map(({ radiusM }, index) => radiusM - leastM(watch.berth, index));
      expect(Math.min(...spareM)).toBeGreaterThan(-1e-9);
    }
  }, 150);
});

test('a watch survives JSON whole, and a turn leaves the watch it was handed untouched', () => {
  // JSON has no −0, which is as good as 0 here.
  expect.addEqualityTesters([(a, b) => (a === 0 && b === 0) || undefined]);
  onAnyNight((turns) => {
    let text = null;
    for (const { before, watch } of turns) {
      if (text) expect(JSON.stringify(before)).toBe(text);
      text = JSON.stringify(watch);
      expect(watchSchema.parse(JSON.parse(text))).toEqual(watch);
    }
  }, 100);
});
