import { detectSelfHarm } from '@companion/moderation/self-harm';
import { useLanguage } from '../../../i18n/language-context';
import type { ChatReply } from '../../../ports/chat-service';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import { readSubjectMatcher } from './feature-cards/subject-matcher';
import { findLibraryAnswer } from '../topics';
import { useAnswerRequests, type TaskOptions } from './answer-requests';
import type { Message } from './collections';
import { mapFromStoredMessage } from './conversation-repository';
import { findFeatureCard } from './feature-cards/find-feature-card';
import { listQuestionTexts, repeatsLibraryQuestion } from './turns';
import { useCompanion } from './use-companion';
import { useConversationRepository } from './use-conversations';

interface QuestionActions {
  /** Resolves once the question is stored. Its answer follows. */
  sendQuestion: (conversationId: string, text: string, photo?: Photo) => Promise<void>;
  /** Answers a stored question, even one that has a feature card, without duplicating it. */
  requestAnswer: (conversationId: string, questionId: string) => void;
}

interface ReplyOptions extends TaskOptions {
  /** True when a feature card or the support card may stand as the whole answer. */
  acceptsCard: boolean;
}

export function useQuestionActions(): QuestionActions {
  const { bundledContent } = useDependencies();
  const { startRequest } = useAnswerRequests();
  const repository = useConversationRepository();
  const askCompanion = useCompanion();
  const language = useLanguage();

  /** Tries the library, a feature card, then the companion. A card is not a stored reply. */
  async function findReply(
    question: Message,
    earlierMessages: Message[],
    { acceptsCard, ...options }: ReplyOptions,
  ): Promise<ChatReply | undefined> {
    if (repeatsLibraryQuestion(question, earlierMessages)) {
      return askCompanion(
        { question, earlierMessages: earlierMessages.slice(0, -2), skipTopicAnswer: true },
        options,
      );
    }

    const matchSubject = await readSubjectMatcher(bundledContent, language);
    const cardRole = findFeatureCard(question, matchSubject)?.role;
    const skipTopicAnswer = cardRole === 'answer';
    if (!skipTopicAnswer) {
      const answer = await findLibraryAnswer(bundledContent, {
        question: question.text,
        language,
        previousQuestions: listQuestionTexts(earlierMessages),
        hasPhoto: question.photo !== undefined,
      });
      if (answer) return { kind: 'answer', answer };
    }
    if (acceptsCard && (cardRole === 'answer' || cardRole === 'fallback')) return undefined;
    // The consent sheet would cover the support card, so it waits until the user asks for an answer.
    const canPromptForConsent = !(acceptsCard && detectSelfHarm(question.text));
    return askCompanion(
      { question, earlierMessages, skipTopicAnswer, canPromptForConsent },
      options,
    );
  }

  function answerQuestion(conversationId: string, questionId: string, acceptsCard: boolean): void {
    startRequest(conversationId, questionId, async (options) => {
      const documents = await repository.queryMessages(conversationId).exec();
      const messages = documents.map(mapFromStoredMessage);
      const questionIndex = messages.findIndex(({ id }) => id === questionId);
      const question = messages[questionIndex];
      if (!question) return;

      const earlierMessages = messages.slice(0, questionIndex);
      const reply = await findReply(question, earlierMessages, { ...options, acceptsCard });
      if (!reply || options.signal.aborted) return;
      await repository.addReply(
        question,
        reply.kind === 'answer'
          ? { text: reply.answer.summary, sections: reply.answer }
          : { text: reply.text, needsSupport: reply.needsSupport },
      );
    });
  }

  return {
    async sendQuestion(conversationId, text, photo) {
      const questionId = await repository.addMessage({ conversationId, role: 'user', text, photo });
      answerQuestion(conversationId, questionId, true);
    },
    requestAnswer: (conversationId, questionId) =>
      answerQuestion(conversationId, questionId, false),
  };
}
