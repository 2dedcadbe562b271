import pLimit from 'p-limit';
import type { SqliteConnection } from './sqlite-connection';

export interface ConnectionQueue {
  /** Runs `operation` with exclusive use of the connection, after all earlier operations. */
  enqueueOperation<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

/**
 * synchronous=FULL makes an acknowledged write survive a power loss.
 * secure_delete overwrites the content of deleted rows.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
`;

/** Opens the connection for the first operation. After a failed open, the next operation retries. */
export function createConnectionQueue(
  openConnection: () => Promise<SqliteConnection>,
): ConnectionQueue {
  let configuredConnection: SqliteConnection | undefined;
  const runExclusively = pLimit(1);

  async function getConnection(): Promise<SqliteConnection> {
    if (configuredConnection) return configuredConnection;
    const connection = await openConnection();
    await connection.execAsync(CONNECTION_PRAGMAS);
    configuredConnection = connection;
    return connection;
  }

  return {
    enqueueOperation: (operation) => runExclusively(async () => operation(await getConnection())),
    waitUntilIdle: () => runExclusively(() => undefined),
  };
}
