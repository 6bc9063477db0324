import { WELL_SET_PHONE } from '../../../dev/sim/system';
import { blinds, blocksArming, CHECKS, failedChecks, findingsOn } from '../../../src/lib/watch/readiness';

const findings = (changes, battery = WELL_SET_PHONE.battery) =>
  findingsOn({ ...WELL_SET_PHONE.facts, ...changes }, battery);

test('a well set phone passes every check', () => {
  expect(findings({})).toEqual(CHECKS.map((check) => ({ check, passed: true })));
});

test.each([
  [{ location: 'denied', alwaysOn: false }, ['location']],
  [{ location: 'unasked' }, ['location']],
  [{ location: 'approximate' }, ['precise']],
  [{ locationOn: false }, ['locationOn']],
  [{ volume: 0.7 }, []],
  [{ volume: 0.69 }, ['volume']],
  [{ exactAlarms: false, passesDoNotDisturb: false }, ['exactAlarms', 'doNotDisturb']],
  [{ batteryOptimised: true }, ['batteryOptimised']],
  [
    { powerSaving: true, notifications: false, alwaysOn: false },
    ['alwaysOn', 'notifications', 'powerSaving'],
  ],
])('%j fails %j', (changes, failed) => {
  expect(failedChecks(findings(changes))).toEqual(failed);
});

test.each([
  [0.5, false, []],
  [0.49, false, ['charge']],
  [0.1, true, []],
])('a battery at %d, charging %s, fails %j', (level, charging, failed) => {
  expect(failedChecks(findings({}, { level, charging }))).toEqual(failed);
});

test('what the phone cannot tell is neither passed nor failed', () => {
  const unknown = ['volume', 'exactAlarms', 'passesDoNotDisturb', 'powerSaving', 'batteryOptimised'];
  const answered = findings(Object.fromEntries(unknown.map((fact) => [fact, null])), null);
  expect(answered.map(({ check }) => check).join()).toBe(
    'location,locationOn,precise,alwaysOn,notifications',
  );
});

test('only having no location blocks arming', () => {
  expect(CHECKS.filter(blocksArming)).toEqual(['location', 'locationOn']);
});

test('approximate location blinds the watch too', () => {
  expect(CHECKS.filter(blinds)).toEqual(['location', 'locationOn', 'precise']);
});
