import { base64urlnopad } from '@scure/base';

export const FORMAT_VERSION = 1;
export const MOST_CHARACTERS = 16 * 1024;

const PREFIX = `${FORMAT_VERSION}.`;

/** Sealed bytes as text that is safe in a link. */
export function wrap(sealed: Uint8Array): string {
  return PREFIX + base64urlnopad.encode(sealed);
}

/** Null for whatever is too large, of another version, or no envelope at all. */
export function unwrap(text: unknown): Uint8Array | null {
  if (typeof text !== 'string' || text.length > MOST_CHARACTERS || !text.startsWith(PREFIX)) return null;
  try {
    return base64urlnopad.decode(text.slice(PREFIX.length));
  } catch {
    return null;
  }
}
