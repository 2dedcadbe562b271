import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { runSuite } from './evaluation-suite';

function createSuite(predictor = { predict: ({ text }) => ({ length: text.length }) }) {
  return { recordSchema: z.object({ text: z.string() }), createPredictor: () => predictor };
}

describe('runSuite', () => {
  it('reads a file with a byte order mark, CRLF and blank lines', async () => {
    const results = await runSuite(
      createSuite(),
      '\ufeff{"id":"first","text":"ab"}\r\n\r\n{"text":"c"}\r\n',
    );

    expect(results).toMatchObject([
      { id: 'first', prediction: { length: 2 } },
      { id: 3, prediction: { length: 1 } },
    ]);
  });

  it.each(['{"text":', '{"text":1}'])('names the line of the invalid record %s', async (line) => {
    await expect(runSuite(createSuite(), `{"text":"a"}\n${line}`)).rejects.toThrow(
      'Input line 2 is invalid',
    );
  });

  it('closes the predictor when a prediction fails', async () => {
    const predictor = { predict: () => Promise.reject(new Error('failed')), close: vi.fn() };

    await expect(runSuite(createSuite(predictor), '{"text":"a"}')).rejects.toThrow('failed');

    expect(predictor.close).toHaveBeenCalledOnce();
  });
});
