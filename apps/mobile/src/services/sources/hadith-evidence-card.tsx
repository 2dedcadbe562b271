import type { HadithEvidence } from '@companion/contracts/evidence';
import type { Language } from '@companion/contracts/language';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { detectScriptLanguage } from '../../i18n/languages';
import { Card, Column, Divider, Row, StarBadge, Text } from '../../ui';
import { HadithGrading } from './hadith-grading';
import { PassageText } from './passage-text';
import { useSourceLabel } from './use-source-label';

interface HadithEvidenceCardProps {
  evidence: HadithEvidence;
  textLanguage?: Language;
}

export function HadithEvidenceCard({
  evidence,
  textLanguage = 'en',
}: HadithEvidenceCardProps): ReactNode {
  const { t } = useTranslation('sources');
  const getSourceLabel = useSourceLabel();
  const { ref: sourceRef, arabicText, text, isSummary, explanation } = evidence;
  return (
    <Card>
      <Row>
        <StarBadge icon={ScrollText} tone="accent" size={40} />
        <Column gap="none" fills>
          <Text variant="label">{getSourceLabel(sourceRef)}</Text>
          {isSummary && (
            <Text variant="caption" color="textMuted">
              {t('summaryLabel')}
            </Text>
          )}
        </Column>
      </Row>
      <Column gap="sm">
        <PassageText
          arabicText={arabicText}
          arabicScale={0.92}
          text={text}
          language={textLanguage}
        />
        <HadithGrading evidence={evidence} />
      </Column>
      {explanation !== undefined && (
        <Column gap="sm">
          <Divider />
          <Text variant="micro" color="textMuted">
            {t('explanationLabel')}
          </Text>
          <Text language={detectScriptLanguage(explanation, 'en')}>{explanation}</Text>
        </Column>
      )}
    </Card>
  );
}
