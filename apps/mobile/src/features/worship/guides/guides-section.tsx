import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../ui';
import { GuideGroup } from './guide-group';

export function GuidesSection(): ReactNode {
  const { t } = useTranslation('worship/guides');
  return (
    <Section
      title={t('title')}
      action={<Button variant="plain" label={t('all')} onPress={() => router.push('/guides')} />}
    >
      <GuideGroup selection={['new-muslim', 'wudu', 'fajr']} />
    </Section>
  );
}
