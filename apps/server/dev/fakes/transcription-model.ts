import type { Language } from '@companion/contracts/language';
import type { TranscriptionModel } from '../../src/models/transcription-model';

const SAMPLE_QUESTIONS: Record<Language, string> = {
  en: 'Is wudu broken by sleeping?',
  ur: 'کیا سونے سے وضو ٹوٹ جاتا ہے؟',
  bn: 'ঘুমালে কি অজু ভেঙে যায়?',
  ms: 'Adakah tidur membatalkan wuduk?',
  so: 'Hurdadu ma jebisaa weysada?',
  fr: 'Le sommeil annule-t-il les ablutions ?',
};

/** Transcribes every utterance as the same question. */
export function createFakeTranscriptionModel(): TranscriptionModel {
  return { transcribeSpeech: ({ language }) => Promise.resolve(SAMPLE_QUESTIONS[language]) };
}
