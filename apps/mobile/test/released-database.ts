import { join } from 'node:path';
import { createDatabaseFiles } from '../dev/harness/database-files';

/**
 * A copy of a database that release 1.0.0 wrote, with every collection and setting. Never
 * regenerate the fixture: it stands for the data on users' phones.
 */
export function copyReleasedDatabase() {
  return createDatabaseFiles(join(__dirname, 'fixtures/release-1.0.0.db'));
}

/** The fixture's IDs are numbered in order of creation. */
export function getFixtureId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}
