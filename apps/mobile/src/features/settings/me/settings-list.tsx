import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Gem from 'lucide-react-native/icons/gem';
import Languages from 'lucide-react-native/icons/languages';
import Library from 'lucide-react-native/icons/library';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import {
  LanguagePicker,
  SchoolPicker,
  schoolSetting,
  useSettingValue,
} from '../../../services/preferences';
import { Column, ListGroup, ListRow, Sheet } from '../../../ui';
import { ThemePicker } from '../appearance';
import { BackupRow } from '../backup';
import { ParentGateRow } from '../parent-gate';
import { StorageRow } from '../storage';
import { ConsentRow } from './consent-row';

export function SettingsList(): ReactNode {
  const { t } = useTranslation(['settings/me', 'common']);
  const language = useLanguage();
  const school = useSettingValue(schoolSetting);
  const [openPicker, setOpenPicker] = useState<'language' | 'school'>();
  return (
    <Column>
      <ThemePicker />
      <ListGroup>
        <ListRow
          icon={Languages}
          title={t('language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenPicker('language')}
        />
        <ListRow
          icon={Scale}
          title={t('school')}
          subtitle={t(`common:schools.${school}`)}
          onPress={() => setOpenPicker('school')}
        />
        <ListRow
          icon={Clock}
          title={t('prayerSettings')}
          onPress={() => router.push('/prayer-times/settings')}
        />
        <ListRow icon={Bell} title={t('reminders')} onPress={() => router.push('/reminders')} />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Gem}
          tone="accent"
          title={t('store')}
          onPress={() => router.push('/store')}
        />
        <ListRow
          icon={RotateCcw}
          tone="accent"
          title={t('restore')}
          onPress={() => router.push('/store?restore=1')}
        />
      </ListGroup>
      <ListGroup>
        <ParentGateRow />
        <BackupRow />
        <StorageRow />
      </ListGroup>
      <ListGroup>
        <ConsentRow />
        <ListRow icon={ShieldCheck} title={t('privacy')} onPress={() => router.push('/privacy')} />
        <ListRow icon={Library} title={t('licences')} onPress={() => router.push('/licences')} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deleteData')}
          onPress={() => router.push('/delete-data')}
        />
      </ListGroup>
      {openPicker && (
        <Sheet title={t(openPicker)} onClose={() => setOpenPicker(undefined)}>
          {openPicker === 'language' ? <LanguagePicker /> : <SchoolPicker />}
        </Sheet>
      )}
    </Column>
  );
}
