import type { Answer } from '@companion/contracts/chat';
import type { Language } from '@companion/contracts/language';
import { getHadithSummaryEvidence } from '@companion/scripture/hadith-summaries';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import type { ChatService } from '../../src/ports/chat-service';
import { beginFakeRequest, FAKE_REFUSAL_TEXT, type SimulatedDevice } from '../simulated-device';

export function createFakeAnswer(language: Language): Answer {
  const hadith = getHadithSummaryEvidence('muslim:376c');
  return {
    language,
    summary: 'No server is connected, so this is a fixed sample answer.',
    quran: [getQuranEvidence('quran:5:6', language)],
    hadith: hadith ? [hadith] : [],
    schools: {
      hanafi: 'Sample Hanafi position.',
      maliki: 'Sample Maliki position.',
      shafii: 'Sample Shafi’i position.',
      hanbali: 'Sample Hanbali position.',
    },
    schoolSources: { hanafi: null, maliki: null, shafii: null, hanbali: null },
    topicTitle: null,
    isOutsideFiqh: false,
    needsReferral: false,
  };
}

export function createFakeChatService(device: SimulatedDevice): ChatService {
  return {
    async chat({ language }, { onSources, onSummaryDelta }) {
      if (beginFakeRequest(device).isRefused) return { kind: 'refusal', text: FAKE_REFUSAL_TEXT };
      const answer = createFakeAnswer(language);
      onSources(answer);
      onSummaryDelta(answer.summary);
      return { kind: 'answer', answer };
    },
  };
}
