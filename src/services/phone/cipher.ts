import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

import type { Cipher } from '../crew/ports';

// eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- typed as its base class
const imported = (key: string) => AESEncryptionKey.import(key, 'hex') as Promise<AESEncryptionKey>;

export const cipher: Cipher = {
  // Not getRandomBytes, which may fall back on Math.random in development.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  seal: async (key, plain, additionalData) =>
    (await aesEncryptAsync(plain, await imported(key), { additionalData })).combined(),
  open: async (key, sealed, additionalData) =>
    aesDecryptAsync(AESSealedData.fromCombined(sealed), await imported(key), { additionalData }),
};
