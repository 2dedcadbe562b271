import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '../../../services/requests';
import { IconButton, Row, useCopyText } from '../../../ui';
import { listSourceRefs } from './answer/list-source-refs';
import { useAnswerFormatter } from './answer/use-answer-formatter';
import type { Message } from './collections';

interface AnswerActionsProps {
  message: Pick<Message, 'text' | 'sections' | 'viaVoice'>;
  /** Further buttons, drawn first. */
  children?: ReactNode;
}

export function AnswerActions({ message, children }: AnswerActionsProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const formatAnswer = useAnswerFormatter();
  const { text, sections, viaVoice } = message;
  return (
    <Row gap="none">
      {children}
      <IconButton
        icon={Copy}
        label={t('copy')}
        onPress={() => copyText(sections ? formatAnswer(sections) : text)}
      />
      <ReportButton
        feature={viaVoice ? 'call' : 'chat'}
        sourceRefs={sections && listSourceRefs(sections)}
        topics={sections?.topics}
      />
    </Row>
  );
}
