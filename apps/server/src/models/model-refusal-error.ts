/**
 * `text` is empty when the provider's content filter stopped the output. `source` is 'output' when
 * the model wrote `text` into a field of the requested JSON.
 */
export class ModelRefusalError extends Error {
  constructor(
    readonly text: string,
    readonly source: 'provider' | 'output' = 'provider',
  ) {
    super('model refused the request');
  }
}
