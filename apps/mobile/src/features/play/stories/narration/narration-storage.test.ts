import { createFakeFileStore } from '../../../../../dev/fakes/file-store';
import { trimNarrationFiles } from './narration-storage';

it('deletes the oldest narration beyond the limit and no other file', async () => {
  const files = new Map();
  const fileStore = createFakeFileStore(files);
  for (const path of ['scans/1.jpg', 'narration/1.wav', 'narration/2.wav', 'narration/3.wav'])
    await fileStore.writeFile(path, new Uint8Array(30));

  await trimNarrationFiles(fileStore, 60);

  expect([...files.keys()]).toEqual(['scans/1.jpg', 'narration/2.wav', 'narration/3.wav']);
});
