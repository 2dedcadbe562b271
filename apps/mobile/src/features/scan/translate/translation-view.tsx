import type { Language } from '@companion/contracts/language';
import type { Translation } from '@companion/contracts/vision';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { ReportButton } from '../../../services/requests';
import { Column, IconButton, Row, useCopyText, useFailureToast } from '../../../ui';
import { SegmentCard } from './segment-card';
import { listSourceRefs } from './segments';
import { useTranslationText } from './use-translation-text';

interface TranslationViewProps {
  translation: Translation;
  language: Language;
}

export function TranslationView({ translation, language }: TranslationViewProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const copyText = useCopyText();
  const showFailure = useFailureToast();
  const text = useTranslationText(translation);

  return (
    <Column>
      {translation.segments.map((segment, index) => (
        <SegmentCard key={index} segment={segment} language={language} />
      ))}
      <Row gap="xs">
        <IconButton icon={Copy} label={t('copy')} onPress={() => copyText(text)} />
        <IconButton
          icon={Share}
          label={t('share')}
          onPress={() => void sharing.shareText(text).catch(showFailure)}
        />
        <ReportButton feature="translate" sourceRefs={listSourceRefs(translation)} />
      </Row>
    </Column>
  );
}
