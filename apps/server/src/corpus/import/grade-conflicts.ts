import type { AdmittedHadith } from './read-hadith';

export interface GradeConflicts {
  /** Admitted hadith that one of their graders calls weak. Users see them as disputed. */
  disputedCount: number;
  /** Hadith that all their graders accept, although the English text called them weak. */
  inlineConflictRefs: string[];
}

export function findGradeConflicts(admittedHadith: AdmittedHadith[]): GradeConflicts {
  return {
    disputedCount: admittedHadith.filter(({ evidence }) => evidence.isDisputed).length,
    inlineConflictRefs: admittedHadith
      .filter(
        ({ evidence, inlineGrade = '' }) =>
          !evidence.isDisputed && /^(?:Da|Maudu)/.test(inlineGrade),
      )
      .map(({ evidence }) => evidence.ref),
  };
}
