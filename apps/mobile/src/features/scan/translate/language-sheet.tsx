import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorLine } from '../../../services/requests';
import { Button, Notice, Sheet } from '../../../ui';
import { LanguageChips } from './language-chips';
import { useTranslationRequest } from './use-photo-translation';
import type { TranslatedPhoto } from './use-save-translation';

interface LanguageSheetProps {
  result: TranslatedPhoto;
  onTranslated: (result: TranslatedPhoto) => void;
  onClose: () => void;
}

/** Translates the photo again. Closing the sheet aborts that, and `result` stays on the screen. */
export function LanguageSheet({ result, onTranslated, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation('scan/translate');
  const [language, setLanguage] = useState(result.language);
  const { state, start } = useTranslationRequest(onTranslated);
  return (
    <Sheet title={t('language.heading')} onClose={onClose}>
      <LanguageChips selectedLanguage={language} onSelect={setLanguage} />
      {state.status === 'error' && (
        <RequestErrorLine code={state.code} retryTime={state.retryTime} />
      )}
      {state.status === 'success' && state.output.status === 'refused' && (
        <Notice message={state.output.text || t('retake.refused')} />
      )}
      {state.status === 'success' && state.output.status === 'no_legible_text' && (
        <Notice tone="warning" message={t('retake.title')} />
      )}
      <Button
        label={t('language.submit')}
        isDisabled={language === result.language}
        isLoading={state.status === 'pending'}
        onPress={() => start({ photo: result.photo, language })}
      />
    </Sheet>
  );
}
