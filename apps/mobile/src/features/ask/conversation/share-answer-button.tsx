import type { Answer } from '@companion/contracts/chat';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { IconButton, useFailureToast } from '../../../ui';
import { useAnswerFormatter } from './answer/use-answer-formatter';

/** Shares the answer with its citations and its caveat. */
export function ShareAnswerButton({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const formatAnswer = useAnswerFormatter();
  const showFailure = useFailureToast();
  return (
    <IconButton
      icon={Share2}
      label={t('share')}
      onPress={() => void sharing.shareText(formatAnswer(answer)).catch(showFailure)}
    />
  );
}
