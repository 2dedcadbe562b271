import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorLine } from '../../../services/requests';
import { Button, Column, LoadingState, Screen, Section, Text, TextField } from '../../../ui';
import { PhotoPicker, PhotoPreview } from '../history';
import { PhotoOutcome } from './photo-outcome';
import type { QuoteCheckControls } from './use-quote-check';

export function FormStep({
  text,
  errorMessage,
  changeText,
  submitText,
  checkRequest: { state: checkState },
  photoRequest,
}: QuoteCheckControls): ReactNode {
  const { t } = useTranslation(['scan/quote-check', 'common']);
  const isChecking = checkState.status === 'pending';

  if (photoRequest.state.status === 'pending') {
    return (
      <Screen title={t('title')}>
        <PhotoPreview photo={photoRequest.state.input} />
        <LoadingState message={t('photo.reading')} />
        <Button variant="plain" label={t('common:cancel')} onPress={photoRequest.reset} />
      </Screen>
    );
  }

  const footer = (
    <>
      {checkState.status === 'error' && (
        <RequestErrorLine code={checkState.code} retryTime={checkState.retryTime} />
      )}
      <Button
        icon={Search}
        label={checkState.status === 'error' ? t('common:retry') : t('form.submit')}
        isLoading={isChecking}
        onPress={submitText}
      />
    </>
  );
  return (
    <Screen title={t('title')} layout="form" footer={text !== '' && footer}>
      <Column gap="sm">
        <TextField
          multiline
          label={t('form.label')}
          placeholder={t('form.placeholder')}
          value={text}
          errorMessage={errorMessage}
          readOnly={isChecking}
          autoCorrect={false}
          onChangeText={changeText}
          style={{ minHeight: 160, maxHeight: 260 }}
        />
        <Text variant="caption" color="textMuted">
          {t('form.hint')}
        </Text>
      </Column>
      <PhotoOutcome request={photoRequest} />
      {text === '' && (
        <Section title={t('photo.heading')}>
          <PhotoPicker onPhotoSelected={photoRequest.start} />
        </Section>
      )}
    </Screen>
  );
}
