import type { Page } from '@playwright/test';
import { SERVER_URL } from './addresses';

/** Opens the preview at `route` against the dev server, onboarded unless `settings` says otherwise. */
export async function openApp(page: Page, route: string, { settings = {}, device = {} } = {}) {
  const parameters = new URLSearchParams({
    server: SERVER_URL,
    settings: JSON.stringify({ onboarded: true, ...settings }),
    device: JSON.stringify(device),
  });
  await page.goto(`${route}${route.includes('?') ? '&' : '?'}${parameters}`);
}
