import type { Answer } from '@companion/contracts/chat';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { Notice } from '../../../ui';

/** Labels a library answer that is in English while the app is not. */
export function EnglishNotice({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/topics');
  const language = useLanguage();
  if (!answer.isFromLibrary || answer.language !== 'en' || language === 'en') return null;
  return <Notice icon={Languages} message={t('inEnglish')} />;
}
