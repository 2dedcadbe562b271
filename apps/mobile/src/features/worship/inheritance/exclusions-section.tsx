import { getHeirFraction, type Division } from '@companion/calculators/inheritance/compute-shares';
import { findExcluder, listExclusions } from '@companion/calculators/inheritance/exclusion';
import { HEIRS, type HeirCounts } from '@companion/calculators/inheritance/heirs';
import type { School } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RuleSources } from '../../../services/calculators';
import { Card, Column, Section, Text } from '../../../ui';
import { useHeirLabels } from './use-heir-labels';

interface ExclusionsSectionProps {
  counts: HeirCounts;
  division: Division;
  school: School;
}

export function ExclusionsSection({ counts, division, school }: ExclusionsSectionProps): ReactNode {
  const { t } = useTranslation('worship/inheritance');
  const formatHeirs = useHeirLabels(counts);
  const exclusions = listExclusions(counts, school);
  const heirsWithoutResidue = HEIRS.filter(
    (heir) =>
      counts[heir] &&
      getHeirFraction(division, heir).equals(0) &&
      !findExcluder(heir, counts, school),
  );

  if (exclusions.length === 0 && heirsWithoutResidue.length === 0) return null;
  return (
    <Section title={t('exclusions.title')}>
      {heirsWithoutResidue.length > 0 && (
        <Card>
          <Text variant="label">{formatHeirs(...heirsWithoutResidue)}</Text>
          <Text color="textMuted">{t('exclusions.noResidue')}</Text>
          <RuleSources ruleId="exhaustion" school={school} />
        </Card>
      )}
      {exclusions.length > 0 && (
        <Card>
          {exclusions.map(({ excluder, excludedHeirs }) => {
            const enteredHeirs = excludedHeirs.filter((heir) => counts[heir]);
            const otherHeirs = excludedHeirs.filter((heir) => !counts[heir]);
            return (
              <Column key={excluder} gap="xs">
                <Text variant="label">
                  {t('exclusions.excludedBy', { name: formatHeirs(excluder) })}
                </Text>
                {enteredHeirs.length > 0 && (
                  <Text color="accent">{formatHeirs(...enteredHeirs)}</Text>
                )}
                {otherHeirs.length > 0 && (
                  <Text variant="caption" color="textMuted">
                    {formatHeirs(...otherHeirs)}
                  </Text>
                )}
              </Column>
            );
          })}
          <RuleSources ruleId="exclusion" school={school} />
        </Card>
      )}
    </Section>
  );
}
