import { lastGap, sirenThatPassed } from '../../../src/lib/watch/hindsight';

const logOf = (story) =>
  story.split(' ').map((word, at) => ({ at, kind: word.split(':')[0], cause: word.split(':')[1] ?? 'drag' }));

test.each([
  ['armed chime siren passed', 3],
  ['armed siren muted passed chime siren:swing', 3],
  ['armed siren', undefined],
  ['armed siren passed siren', undefined],
  ['armed siren edited passed', undefined],
  ['armed siren passed edited', undefined],
  ['armed siren passed disarmed armed', undefined],
  ['armed siren:swing passed:swing', undefined],
  ['siren edited', undefined],
  ['passed', undefined],
])('after "%s" the siren that passed by itself is entry %s', (story, at) => {
  expect(sirenThatPassed(logOf(story))?.at).toBe(at);
});

test('only a gap in this watch is brought up', () => {
  expect(lastGap(logOf('armed gap chime gap chime')).at).toBe(3);
  expect(lastGap(logOf('armed gap disarmed armed'))).toBeNull();
  expect(lastGap([])).toBeNull();
});
