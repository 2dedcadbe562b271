import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section, TabScreen } from '../../../ui';
import { QuranProgressRow } from '../../worship/quran';
import { TrackerSummaryCard } from '../../worship/tracker';
import { SavedItemList } from './saved-item-list';
import { SettingsList } from './settings-list';

export function MeScreen(): ReactNode {
  const { t } = useTranslation(['settings/me', 'common']);
  return (
    <TabScreen title={t('common:tabs.me')}>
      <Section title={t('progress')}>
        <TrackerSummaryCard />
        <ListGroup>
          <QuranProgressRow />
        </ListGroup>
      </Section>
      <Section title={t('saved.title')}>
        <SavedItemList />
      </Section>
      <Section title={t('title')}>
        <SettingsList />
      </Section>
    </TabScreen>
  );
}
