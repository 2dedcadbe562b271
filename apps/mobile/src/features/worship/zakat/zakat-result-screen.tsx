import { computeZakat } from '@companion/calculators/zakat/compute-zakat';
import { mapSchools } from '@companion/contracts/school';
import { formatIsoDate, getCalendarDate } from '@companion/prayer/calendar-date';
import { addHijriYear } from '@companion/prayer/hijri-date';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../i18n/format-date';
import { useLanguage } from '../../../i18n/language-context';
import {
  ResultActions,
  SavedCalculationActions,
  SchoolChips,
  useCalculationParams,
  useSelectedSchool,
} from '../../../services/calculators';
import { Column, HeroPanel, LiveText, Screen, Text } from '../../../ui';
import { NisabSection } from './nisab-section';
import { OtherSchools } from './other-schools';
import { zakatCalculationKind, type ZakatCalculation } from './record-kinds';
import { ReminderSwitch } from './reminder-switch';
import { useZakatLabels } from './use-zakat-labels';
import { ZakatLines } from './zakat-lines';

function ZakatResultView({ calculation }: { calculation: ZakatCalculation }): ReactNode {
  const { t } = useTranslation(['worship/zakat', 'common']);
  const language = useLanguage();
  const [school, setSchool] = useSelectedSchool(calculation.school);
  const { calculatedAt, currency, input } = calculation;
  const { formatAmount, formatZakatDue } = useZakatLabels(currency);
  const results = mapSchools((eachSchool) => computeZakat(input, eachSchool));
  const result = results[school];

  const heading = t('result.heading', {
    school: t(`common:schools.${school}`),
    date: formatDate(calculatedAt, language),
  });
  const summary = result.zakatDue.gt(0)
    ? t('result.due', { amount: formatAmount(result.chargedWealth) })
    : t('result.notDue');
  const shareText = [
    heading,
    formatZakatDue(result),
    summary,
    '',
    ...result.lines.map(
      ({ kind, value, status }) =>
        `${t(`names.${kind}`)}: ${formatAmount(value)} (${t(`result.statuses.${status}`)})`,
    ),
    ...(result.deductedDebts.gt(0)
      ? [t('result.deducted', { amount: formatAmount(result.deductedDebts) })]
      : []),
    '',
    t('result.disclaimer'),
  ].join('\n');

  return (
    <Screen
      title={t('result.title')}
      footer={
        <ResultActions
          kind={zakatCalculationKind}
          calculation={{ ...calculation, school }}
          shareText={shareText}
        />
      }
    >
      <HeroPanel>
        <Column gap="xs">
          <Text variant="caption" color="onHeroMuted" isCentered>
            {heading}
          </Text>
          <LiveText
            role="heading"
            variant="display"
            color="onHero"
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {formatZakatDue(result)}
          </LiveText>
          <Text color="onHero" isCentered>
            {summary}
          </Text>
        </Column>
      </HeroPanel>
      <SchoolChips selectedSchool={school} onSelect={setSchool} />
      <ReminderSwitch
        isoDate={formatIsoDate(addHijriYear(getCalendarDate(new Date(calculatedAt))))}
      />
      <NisabSection calculation={calculation} school={school} />
      <ZakatLines calculation={calculation} result={result} school={school} />
      <OtherSchools results={results} selectedSchool={school} currency={currency} />
      <Text variant="caption" color="textMuted">
        {t('result.disclaimer')}
      </Text>
      <SavedCalculationActions
        kind={zakatCalculationKind}
        calculation={calculation}
        formRoute="/zakat"
      />
    </Screen>
  );
}

export function ZakatResultScreen(): ReactNode {
  const calculation = useCalculationParams(zakatCalculationKind);
  return calculation ? <ZakatResultView calculation={calculation} /> : <Redirect href="/zakat" />;
}
