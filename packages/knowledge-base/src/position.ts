import type { SchoolSource } from '@companion/contracts/chat';
import { z } from 'zod';
import { citationSchema, type Citation } from './citation';
import { getManualTitle } from './manuals';

/** A school's ruling. 'inferred' applies a principle that the page states to a case that it omits. */
export type Position<Text = string> =
  | { text: Text; basis: 'stated' | 'inferred'; citation: Citation }
  | { text: Text; basis: 'unsourced' };

/** `textSchema` is a string, or `localizedTextSchema` for content that holds its translations. */
export function createPositionSchema<Text>(textSchema: z.ZodType<Text>): z.ZodType<Position<Text>> {
  return z.discriminatedUnion('basis', [
    z.strictObject({
      text: textSchema,
      basis: z.enum(['stated', 'inferred']),
      citation: citationSchema,
    }),
    z.strictObject({ text: textSchema, basis: z.literal('unsourced') }),
  ]);
}

/** The citation in the form that the app displays. `position.text` must be the English text. */
export function getSchoolSource(position: Position): SchoolSource | null {
  if (position.basis === 'unsourced') return null;
  const { work, volume, page, endPage } = position.citation;
  const { basis, text: englishText } = position;
  return { work: getManualTitle(work), volume, page, endPage, basis, englishText };
}
