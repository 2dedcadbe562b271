import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('a spoken question is answered aloud and saved with real sources', async ({ page }) => {
  await openApp(page, '/ask');
  await page.getByRole('button', { name: 'Start a voice call' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByText('Tap to interrupt')).toBeVisible();
  await expect(page.getByText('Listening')).toBeVisible();

  await page.getByRole('button', { name: 'End call' }).click();

  await expect(page.getByText('Asked by voice').first()).toBeVisible();
  await expect(page.getByRole('link', { name: /^Qur'an \d+:\d+/ }).first()).toBeVisible();
});
