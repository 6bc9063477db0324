import { dragging, watching } from '../../support/watching';

test('a draining battery chimes at 20 %, and rings once at 10 % and once at 5 %', () => {
  const night = watching();
  for (let percent = 22; percent > 0; percent -= 1) {
    night.battery(30 - percent, Math.fround(percent / 100)).mute(30 - percent);
  }
  expect(night.story()).toEqual([
    '10 chime battery',
    '20 siren battery',
    '20 muted battery',
    '25 siren battery',
    '25 muted battery',
  ]);
  expect(night.fixes(30, 900).ringing()).toEqual([]);
});

test('it rings until Mute, and leaves the status word alone', () => {
  const night = watching().battery(1, 0.08).fixes(5, 900);
  expect([night.status(), night.ringing(), night.story()]).toEqual([
    'SAFE',
    ['battery'],
    ['1 siren battery'],
  ]);
});

test('a charging phone is never warned', () => {
  expect(watching().battery(1, 0.02, true).story()).toEqual([]);
});

test('charging stops the siren, and a charger that falls out brings it back', () => {
  const night = watching().battery(1, 0.1).battery(2, 0.1, true);
  expect(night.ringing()).toEqual([]);
  expect(night.battery(4, 0.1).story()).toEqual(['1 siren battery', '2 passed battery', '4 siren battery']);
});

test('a phone that went flat and was charged unseen warns again', () => {
  const night = watching()
    .battery(1, 0.05)
    .mute(2)
    .relaunch(3)
    .battery(4, 0.84)
    .battery(5, 0.2)
    .battery(6, 0.1);
  expect(night.story().slice(2)).toEqual(['5 chime battery', '6 siren battery']);
});

test('a gauge that wobbles round a level warns once', () => {
  const night = watching().battery(1, 0.2).battery(2, 0.23).battery(3, 0.2);
  expect(night.story()).toEqual(['1 chime battery']);
  expect(night.battery(4, 0.24).battery(5, 0.2).story()).toHaveLength(2);
});

test('a muted drag does not silence it', () => {
  expect(dragging().mute(16).battery(17, 0.05).ringing()).toEqual(['battery']);
});

test('Mute ends its alarm, with no time set to ring again', () => {
  expect(watching().battery(1, 0.1).mute(2).state()).toBe('armed');
});
