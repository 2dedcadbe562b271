import { listDifferingRules, type ZakatResult } from '@companion/calculators/zakat/compute-zakat';
import { SCHOOLS, type School } from '@companion/contracts/school';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, RuleSources } from '../../../services/calculators';
import { Card, Notice, Section, Text } from '../../../ui';
import { useZakatLabels } from './use-zakat-labels';

interface OtherSchoolsProps {
  results: Record<School, ZakatResult>;
  selectedSchool: School;
  currency: string;
}

export function OtherSchools({ results, selectedSchool, currency }: OtherSchoolsProps): ReactNode {
  const { t } = useTranslation(['worship/zakat', 'common']);
  const { formatZakatDue, explainRule } = useZakatLabels(currency);
  const selectedResult = results[selectedSchool];

  if (SCHOOLS.every((school) => results[school].zakatDue.equals(selectedResult.zakatDue))) {
    return <Notice tone="success" message={t('result.schoolsAgree')} />;
  }
  return (
    <Section title={t('result.otherSchools')}>
      {SCHOOLS.filter((school) => school !== selectedSchool).map((school) => (
        <Card key={school}>
          <AmountRow
            label={t(`common:schools.${school}`)}
            amount={formatZakatDue(results[school])}
          />
          {listDifferingRules(selectedResult, results[school]).map((rule) => (
            <Fragment key={rule}>
              <Text color="textMuted">{explainRule(rule, school)}</Text>
              <RuleSources ruleId={rule} school={school} />
            </Fragment>
          ))}
        </Card>
      ))}
    </Section>
  );
}
