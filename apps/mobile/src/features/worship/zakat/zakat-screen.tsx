import type { AmountName } from '@companion/calculators/zakat/zakat-input';
import { router } from 'expo-router';
import Wheat from 'lucide-react-native/icons/wheat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  CalculateButton,
  CurrencyRow,
  UnsavedCalculationGuard,
} from '../../../services/calculators';
import { useSettingValue } from '../../../services/preferences';
import { Card, ListGroup, ListRow, Screen, Section, Text } from '../../../ui';
import { HoldingsSection } from './holdings-section';
import { PricesSection } from './prices-section';
import { zakatCalculationKind } from './record-kinds';
import { ReminderSwitch } from './reminder-switch';
import { useZakatForm, type ZakatForm } from './use-zakat-form';
import { reminderDateSetting } from './zakat-settings';

const AMOUNT_SECTIONS = {
  money: ['cash', 'moneyLent'],
  investments: ['tradeGoods', 'shares', 'pension', 'cryptocurrency'],
  debts: ['debts', 'spareProperty'],
} satisfies Record<string, AmountName[]>;

interface AmountSectionProps {
  section: keyof typeof AMOUNT_SECTIONS;
  form: ZakatForm;
}

function AmountSection({ section, form }: AmountSectionProps): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const { amounts } = form.draft;
  const needsSpareProperty = amounts.debts !== '0' || amounts.spareProperty !== '0';
  const names = AMOUNT_SECTIONS[section].filter(
    (name) => name !== 'spareProperty' || needsSpareProperty,
  );
  return (
    <Section title={t(`sections.${section}`)}>
      <Card>
        {names.map((name) => (
          <AmountField
            key={name}
            label={t(`names.${name}`)}
            hint={t(`hints.${name}`)}
            currency={form.currency}
            initialAmount={amounts[name]}
            onChange={(amount) => form.updateDraft({ amounts: { ...amounts, [name]: amount } })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function ZakatScreen(): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const form = useZakatForm();
  // Read once, so that the switch stays on screen after it is turned off.
  const [reminderDate] = useState(useSettingValue(reminderDateSetting));

  function getErrorMessage(): string | undefined {
    if (!form.isSubmitted || form.input) return undefined;
    const [metal] = form.metalsWithoutPrice;
    return metal ? t(`prices.missing.${metal}`) : t('invalidForm');
  }

  return (
    <Screen
      title={t('title')}
      layout="form"
      footer={<CalculateButton errorMessage={getErrorMessage()} onPress={form.submitForm} />}
    >
      <ListGroup>
        <CurrencyRow currency={form.currency} onChange={form.changeCurrency} />
        <ListRow
          icon={Wheat}
          tone="accent"
          title={t('food.title')}
          onPress={() => router.push('/zakat/fitr')}
        />
      </ListGroup>
      <Text color="textMuted">{t('introduction')}</Text>
      <AmountSection section="money" form={form} />
      <HoldingsSection form={form} />
      <PricesSection form={form} />
      <AmountSection section="investments" form={form} />
      <AmountSection section="debts" form={form} />
      {reminderDate !== null && <ReminderSwitch isoDate={reminderDate} />}
      <UnsavedCalculationGuard
        kind={zakatCalculationKind}
        calculation={form}
        isEdited={form.isEdited}
      />
    </Screen>
  );
}
