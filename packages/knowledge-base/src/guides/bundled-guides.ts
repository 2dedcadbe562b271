import type { Language } from '@companion/contracts/language';
import { mapSchools, SCHOOLS, type School } from '@companion/contracts/school';
import { z } from 'zod';
import funeralAndEid from '../../content/guide-steps/funeral-and-eid.json';
import newMuslim from '../../content/guide-steps/new-muslim.json';
import prayer from '../../content/guide-steps/prayer.json';
import purification from '../../content/guide-steps/purification.json';
import umrah from '../../content/guide-steps/umrah.json';
import guides from '../../content/guides.json';
import { getTopic } from '../bundled-library';
import { getSchoolSource } from '../position';
import { getSupplication, localizeSupplication } from '../supplications/bundled-supplications';
import {
  guideSchema,
  guideStepSchema,
  type Guide,
  type GuideStep,
  type StepUsage,
} from './guide-schema';
import type { LocalizedStep, StepPosition, StepRecitation } from './localized-guide';

// For the tools. The app reads the localized data from assets.

export const GUIDES = z.array(guideSchema).parse(guides);

export const GUIDE_STEPS = z
  .array(guideStepSchema)
  .parse([funeralAndEid, newMuslim, prayer, purification, umrah].flat());

function listOwnPositions(step: GuideStep, school: School, language: Language): StepPosition[] {
  const position = step.positions?.[school];
  if (!position) return [];
  const source = getSchoolSource({ ...position, text: position.text.en });
  return [{ school, text: position.text[language], language, source }];
}

function getTopicPosition(topicId: string, school: School, language: Language): StepPosition {
  const topic = getTopic(topicId, language);
  if (!topic?.positions || !topic.text.positions) {
    throw new RangeError(`topicId ${topicId} must name a topic with positions`);
  }
  return {
    school,
    text: topic.text.positions[school],
    language: topic.language,
    source: getSchoolSource(topic.positions[school]),
  };
}

function listRecitations(step: GuideStep, usage: StepUsage, language: Language): StepRecitation[] {
  const recitations: GuideStep['recitations'] = usage.surahId
    ? [...step.recitations, { supplicationId: usage.surahId, count: 1 }]
    : step.recitations;
  return recitations
    .map(({ supplicationId, count, schools = SCHOOLS, variant }) => ({
      supplication: localizeSupplication(getSupplication(supplicationId), language),
      count,
      schools: (usage.schools ?? SCHOOLS).filter((school) => schools.includes(school)),
      variant: variant && {
        school: variant.school,
        supplication: localizeSupplication(getSupplication(variant.supplicationId), language),
      },
    }))
    .filter(({ schools }) => schools.length > 0);
}

function localizeStep(usage: StepUsage, language: Language): Omit<LocalizedStep, 'guideIndex'> {
  const step = GUIDE_STEPS.find(({ id }) => id === usage.stepId);
  if (!step) throw new RangeError(`stepId ${usage.stepId} does not exist`);
  const schools = usage.schools ?? SCHOOLS;
  const illustrations = { ...step.illustrations, ...usage.illustrations };
  return {
    id: step.id,
    title: step.title[language],
    text: step.text[language],
    schools,
    illustrations: mapSchools((school) => illustrations[school] ?? illustrations.default),
    refs: step.refs,
    recitations: listRecitations(step, usage, language),
    positions: schools.flatMap((school) => [
      ...listOwnPositions(step, school, language),
      ...step.topicIds.map((topicId) => getTopicPosition(topicId, school, language)),
    ]),
    link: usage.link ?? step.link,
  };
}

/** The steps of all four schools, in order. */
export function localizeGuideSteps(guide: Guide, language: Language): LocalizedStep[] {
  return guide.sections
    .flatMap(({ rakahNumber, steps }) =>
      steps.map((usage) => ({ ...localizeStep(usage, language), rakahNumber })),
    )
    .map((step, guideIndex) => ({ ...step, guideIndex }));
}
