import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { DeliveryNotices, useNotificationPermission } from '../../../../services/reminders';
import { Chip, Row, Section } from '../../../../ui';
import { formatTime } from '../../prayer-times';

const HOURS = [5, 7, 9, 14, 17, 19, 21];

interface ReminderSectionProps {
  selectedHour: number | undefined;
  onSelect: (hour: number | undefined) => void;
}

export function ReminderSection({ selectedHour, onSelect }: ReminderSectionProps): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const requestPermission = useNotificationPermission();

  function selectHour(hour: number): void {
    requestPermission();
    onSelect(hour);
  }

  return (
    <Section title={t('plan.reminder')}>
      <Row role="radiogroup" gap="sm" wraps>
        <Chip
          label={t('plan.reminderOff')}
          isSelected={selectedHour === undefined}
          onPress={() => onSelect(undefined)}
        />
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            label={formatTime(new Date(2000, 0, 1, hour), language, undefined)}
            isSelected={hour === selectedHour}
            onPress={() => selectHour(hour)}
          />
        ))}
      </Row>
      {selectedHour !== undefined && <DeliveryNotices />}
    </Section>
  );
}
