import { schoolSchema } from '@companion/contracts/school';
import { citationSchema } from '@companion/knowledge-base/citation';
import { z } from 'zod';
import inheritanceRules from '../content/inheritance-rules.json';
import zakatRules from '../content/zakat-rules.json';

const ruleSourceSchema = z.strictObject({
  quranRefs: z.array(z.string()),
  /** The library topic that explains the rule. Content verification keeps their citations equal. */
  topicId: z.string().optional(),
  positions: z.partialRecord(
    schoolSchema,
    z.strictObject({ basis: z.enum(['stated', 'inferred']), citation: citationSchema }),
  ),
});
export type RuleSource = z.infer<typeof ruleSourceSchema>;

const RULES = { ...zakatRules, ...inheritanceRules };
export type RuleId = keyof typeof RULES;
export const RULE_IDS = Object.keys(RULES) as RuleId[];

export function getRuleSource(ruleId: RuleId): RuleSource {
  return ruleSourceSchema.parse(RULES[ruleId]);
}
