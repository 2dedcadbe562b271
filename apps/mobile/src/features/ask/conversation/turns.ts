import type { Message } from './collections';

/** A question with the messages that answer it. */
export interface Turn {
  id: string;
  /** Undefined when the conversation opens with the companion's message. */
  question?: Message;
  replies: Message[];
  /** Oldest first. */
  previousQuestions: string[];
}

export function listQuestionTexts(messages: Message[]): string[] {
  return messages.filter(({ role }) => role === 'user').map(({ text }) => text);
}

export function groupIntoTurns(messages: Message[]): Turn[] {
  const turns: Turn[] = [];
  messages.forEach((message, index) => {
    const isQuestion = message.role === 'user';
    if (isQuestion || index === 0) {
      turns.push({
        id: message.id,
        question: isQuestion ? message : undefined,
        replies: [],
        previousQuestions: listQuestionTexts(messages.slice(0, index)),
      });
    }
    if (!isQuestion) turns.at(-1)?.replies.push(message);
  });
  return turns;
}

/** A question that is sent again straight after its library answer is meant for the companion. */
export function repeatsLibraryQuestion(question: Message, earlierMessages: Message[]): boolean {
  return (
    earlierMessages.at(-1)?.sections?.isFromLibrary === true &&
    earlierMessages.at(-2)?.text === question.text
  );
}
