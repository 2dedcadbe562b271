import { LANGUAGES } from '@companion/contracts/language';
import { GUIDE_STEPS } from '@companion/knowledge-base/guides/bundled-guides';
import {
  localizeOccasions,
  localizeSupplication,
  SUPPLICATIONS,
} from '@companion/knowledge-base/supplications/bundled-supplications';
import { listEntries } from '@companion/knowledge-base/supplications/localized-supplication';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyRefs } from '../verify-refs';
import { isCountStated, listUnmatchedPassages } from '../verify-supplication';

export const verifyContent: ContentCheck = (context) => {
  const pagesByManual = readManualPages(context.corpusDirectory);
  const entries = listEntries(localizeOccasions('en'));

  const textFailures = SUPPLICATIONS.flatMap((supplication) => [
    ...listUnmatchedPassages(supplication, context.hadithByRef, pagesByManual).map(
      (passage) => `${supplication.id}: its source does not contain "${passage}"`,
    ),
    ...LANGUAGES.filter(
      (language) => localizeSupplication(supplication, language).translation === '',
    ).map((language) => `${supplication.id}: has no translation in ${language}`),
  ]);
  const listedIds = [
    ...entries.map(({ supplication }) => supplication.id),
    ...GUIDE_STEPS.flatMap(({ recitations }) =>
      recitations.map(({ variant }) => variant?.supplicationId),
    ),
  ];
  const unlistedFailures = SUPPLICATIONS.filter(({ id }) => !listedIds.includes(id)).map(
    ({ id }) => `${id}: is neither in an occasion nor a guide step's variant`,
  );
  const countFailures = entries
    .filter(({ count, refs }) => !isCountStated(count, refs, context.hadithByRef))
    .map(
      ({ occasion, supplication, count }) =>
        `${occasion.id}, ${supplication.id}: its source does not state the count ${count}`,
    );
  const citingItems = entries.map(({ supplication: { id, ref }, refs }) => ({
    id,
    refs: [...new Set(refs.concat(ref ?? []))],
  }));

  return {
    counts: { supplications: SUPPLICATIONS.length, 'occasion entries': entries.length },
    failures: [
      ...textFailures,
      ...unlistedFailures,
      ...countFailures,
      ...verifyRefs(context, citingItems, { hadithSummary: 'none' }).failures,
    ],
  };
};
