import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export function listJsonFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}

/** `location` names the file or line in the error for malformed or invalid JSON. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>, location: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${location} is invalid: ${reason}`, { cause: error });
  }
}

export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return parseJson(readFileSync(filePath, 'utf8'), schema, filePath);
}
