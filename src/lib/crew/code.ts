import { wordlist } from '@scure/bip39/wordlists/english.js';

/** No two of these look alike, in print or in a wet notebook. */
const CODE_ALPHABET = '34679ACDEFHJKMNPRTWXY';
const CODE_LENGTH = 8;
/** Six of 2,048 words are 66 bits, which does the work of a slow hash. */
const PASSPHRASE_WORDS = 6;
export const RANDOM_BYTES = 2 * (CODE_LENGTH + PASSPHRASE_WORDS);

/** Phone keyboards turn a hyphen into other dashes unasked. */
const GAPS = /[\s,.\u2010-\u2015\u2212-]+/;

/** The code names the channel and is no secret. The words are. */
export interface Credentials {
  code: string;
  words: string[];
}

export type Mistake =
  | { kind: 'codeCharacter'; typed: string }
  | { kind: 'codeLength' | 'wordCount'; found: number }
  | { kind: 'word'; typed: string }
  | { kind: 'nearWord'; typed: string; meant: string };

export function credentialsFrom(random: Uint8Array): Credentials {
  const numbers = new DataView(random.buffer, random.byteOffset, RANDOM_BYTES);
  const draw = (from: ArrayLike<string>, length: number, skipped: number) =>
    Array.from({ length }, (_, at) => from[numbers.getUint16(2 * (skipped + at)) % from.length] as string);
  return {
    code: draw(CODE_ALPHABET, CODE_LENGTH, 0).join(''),
    words: draw(wordlist, PASSPHRASE_WORDS, CODE_LENGTH),
  };
}

/** In two halves, as it is read aloud, that stay on one line. */
export function spacedCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}\u00a0${code.slice(CODE_LENGTH / 2)}`;
}

export function readCode(text: string): string | Mistake {
  const code = text.toUpperCase().split(GAPS).join('');
  const typed = Array.from(code).find((character) => !CODE_ALPHABET.includes(character));
  if (typed !== undefined) return { kind: 'codeCharacter', typed };
  return code.length === CODE_LENGTH ? code : { kind: 'codeLength', found: code.length };
}

function splitIntoWords(letters: string, count: number): string[] | null {
  if (count === 0) return letters === '' ? [] : null;
  for (const word of wordlist) {
    const rest = letters.startsWith(word) && splitIntoWords(letters.slice(word.length), count - 1);
    if (rest) return [word, ...rest];
  }
  return null;
}

/** Only the letters make the key, so it does not matter where the gaps were typed. */
export function readPassphrase(text: string): string[] | Mistake {
  const pieces = text.toLowerCase().split(GAPS).filter(Boolean);
  const words = splitIntoWords(pieces.join(''), PASSPHRASE_WORDS);
  if (words) return words;
  const typed = pieces.find((piece) => !wordlist.includes(piece));
  if (typed === undefined) return { kind: 'wordCount', found: pieces.length };
  // No two words of the list share their first four letters.
  const meant = wordlist.find((word) => word.slice(0, 4) === typed.slice(0, 4));
  return meant ? { kind: 'nearWord', typed, meant } : { kind: 'word', typed };
}
