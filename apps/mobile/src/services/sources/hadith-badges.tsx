import type { HadithEvidence } from '@companion/contracts/evidence';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../ui';
import { getLabelledSpeaker } from './labelled-speaker';

/** The overall grade, and whose words the report holds. */
export function HadithBadges({ evidence }: { evidence: HadithEvidence }): ReactNode {
  const { t } = useTranslation('sources');
  const speaker = getLabelledSpeaker(evidence);
  return (
    <Row gap="xs" wraps>
      {evidence.isDisputed ? (
        <Badge tone="warning" icon={Scale} label={t('disputed')} />
      ) : (
        <Badge tone="success" icon={BadgeCheck} label={t(`grades.${evidence.grade}`)} />
      )}
      {speaker && <Badge tone="accent" label={t(`speakers.${speaker}`)} />}
    </Row>
  );
}
