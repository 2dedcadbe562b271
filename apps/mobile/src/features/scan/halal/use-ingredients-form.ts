import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureToast } from '../../../ui';
import type { HalalResult } from './halal-result';

const MAX_TEXT_LENGTH = 6000;

interface IngredientsFormOptions {
  initialText?: string;
  createResult: (text: string) => HalalResult | undefined;
  saveResult: (result: HalalResult) => Promise<void>;
}

export interface IngredientsForm {
  text: string;
  errorMessage: string | undefined;
  isSaving: boolean;
  hasUnsavedText: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
}

export function useIngredientsForm({
  initialText = '',
  createResult,
  saveResult,
}: IngredientsFormOptions): IngredientsForm {
  const { t } = useTranslation('scan/halal');
  const showFailure = useFailureToast();
  const [text, setText] = useState(initialText);
  const [savedText, setSavedText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function submitText(): void {
    if (text.length > MAX_TEXT_LENGTH) {
      setErrorMessage(t('form.tooLong', { limit: MAX_TEXT_LENGTH, length: text.length }));
      return;
    }
    const result = createResult(text.trim());
    if (!result) {
      setErrorMessage(t(text.trim() === '' ? 'form.empty' : 'form.incomplete'));
      return;
    }
    setIsSaving(true);
    void saveResult(result)
      .then(() => setSavedText(text), showFailure)
      .finally(() => setIsSaving(false));
  }

  const hasUnsavedText = !isSaving && text.trim() !== '' && text !== savedText;
  return { text, errorMessage, isSaving, hasUnsavedText, changeText, submitText };
}
