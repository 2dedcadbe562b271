import type { SchoolSource } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import type { School, SchoolPreference } from '@companion/contracts/school';
import type { LocalizedSupplication } from '../supplications/localized-supplication';
import type { Guide, GuideLink, IllustrationId } from './guide-schema';

export interface StepRecitation {
  supplication: LocalizedSupplication;
  count: number;
  schools: readonly School[];
  variant?: { school: School; supplication: LocalizedSupplication };
}

export interface StepPosition {
  school: School;
  text: string;
  /** English when the topic has no current translation. */
  language: Language;
  source: SchoolSource | null;
}

export interface LocalizedStep {
  id: string;
  /** Among the steps of all schools, so that it survives a change of school. */
  guideIndex: number;
  title: string;
  text: string;
  rakahNumber?: number;
  schools: readonly School[];
  illustrations: Record<School, IllustrationId>;
  refs: string[];
  recitations: StepRecitation[];
  positions: StepPosition[];
  link?: GuideLink;
}

export interface GuideSummary extends Pick<Guide, 'id' | 'group'> {
  title: string;
  summary: string;
}

function applyVariant({ variant, ...recitation }: StepRecitation, school: School): StepRecitation {
  return variant?.school === school
    ? { ...recitation, supplication: variant.supplication }
    : recitation;
}

/** Removes the steps, words and positions of the other schools. */
export function selectSchoolSteps(
  steps: LocalizedStep[],
  preference: SchoolPreference,
): LocalizedStep[] {
  if (preference === 'all') return steps;
  return steps
    .filter(({ schools }) => schools.includes(preference))
    .map((step) => ({
      ...step,
      schools: [preference],
      recitations: step.recitations
        .filter(({ schools }) => schools.includes(preference))
        .map((recitation) => applyVariant(recitation, preference)),
      positions: step.positions.filter(({ school }) => school === preference),
    }));
}
