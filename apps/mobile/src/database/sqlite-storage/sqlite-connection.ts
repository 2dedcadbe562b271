export type SqlParameter = string | number;

/** The subset of expo-sqlite's SQLiteDatabase that the storage uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameter[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}
