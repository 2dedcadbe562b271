import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { APP_PORT, SERVER_PORT, SERVER_URL } from './e2e/addresses';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const apiServer = {
  command: 'tsx apps/server/dev/main.ts',
  url: `${SERVER_URL}/health`,
  env: { PORT: String(SERVER_PORT) },
  timeout: 300_000,
};

const previewServer = {
  command: `npm run export --workspace @companion/mobile-dev && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} apps/mobile/dev/dist`,
  url: `http://127.0.0.1:${APP_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
  timeout: 900_000,
};

// E2E_APP_URL names a preview that is already running, which saves the export.
const runningPreviewUrl = process.env.E2E_APP_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? previewServer.url,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl ? [apiServer] : [apiServer, previewServer],
});
