import type { Sources } from '@companion/contracts/chat';
import { buildHistory } from '@companion/contracts/chat-history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import type { ChatReply } from '../../../ports/chat-service';
import { useDependencies } from '../../../ports/dependencies';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { useAiRequest, type Request } from '../../../services/requests';
import type { Message } from './collections';
import { useConversationRepository } from './use-conversations';

/** What has streamed in so far. It is never stored. */
interface PartialAnswer {
  sources?: Sources;
  summary: string;
}

export interface AnswerRequest extends Request<void, void> {
  partialAnswer: PartialAnswer;
}

/** Answers the conversation's last stored question, so a retry cannot duplicate it. */
export function useAnswerRequest(conversationId: string): AnswerRequest {
  const { t } = useTranslation('ask/conversation');
  const { aiService, fileStore } = useDependencies();
  const repository = useConversationRepository();
  const language = useLanguage();
  const school = useSettingValue(schoolSetting);
  const [partialAnswer, setPartialAnswer] = useState<PartialAnswer>({ summary: '' });

  async function requestReply(
    question: Message,
    earlierMessages: Message[],
    signal: AbortSignal,
  ): Promise<ChatReply> {
    let photoContext = [...earlierMessages, question]
      .flatMap((message) => message.photoContext ?? [])
      .at(-1);

    if (question.photo && question.photoContext === undefined) {
      const { path, width, height } = question.photo;
      const photo = { base64: await fileStore.readBase64(path), width, height };
      const outcome = await aiService.vision.describePhoto({ photo, language, signal });
      if (outcome.status === 'refused') return { kind: 'refusal', text: outcome.text };
      if (outcome.status === 'no_legible_text')
        return { kind: 'refusal', text: t('photo.unreadable') };
      photoContext = outcome.result.photoContext;
      await repository.savePhotoContext(question.id, photoContext);
    }

    return aiService.chat(
      {
        question: question.text,
        history: buildHistory(earlierMessages),
        language,
        school,
        photoContext,
      },
      {
        signal,
        onSources: (sources) => setPartialAnswer((current) => ({ ...current, sources })),
        onSummaryDelta: (text) =>
          setPartialAnswer((current) => ({ ...current, summary: current.summary + text })),
      },
    );
  }

  const request = useAiRequest<void, void>(async (_input, signal) => {
    const messages = await repository.queryMessages(conversationId).exec();
    const question = messages.at(-1);
    if (question?.role !== 'user') return;

    try {
      const reply = await requestReply(question, messages.slice(0, -1), signal);
      if (signal.aborted) return;
      const content =
        reply.kind === 'answer'
          ? { text: reply.answer.summary, sections: reply.answer }
          : { text: reply.text };
      await repository.addMessage({ conversationId, role: 'assistant', ...content });
    } finally {
      setPartialAnswer({ summary: '' });
    }
  });

  return { ...request, partialAnswer };
}
