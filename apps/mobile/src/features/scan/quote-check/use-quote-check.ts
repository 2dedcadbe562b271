import { MAX_QUOTE_LENGTH, type QuoteCheck } from '@companion/contracts/quote-check';
import type { Translation } from '@companion/contracts/vision';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { useDependencies } from '../../../ports/dependencies';
import type { Photo } from '../../../ports/photos';
import type { VisionOutcome } from '../../../ports/vision-service';
import { useAiRequest, useRequest, type Request } from '../../../services/requests';

export interface QuoteCheckControls {
  text: string;
  errorMessage: string | undefined;
  changeText: (text: string) => void;
  submitText: () => void;
  clearQuote: () => void;
  checkRequest: Request<string, QuoteCheck>;
  /** Fills the field, so that the user can correct a misreading before the check. */
  photoRequest: Request<Photo, VisionOutcome<Translation>>;
}

export function useQuoteCheck(initialText: string): QuoteCheckControls {
  const { t } = useTranslation('scan/quote-check');
  const { aiService } = useDependencies();
  const language = useLanguage();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  // No model reads the text, so this request needs no consent.
  const checkRequest = useRequest((quotedText: string, signal) =>
    aiService.checkQuote({ text: quotedText, language }, signal),
  );
  const photoRequest = useAiRequest(async (photo: Photo, signal) => {
    const outcome = await aiService.vision.translateText({ photo, language, signal });
    if (outcome.status === 'read' && !signal.aborted) {
      changeText(outcome.result.segments.map(({ sourceText }) => sourceText).join('\n'));
    }
    return outcome;
  });

  function submitText(): void {
    const { length } = text.trim();
    if (length === 0) {
      setErrorMessage(t('form.empty'));
    } else if (length > MAX_QUOTE_LENGTH) {
      setErrorMessage(t('form.tooLong', { limit: MAX_QUOTE_LENGTH, length }));
    } else {
      checkRequest.start(text.trim());
    }
  }

  function clearQuote(): void {
    checkRequest.reset();
    photoRequest.reset();
    changeText('');
  }

  return { text, errorMessage, changeText, submitText, clearQuote, checkRequest, photoRequest };
}
