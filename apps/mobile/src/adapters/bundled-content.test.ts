import { createBundledContent } from './bundled-content';

const mockReadText = jest.fn();

jest.mock('../bundled-modules', () => ({
  contentModules: Object.assign(() => 7, { keys: () => ['./sample/1.content'] }),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { text: () => mockReadText(uri) };
  },
}));

beforeEach(() => {
  mockReadText.mockReset().mockImplementation(async (uri) => JSON.stringify({ uri }));
});

it('parses the local copy of an asset', async () => {
  expect(await createBundledContent().readJson('sample/1')).toEqual({ uri: 'file:///7' });
});

it('reads a file once for concurrent callers', async () => {
  const content = createBundledContent();

  await Promise.all([content.readJson('sample/1'), content.readJson('sample/1')]);

  expect(mockReadText).toHaveBeenCalledTimes(1);
});

it('caches a file after it is read', async () => {
  const content = createBundledContent();

  const value = await content.readJson('sample/1');

  expect(content.getCachedJson('sample/1')).toBe(value);
});

it('does not cache a failure', async () => {
  const content = createBundledContent();
  mockReadText.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(content.readJson('sample/1')).rejects.toThrow('ENOSPC');

  expect(await content.readJson('sample/1')).toEqual({ uri: 'file:///7' });
});

it.each([
  ['sample/1', true],
  ['sample/2', false],
])('reports whether %s was generated', (path, expected) => {
  expect(createBundledContent().hasFile(path)).toBe(expected);
});
