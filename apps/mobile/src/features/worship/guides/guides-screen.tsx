import { GUIDE_GROUPS } from '@companion/knowledge-base/guides/guide-schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Section, Text } from '../../../ui';
import { GuideGroup } from './guide-group';
import { SchoolRow } from './school-row';

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation('worship/guides');
  return (
    <Screen title={t('title')}>
      <SchoolRow />
      {GUIDE_GROUPS.map((group) => (
        <Section key={group} title={t(`groups.${group}`)}>
          <GuideGroup selection={[group]} />
        </Section>
      ))}
      <Text variant="caption" color="textMuted">
        {t('provenance')}
      </Text>
    </Screen>
  );
}
