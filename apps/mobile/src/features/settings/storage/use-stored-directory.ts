import { useState } from 'react';
import { useDependencies } from '../../../ports/dependencies';
import { useFailureToast } from '../../../ui';

export interface StoredDirectory {
  byteCount: number;
  deleteFiles: () => void;
}

export function useStoredDirectory(directory: string): StoredDirectory {
  const { fileStore } = useDependencies();
  const showFailure = useFailureToast();
  const [files, setFiles] = useState(() => fileStore.listFiles(directory));
  return {
    byteCount: files.reduce((sum, { byteCount }) => sum + byteCount, 0),
    deleteFiles() {
      Promise.all(files.map(({ path }) => fileStore.deleteFile(path)))
        .finally(() => setFiles(fileStore.listFiles(directory)))
        .catch(showFailure);
    },
  };
}
