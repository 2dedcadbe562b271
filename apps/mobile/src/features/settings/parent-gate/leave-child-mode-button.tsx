import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { childModeSetting, useVerifyParent } from '../../../services/parent-gate';
import { useSetting } from '../../../services/preferences';
import { Button } from '../../../ui';

export function LeaveChildModeButton(): ReactNode {
  const { t } = useTranslation('settings/parent-gate');
  const verifyParent = useVerifyParent();
  const [, setChildMode] = useSetting(childModeSetting);

  async function leaveChildMode(): Promise<void> {
    if (await verifyParent()) setChildMode(false);
  }

  return (
    <Button
      variant="plain"
      icon={LockOpen}
      label={t('childMode.leave')}
      onPress={() => void leaveChildMode()}
    />
  );
}
