import { computeShares } from '@companion/calculators/inheritance/compute-shares';
import { mapSchools } from '@companion/contracts/school';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  ResultActions,
  RuleSources,
  SavedCalculationActions,
  SchoolChips,
  useCalculationParams,
  useSelectedSchool,
} from '../../../services/calculators';
import { Card, Notice, Screen, Section, Text } from '../../../ui';
import { EstateSection } from './estate-section';
import { ExclusionsSection } from './exclusions-section';
import { inheritanceCalculationKind, type InheritanceCalculation } from './record-kinds';
import { SchoolComparison } from './school-comparison';
import { ShareChart } from './share-chart';
import { useShareSummaries } from './use-share-summaries';

function InheritanceResultView({
  calculation,
}: {
  calculation: InheritanceCalculation;
}): ReactNode {
  const { t } = useTranslation(['worship/inheritance', 'common']);
  const [school, setSchool] = useSelectedSchool(calculation.school);
  const { heirCounts } = calculation.input;
  const divisions = mapSchools((eachSchool) => computeShares(heirCounts, eachSchool));
  const division = divisions[school];
  const summaries = useShareSummaries(calculation, division);

  const remainderText = division.remainder.gt(0)
    ? t('referral.remainder', { fraction: division.remainder.toFraction() })
    : undefined;
  const shareText = [
    `${t('title')} · ${t(`common:schools.${school}`)}`,
    ...summaries.flatMap(({ label, totalText, perPersonText }) => [
      `${label}: ${totalText}`,
      perPersonText,
    ]),
    remainderText,
    t('result.disclaimer'),
  ]
    .filter((line) => line !== undefined)
    .join('\n');

  return (
    <Screen
      title={t('result.title')}
      footer={
        <ResultActions
          kind={inheritanceCalculationKind}
          calculation={{ ...calculation, school }}
          shareText={shareText}
        />
      }
    >
      <ShareChart shares={division.shares} counts={heirCounts} />
      <SchoolChips selectedSchool={school} onSelect={setSchool} />
      {remainderText !== undefined && (
        <Notice tone="warning" title={t('referral.title')} message={remainderText} />
      )}
      <SchoolComparison divisions={divisions} selectedSchool={school} counts={heirCounts} />
      <Section title={t('result.shares')}>
        {summaries.map(({ heir, rule, label, totalText, perPersonText }) => (
          <Card key={heir}>
            <AmountRow label={label} amount={totalText} />
            {perPersonText !== undefined && <Text>{perPersonText}</Text>}
            <Text color="textMuted">{t(`rules.${rule}`)}</Text>
            <RuleSources ruleId={rule} school={school} />
          </Card>
        ))}
        {division.adjustment && (
          <Card>
            <Text>{t(`rules.${division.adjustment}`)}</Text>
            <RuleSources ruleId={division.adjustment} school={school} />
          </Card>
        )}
      </Section>
      <EstateSection calculation={calculation} school={school} />
      <ExclusionsSection counts={heirCounts} division={division} school={school} />
      <Notice message={t('result.disclaimer')} />
      <SavedCalculationActions
        kind={inheritanceCalculationKind}
        calculation={calculation}
        formRoute="/inheritance"
      />
    </Screen>
  );
}

export function InheritanceResultScreen(): ReactNode {
  const calculation = useCalculationParams(inheritanceCalculationKind);
  return calculation ? (
    <InheritanceResultView calculation={calculation} />
  ) : (
    <Redirect href="/inheritance" />
  );
}
