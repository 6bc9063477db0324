import fc from 'fast-check';

import { credentialsFrom, RANDOM_BYTES, readCode, readPassphrase } from '../../../src/lib/crew/code';

const anyCredentials = fc
  .uint8Array({ minLength: RANDOM_BYTES, maxLength: RANDOM_BYTES })
  .map(credentialsFrom);

test('typing forgives case, spaces and dashes', () => {
  fc.assert(
    fc.property(anyCredentials, fc.constantFrom('', ' ', '-', ' – ', '\n'), ({ code, words }, gap) => {
      expect(code).toMatch(/^[^0O1IL2Z5S8BUV]{8}$/);
      expect(readCode(` ${[...code.toLowerCase()].join(gap)}`)).toBe(code);
      expect(words).toHaveLength(6);
      expect(readPassphrase(`${words.join(gap).toUpperCase()} `).join('')).toBe(words.join(''));
    }),
  );
});

test('each word is drawn from all 2,048, by bytes of its own', () => {
  const drawn = Array.from({ length: 2048 }, (_, number) => {
    const random = new Uint8Array(RANDOM_BYTES);
    new DataView(random.buffer).setUint16(RANDOM_BYTES - 2, number);
    return credentialsFrom(random);
  });
  expect(new Set(drawn.map(({ words }) => words[5])).size).toBe(2048);
  expect(new Set(drawn.map(({ code, words }) => code + words.slice(0, 5))).size).toBe(1);
});

test.each([
  ['ACDE FHJ', readCode, { kind: 'codeLength', found: 7 }],
  ['ACDE FHJO', readCode, { kind: 'codeCharacter', typed: 'O' }],
  ['anchor boat', readPassphrase, { kind: 'wordCount', found: 2 }],
  ['anchor boat oceen wave salt rope', readPassphrase, { kind: 'word', typed: 'oceen' }],
  [
    'ancher boat ocean wave salt tide',
    readPassphrase,
    { kind: 'nearWord', typed: 'ancher', meant: 'anchor' },
  ],
])('the mistake in "%s" is named', (text, read, mistake) => {
  expect(read(text)).toEqual(mistake);
});
