import ImageIcon from 'lucide-react-native/icons/image';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CALL_MINUTE_COST_GEMS,
  FREE_CALL_SECONDS_PER_DAY,
  IMAGE_COST_GEMS,
} from '../../../services/wallet';
import { Card, Icon, Row, Section, Text } from '../../../ui';

export function GemUses(): ReactNode {
  const { t } = useTranslation('settings/store');
  const freeMinutes = FREE_CALL_SECONDS_PER_DAY / 60;
  const facts = [
    { icon: ImageIcon, text: t('uses.image', { gems: IMAGE_COST_GEMS }) },
    { icon: Phone, text: t('uses.call', { minutes: freeMinutes, gems: CALL_MINUTE_COST_GEMS }) },
    { icon: Smartphone, text: t('uses.storage') },
  ];

  return (
    <Section title={t('uses.title')}>
      <Card>
        {facts.map(({ icon, text }) => (
          <Row key={text}>
            <Icon icon={icon} size={20} color="primary" />
            <Text variant="caption">{text}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
