import type { TranslatedSegment } from '@companion/contracts/vision';
import { formatVerseRange, parseQuranRef } from '@companion/scripture/source-ref';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuranEvidenceCard } from '../../../services/sources';
import { Badge, Column, Notice, Row, Text } from '../../../ui';
import { SourceText } from '../history';

export function VerseCard({
  segment,
}: {
  segment: Extract<TranslatedSegment, { kind: 'quran' }>;
}): ReactNode {
  const { t } = useTranslation('scan/translate');
  const { evidence, sourceText, isPartial, hasDifferentWording, otherRefs } = segment;
  const otherRanges = otherRefs
    .flatMap((sourceRef) => parseQuranRef(sourceRef) ?? [])
    .map(formatVerseRange);

  return (
    <QuranEvidenceCard evidence={evidence}>
      {isPartial && <Notice message={t('segment.partial')} />}
      {hasDifferentWording && (
        <Notice tone="warning" icon={TriangleAlert} message={t('segment.differentWording')} />
      )}
      {(isPartial || hasDifferentWording) && (
        <Column gap="xs">
          <Text variant="caption" color="textMuted">
            {t('segment.readText')}
          </Text>
          <SourceText text={sourceText} />
        </Column>
      )}
      {otherRanges.length > 0 && (
        <Column gap="xs">
          <Text variant="caption" color="textMuted">
            {t('segment.otherOccurrences')}
          </Text>
          <Row gap="xs" wraps>
            {otherRanges.map((range) => (
              <Badge key={range} label={range} />
            ))}
          </Row>
        </Column>
      )}
    </QuranEvidenceCard>
  );
}
