import type { FilledMangoQuery, JsonSchema, RxDocumentData, RxJsonSchema } from 'rxdb';
import type { SqlParameter } from './sqlite-connection';
import { getFieldExpression } from './table-definition';

interface Condition {
  sql: string;
  parameter: SqlParameter;
}

interface CompiledQuery {
  /** Selects every matching row, and only those when `isFilterExact` is true. */
  whereSql: string;
  parameters: SqlParameter[];
  isFilterExact: boolean;
  /** Undefined when SQL cannot produce the query's order. */
  orderBySql: string | undefined;
}

const SQL_OPERATORS: Record<string, string> = {
  $eq: '=',
  $ne: '!=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

const JAVASCRIPT_TYPES: Record<string, string> = {
  string: 'string',
  number: 'number',
  integer: 'number',
  boolean: 'boolean',
};

/**
 * Returns the `typeof` of a required scalar field, otherwise undefined. SQL and Mango disagree on
 * missing values, null and arrays, so only required scalar fields are compiled.
 */
function getScalarType<Document>(
  schema: RxJsonSchema<Document>,
  fieldPath: string,
): string | undefined {
  // RxDB sets the last write time on every document and pages through it during a migration.
  if (fieldPath === '_meta.lwt') return 'number';
  const requiredFields: readonly string[] = schema.required ?? [];
  const properties: Record<string, JsonSchema> = schema.properties;
  const type = properties[fieldPath]?.type;
  if (!requiredFields.includes(fieldPath) || typeof type !== 'string') return undefined;
  return JAVASCRIPT_TYPES[type];
}

/** Returns one entry per operator of `fieldSelector`: undefined where SQL has no equivalent. */
function compileFieldSelector<Document>(
  schema: RxJsonSchema<Document>,
  fieldPath: string,
  fieldSelector: unknown,
): (Condition | undefined)[] {
  const scalarType = getScalarType(schema, fieldPath);
  if (!scalarType || typeof fieldSelector !== 'object' || !fieldSelector) return [undefined];

  const expression = getFieldExpression(schema, fieldPath);
  const hasFieldType = (value: unknown): boolean => typeof value === scalarType;
  return Object.entries(fieldSelector).map(([operator, operand]: [string, unknown]) => {
    if (operator === '$in' && Array.isArray(operand) && operand.every(hasFieldType)) {
      const sql = `${expression} IN (SELECT value FROM json_each(?))`;
      return { sql, parameter: JSON.stringify(operand) };
    }
    const sqlOperator = SQL_OPERATORS[operator];
    if (!sqlOperator || !hasFieldType(operand)) return undefined;
    const parameter = typeof operand === 'string' ? operand : Number(operand);
    return { sql: `${expression} ${sqlOperator} ?`, parameter };
  });
}

/**
 * SQLite orders strings by code point and JavaScript by UTF-16 code unit. The orders differ only
 * between a supplementary character and one in U+E000 to U+FFFF.
 */
export function compileQuery<Document>(
  schema: RxJsonSchema<RxDocumentData<Document>>,
  query: FilledMangoQuery<Document>,
): CompiledQuery {
  const candidates = Object.entries(query.selector).flatMap(([fieldPath, fieldSelector]) =>
    compileFieldSelector(schema, fieldPath, fieldSelector),
  );
  const conditions = candidates.filter((condition) => condition !== undefined);

  const sortEntries = query.sort.flatMap((sortPart) => Object.entries(sortPart));
  const isSortCompilable = sortEntries.every(([fieldPath]) => getScalarType(schema, fieldPath));
  const sortTerms = sortEntries.map(
    ([fieldPath, direction]) =>
      `${getFieldExpression(schema, fieldPath)} ${direction === 'desc' ? 'DESC' : 'ASC'}`,
  );

  return {
    whereSql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.map(({ parameter }) => parameter),
    isFilterExact: conditions.length === candidates.length,
    orderBySql: isSortCompilable ? sortTerms.join(', ') : undefined,
  };
}
