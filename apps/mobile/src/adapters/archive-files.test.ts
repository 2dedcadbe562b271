import { File, Paths } from 'expo-file-system';
import { createArchiveFiles } from './archive-files';

function writeArchive(fileName, ...chunks) {
  const archive = createArchiveFiles().createFile(fileName);
  for (const chunk of chunks) archive.appendBytes(Uint8Array.from(chunk));
  return new File(archive.closeFile());
}

it('appends chunks in order', async () => {
  const file = writeArchive('backup.zip', [1, 2], [3]);

  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
});

it('deletes the previous archive', () => {
  const previousFile = writeArchive('monday.zip', [1]);

  writeArchive('tuesday.zip', [2]);

  expect(previousFile.exists).toBe(false);
});

it("reads a range of the picked file and leaves the user's copy", async () => {
  const pickedFile = new File(Paths.document, 'picked.zip');
  pickedFile.write(Uint8Array.of(1, 2, 3, 4));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: pickedFile, canceled: false });
  const archive = await (await createArchiveFiles().pickFile()).openFile();

  const bytes = archive.readBytes(1, 2);
  archive.closeFile();

  expect([...bytes]).toEqual([2, 3]);
  expect(pickedFile.exists).toBe(true);
});

it('returns undefined when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await createArchiveFiles().pickFile()).toBeUndefined();
});
