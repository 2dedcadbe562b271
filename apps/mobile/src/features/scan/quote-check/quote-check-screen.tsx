import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../ui';
import { FormStep } from './form-step';
import { ResultStep } from './result-step';
import { useQuoteCheck } from './use-quote-check';

/** `?text=` only fills the field: opening a link must not send anything. */
export function QuoteCheckScreen(): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  const initialText = String(useLocalSearchParams<{ text?: string }>().text ?? '');
  const controls = useQuoteCheck(initialText);
  const { text, checkRequest, clearQuote } = controls;

  if (checkRequest.state.status === 'success') {
    return (
      <ResultStep
        message={checkRequest.state.input}
        results={checkRequest.state.output.results}
        onEdit={checkRequest.reset}
        onCheckAnother={clearQuote}
      />
    );
  }
  return (
    <>
      <FormStep {...controls} />
      <DiscardGuard
        hasDraft={text.trim() !== '' && text !== initialText}
        texts={t('discard', { returnObjects: true })}
      />
    </>
  );
}
