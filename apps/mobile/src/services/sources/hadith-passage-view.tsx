import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../ui';
import { getPreviewText, type HadithPassage } from './hadith-passages';

const PREVIEW_LINE_COUNT = 5;
const ARABIC_SCALE = 0.92;

interface HadithPassageViewProps {
  passage: HadithPassage;
  isPreview: boolean;
}

export function HadithPassageView({ passage, isPreview }: HadithPassageViewProps): ReactNode {
  const { t } = useTranslation('sources');
  const { text, language, label, credit } = passage;
  return (
    <Column gap="xs">
      {label && (
        <Text variant="micro" color="textMuted">
          {t(`passageLabels.${label}`)}
        </Text>
      )}
      <Text
        language={language}
        scale={language === 'ar' ? ARABIC_SCALE : undefined}
        numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
      >
        {isPreview ? getPreviewText(passage) : text}
      </Text>
      {credit !== undefined && (
        <Text variant="micro" weight="regular" color="textMuted">
          {t('sourceCredit', { sources: credit })}
        </Text>
      )}
    </Column>
  );
}
