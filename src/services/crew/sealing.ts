import { utf8 } from '@scure/base';

import type { Credentials } from '../../lib/crew/code';
import { FORMAT_VERSION, wrap } from '../../lib/crew/envelope';
import type { CrewEvent } from '../../lib/crew/event';
import { readEvent, writeEvent } from '../../lib/crew/wire';
import { attempt } from '../runtime/signal';
import type { Cipher } from './ports';

/** All that is needed to seal or open one watch's events. */
export interface Keys {
  code: string;
  key: string;
  keyHash: string;
}

/** Labels keep each hash and seal from passing for another. */
function labelled(purpose: string, ...parts: string[]): string {
  return ['rodestead', FORMAT_VERSION, purpose, ...parts].join('/');
}

const bindingOf = (code: string) => utf8.decode(labelled('event', code));

export async function keysWith(cipher: Cipher, code: string, key: string): Promise<Keys> {
  return { code, key, keyHash: await cipher.sha256(labelled('check', key)) };
}

export async function keysFor(cipher: Cipher, { code, words }: Credentials): Promise<Keys> {
  return keysWith(cipher, code, await cipher.sha256(labelled('key', code, words.join(''))));
}

export async function sealEvent(cipher: Cipher, { code, key }: Keys, event: CrewEvent): Promise<string> {
  return wrap(await cipher.seal(key, utf8.decode(writeEvent(event)), bindingOf(code)));
}

/** Null when it was not sealed with these keys. It rejects only when the cipher itself is failing. */
export async function openEvent(
  cipher: Cipher,
  { code, key }: Keys,
  sealed: Uint8Array,
): Promise<CrewEvent | null> {
  const binding = bindingOf(code);
  const text = await attempt(() => cipher.open(key, sealed, binding))
    .then(utf8.encode)
    .catch(() => null);
  if (text !== null) return readEvent(text);
  // A forgery and a broken cipher reject alike, but only a sound cipher opens what it has just sealed.
  await cipher.open(key, await cipher.seal(key, binding, binding), binding);
  return null;
}
