import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../../ui';

const CALCULATORS = [
  { name: 'zakat', subject: 'zakat', route: '/zakat', icon: HandCoins },
  { name: 'fitr', subject: 'zakat', route: '/zakat/fitr', icon: Wheat },
  { name: 'inheritance', subject: 'inheritance', route: '/inheritance', icon: ChartPie },
] as const;

/** Lists the calculators for `subject`, or all of them. */
export function CalculatorLinks({ subject }: { subject?: 'zakat' | 'inheritance' }): ReactNode {
  const { t } = useTranslation('worship/calculations');
  const calculators = CALCULATORS.filter(
    (calculator) => !subject || calculator.subject === subject,
  );
  return (
    <ListGroup>
      {calculators.map(({ name, route, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.subtitle`)}
          onPress={() => router.push(route)}
        />
      ))}
    </ListGroup>
  );
}

export function CalculatorsSection(): ReactNode {
  const { t } = useTranslation('worship/calculations');
  return (
    <Section title={t('calculators')}>
      <CalculatorLinks />
    </Section>
  );
}
