/**
 * Read-only JSON that ships as assets, outside the bytecode. A `path` is relative to
 * generated/content and has no extension, such as "quran/uthmani/2".
 */
export interface BundledContent {
  /** False for content that was not generated, as in a clone without the corpus. */
  hasFile(path: string): boolean;
  readJson(path: string): Promise<unknown>;
  /** The result of a recent `readJson`, or undefined. */
  getCachedJson(path: string): unknown;
}
