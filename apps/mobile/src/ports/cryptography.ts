export interface Cryptography {
  createUuid(): string;
  /** Returns lower-case hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
