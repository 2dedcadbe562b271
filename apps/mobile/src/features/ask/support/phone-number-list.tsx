import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Column, ListRow, spacing, Text, useFailureToast } from '../../../ui';
import { getSupportNumbers } from './support-numbers';

interface PhoneNumberRowProps {
  phoneNumber: string;
  description: string;
  tone: 'primary' | 'danger';
}

function PhoneNumberRow({ phoneNumber, description, tone }: PhoneNumberRowProps): ReactNode {
  const { t } = useTranslation('ask/support');
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const url = `tel:${phoneNumber.replaceAll(' ', '')}`;
  return (
    <ListRow
      role="link"
      aria-label={t('callNumber', { phoneNumber })}
      icon={Phone}
      tone={tone}
      title={phoneNumber}
      // A right-to-left paragraph would reverse the groups of digits.
      titleLanguage="en"
      subtitle={description}
      trailing={
        <Text variant="label" color={tone}>
          {t('call')}
        </Text>
      }
      onPress={() => void system.openUrl(url).catch(showFailure)}
    />
  );
}

export function PhoneNumberList({ countryCode }: { countryCode: string | undefined }): ReactNode {
  const { t } = useTranslation('ask/support');
  const { crisisLine, emergencyNumber } = getSupportNumbers(countryCode);
  if (!emergencyNumber) {
    return (
      <Column style={{ padding: spacing.lg }}>
        <Text weight="medium">{t('localEmergency')}</Text>
      </Column>
    );
  }
  return (
    <>
      <PhoneNumberRow phoneNumber={emergencyNumber} description={t('emergency')} tone="danger" />
      {crisisLine && (
        <PhoneNumberRow
          phoneNumber={crisisLine.phoneNumber}
          description={t(crisisLine.isAlwaysOpen ? 'crisisLine' : 'crisisLineWithHours', {
            name: crisisLine.name,
          })}
          tone="primary"
        />
      )}
    </>
  );
}
