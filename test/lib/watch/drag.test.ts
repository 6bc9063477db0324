import { atS, fixAt } from '../../support/anchorage';
import { dragging, watching } from '../../support/watching';

const DOUBTFUL = [53];
const VAGUE = [30, 180, 80];

test('a boat inside her fence is SAFE all night, in silence', () => {
  const night = watching().fixes(5, 900, 49);
  expect([night.status(), night.state()]).toEqual(['SAFE', 'armed']);
  expect(night.log).toEqual([{ at: atS(0), kind: 'armed', fenceM: 50 }]);
});

test('the first fix outside chimes and the third rings', () => {
  const night = watching().fixes(5, 10, 70);
  expect([night.status(), night.state(), night.ringing()]).toEqual(['CAUTION', 'warning', []]);
  night.fixes(15, 30, 70);
  expect([night.status(), night.state(), night.ringing()]).toEqual(['DRAGGING', 'alarm', ['drag']]);
  expect(night.story()).toEqual(['5 chime drag', '15 siren drag']);
});

test('an inside fix starts the count again', () => {
  const night = watching().fixes(5, 10, 70).fix(15, 30);
  expect(night.status()).toBe('SAFE');
  expect(night.fixes(20, 30, 70).story()).toEqual(['5 chime drag', '20 chime drag', '30 siren drag']);
});

test.each([
  ['doubtful', DOUBTFUL],
  ['vague', VAGUE],
])('a %s fix neither counts nor breaks the run', (_, place) => {
  const night = watching()
    .fixes(5, 10, 70)
    .fix(15, ...place)
    .fix(20, 70);
  expect(night.story()).toEqual(['5 chime drag', '20 siren drag']);
});

test('a doubtful fix reads CAUTION without a chime', () => {
  const night = watching().fix(5, ...DOUBTFUL);
  expect([night.status(), night.story()]).toEqual(['CAUTION', []]);
});

test('a vague fix does not move the boat, and is remembered until a better one comes', () => {
  const night = watching().fix(5, ...VAGUE);
  expect(night.watch).toMatchObject({ fix: fixAt(0), vagueM: 80 });
  expect(night.fix(10).watch.vagueM).toBeNull();
});

test('fixes clearly outside count however vague, yet do not renew the fix age', () => {
  const night = watching().fixes(5, 15, 280, 180, 80);
  expect(night.ringing()).toEqual(['drag']);
  expect(night.watch.lastFixAt).toBe(atS(0));
});

test('two minutes beyond the fence ring, though no fix was clearly outside', () => {
  const night = watching().fixes(5, 120, ...DOUBTFUL);
  expect(night.tick(124.999).ringing()).toEqual([]);
  expect(night.tick(125).ringing()).toEqual(['drag']);
});

test('an inside fix starts the two minutes again, and a vague one does not', () => {
  const after = (...place) =>
    watching()
      .fixes(5, 100, ...DOUBTFUL)
      .fix(105, ...place)
      .fixes(110, 240, ...DOUBTFUL)
      .story();
  expect(after(30)).toEqual(['230 siren drag']);
  expect(after(...VAGUE)).toEqual(['125 siren drag']);
});

test('the siren and its word stay after she is back inside, with the time she came back', () => {
  const night = dragging().fixes(20, 900, 30);
  expect([night.status(), night.ringing()]).toEqual(['DRAGGING', ['drag']]);
  expect(night.watch.alarms.drag).toEqual({ since: atS(15), passedAt: atS(20), mutedUntil: null });
  expect(night.story().slice(2)).toEqual(['20 passed drag']);
  expect(night.fixes(905, 915, 70).watch.alarms.drag.passedAt).toBeNull();
});

test('losing GPS neither ends nor hides a drag', () => {
  const night = dragging().tick(400);
  expect([night.status(), night.ringing()]).toEqual(['DRAGGING', ['drag', 'noGps']]);
});

test('going out again under a siren that nobody has heard is logged as a new drag', () => {
  expect(dragging().fix(20, 30).fixes(25, 40, 70).story().slice(2)).toEqual([
    '20 passed drag',
    '25 chime drag',
    '35 siren drag',
  ]);
  expect(dragging().mute(16).fix(20, 30).fixes(25, 40, 70).story()).not.toContain('35 siren drag');
});
