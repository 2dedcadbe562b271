import { METALS, parsePurity, type Metal } from '@companion/calculators/zakat/metals';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../services/calculators';
import { Button, Card, Chip, Column, IconButton, Row, Section, Text } from '../../../ui';
import { UnitChips } from './unit-chips';
import type { ZakatForm } from './use-zakat-form';
import type { HoldingDraft } from './zakat-draft';

const DEFAULT_HALLMARKS: Record<Metal, string> = { gold: '22', silver: '925' };

interface HoldingCardProps {
  holding: HoldingDraft;
  onChange: (changes: Partial<HoldingDraft>) => void;
  onRemove: () => void;
}

function HoldingCard({ holding, onChange, onRemove }: HoldingCardProps): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const { metal, isWorn } = holding;
  const isPurityInvalid = holding.hallmark !== null && !parsePurity(metal, holding.hallmark);
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t(`names.${metal}`)}
        </Text>
        <IconButton icon={X} color="textMuted" label={t('holdings.remove')} onPress={onRemove} />
      </Row>
      <Row role="radiogroup" gap="sm" wraps>
        <Chip
          label={t('holdings.savings')}
          isSelected={!isWorn}
          onPress={() => onChange({ isWorn: false })}
        />
        <Chip
          label={t('names.jewellery')}
          isSelected={isWorn}
          onPress={() => onChange({ isWorn: true })}
        />
      </Row>
      <AmountField
        label={t('holdings.weight')}
        initialAmount={holding.weight}
        onChange={(weight) => onChange({ weight })}
      />
      <UnitChips selectedUnit={holding.unit} onSelect={(unit) => onChange({ unit })} />
      <AmountField
        label={t('holdings.purity')}
        hint={isPurityInvalid ? undefined : t(`holdings.purityHints.${metal}`)}
        errorMessage={isPurityInvalid ? t(`holdings.purityHints.${metal}`) : undefined}
        initialAmount={holding.hallmark}
        onChange={(hallmark) => onChange({ hallmark })}
      />
    </Card>
  );
}

export function HoldingsSection({ form }: { form: ZakatForm }): ReactNode {
  const { t } = useTranslation('worship/zakat');
  const { holdings, priceUnit } = form.draft;

  function addHolding(metal: Metal): void {
    const key = (holdings.at(-1)?.key ?? 0) + 1;
    const holding = {
      key,
      metal,
      weight: '0',
      unit: priceUnit,
      hallmark: DEFAULT_HALLMARKS[metal],
      isWorn: false,
    };
    form.updateDraft({ holdings: [...holdings, holding] });
  }

  function updateHolding(key: number, changes: Partial<HoldingDraft>): void {
    form.updateDraft({
      holdings: holdings.map((holding) =>
        holding.key === key ? { ...holding, ...changes } : holding,
      ),
    });
  }

  function removeHolding(key: number): void {
    form.updateDraft({ holdings: holdings.filter((holding) => holding.key !== key) });
  }

  return (
    <Section title={t('sections.metals')}>
      {holdings.map((holding) => (
        <HoldingCard
          key={holding.key}
          holding={holding}
          onChange={(changes) => updateHolding(holding.key, changes)}
          onRemove={() => removeHolding(holding.key)}
        />
      ))}
      <Row gap="sm" wraps>
        {METALS.map((metal) => (
          <Column key={metal} style={{ flexGrow: 1 }}>
            <Button
              variant="secondary"
              icon={Plus}
              label={t(`holdings.add.${metal}`)}
              onPress={() => addHolding(metal)}
            />
          </Column>
        ))}
      </Row>
    </Section>
  );
}
