import { z } from 'zod';
import { cellSchema } from './cell-schema';
import templateContent from './content/templates.json';
import { COLUMN_COUNT, ROW_COUNT, type Cell, type MosqueGrid } from './mosque-grid';

const EMPTY_SYMBOL = '.';

const templateSchema = z.object({
  id: z.enum(['mughal', 'ottoman', 'samarkand', 'moroccan', 'malay']),
  legend: z.record(z.string().length(1), cellSchema),
  rows: z.string().length(COLUMN_COUNT).array().length(ROW_COUNT),
});

/** Each character of `rows` is a key of `legend`, or a full stop for an empty cell. */
export function parseGrid(rows: string[], legend: Record<string, Cell>): MosqueGrid {
  return [...rows.join('')].map((symbol) => {
    if (symbol === EMPTY_SYMBOL) return null;
    const cell = legend[symbol];
    if (!cell) throw new Error(`legend has no entry for symbol "${symbol}"`);
    return cell;
  });
}

/** Finished designs that the user can start from. */
export const TEMPLATES = templateSchema
  .array()
  .parse(templateContent)
  .map(({ id, rows, legend }) => ({ id, grid: parseGrid(rows, legend) }));
