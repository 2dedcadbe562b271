import { getSurah, hasBasmalaHeading } from '@companion/scripture/surahs';
import { getVerseId, listVerseIds } from '@companion/scripture/verse-ids';
import type { ReciterId } from '@companion/scripture/word-timings';

const AUDIO_BASE_URL = 'https://cdn.islamic.network/quran/audio/128';

/** The recording of a first verse lacks the basmala, so that of 1:1 precedes it. */
export const BASMALA_VERSE_ID = 1;

/** One surah by one reciter. */
export interface Recording {
  reciterId: ReciterId;
  surahNumber: number;
}

export function getAudioUrl(reciterId: ReciterId, verseId: number): string {
  return `${AUDIO_BASE_URL}/ar.${reciterId}/${verseId}.mp3`;
}

export function getRecordingDirectory({ reciterId, surahNumber }: Recording): string {
  return `recitation/${reciterId}/${surahNumber}`;
}

export function getAudioPath(recording: Recording, verseId: number): string {
  return `${getRecordingDirectory(recording)}/${verseId}.mp3`;
}

/** The files that a surah needs to play offline. */
export function listAudioVerseIds(surahNumber: number): number[] {
  const firstVerseId = getVerseId({ surahNumber, verseNumber: 1 });
  const verseIds = listVerseIds(firstVerseId, firstVerseId + getSurah(surahNumber).verseCount);
  return hasBasmalaHeading(surahNumber) ? [BASMALA_VERSE_ID, ...verseIds] : verseIds;
}
