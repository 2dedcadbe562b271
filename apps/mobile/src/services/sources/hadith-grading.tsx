import type { HadithEvidence } from '@companion/contracts/evidence';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../ui';
import { useGradersText } from './use-graders-text';

/** The overall grade, each grader's own grade, and whose words the report holds. */
export function HadithGrading({ evidence }: { evidence: HadithEvidence }): ReactNode {
  const { t } = useTranslation('sources');
  const { grade, grades, isDisputed, speaker } = evidence;
  const getGradersText = useGradersText();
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
      <Text
        variant="micro"
        weight="regular"
        color="textMuted"
        language={grades.length > 0 ? 'en' : undefined}
      >
        {getGradersText(evidence)}
      </Text>
    </>
  );
}
