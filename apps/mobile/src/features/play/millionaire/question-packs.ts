import * as packs from './content';
import { questionPackSchema, type Question } from './question-schema';

let questions: Question[] | undefined;

/** Loads and validates every pack on the first call. */
export function listQuestions(): readonly Question[] {
  questions ??= Object.values(packs).flatMap((pack) => questionPackSchema.parse(pack));
  return questions;
}
