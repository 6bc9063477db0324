import { isRinging, ringsAgainAt } from '../../../src/lib/watch/status';
import { atS } from '../../support/anchorage';
import { dragging, watching } from '../../support/watching';

const mutedSwing = () =>
  watching({ sector: { fromDeg: 80, toDeg: 120 } })
    .fix(5, 30, 100)
    .mute(6);

test('Mute silences a drag for 5 min, and keeps its word', () => {
  const night = dragging().mute(17).fixes(20, 315, 70).tick(316.999);
  expect([isRinging(night.watch), night.status(), night.state()]).toEqual([false, 'DRAGGING', 'muted']);
  expect(isRinging(night.tick(317).watch)).toBe(true);
  expect(night.story().slice(2)).toEqual(['17 muted drag', '317 siren drag']);
  expect(night.watch.alarms.drag.since).toBe(atS(15));
});

test('a second press does not lengthen it', () => {
  expect(ringsAgainAt(dragging().mute(17).mute(40).watch)).toBe(atS(317));
});

test('a press before the siren silences nothing', () => {
  expect(watching().fixes(5, 10, 70).mute(11).fix(15, 70).ringing()).toEqual(['drag']);
});

test('it silences only the causes that were ringing, each for its own 5 min', () => {
  const night = mutedSwing().fixes(10, 20, 70, 100);
  expect(night.ringing()).toEqual(['drag']);
  expect(ringsAgainAt(night.watch)).toBe(atS(306));
  expect(ringsAgainAt(night.mute(21).watch)).toBe(atS(306));
  expect(night.fixes(25, 310, 70, 100).ringing()).toEqual(['swing']);
});

test('one press silences every cause that is ringing', () => {
  expect(dragging().tick(400).mute(401).story().slice(-2)).toEqual(['401 muted drag', '401 muted noGps']);
});

test('a cause that has passed does not ring again, and its return is a new alarm', () => {
  const night = mutedSwing().fix(10, 30);
  expect([ringsAgainAt(night.watch), night.state()]).toEqual([null, 'armed']);
  expect(night.fixes(15, 310, 30).watch.alarms).toEqual({});
  expect(night.fix(315, 30, 100).ringing()).toEqual(['swing']);
});

test('a boat sheering in and out of the sector stays muted', () => {
  expect(mutedSwing().fixes(10, 100, 30).fix(105, 30, 100).ringing()).toEqual([]);
});

test('GPS still silent after the mute rings again', () => {
  const night = watching().tick(300).mute(301);
  expect(night.tick(600).ringing()).toEqual([]);
  expect(night.tick(601).ringing()).toEqual(['noGps']);
});

describe('a muted drag that is back inside from 20 s', () => {
  const backInside = () => dragging().mute(17).fixes(20, 45, 30);

  test('stays muted if she goes out again within 30 s', () => {
    expect(backInside().fix(49.999, 70).fixes(55, 100, 70).ringing()).toEqual([]);
  });

  test('is over after 30 s', () => {
    expect(backInside().tick(50).watch.alarms).toEqual({});
  });

  test('is over after 30 s even on a phone that ran no tick', () => {
    expect(backInside().fixes(70, 80, 70).ringing()).toEqual(['drag']);
  });
});

test('no watch is not ringing', () => {
  expect(isRinging(null)).toBe(false);
});
