import { readCode, readPassphrase, type Credentials } from './code';
import { MOST_CHARACTERS, unwrap } from './envelope';

const START = 'rodestead://join/';
const LINK = new RegExp(`${START}(\\w+)/([a-z-]+)/(\\d+\\.[\\w-]+)`, 'i');

export function writeInvite({ code, words }: Credentials, envelope: string): string {
  return `${START}${code}/${words.join('-')}/${envelope}`;
}

/** True of a damaged invite too, which deserves a message where other text does not. */
export function mentionsInvite(text: string): boolean {
  return text.toLowerCase().includes(START);
}

/** Finds the link anywhere in the text, since it is often pasted with the message round it. */
export function readInvite(text: string): (Credentials & { sealed: Uint8Array }) | null {
  if (text.length > MOST_CHARACTERS) return null;
  const [, codeText = '', wordsText = '', envelope] = LINK.exec(text) ?? [];
  const code = readCode(codeText);
  const words = readPassphrase(wordsText);
  const sealed = unwrap(envelope);
  return typeof code === 'string' && Array.isArray(words) && sealed ? { code, words, sealed } : null;
}
