import type { Language } from '@companion/contracts/language';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { z } from 'zod';
import occasions from '../../content/occasions.json';
import afterPrayer from '../../content/supplications/after-prayer.json';
import dailyLife from '../../content/supplications/daily-life.json';
import guidance from '../../content/supplications/guidance.json';
import hardship from '../../content/supplications/hardship.json';
import morningAndEvening from '../../content/supplications/morning-and-evening.json';
import mosque from '../../content/supplications/mosque.json';
import pilgrimage from '../../content/supplications/pilgrimage.json';
import prayer from '../../content/supplications/prayer.json';
import quran from '../../content/supplications/quran.json';
import remembrance from '../../content/supplications/remembrance.json';
import sleep from '../../content/supplications/sleep.json';
import { getManualTitle } from '../manuals';
import type { LocalizedOccasion, LocalizedSupplication } from './localized-supplication';
import { occasionSchema, supplicationSchema, type Supplication } from './supplication-schema';

// For the server and the tools. The app reads the localized data from assets.

export const SUPPLICATIONS = z
  .array(supplicationSchema)
  .parse(
    [
      afterPrayer,
      dailyLife,
      guidance,
      hardship,
      morningAndEvening,
      mosque,
      pilgrimage,
      prayer,
      quran,
      remembrance,
      sleep,
    ].flat(),
  );

export const OCCASIONS = z.array(occasionSchema).parse(occasions);

export function getSupplication(supplicationId: string): Supplication {
  const supplication = SUPPLICATIONS.find(({ id }) => id === supplicationId);
  if (!supplication) throw new RangeError(`supplicationId ${supplicationId} does not exist`);
  return supplication;
}

export function localizeSupplication(
  supplication: Supplication,
  language: Language,
): LocalizedSupplication {
  const { id, title, keywords, transliteration } = supplication;
  const common = { id, title: title[language], keywords: [...keywords, title.en], transliteration };
  switch (supplication.kind) {
    case 'verses': {
      const { ref, arabicText, text, translator } = getQuranEvidence(supplication.ref, language);
      return { ...common, ref, arabicText, translation: text, translator };
    }
    case 'verseExcerpt': {
      const { ref, firstWordIndex, translation } = supplication;
      const words = splitVerseWords(getQuranEvidence(ref, language).arabicText);
      const arabicText = words.slice(firstWordIndex).join(' ');
      return { ...common, ref, arabicText, translation: translation[language] };
    }
    case 'hadith': {
      const { ref, arabicPassages, translation } = supplication;
      const arabicText = arabicPassages.join(' ');
      return { ...common, ref, arabicText, translation: translation[language] };
    }
    case 'manual': {
      const { work, volume, page, endPage } = supplication.citation;
      return {
        ...common,
        citation: { work: getManualTitle(work), volume, page, endPage, basis: 'stated' },
        arabicText: supplication.arabicPassages.join(' '),
        translation: supplication.translation[language],
      };
    }
  }
}

function listEntryRefs(supplication: Supplication, occasionRef?: string): string[] {
  if (supplication.kind === 'manual') return [];
  if (supplication.kind === 'hadith') return [occasionRef ?? supplication.ref];
  return occasionRef ? [supplication.ref, occasionRef] : [supplication.ref];
}

export function localizeOccasions(language: Language): LocalizedOccasion[] {
  return OCCASIONS.map(({ id, title, keywords, items }) => ({
    id,
    title: title[language],
    keywords: [...keywords, title.en],
    entries: items.map(({ supplicationId, count, ref, note }) => {
      const supplication = getSupplication(supplicationId);
      return {
        id: `${id}/${supplicationId}`,
        supplication: localizeSupplication(supplication, language),
        count,
        refs: listEntryRefs(supplication, ref),
        note: note?.[language],
      };
    }),
  }));
}
