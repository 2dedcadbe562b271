import { listPlatformFiles, listTestsOfFile } from './platform-tests';

it.each(listPlatformFiles())('runs a test of %s under the Android preset', (filePath) => {
  expect(listTestsOfFile(filePath)).not.toEqual([]);
});
