import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { Card, Column, Text } from '../../../ui';
import { EnglishNotice, TopicBookmarkButton } from '../topics';
import { AnswerActions } from './answer-actions';
import { AnswerView } from './answer/answer-view';
import type { Message } from './collections';
import { ShareAnswerButton } from './share-answer-button';

export function AssistantMessage({ message }: { message: Message }): ReactNode {
  const language = useLanguage();
  const { text, sections } = message;
  const libraryTopic = sections?.isFromLibrary ? sections.topics?.[0] : undefined;
  return (
    <Column gap="sm">
      {sections && <EnglishNotice answer={sections} />}
      {sections ? (
        <AnswerView answer={sections} />
      ) : (
        <Card>
          <Text selectable language={detectScriptLanguage(text, language)}>
            {text}
          </Text>
        </Card>
      )}
      <AnswerActions message={message}>
        {libraryTopic && <TopicBookmarkButton topicId={libraryTopic.id} />}
        {sections && <ShareAnswerButton answer={sections} />}
      </AnswerActions>
    </Column>
  );
}
