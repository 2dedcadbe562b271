import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import manufacturerQuestions from '../content/manufacturer-questions.json';
import doubtfulRules from '../content/rules/doubtful.json';
import halalRules from '../content/rules/halal.json';
import haramRules from '../content/rules/haram.json';
import { ruleSchema } from './rule-schema';

const rules = { ...haramRules, ...doubtfulRules, ...halalRules };

export const RULE_IDS = Object.keys(rules);
/** Unknown words, and words such as "stock" and "fat", name an ingredient only within a list. */
export const UNSPECIFIC_RULE_IDS = ['unrecognized', 'unstated-source'];

/** Returns a getter that validates `records` on first use and throws for an unknown ID. */
function createGetter<T>(name: string, schema: z.ZodType<T>, records: unknown): (id: string) => T {
  let parsedRecords: Record<string, T> | undefined;
  return (id) => {
    parsedRecords ??= z.record(z.string(), schema).parse(records);
    const record = parsedRecords[id];
    if (record === undefined) throw new Error(`unknown ${name} ID "${id}"`);
    return record;
  };
}

export const getRule = createGetter('rule', ruleSchema, rules);
export const getManufacturerQuestion = createGetter(
  'question',
  localizedTextSchema,
  manufacturerQuestions,
);
