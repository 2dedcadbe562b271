import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Cryptography } from '../ports/cryptography';

export function createCryptography(): Cryptography {
  return {
    createUuid: () => randomUUID(),
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    computeBytesSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource),
  };
}
