import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../database/records';
import { EmptyState, ListGroup, LoadingState, Screen, Section } from '../../../ui';
import { inheritanceCalculationKind, SavedInheritanceRow } from '../inheritance';
import { zakatCalculationKind } from '../zakat';
import { CalculatorsSection } from './calculator-links';
import { SavedZakatRow } from './saved-zakat-row';

function SavedCalculations(): ReactNode {
  const { t } = useTranslation('worship/calculations');
  const zakatRecords = useRecords(zakatCalculationKind, { order: 'newestFirst' });
  const inheritanceRecords = useRecords(inheritanceCalculationKind, { order: 'newestFirst' });

  if (!zakatRecords || !inheritanceRecords) return <LoadingState />;
  if (zakatRecords.length === 0 && inheritanceRecords.length === 0) {
    return (
      <EmptyState
        icon={Calculator}
        title={t('saved.emptyTitle')}
        message={t('saved.emptyMessage')}
      />
    );
  }
  return (
    <>
      {zakatRecords.length > 0 && (
        <Section title={t('saved.zakat')}>
          <ListGroup>
            {zakatRecords.map(({ ref, value }) => (
              <SavedZakatRow key={ref} calculation={value} />
            ))}
          </ListGroup>
        </Section>
      )}
      {inheritanceRecords.length > 0 && (
        <Section title={t('saved.inheritance')}>
          <ListGroup>
            {inheritanceRecords.map(({ ref, value }) => (
              <SavedInheritanceRow key={ref} calculation={value} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function SavedCalculationsScreen(): ReactNode {
  const { t } = useTranslation('worship/calculations');
  return (
    <Screen title={t('saved.title')}>
      <SavedCalculations />
      <CalculatorsSection />
    </Screen>
  );
}
