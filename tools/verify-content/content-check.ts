import type { HadithRow } from '../../apps/server/src/corpus/import/read-hadith';

export interface CheckContext {
  corpusDirectory: string;
  /** Every hadith of the corpus files by ref, weak ones included. */
  hadithByRef: ReadonlyMap<string, HadithRow>;
}

export interface CheckResult {
  /** What was checked, such as `{ questions: 240, refs: 310 }`. */
  counts: Record<string, number>;
  failures: string[];
}

/** Each module in checks/ exports one of these as `verifyContent`, and is listed in check-loaders.ts. */
export type ContentCheck = (context: CheckContext) => CheckResult | Promise<CheckResult>;
