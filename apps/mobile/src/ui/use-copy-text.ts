import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/dependencies';
import { useFailureToast, useToast } from './toast';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const showFailure = useFailureToast();
  return (text) => {
    clipboard.copyText(text).then(() => showToast(t('copied')), showFailure);
  };
}
