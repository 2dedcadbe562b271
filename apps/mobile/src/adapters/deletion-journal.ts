import { File, Paths } from 'expo-file-system';
import type { DeletionJournal } from '../ports/deletion-journal';

function getJournalFile(): File {
  return new File(Paths.document, 'deletion-journal');
}

export function createDeletionJournal(): DeletionJournal {
  return {
    readEntry() {
      const file = getJournalFile();
      return file.exists ? file.textSync() : undefined;
    },
    async writeEntry(text) {
      const partialFile = new File(Paths.cache, 'deletion-journal.partial');
      partialFile.create({ overwrite: true });
      partialFile.write(text);
      await partialFile.move(getJournalFile(), { overwrite: true });
    },
    deleteEntry: () => getJournalFile().delete(),
  };
}
