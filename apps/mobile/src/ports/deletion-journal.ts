/** One text that outlives the database and the file store while they are being deleted. */
export interface DeletionJournal {
  /** Returns undefined when no deletion is in progress. */
  readEntry(): string | undefined;
  /** Atomic. */
  writeEntry(text: string): Promise<void>;
  deleteEntry(): void;
}
