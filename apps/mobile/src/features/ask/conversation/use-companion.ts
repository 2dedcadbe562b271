import { buildHistory } from '@companion/contracts/chat-history';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { ApiError } from '../../../ports/api-error';
import type { ChatReply } from '../../../ports/chat-service';
import { useDependencies } from '../../../ports/dependencies';
import { useEnsureConsent } from '../../../services/consent';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import type { PartialAnswer, TaskOptions } from './answer-requests';
import type { Message } from './collections';
import { joinPhotoDescriptions, listPhotoMessages } from './photo-context';
import { useConversationRepository } from './use-conversations';

/** Stored as the photo's description, so that no follow-up is answered from another photo. */
const UNREADABLE_PHOTO_DESCRIPTION = 'This photo could not be read.';

interface CompanionQuestion {
  question: Message;
  earlierMessages: Message[];
  skipTopicAnswer: boolean;
  canPromptForConsent?: boolean;
}

type AskCompanion = (question: CompanionQuestion, options: TaskOptions) => Promise<ChatReply>;

interface PhotoReading {
  description: string;
  /** Why the photo was not read. */
  refusalText?: string;
}

/** Returns a function that obtains consent, has the photos read and asks the server. */
export function useCompanion(): AskCompanion {
  const { t } = useTranslation('ask/conversation');
  const { aiService, connectivity, fileStore } = useDependencies();
  const repository = useConversationRepository();
  const ensureConsent = useEnsureConsent();
  const language = useLanguage();
  const school = useSettingValue(schoolSetting);

  /** An earlier photo has no description yet when its own question failed or was stopped. */
  async function readPhoto(message: Message, signal: AbortSignal): Promise<PhotoReading> {
    if (message.photoContext !== undefined || !message.photo) {
      return { description: message.photoContext ?? '' };
    }
    const { path, width, height } = message.photo;
    const photo = { base64: await fileStore.readBase64(path), width, height };
    const outcome = await aiService.vision.describePhoto({ photo, language, signal });
    const description =
      outcome.status === 'read' ? outcome.result.photoContext : UNREADABLE_PHOTO_DESCRIPTION;
    await repository.savePhotoContext(message.id, description);
    if (outcome.status === 'read') return { description };
    return {
      description,
      refusalText: outcome.status === 'refused' ? outcome.text : t('photo.unreadable'),
    };
  }

  return async (
    { question, earlierMessages, skipTopicAnswer, canPromptForConsent },
    { signal, onProgress },
  ) => {
    if (!(await connectivity.isOnline())) throw new ApiError('offline');
    await ensureConsent(signal, { canPrompt: canPromptForConsent });

    const descriptions: string[] = [];
    for (const message of listPhotoMessages([...earlierMessages, question])) {
      const { description, refusalText } = await readPhoto(message, signal);
      if (message === question && refusalText) return { kind: 'refusal', text: refusalText };
      descriptions.push(description);
    }

    let partialAnswer: PartialAnswer = { summary: '' };
    function updateProgress(changes: Partial<PartialAnswer>): void {
      partialAnswer = { ...partialAnswer, ...changes };
      onProgress(partialAnswer);
    }

    return aiService.chat(
      {
        question: question.text,
        history: buildHistory(earlierMessages),
        language,
        school,
        photoContext: joinPhotoDescriptions(descriptions),
        skipTopicAnswer,
      },
      {
        signal,
        onSources: (sources) => updateProgress({ sources }),
        onSummaryDelta: (text) => updateProgress({ summary: partialAnswer.summary + text }),
      },
    );
  };
}
