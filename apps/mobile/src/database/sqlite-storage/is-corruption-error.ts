/** SQLite's messages for SQLITE_CORRUPT, SQLITE_NOTADB and invalid JSON. expo-sqlite exposes no code. */
const CORRUPTION_MESSAGE_PATTERN = /malformed|not a database|unsupported file format/;

/** A SyntaxError is a row whose JSON cannot be parsed. */
export function isCorruptionError(error: unknown): boolean {
  return error instanceof SyntaxError || CORRUPTION_MESSAGE_PATTERN.test(String(error));
}
