import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeCorpusFile,
} from '../../apps/server/dev/harness/synthetic-corpus';
import { listOutdatedEntries } from '../../apps/server/src/corpus/corpus-manifest';
import { downloadCorpus } from './download-corpus';

const CONTENT = 'Synthetic corpus file';

const ROUTES = {
  '/complete': (response) => response.end(CONTENT),
  '/missing': (response) => response.writeHead(404).end(),
  '/modified': (response) => response.end(CONTENT.toUpperCase()),
  '/oversized': (response) => response.end(CONTENT.repeat(2)),
  '/disconnected': (response) => response.write(CONTENT[0], () => response.destroy()),
  '/stalled': (response) => response.write(CONTENT[0]),
};

let server;
let serverUrl;
let corpusDirectory;

beforeEach(async () => {
  corpusDirectory = createTemporaryDirectory();
  server = createServer((request, response) => ROUTES[request.url](response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
});
afterEach(() => {
  server.close().closeAllConnections();
});

function createEntry(route) {
  return {
    path: `hadith/${route}.json`,
    url: `${serverUrl}/${route}`,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
    byteCount: CONTENT.length,
  };
}

function downloadEntries(entries, options = {}) {
  return downloadCorpus(entries, corpusDirectory, {
    idleTimeoutMs: 30_000,
    onProgress: () => undefined,
    ...options,
  });
}

describe('downloadCorpus', () => {
  it('writes a file whose checksum matches', async () => {
    const failures = await downloadEntries([createEntry('complete')]);

    expect(failures).toEqual([]);
    expect(readFileSync(path.join(corpusDirectory, 'hadith/complete.json'), 'utf8')).toBe(CONTENT);
  });

  it('reports progress for every byte', async () => {
    let byteCount = 0;

    await downloadEntries([createEntry('complete')], {
      onProgress: (count) => (byteCount += count),
    });

    expect(byteCount).toBe(CONTENT.length);
  });

  it.each([
    ['missing', 'HTTP status 404'],
    ['modified', 'SHA-256 must be'],
    ['oversized', `the response exceeds ${CONTENT.length} bytes`],
    ['disconnected', 'terminated'],
  ])('reports a %s response and writes nothing', async (route, expectedReason) => {
    const failures = await downloadEntries([createEntry(route)]);

    expect(failures).toEqual([expect.stringContaining(`hadith/${route}.json: ${expectedReason}`)]);
    expect(readdirSync(corpusDirectory)).toEqual([]);
  });

  it('aborts a stalled response after idleTimeoutMs', async () => {
    const failures = await downloadEntries([createEntry('stalled')], { idleTimeoutMs: 100 });

    expect(failures).toEqual(['hadith/stalled.json: no data received for 100 ms']);
  });

  it('continues with the other files after HTTP errors', async () => {
    await downloadEntries([...Array(6).fill(createEntry('missing')), createEntry('complete')]);

    expect(readdirSync(path.join(corpusDirectory, 'hadith'))).toEqual(['complete.json']);
  });

  it('cancels the queue when the server is unreachable', async () => {
    await once(server.close(), 'close');

    const failures = await downloadEntries(Array(10).fill(createEntry('complete')));

    expect(failures.slice(-2)).toEqual([
      expect.stringContaining('ECONNREFUSED'),
      '6 more files were not attempted',
    ]);
  });

  it('reports a file that cannot be written', async () => {
    writeCorpusFile(corpusDirectory, 'hadith', 'A file in place of the directory');

    const failures = await downloadEntries([createEntry('complete')]);

    expect(failures).toEqual([expect.stringContaining('hadith/complete.json: EEXIST')]);
  });
});

describe('listOutdatedEntries', () => {
  it('lists the missing and the modified files', () => {
    writeCorpusFile(corpusDirectory, 'hadith/complete.json', CONTENT);
    writeCorpusFile(corpusDirectory, 'hadith/modified.json', CONTENT.toUpperCase());
    const outdatedEntries = [createEntry('missing'), createEntry('modified')];

    const entries = listOutdatedEntries(
      [createEntry('complete'), ...outdatedEntries],
      corpusDirectory,
    );

    expect(entries).toEqual(outdatedEntries);
  });
});
