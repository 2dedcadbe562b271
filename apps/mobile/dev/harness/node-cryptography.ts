import { hash, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../src/ports/cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: randomUUID,
  computeSha256: async (text) => hash('sha256', text),
  computeBytesSha256: async (bytes) => new Uint8Array(hash('sha256', bytes, 'buffer')).buffer,
};
