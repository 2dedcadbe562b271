import type { HadithEvidence } from '@companion/contracts/evidence';
import { parseHadithRef } from '@companion/scripture/source-ref';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../ui';

/** The overall grade, each grader's own grade, and whose words the report holds. */
export function HadithGrading({ evidence }: { evidence: HadithEvidence }): ReactNode {
  const { t } = useTranslation('sources');
  const { ref: sourceRef, grade, grades, isDisputed, speaker } = evidence;
  const collection = parseHadithRef(sourceRef)?.collection;
  return (
    <>
      <Row gap="xs" wraps>
        {isDisputed ? (
          <Badge tone="warning" icon={Scale} label={t('disputed')} />
        ) : (
          <Badge tone="success" icon={BadgeCheck} label={t(`grades.${grade}`)} />
        )}
        {speaker !== 'prophet' && <Badge tone="accent" label={t(`speakers.${speaker}`)} />}
      </Row>
      {collection === 'bukhari' || collection === 'muslim' ? (
        <Text variant="micro" weight="regular" color="textMuted">
          {t(`compilerGrades.${collection}`)}
        </Text>
      ) : (
        <Text variant="micro" weight="regular" color="textMuted" language="en">
          {grades.map((entry) => `${entry.grader}: ${entry.grade}`).join(' · ')}
        </Text>
      )}
    </>
  );
}
