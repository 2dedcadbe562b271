import type { StepRecitation } from '@companion/knowledge-base/guides/localized-guide';
import { parseQuranRef } from '@companion/scripture/source-ref';
import type { ReactNode } from 'react';
import { Badge, Card, Row, Text } from '../../../ui';
import { RepeatBadge, SupplicationText } from '../adhkar';
import { PassagePlayButton } from '../recitation';
import { useSchoolNames } from './use-school-names';

interface RecitationCardProps {
  recitation: StepRecitation;
  showsSchools: boolean;
}

export function RecitationCard({ recitation, showsSchools }: RecitationCardProps): ReactNode {
  const formatSchoolNames = useSchoolNames();
  const { supplication, count, schools } = recitation;
  // Only whole verses have a translator. The recording of an excerpt would not match its text.
  const range = supplication.translator ? parseQuranRef(supplication.ref ?? '') : undefined;
  return (
    <Card>
      <Row gap="sm" wraps>
        <Text role="heading" variant="caption" weight="medium" color="textMuted">
          {supplication.title}
        </Text>
        {count > 1 && <RepeatBadge count={count} />}
        {showsSchools && <Badge tone="accent" label={formatSchoolNames(schools)} />}
      </Row>
      {range && <PassagePlayButton range={range} />}
      <SupplicationText supplication={supplication} />
    </Card>
  );
}
