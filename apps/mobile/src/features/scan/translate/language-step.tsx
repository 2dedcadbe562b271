import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../../ports/photos';
import { RequestErrorNotice } from '../../../services/requests';
import { Button, Column, LoadingState, Screen, Section } from '../../../ui';
import { PhotoPreview } from '../history';
import { LanguageChips } from './language-chips';
import type { PhotoTranslation } from './use-photo-translation';

export function LanguageStep({
  photo,
  replacePhoto,
  language,
  selectLanguage,
  request,
}: PhotoTranslation & { photo: Photo }): ReactNode {
  const { t } = useTranslation(['scan/translate', 'common']);
  const { state } = request;
  const startTranslation = (): void => request.start({ photo, language });

  if (state.status === 'pending') {
    // Cancel is not in the footer, where the second tap of a double tap would land on it.
    return (
      <Screen title={t('title')}>
        <Column gap="none">
          <LoadingState message={t('language.pending')} />
          <Button variant="secondary" label={t('common:cancel')} onPress={request.reset} />
        </Column>
        <PhotoPreview photo={photo} />
      </Screen>
    );
  }

  const footer =
    state.status === 'error' ? (
      <RequestErrorNotice
        code={state.code}
        retryTime={state.retryTime}
        onRetry={startTranslation}
      />
    ) : (
      <Button icon={Languages} label={t('language.submit')} onPress={startTranslation} />
    );
  return (
    <Screen title={t('title')} footer={footer}>
      <PhotoPreview photo={photo} />
      <Button
        variant="plain"
        icon={RefreshCw}
        label={t('language.changePhoto')}
        onPress={() => replacePhoto(undefined)}
      />
      <Section title={t('language.heading')}>
        <LanguageChips selectedLanguage={language} onSelect={selectLanguage} />
      </Section>
    </Screen>
  );
}
