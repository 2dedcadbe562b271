import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { vi } from 'vitest';
import { findFreePort } from '../dev/harness/free-port';
import type { ModelConfig } from '../src/models/model-config';
import { createTinyGgufModel } from './tiny-gguf-model';

export const CONTEXT_TOKEN_COUNT = 65_536;
const API_KEY = 'test-key';

/** Runs the `llama-server` on PATH with a generated model. */
export async function startLlamaServer(): Promise<{ config: ModelConfig; close: () => void }> {
  const directory = mkdtempSync(path.join(tmpdir(), 'companion-llama-'));
  const modelPath = path.join(directory, 'tiny.gguf');
  writeFileSync(modelPath, createTinyGgufModel());
  const port = await findFreePort();
  const options = {
    model: modelPath,
    port,
    'api-key': API_KEY,
    'ctx-size': CONTEXT_TOKEN_COUNT,
    temp: 0,
    threads: 1,
    parallel: 1,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  const childProcess = spawn('llama-server', [...flags, '--offline'], { stdio: 'ignore' });
  await once(childProcess, 'spawn');

  const baseUrl = `http://127.0.0.1:${port}/v1`;
  await vi.waitUntil(
    () =>
      fetch(`${baseUrl}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    60_000,
  );
  return {
    config: { baseUrl, name: 'tiny', apiKey: API_KEY, timeoutMs: 180_000, extraBody: {} },
    close() {
      childProcess.kill('SIGKILL');
      rmSync(directory, { recursive: true });
    },
  };
}
