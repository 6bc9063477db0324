import * as Crypto from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { createCrewPorts } from '../../src/services/phone/crew';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: jest.requireActual('expo-crypto').CryptoDigestAlgorithm,
  AESEncryptionKey: { import: async (...imported) => ({ imported }) },
  AESSealedData: { fromCombined: (combined) => ({ combined }) },
  aesEncryptAsync: jest.fn(async () => ({ combined: async () => 'sealed' })),
  aesDecryptAsync: jest.fn(async () => 'plain'),
  digestStringAsync: jest.fn(),
  getRandomValues: (bytes) => bytes.fill(7),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const { cipher, secrets, ...outside } = createCrewPorts();

test('the release has no relay, cloud or gateway', () => {
  expect(outside).toEqual({ relay: null, cloud: null, gateway: null, onPush: null });
});

test('the cipher binds what it seals, and leaves the nonce to the system', async () => {
  const rest = [{ imported: ['c0ffee', 'hex'] }, { additionalData: 'code' }];
  expect(await cipher.seal('c0ffee', 'plain', 'code')).toBe('sealed');
  expect(Crypto.aesEncryptAsync.mock.calls).toEqual([['plain', ...rest]]);
  expect(await cipher.open('c0ffee', 'sealed', 'code')).toBe('plain');
  expect(Crypto.aesDecryptAsync.mock.calls).toEqual([[{ combined: 'sealed' }, ...rest]]);
});

test('hashes are SHA-256, and chance comes from the secure source', async () => {
  await cipher.sha256('text');
  expect(Crypto.digestStringAsync.mock.calls).toEqual([['SHA-256', 'text']]);
  expect([...cipher.randomBytes(2)]).toEqual([7, 7]);
});

test('secrets can be read while locked, and stay out of backups', async () => {
  const options = { keychainAccessible: 'after first unlock, this device only' };
  await Promise.all([secrets.set('name', 'secret'), secrets.get('name'), secrets.set('name', null)]);
  expect(SecureStore.setItemAsync.mock.calls).toEqual([['name', 'secret', options]]);
  expect(SecureStore.getItemAsync.mock.calls).toEqual([['name', options]]);
  expect(SecureStore.deleteItemAsync.mock.calls).toEqual([['name', options]]);
});
