import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice } from '../../../services/requests';
import { Notice } from '../../../ui';
import { PhotoPreview } from '../history';
import type { QuoteCheckControls } from './use-quote-check';

export function PhotoOutcome({
  request: { state, retry },
}: {
  request: QuoteCheckControls['photoRequest'];
}): ReactNode {
  const { t } = useTranslation('scan/quote-check');
  if (state.status === 'error') {
    return <RequestErrorNotice code={state.code} retryTime={state.retryTime} onRetry={retry} />;
  }
  if (state.status !== 'success') return null;

  switch (state.output.status) {
    case 'refused':
      return <Notice message={state.output.text || t('photo.illegible')} />;
    case 'no_legible_text':
      return <Notice tone="warning" icon={ScanText} message={t('photo.illegible')} />;
    case 'read':
      return (
        <>
          <Notice icon={ScanText} message={t('photo.review')} />
          <PhotoPreview photo={state.input} />
        </>
      );
  }
}
