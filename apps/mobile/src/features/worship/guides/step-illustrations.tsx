import type { LocalizedStep } from '@companion/knowledge-base/guides/localized-guide';
import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../../ui';
import { Illustration } from './illustrations/illustration';
import { useSchoolNames } from './use-school-names';

const FULL_HEIGHT = 180;
const COMPARISON_HEIGHT = 112;

/** One picture, or one for each group of schools whose posture differs. */
export function StepIllustrations({ step }: { step: LocalizedStep }): ReactNode {
  const formatSchoolNames = useSchoolNames();
  const { schools, illustrations } = step;
  const illustrationIds = [...new Set(schools.map((school) => illustrations[school]))];
  const isComparison = illustrationIds.length > 1;
  return (
    <Row gap="xs" align="flex-start">
      {illustrationIds.map((id) => (
        <Column key={id} gap="xs" fills>
          <Illustration id={id} height={isComparison ? COMPARISON_HEIGHT : FULL_HEIGHT} />
          {isComparison && (
            <Text variant="micro" color="textMuted" isCentered>
              {formatSchoolNames(schools.filter((school) => illustrations[school] === id))}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}
