import Library from 'lucide-react-native/icons/library';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsChildMode } from '../../../services/parent-gate';
import { SchoolPicker, schoolSetting, useSettingValue } from '../../../services/preferences';
import { Button, Card, ListRow, Sheet, Text } from '../../../ui';

/** Shows the user's school, and changes it for the whole app. */
export function SchoolRow(): ReactNode {
  const { t } = useTranslation(['worship/guides', 'common']);
  const school = useSettingValue(schoolSetting);
  const isChildMode = useIsChildMode();
  const [isOpen, setIsOpen] = useState(false);
  if (isChildMode) return null;
  return (
    <>
      <Card isPadded={false}>
        <ListRow
          icon={Library}
          title={t('school.title')}
          subtitle={school === 'all' ? t('school.none') : t(`common:schools.${school}`)}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet title={t('school.title')} onClose={() => setIsOpen(false)}>
          <Text color="textMuted">{t('school.advice')}</Text>
          <SchoolPicker />
          <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
