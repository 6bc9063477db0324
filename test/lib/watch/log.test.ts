import { logEntrySchema, logged } from '../../../src/lib/watch/log';

const entries = (count, kind, from = 0) =>
  Array.from({ length: count }, (_, index) => ({ at: from + index, kind, cause: 'drag' }));

test('the log holds 500 entries, in order', () => {
  expect(logged(entries(499, 'chime'), entries(1, 'chime', 499))).toEqual(entries(500, 'chime'));
});

test.each(['chime', 'passed'])('a full log lets its oldest %s go before any siren', (kind) => {
  const siren = entries(1, 'siren');
  expect(logged(siren, entries(600, kind, 1))).toEqual([...siren, ...entries(499, kind, 102)]);
});

test('old sirens do not crowd out the chimes of tonight', () => {
  const tonight = entries(10, 'chime', 500);
  expect(logged(entries(500, 'siren'), tonight)).toEqual([...entries(490, 'siren', 10), ...tonight]);
});

test.each([
  { kind: 'armed', fenceM: 50 },
  { kind: 'gap', forMs: 1000 },
  { kind: 'disarmed' },
  ...['fence', 'tolerance', 'mark', 'rode', 'sector'].map((edit) => ({ kind: 'edited', edit, fenceM: 55 })),
  ...['chime', 'siren', 'passed', 'muted'].map((kind) => ({ kind, cause: 'swing' })),
])('%j is read back whole', (entry) => {
  expect(logEntrySchema.parse({ at: 1, ...entry })).toEqual({ at: 1, ...entry });
});

test('a run of presses on Fence − or + is one entry', () => {
  const edit = (at, what = 'fence') => ({ at, kind: 'edited', edit: what, fenceM: 50 });
  const entries = [edit(0), edit(1000), edit(11_000), edit(12_000, 'mark'), edit(13_000)];
  expect(logged([], entries).map(({ at }) => at)).toEqual([1000, 11_000, 12_000, 13_000]);
});
