import { Fraction } from '@companion/calculators/fractions';
import {
  computeFoodKilograms,
  FOOD_DUES,
  type FoodDue,
} from '@companion/calculators/zakat/food-dues';
import type { School } from '@companion/contracts/school';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import {
  AmountField,
  CurrencyRow,
  formatMoney,
  RuleSources,
  SchoolChips,
  useCurrency,
  useSelectedSchool,
  type AmountDraft,
} from '../../../services/calculators';
import { Card, Chip, Column, HeroPanel, ListGroup, LiveText, Row, Screen, Text } from '../../../ui';

const INITIAL_COUNTS: Record<FoodDue, string> = { fitr: '1', fidya: '30' };

interface FoodDueFormProps {
  due: FoodDue;
  school: School;
  currency: string;
}

function FoodDueForm({ due, school, currency }: FoodDueFormProps): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const language = useLanguage();
  const [countDraft, setCountDraft] = useState<AmountDraft>(INITIAL_COUNTS[due]);
  const [rate, setRate] = useState<AmountDraft>('0');
  const isCountWhole = Number.isInteger(Number(countDraft));
  const count = isCountWhole ? Number(countDraft) : 0;
  const { minimum, maximum } = computeFoodKilograms(due, school, count);
  const cost = new Fraction(rate ?? 0).mul(count);
  return (
    <>
      <HeroPanel>
        <Column gap="xs">
          <Text variant="caption" color="onHeroMuted" isCentered>
            {t('food.toGive')}
          </Text>
          <LiveText role="heading" variant="title" color="onHero" isCentered>
            {minimum === maximum
              ? t('food.weight', { minimum })
              : t('food.weightRange', { minimum, maximum })}
          </LiveText>
          {cost.gt(0) && (
            <Text color="onHero" isCentered>
              {t('food.cost', { amount: formatMoney(cost, currency, language) })}
            </Text>
          )}
        </Column>
      </HeroPanel>
      <Card>
        <AmountField
          label={t(`food.${due}.count`)}
          initialAmount={countDraft}
          errorMessage={isCountWhole ? undefined : t('food.wholeNumber')}
          onChange={setCountDraft}
        />
        <AmountField
          label={t(`food.${due}.rate`)}
          hint={t('food.rateHint')}
          currency={currency}
          initialAmount={rate}
          onChange={setRate}
        />
      </Card>
    </>
  );
}

export function FoodDuesScreen(): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const [selectedDue, setSelectedDue] = useState<FoodDue>('fitr');
  const [school, setSchool] = useSelectedSchool();
  const [currency, setCurrency] = useCurrency();
  return (
    <Screen title={t('food.title')} layout="form">
      <Row role="radiogroup" gap="sm">
        {FOOD_DUES.map((due) => (
          <Chip
            key={due}
            label={t(`food.${due}.name`)}
            isSelected={due === selectedDue}
            onPress={() => setSelectedDue(due)}
          />
        ))}
      </Row>
      <FoodDueForm key={selectedDue} due={selectedDue} school={school} currency={currency} />
      <SchoolChips selectedSchool={school} onSelect={setSchool} />
      <Card>
        <Text>{t(`food.${selectedDue}.${school}`)}</Text>
        <Text color="textMuted">{t(`food.${selectedDue}.condition`)}</Text>
        <RuleSources ruleId={selectedDue} school={school} />
      </Card>
      <ListGroup>
        <CurrencyRow currency={currency} onChange={setCurrency} />
      </ListGroup>
    </Screen>
  );
}
