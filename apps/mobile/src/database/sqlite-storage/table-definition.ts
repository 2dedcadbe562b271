import { getPrimaryFieldOfPrimaryKey, type RxJsonSchema } from 'rxdb';

export function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

/** SQLite uses an expression index only for the identical expression, so queries share this one. */
export function getFieldExpression<Document>(
  schema: RxJsonSchema<Document>,
  fieldPath: string,
): string {
  if (fieldPath === getPrimaryFieldOfPrimaryKey(schema.primaryKey)) return 'id';
  return `json_extract(data, '$.${fieldPath.replaceAll("'", "''")}')`;
}

/** A table holds one JSON document per row and has one SQL index per index of `schema`. */
export function buildCreateTableSql<Document>(
  tableName: string,
  schema: RxJsonSchema<Document>,
): string {
  const table = quoteIdentifier(tableName);
  const indexStatements = (schema.indexes ?? []).map((index) => {
    const fieldPaths = typeof index === 'string' ? [index] : index;
    const indexName = quoteIdentifier(`${tableName}:${fieldPaths.join(',')}`);
    const expressions = fieldPaths.map((fieldPath) => getFieldExpression(schema, fieldPath));
    return `CREATE INDEX IF NOT EXISTS ${indexName} ON ${table} (${expressions.join(', ')});`;
  });
  return [
    `CREATE TABLE IF NOT EXISTS ${table} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`,
    ...indexStatements,
  ].join('\n');
}
