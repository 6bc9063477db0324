import { atS, markAt } from '../../support/anchorage';
import { dragging, justArmed, watching } from '../../support/watching';

const sector = { fromDeg: 170, toDeg: 190 };

test('an edit is logged with the new fence, which judges the next fix', () => {
  const night = watching().edit(1, 'tolerance', { toleranceM: 25 });
  expect(night.log.at(-1)).toEqual({ at: atS(1), kind: 'edited', edit: 'tolerance', fenceM: 75 });
  expect(night.status()).toBe('SAFE');
  expect(night.fix(5, 70).status()).toBe('SAFE');
});

test('an edit that leaves her outside reads CAUTION at once, but only fixes count', () => {
  const night = watching().edit(1, 'mark', { marks: [markAt(60, 0)] });
  expect(night.status()).toBe('CAUTION');
  expect(night.fixes(5, 15, 30).story()).toEqual(['5 chime drag', '15 siren drag']);
});

test('widening the fence does not stop a siren', () => {
  expect(dragging().edit(16, 'fence', { trimM: 100 }).fix(20, 70).ringing()).toEqual(['drag']);
});

test('a sector drawn over her rings at the next fix', () => {
  const night = watching().edit(1, 'sector', { sector });
  expect(night.status()).toBe('SAFE');
  expect(night.fix(5).ringing()).toEqual(['swing']);
});

test('removing the sector ends its cause, and no other edit does', () => {
  const night = watching({ sector }).mute(1);
  expect(night.edit(2, 'fence', { trimM: 5 }).status()).toBe('SWING');
  expect(night.edit(3, 'sector', { sector: null }).status()).toBe('SAFE');
});

test('a watch can be edited before its first fix', () => {
  expect(justArmed().edit(1, 'fence', { trimM: 5 }).log.at(-1).fenceM).toBe(55);
});
