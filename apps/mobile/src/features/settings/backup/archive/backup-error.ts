export type BackupErrorCode = 'foreign' | 'damaged' | 'too_large' | 'newer_version';

/** A fault of the archive, as opposed to a failure of the phone's storage. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Reports any failure of `parse` as a damaged archive. */
export function parseArchiveData<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', String(error));
  }
}
