import { Readable } from 'node:stream';

/** Keeps reading `source` while the consumer is busy, and then yields only the newest item. */
export async function* skipToLatest<Item>(source: AsyncIterable<Item>): AsyncGenerator<Item> {
  const buffer = Readable.from(source, { highWaterMark: Number.MAX_SAFE_INTEGER });
  for await (const item of buffer) {
    if (buffer.readableLength === 0) yield item as Item;
  }
}
