import { faultsIn } from '../../scripts/release/bundle';

const sources = ['/index.ts', '/src/lib/geo/angle.ts', '/node_modules/expo/src/dev/test/menu.ts'];

test.each([6_000_000, null])('a clean bundle with %s bytes of bytecode passes', (bytecodeBytes) => {
  expect(faultsIn({ sources, bytecodeBytes })).toEqual([]);
});

test.each([
  ['it holds dev/boat.ts', { sources: [...sources, '/dev/boat.ts'] }],
  ['it holds test/push.ts', { sources: [...sources, '\\test\\push.ts'] }],
  ['its source map does not list index.ts', { sources: ['/home/skipper/app/dev/boat.ts'] }],
  ['its bytecode is over 6.00 MB', { bytecodeBytes: 6_000_001 }],
])('a bundle fails when %s', (fault, change) => {
  expect(faultsIn({ sources, bytecodeBytes: 1, ...change })).toEqual([fault]);
});
