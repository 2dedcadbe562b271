import {
  areDivisionsEqual,
  getHeirFraction,
  type Division,
} from '@companion/calculators/inheritance/compute-shares';
import { HEIRS, type HeirCounts } from '@companion/calculators/inheritance/heirs';
import { SCHOOLS, type School } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListGroup, Notice, Row, Section, spacing, Text } from '../../../ui';
import { useHeirLabels } from './use-heir-labels';

interface SchoolComparisonProps {
  divisions: Record<School, Division>;
  selectedSchool: School;
  counts: HeirCounts;
}

export function SchoolComparison({
  divisions,
  selectedSchool,
  counts,
}: SchoolComparisonProps): ReactNode {
  const { t } = useTranslation(['worship/inheritance', 'common']);
  const formatHeirs = useHeirLabels(counts);

  if (SCHOOLS.every((school) => areDivisionsEqual(divisions[school], divisions[selectedSchool]))) {
    return <Notice tone="success" message={t('result.schoolsAgree')} />;
  }
  const heirs = HEIRS.filter((heir) =>
    SCHOOLS.some((school) => getHeirFraction(divisions[school], heir).gt(0)),
  );
  return (
    <Section title={t('result.schoolsDiffer')}>
      <ListGroup>
        {heirs.map((heir) => (
          <Column key={heir} gap="xs" style={{ padding: spacing.md }}>
            <Text variant="label">{formatHeirs(heir)}</Text>
            <Row gap="xs">
              {SCHOOLS.map((school) => (
                <Column key={school} accessible gap="none" align="center" fills>
                  <Text variant="micro" color="textMuted">
                    {t(`common:schools.${school}`)}
                  </Text>
                  <Text
                    weight={school === selectedSchool ? 'bold' : 'regular'}
                    color={school === selectedSchool ? 'primary' : 'text'}
                  >
                    {getHeirFraction(divisions[school], heir).toFraction()}
                  </Text>
                </Column>
              ))}
            </Row>
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}
