import { ESTATE_FIELDS, type Estate } from '@companion/calculators/inheritance/estate';
import { hasAnyHeir, HEIRS, type HeirCounts } from '@companion/calculators/inheritance/heirs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import {
  AmountField,
  CalculateButton,
  createCalculationParams,
  CurrencyRow,
  UnsavedCalculationGuard,
  useCalculationParams,
  useCurrency,
  type AmountDraft,
} from '../../../services/calculators';
import { Card, ListGroup, Notice, Screen, Section, SwitchRow, Text } from '../../../ui';
import { HeirSections } from './heir-sections';
import { inheritanceCalculationKind, inheritanceInputSchema } from './record-kinds';

interface InheritanceDraft {
  heirCounts: HeirCounts;
  estate: Record<keyof Estate, AmountDraft>;
}

const EMPTY_DRAFT: InheritanceDraft = {
  heirCounts: {},
  estate: { assets: '0', funeralCosts: '0', debts: '0', bequest: '0' },
};

export function InheritanceScreen(): ReactNode {
  const { t } = useTranslation('worship/inheritance');
  const { cryptography } = useDependencies();
  const template = useCalculationParams(inheritanceCalculationKind);
  const [id] = useState(() => cryptography.createUuid());
  const [currency, setCurrency] = useCurrency(template?.currency);
  const [initialDraft] = useState<InheritanceDraft>(template?.input ?? EMPTY_DRAFT);
  const [draft, setDraft] = useState(initialDraft);
  const [hasUncertainHeir, setHasUncertainHeir] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const input = inheritanceInputSchema.safeParse(draft).data;
  const hasHeirs = hasAnyHeir(draft.heirCounts, HEIRS);

  function getErrorMessage(): string | undefined {
    if (!isSubmitted) return undefined;
    if (!hasHeirs) return t('form.noHeirs');
    return input ? undefined : t('form.invalid');
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!input || !hasHeirs) return;
    const params = createCalculationParams({
      id,
      calculatedAt: new Date().toISOString(),
      currency,
      input,
    });
    router.push({ pathname: '/inheritance/result', params });
  }

  return (
    <Screen
      title={t('title')}
      layout="form"
      footer={
        hasUncertainHeir ? undefined : (
          <CalculateButton errorMessage={getErrorMessage()} onPress={submitForm} />
        )
      }
    >
      <Text color="textMuted">{t('form.introduction')}</Text>
      <ListGroup>
        <SwitchRow
          title={t('form.uncertainHeir')}
          isOn={hasUncertainHeir}
          onChange={setHasUncertainHeir}
        />
      </ListGroup>
      {hasUncertainHeir && (
        <Notice tone="warning" title={t('referral.title')} message={t('referral.uncertainHeir')} />
      )}
      <HeirSections
        counts={draft.heirCounts}
        onChange={(heirCounts) => setDraft({ ...draft, heirCounts })}
      />
      <Section title={t('estate.title')}>
        <Text variant="caption" color="textMuted">
          {t('estate.optional')}
        </Text>
        <ListGroup>
          <CurrencyRow currency={currency} onChange={setCurrency} />
        </ListGroup>
        <Card>
          {ESTATE_FIELDS.map((field) => (
            <AmountField
              key={field}
              label={t(`estate.${field}`)}
              currency={currency}
              initialAmount={draft.estate[field]}
              onChange={(amount) =>
                setDraft({ ...draft, estate: { ...draft.estate, [field]: amount } })
              }
            />
          ))}
        </Card>
      </Section>
      <UnsavedCalculationGuard
        kind={inheritanceCalculationKind}
        calculation={{ id, currency, input }}
        isEdited={draft !== initialDraft}
      />
    </Screen>
  );
}
