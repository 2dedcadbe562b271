import type { Language } from '@companion/contracts/language';
import type { TranslatedSegment } from '@companion/contracts/vision';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HadithEvidenceCard } from '../../../services/sources';
import { Badge, Card, Column, Divider, Row, Text } from '../../../ui';
import { SourceText } from '../history';
import { VerseCard } from './verse-card';

interface SegmentCardProps {
  segment: TranslatedSegment;
  language: Language;
}

export function SegmentCard({ segment, language }: SegmentCardProps): ReactNode {
  const { t } = useTranslation('scan/translate');
  if (segment.kind === 'quran') return <VerseCard segment={segment} />;
  // The server copies a line of digits instead of translating it.
  if (/^\P{L}+$/u.test(segment.machineTranslation)) {
    return (
      <Card>
        <SourceText text={segment.machineTranslation} />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <Card>
        <SourceText text={segment.sourceText} />
        <Divider />
        <Text language={language} selectable>
          {segment.machineTranslation}
        </Text>
        <Row>
          <Badge icon={Sparkles} label={t('segment.machineTranslation')} />
        </Row>
      </Card>
      {segment.kind === 'hadith' && (
        <>
          <Text variant="caption" color="textMuted">
            {t('segment.hadithFound')}
          </Text>
          <HadithEvidenceCard evidence={segment.evidence} />
        </>
      )}
    </Column>
  );
}
