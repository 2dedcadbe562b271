export interface Cryptography {
  createUuid(): string;
  /** Returns lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
  computeBytesSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}
