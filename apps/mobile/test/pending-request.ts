/** A service method that, like a slow request, settles only when its signal aborts. */
export function createPendingRequest() {
  return jest.fn(
    (_input: unknown, signal: AbortSignal) =>
      new Promise<never>((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      }),
  );
}
