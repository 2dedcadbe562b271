import type { StepRecitation } from '@companion/knowledge-base/guides/localized-guide';
import type { ReactNode } from 'react';
import { Badge, Card, Row, Text } from '../../../ui';
import { RepeatBadge, SupplicationText } from '../adhkar';
import { useSchoolNames } from './use-school-names';

interface RecitationCardProps {
  recitation: StepRecitation;
  showsSchools: boolean;
}

export function RecitationCard({ recitation, showsSchools }: RecitationCardProps): ReactNode {
  const formatSchoolNames = useSchoolNames();
  const { supplication, count, schools } = recitation;
  return (
    <Card>
      <Row gap="sm" wraps>
        <Text role="heading" variant="caption" weight="medium" color="textMuted">
          {supplication.title}
        </Text>
        {count > 1 && <RepeatBadge count={count} />}
        {showsSchools && <Badge tone="accent" label={formatSchoolNames(schools)} />}
      </Row>
      <SupplicationText supplication={supplication} />
    </Card>
  );
}
