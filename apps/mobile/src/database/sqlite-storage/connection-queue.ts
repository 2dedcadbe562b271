import pLimit from 'p-limit';
import { isCorruptionError } from './is-corruption-error';
import type { SqliteConnection } from './sqlite-connection';

export interface ConnectionQueue {
  /** Runs `operation` with exclusive use of the connection, after all earlier operations. */
  enqueueOperation<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result>;
  /** Closes the connection and runs `operation`. The next operation opens a new connection. */
  runWhileClosed: (operation: () => void) => Promise<void>;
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
  onCorruption: () => void,
): ConnectionQueue {
  let configuredConnection: SqliteConnection | undefined;
  const runExclusively = pLimit(1);

  async function getConnection(): Promise<SqliteConnection> {
    if (configuredConnection) return configuredConnection;
    const connection = await openConnection();
    try {
      await connection.execAsync(CONNECTION_PRAGMAS);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    configuredConnection = connection;
    return connection;
  }

  return {
    enqueueOperation: (operation) =>
      runExclusively(async () => {
        try {
          return await operation(await getConnection());
        } catch (error) {
          if (isCorruptionError(error)) onCorruption();
          throw error;
        }
      }),
    runWhileClosed: (operation) =>
      runExclusively(async () => {
        const connection = configuredConnection;
        configuredConnection = undefined;
        await connection?.closeAsync();
        operation();
      }),
    waitUntilIdle: () => runExclusively(() => undefined),
  };
}
