import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { consentedProviderSetting } from '../../../services/consent';
import { useSetting } from '../../../services/preferences';
import { ConfirmSheet, ListRow } from '../../../ui';

export function ConsentRow(): ReactNode {
  const { t } = useTranslation('settings/me');
  const [providerName, setProviderName] = useSetting(consentedProviderSetting);
  const [isConfirming, setIsConfirming] = useState(false);

  if (providerName === null) {
    return (
      <ListRow
        disabled
        icon={Sparkles}
        title={t('consent.title')}
        subtitle={t('consent.absent')}
        trailing={null}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={Sparkles}
        title={t('consent.title')}
        subtitle={t('consent.granted', { providerName })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('consent.title')}
          message={t('consent.withdrawMessage')}
          confirmLabel={t('consent.withdraw')}
          onConfirm={() => setProviderName(null)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
