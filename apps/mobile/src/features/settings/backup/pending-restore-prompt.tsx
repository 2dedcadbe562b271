import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../../services/preferences';
import { pendingRestoreSetting } from './restore-setting';
import { RestoreSheet } from './restore-sheet';

/** Opens the restore sheet when a restore was pending at launch. */
export function PendingRestorePrompt(): ReactNode {
  const pendingRestore = useSettingValue(pendingRestoreSetting);
  const [isOpen, setIsOpen] = useState(pendingRestore !== null);
  return isOpen && <RestoreSheet onClose={() => setIsOpen(false)} />;
}
