import { fixAgeMs, statusOf } from '../../../src/lib/watch/status';
import { atS } from '../../support/anchorage';
import { dragging, justArmed, watching } from '../../support/watching';

const HOUR = 3600;
const gaps = (night) => night.log.filter(({ kind }) => kind === 'gap');

describe('a clock set back an hour', () => {
  test('does not put off NO GPS or its siren', () => {
    const night = watching()
      .tick(40)
      .tick(40 - HOUR);
    expect(night.tick(59 - HOUR).status()).toBe('SAFE');
    expect(night.tick(60 - HOUR).status()).toBe('NO GPS');
    expect(night.tick(299 - HOUR).ringing()).toEqual([]);
    expect(night.tick(300 - HOUR).ringing()).toEqual(['noGps']);
  });

  test('does not put off the chime for a first fix that never comes', () => {
    const night = justArmed()
      .tick(-HOUR)
      .tick(59 - HOUR)
      .tick(60 - HOUR);
    expect(night.story()).toEqual([`${60 - HOUR} chime noGps`]);
  });

  test('does not put off the two minutes beyond the fence', () => {
    expect(
      watching()
        .fix(5, 53)
        .fixes(5 - HOUR, 125 - HOUR, 53)
        .story(),
    ).toEqual([`${125 - HOUR} siren drag`]);
  });

  test('does not lengthen a mute', () => {
    const night = dragging()
      .mute(20)
      .fixes(20 - HOUR, 315 - HOUR, 70);
    expect(night.ringing()).toEqual([]);
    expect(night.tick(320 - HOUR).ringing()).toEqual(['drag']);
  });

  test('takes the times on show back with it', () => {
    const { drag } = dragging()
      .fix(20, 30)
      .tick(20 - HOUR).watch.alarms;
    expect(drag).toEqual({ since: atS(15 - HOUR), passedAt: atS(20 - HOUR), mutedUntil: null });
  });

  test('does not turn NO GPS into SAFE before the engine next runs', () => {
    const { watch } = watching().tick(90);
    expect([statusOf(watch, atS(-HOUR)), fixAgeMs(watch, atS(-HOUR))]).toEqual(['NO GPS', 90_000]);
  });

  test('while the app was dead leaves no fix fresh and no mute running', () => {
    expect(watching().relaunch(-HOUR).status()).toBe('NO GPS');
    expect(dragging().mute(17).relaunch(-HOUR).ringing()).toEqual(['drag']);
    expect(dragging().fix(20, 30).relaunch(-HOUR).ringing()).toEqual(['drag']);
  });
});

test('a clock set forward ends a mute early and leaves the watch counting', () => {
  expect(dragging().mute(17).fix(HOUR, 70).ringing()).toEqual(['drag']);
  expect(
    watching()
      .fixes(HOUR, HOUR + 10, 70)
      .ringing(),
  ).toEqual(['drag']);
});

test('a minute in which the engine did not run is logged as a gap', () => {
  expect(gaps(watching().tick(59.999))).toEqual([]);
  expect(gaps(watching().tick(60))).toEqual([{ at: atS(60), kind: 'gap', forMs: 60_000 }]);
});

describe('a relaunch', () => {
  test('says for how long nothing was watching', () => {
    expect(gaps(watching().relaunch(8))).toEqual([{ at: atS(8), kind: 'gap', forMs: 8_000 }]);
  });

  test('keeps a siren, a mute and the count', () => {
    expect(dragging().relaunch(30).ringing()).toEqual(['drag']);
    expect(dragging().mute(17).relaunch(17).state()).toBe('muted');
    expect(watching().fixes(5, 10, 70).relaunch(12).fix(15, 70).ringing()).toEqual(['drag']);
  });

  test('starts the 5 min of GPS silence again, but not the fix age', () => {
    const night = watching().relaunch(HOUR);
    expect(night.status()).toBe('NO GPS');
    expect(night.tick(HOUR + 299).ringing()).toEqual([]);
    expect(night.tick(HOUR + 300).ringing()).toEqual(['noGps']);
  });

  test('chimes again for GPS that is still lost, since the first chime may have died with the app', () => {
    expect(watching().tick(60).relaunch(70).story()).toEqual(['60 chime noGps', '70 chime noGps']);
  });

  test('does not end a silence that has already rung', () => {
    expect(watching().tick(300).mute(301).relaunch(500).tick(601).ringing()).toEqual(['noGps']);
  });
});
