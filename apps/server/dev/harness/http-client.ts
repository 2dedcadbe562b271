import { randomUUID } from 'node:crypto';
import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import { EventSourceParserStream } from 'eventsource-parser/stream';

export interface PostOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ReceivedEvent {
  event: string | undefined;
  data: unknown;
}

export function postJson(url: string, body: unknown, options: PostOptions = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      [INSTALL_ID_HEADER]: randomUUID(),
      ...options.headers,
    },
    body: JSON.stringify(body),
    signal: options.signal,
  });
}

export async function* streamEvents(response: Response): AsyncGenerator<ReceivedEvent> {
  if (!response.ok || !response.body) {
    throw new Error(
      `expected an event stream, received ${response.status} ${await response.text()}`,
    );
  }
  const messages = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { event, data } of messages) yield { event, data: JSON.parse(data) };
}

export async function readEvents(response: Response): Promise<ReceivedEvent[]> {
  const events: ReceivedEvent[] = [];
  for await (const event of streamEvents(response)) events.push(event);
  return events;
}

/** Reads up to the first event named `name`, and leaves the stream open. */
export async function waitForEvent(
  events: AsyncIterator<ReceivedEvent>,
  name: string,
): Promise<ReceivedEvent> {
  for (let result = await events.next(); !result.done; result = await events.next()) {
    if (result.value.event === name) return result.value;
  }
  throw new Error(`the stream ended without a ${name} event`);
}
