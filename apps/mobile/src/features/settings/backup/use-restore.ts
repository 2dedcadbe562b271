import { useDependencies } from '../../../ports/dependencies';
import { saveSetting } from '../../../services/preferences';
import { importBackup } from './import-backup';
import { pendingRestoreSetting } from './restore-setting';
import { useBackupTask, type BackupTask } from './use-backup-task';

export function useRestore(): BackupTask<'restored' | 'cancelled'> {
  const { archiveFiles } = useDependencies();
  return useBackupTask(async (context) => {
    const archive = await archiveFiles.pickFile();
    if (!archive) return 'cancelled';
    const onValidated = (): Promise<void> =>
      saveSetting(context.database, pendingRestoreSetting, 'interrupted');
    await importBackup({ ...context, onValidated }, archive);
    await saveSetting(context.database, pendingRestoreSetting, null);
    return 'restored';
  });
}
