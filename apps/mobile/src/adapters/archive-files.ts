import { Directory, File, Paths } from 'expo-file-system';
import type { ArchiveFiles, ReadableArchive } from '../ports/archive-files';

/** Empties the directory first, so that at most one archive uses space. */
function prepareTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'archives');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Android returns a content:// URI, whose handle does not keep its descriptor open (expo#47176). */
async function openCopy(pickedFile: File): Promise<ReadableArchive> {
  const file = prepareTemporaryFile('picked.zip');
  await pickedFile.copy(file);
  const handle = file.open();
  return {
    byteCount: file.size,
    readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    closeFile() {
      handle.close();
      file.delete();
    },
  };
}

export function createArchiveFiles(): ArchiveFiles {
  return {
    createFile(fileName) {
      const file = prepareTemporaryFile(fileName);
      file.create();
      const handle = file.open();
      return {
        appendBytes: (bytes) => handle.writeBytes(bytes),
        closeFile() {
          handle.close();
          return file.uri;
        },
        deleteFile() {
          handle.close();
          file.delete();
        },
      };
    },
    async pickFile() {
      // Messaging and storage apps give a ZIP file various MIME types, so none is filtered out.
      const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
      return file ? { byteCount: file.size, openFile: () => openCopy(file) } : undefined;
    },
  };
}
