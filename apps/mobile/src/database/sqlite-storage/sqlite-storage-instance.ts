import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb';
import { Subject, type Observable } from 'rxjs';
import { compileQuery } from './compile-query';
import type { ConnectionQueue } from './connection-queue';
import type { SqliteConnection, SqlParameter } from './sqlite-connection';
import { quoteIdentifier } from './table-definition';

type ChangeBulk<Document> = EventBulk<
  RxStorageChangeEvent<RxDocumentData<Document>>,
  RxStorageDefaultCheckpoint
>;

const SQL_NO_LIMIT = -1;

/** One version of one collection, stored in one table. */
export class SqliteStorageInstance<Document> implements RxStorageInstance<
  Document,
  unknown,
  unknown,
  RxStorageDefaultCheckpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Document>>;
  readonly internals = {};
  readonly options = {};

  private readonly queue: ConnectionQueue;
  private readonly table: string;
  private readonly primaryKey: StringKeys<RxDocumentData<Document>>;
  private readonly changes = new Subject<ChangeBulk<Document>>();
  private isClosed = false;

  constructor(
    queue: ConnectionQueue,
    tableName: string,
    parameters: RxStorageInstanceCreationParams<Document, unknown>,
  ) {
    this.queue = queue;
    this.table = quoteIdentifier(tableName);
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.primaryKey = getPrimaryFieldOfPrimaryKey(parameters.schema.primaryKey);
  }

  bulkWrite(
    writeRows: BulkWriteRow<Document>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    return this.enqueueOperation(async (connection) => {
      const ids = writeRows.map(({ document }) => this.getId(document));
      const storedDocuments = await this.selectByIds(connection, ids);
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
        categorizeBulkWriteRows<Document>(
          this,
          this.primaryKey as StringKeys<Document>,
          new Map(storedDocuments.map((document) => [this.getId(document), document])),
          writeRows,
          context,
        );
      if (!newestRow) return { error: errors };

      const rows = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => ({
        id: this.getId(document),
        data: document,
      }));
      // A single statement is a single transaction: either every row is written or none is.
      await connection.runAsync(
        `INSERT OR REPLACE INTO ${this.table} (id, data)
         SELECT json_extract(value, '$.id'), json_extract(value, '$.data') FROM json_each(?)`,
        [JSON.stringify(rows)],
      );

      if (eventBulk.events.length > 0) {
        const { document } = newestRow;
        const checkpoint = { id: this.getId(document), lwt: document._meta.lwt };
        this.changes.next({ ...eventBulk, checkpoint });
      }
      return { error: errors };
    });
  }

  async findDocumentsById(
    ids: string[],
    withDeleted: boolean,
  ): Promise<RxDocumentData<Document>[]> {
    const documents = await this.enqueueOperation((connection) =>
      this.selectByIds(connection, ids),
    );
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    const { whereSql, parameters, isFilterExact, orderBySql } = compileQuery(this.schema, query);
    return this.enqueueOperation(async (connection) => {
      if (isFilterExact && orderBySql) {
        const clauses = `WHERE ${whereSql} ORDER BY ${orderBySql} LIMIT ? OFFSET ?`;
        const pageParameters = [...parameters, query.limit ?? SQL_NO_LIMIT, query.skip];
        return { documents: await this.selectDocuments(connection, clauses, pageParameters) };
      }
      const candidates = await this.selectDocuments(connection, `WHERE ${whereSql}`, parameters);
      const documents = candidates
        .filter(getQueryMatcher<Document>(this.schema, query))
        .sort(getSortComparator(this.schema, query))
        .slice(query.skip, query.skip + (query.limit ?? Infinity));
      return { documents };
    });
  }

  async count(preparedQuery: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    const { whereSql, parameters, isFilterExact } = compileQuery(this.schema, preparedQuery.query);
    if (!isFilterExact) {
      const { documents } = await this.query(preparedQuery);
      return { count: documents.length, mode: 'slow' };
    }
    const sql = `SELECT count(*) AS count FROM ${this.table} WHERE ${whereSql}`;
    const [row] = await this.enqueueOperation((connection) =>
      connection.getAllAsync<{ count: number }>(sql, parameters),
    );
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(new Error('The SQLite storage does not support attachments'));
  }

  changeStream(): Observable<ChangeBulk<Document>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTimeMs: number): Promise<boolean> {
    const sql = `DELETE FROM ${this.table}
      WHERE json_extract(data, '$._deleted') = 1 AND json_extract(data, '$._meta.lwt') < ?`;
    await this.enqueueOperation((connection) =>
      connection.runAsync(sql, [now() - minimumDeletedTimeMs]),
    );
    return true;
  }

  async remove(): Promise<void> {
    await this.enqueueOperation((connection) =>
      connection.execAsync(`DROP TABLE IF EXISTS ${this.table}`),
    );
    await this.close();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.queue.waitUntilIdle();
    this.changes.complete();
  }

  /** Rejects after close(), so that a late write cannot restore data after eraseAll(). */
  private async enqueueOperation<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) throw new Error(`The storage instance of table ${this.table} is closed`);
    return this.queue.enqueueOperation(operation);
  }

  private getId(document: RxDocumentData<Document>): string {
    return String(document[this.primaryKey]);
  }

  private selectByIds(
    connection: SqliteConnection,
    ids: string[],
  ): Promise<RxDocumentData<Document>[]> {
    const clauses = 'WHERE id IN (SELECT value FROM json_each(?))';
    return this.selectDocuments(connection, clauses, [JSON.stringify(ids)]);
  }

  private async selectDocuments(
    connection: SqliteConnection,
    clauses: string,
    parameters: SqlParameter[],
  ): Promise<RxDocumentData<Document>[]> {
    const sql = `SELECT data FROM ${this.table} ${clauses}`;
    const rows = await connection.getAllAsync<{ data: string }>(sql, parameters);
    return rows.map(({ data }) => JSON.parse(data) as RxDocumentData<Document>);
  }
}
