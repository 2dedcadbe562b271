import Building from 'lucide-react-native/icons/building';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Sheet, StarBadge, Text } from '../../ui';

const DISCLOSURES = [
  { key: 'sent', icon: Send },
  { key: 'recipient', icon: Building },
  { key: 'storage', icon: ShieldCheck },
] as const;

interface ConsentSheetProps {
  providerName: string;
  onDecide: (isGranted: boolean) => void;
}

export function ConsentSheet({ providerName, onDecide }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation('consent');
  return (
    <Sheet title={t('title')} onClose={() => onDecide(false)}>
      <Card>
        {DISCLOSURES.map(({ key, icon }) => (
          <Row key={key} align="flex-start">
            <StarBadge icon={icon} size={40} />
            <Column gap="none" fills>
              <Text variant="label">{t(`${key}.title`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`${key}.message`, { providerName })}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="caption" color="textMuted">
        {t('withdrawal')}
      </Text>
      <Button label={t('agree')} onPress={() => onDecide(true)} />
      <Button variant="plain" label={t('decline')} onPress={() => onDecide(false)} />
    </Sheet>
  );
}
