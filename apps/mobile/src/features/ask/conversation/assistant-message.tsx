import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { detectScriptLanguage } from '../../../i18n/languages';
import { ReportButton } from '../../../services/requests';
import { Card, Column, IconButton, Row, Text, useCopyText } from '../../../ui';
import { AnswerView } from './answer/answer-view';
import { listSourceRefs } from './answer/list-source-refs';
import { useAnswerFormatter } from './answer/use-answer-formatter';
import type { Message } from './collections';

export function AssistantMessage({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const copyText = useCopyText();
  const formatAnswer = useAnswerFormatter();
  const { text, sections, viaVoice } = message;
  return (
    <Column gap="xs">
      {sections ? (
        <AnswerView answer={sections} />
      ) : (
        <Card>
          <Text selectable language={detectScriptLanguage(text, language)}>
            {text}
          </Text>
        </Card>
      )}
      <Row gap="none">
        <IconButton
          icon={Copy}
          label={t('copy')}
          onPress={() => copyText(sections ? formatAnswer(sections) : text)}
        />
        <ReportButton
          feature={viaVoice ? 'call' : 'chat'}
          sourceRefs={sections && listSourceRefs(sections)}
        />
      </Row>
    </Column>
  );
}
