import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../apps/server/test/synthetic-corpus';
import { runStep } from './generate-step';

function createStep() {
  const inputPath = path.join(createTemporaryDirectory(), 'input.txt');
  const outputDirectory = createTemporaryDirectory();
  const createFiles = vi.fn(() => ({
    'output.txt': existsSync(inputPath) ? 'published' : 'fallback',
  }));
  return {
    step: { outputDirectory, inputPaths: [inputPath], createFiles },
    inputPath,
    outputPath: path.join(outputDirectory, 'output.txt'),
  };
}

describe('runStep', () => {
  it('skips a step whose inputs and outputs are unchanged', async () => {
    const { step } = createStep();

    await runStep(step);
    await runStep(step);

    expect(step.createFiles).toHaveBeenCalledOnce();
  });

  it('regenerates when a missing input appears', async () => {
    const { step, inputPath, outputPath } = createStep();
    await runStep(step);

    writeFileSync(inputPath, 'input');
    await runStep(step);

    expect(readFileSync(outputPath, 'utf8')).toBe('published');
  });

  it('restores a deleted output', async () => {
    const { step, outputPath } = createStep();
    await runStep(step);

    rmSync(outputPath);
    await runStep(step);

    expect(readFileSync(outputPath, 'utf8')).toBe('fallback');
  });
});
