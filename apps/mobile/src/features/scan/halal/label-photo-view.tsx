import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice } from '../../../services/requests';
import { Button, Card, Column, LoadingState, Notice, Section } from '../../../ui';
import { PhotoPicker, PhotoPreview } from '../history';
import { LabelText } from './label-text';
import type { LabelPhotoOutcome, LabelPhotoRequest } from './use-label-photo';

interface LabelPhotoViewProps {
  request: LabelPhotoRequest;
  /** Shown until there is a photo. */
  introduction: ReactNode;
  /** Other ways to get a verdict. They are hidden while a photo is being read. */
  children?: ReactNode;
}

export function LabelPhotoView({
  request,
  introduction,
  children,
}: LabelPhotoViewProps): ReactNode {
  const { t } = useTranslation(['scan/halal', 'common']);
  const { state } = request;

  if (state.status === 'pending') {
    return (
      <>
        <PhotoPreview photo={state.input} />
        <LoadingState message={t('photo.reading')} />
        <Button variant="plain" label={t('common:cancel')} onPress={request.reset} />
      </>
    );
  }
  const isSaved = state.status === 'success' && state.output.status === 'saved';
  return (
    <>
      <Column gap="lg" style={{ flexGrow: 1 }}>
        {state.status === 'idle' || isSaved ? introduction : <PhotoPreview photo={state.input} />}
        {state.status === 'error' && (
          <RequestErrorNotice
            code={state.code}
            retryTime={state.retryTime}
            onRetry={request.retry}
          />
        )}
        {state.status === 'success' && <OutcomeNotice outcome={state.output} />}
      </Column>
      <Column gap="sm">
        <PhotoPicker onPhotoSelected={request.start} />
        {children}
      </Column>
    </>
  );
}

function OutcomeNotice({ outcome }: { outcome: LabelPhotoOutcome }): ReactNode {
  const { t } = useTranslation('scan/halal');
  if (outcome.status === 'saved') return null;
  if (outcome.status === 'refused') return <Notice message={outcome.text || t('photo.refused')} />;
  return (
    <>
      <Notice
        tone="warning"
        icon={ScanText}
        title={t('photo.retakeTitle')}
        message={t('photo.retakeMessage')}
      />
      {outcome.transcription !== '' && (
        <Section title={t('text.titles.photo')}>
          <Card>
            <LabelText text={outcome.transcription} />
          </Card>
        </Section>
      )}
    </>
  );
}
