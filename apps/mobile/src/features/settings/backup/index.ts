export { BackupRow } from './backup-row';
export { PendingRestorePrompt } from './pending-restore-prompt';
export { RestoreButton } from './restore-button';
export { pendingRestoreSetting } from './restore-setting';
