import { hash, randomUUID } from 'node:crypto';
import type { Cryptography } from '../../src/ports/cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: randomUUID,
  computeSha256: async (text) => hash('sha256', text),
};
