import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryNotices } from '../../../services/reminders';
import { Button, Card, Row, spacing, StarBadge, Text } from '../../../ui';
import { useRemindersEnabled } from './use-reminders-enabled';

/** Offers reminders once. After the user accepts, it warns of whatever would silence them. */
export function ReminderPrompt(): ReactNode {
  const { t } = useTranslation('worship/reminders');
  const [isEnabled, setEnabled] = useRemindersEnabled();
  // These two can be the user's own choice, so only the reminders screen mentions them.
  if (isEnabled !== null)
    return isEnabled && <DeliveryNotices ignoredObstacles={['sound', 'battery']} />;

  function acceptOffer(): void {
    setEnabled(true);
    router.push('/reminders');
  }

  return (
    <Card style={{ paddingVertical: spacing.md }}>
      <Row>
        <StarBadge icon={Bell} size={40} />
        <Text variant="label">{t('offer.title')}</Text>
      </Row>
      <Row gap="sm" wraps>
        <Button
          variant="plain"
          label={t('offer.decline')}
          onPress={() => setEnabled(false)}
          style={{ flexGrow: 1 }}
        />
        <Button label={t('offer.accept')} onPress={acceptOffer} style={{ flexGrow: 1 }} />
      </Row>
    </Card>
  );
}
