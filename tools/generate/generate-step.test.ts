import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../apps/server/dev/harness/synthetic-corpus';
import { runStep } from './generate-step';

function createStep() {
  const sourceDirectory = createTemporaryDirectory();
  const inputPath = path.join(sourceDirectory, 'input.txt');
  const modulePath = path.join(sourceDirectory, 'step.ts');
  writeFileSync(modulePath, "import './imported';");
  writeFileSync(path.join(sourceDirectory, 'imported.ts'), '');
  const outputDirectory = createTemporaryDirectory();
  const createFiles = vi.fn(() => ({
    'output.txt': existsSync(inputPath) ? 'published' : 'fallback',
  }));
  return {
    step: { modulePath, outputDirectory, inputPaths: [inputPath], createFiles },
    sourceDirectory,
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

  it.each([
    ['imported.ts', 2],
    ['unrelated.ts', 1],
  ])('after an edit of %s has run the step %i times', async (fileName, expectedRunCount) => {
    const { step, sourceDirectory } = createStep();
    await runStep(step);

    writeFileSync(path.join(sourceDirectory, fileName), 'export const value = 1;');
    await runStep(step);

    expect(step.createFiles).toHaveBeenCalledTimes(expectedRunCount);
  });

  it('restores a deleted output', async () => {
    const { step, outputPath } = createStep();
    await runStep(step);

    rmSync(outputPath);
    await runStep(step);

    expect(readFileSync(outputPath, 'utf8')).toBe('fallback');
  });
});
