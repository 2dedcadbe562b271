import { formatIsoDate, getCalendarDate } from '@companion/prayer/calendar-date';
import { useDependencies } from '../../../ports/dependencies';
import { exportBackup } from './export-backup';
import { useBackupTask, type BackupTask } from './use-backup-task';

/** The share sheet also resolves when it is cancelled, so `done` does not mean that the file was saved. */
export function useExport(): BackupTask<{ skippedCount: number }> {
  const { archiveFiles, sharing } = useDependencies();
  return useBackupTask(async (context) => {
    const date = formatIsoDate(getCalendarDate(new Date()));
    const file = archiveFiles.createFile(`islamic-ai-companion-${date}.zip`);
    const result = await exportBackup(context, file).catch((error: unknown) => {
      file.deleteFile();
      throw error;
    });
    await sharing.shareFile(file.closeFile(), 'application/zip');
    return result;
  });
}
