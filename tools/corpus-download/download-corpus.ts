import path from 'node:path';
import pLimit from 'p-limit';
import { computeSha256, type ManifestEntry } from '../../apps/server/src/corpus/corpus-manifest';
import { writeFileAtomically } from '../atomic-file';

interface DownloadOptions {
  /** A download fails after this long without receiving a byte. */
  idleTimeoutMs: number;
  onProgress: (chunkByteCount: number) => void;
}

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** A response whose status, length or checksum is wrong. */
class ResponseError extends Error {}

async function fetchContent(
  { url, byteCount }: ManifestEntry,
  { idleTimeoutMs, onProgress }: DownloadOptions,
): Promise<Buffer> {
  const abortController = new AbortController();
  const idleTimer = setTimeout(() => {
    abortController.abort(new Error(`no data received for ${idleTimeoutMs} ms`));
  }, idleTimeoutMs);
  try {
    const response = await fetch(url, { signal: abortController.signal });
    if (!response.ok || !response.body) throw new ResponseError(`HTTP status ${response.status}`);

    const chunks: Uint8Array[] = [];
    let receivedByteCount = 0;
    for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
      idleTimer.refresh();
      receivedByteCount += chunk.length;
      if (receivedByteCount > byteCount)
        throw new ResponseError(`the response exceeds ${byteCount} bytes`);
      chunks.push(chunk);
      onProgress(chunk.length);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
  }
}

async function downloadFile(
  entry: ManifestEntry,
  corpusDirectory: string,
  options: DownloadOptions,
): Promise<void> {
  const content = await fetchContent(entry, options);
  const sha256 = computeSha256(content);
  if (sha256 !== entry.sha256)
    throw new ResponseError(`SHA-256 must be ${entry.sha256}, received ${sha256}`);

  const filePath = path.join(corpusDirectory, entry.path);
  writeFileAtomically(filePath, content);
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? `${error.message} (${error.cause.message})` : error.message;
}

/**
 * Downloads `entries` and returns one message for each failure. A file is written only once its
 * checksum matches. A network or disk failure cancels the queue, because it would affect every other entry.
 */
export async function downloadCorpus(
  entries: ManifestEntry[],
  corpusDirectory: string,
  options: DownloadOptions,
): Promise<string[]> {
  const limitConcurrency = pLimit(CONCURRENT_DOWNLOAD_COUNT);
  const failures: string[] = [];
  let isCancelled = false;
  let skippedCount = 0;

  async function attemptDownload(entry: ManifestEntry): Promise<void> {
    if (isCancelled) {
      skippedCount += 1;
      return;
    }
    try {
      await downloadFile(entry, corpusDirectory, options);
    } catch (error) {
      failures.push(`${entry.path}: ${describeError(error)}`);
      if (!(error instanceof ResponseError)) isCancelled = true;
    }
  }

  await Promise.all(entries.map((entry) => limitConcurrency(attemptDownload, entry)));
  if (skippedCount > 0) failures.push(`${skippedCount} more files were not attempted`);
  return failures;
}
