import { expect, test } from '@playwright/test';
import { askQuestion } from './ask-question';
import { openApp } from './open-app';

test('a new user reads an answer with real evidence and four sourced positions', async ({
  page,
}) => {
  await openApp(page, '/', { settings: { onboarded: false } });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('tab', { name: 'Ask' }).click();
  await expect(page.getByText('Ask your first question')).toBeVisible();

  await askQuestion(page, 'Is wudu broken by sleeping?');

  for (const name of ['Summary', 'Hanafi', 'Maliki', "Shafi'i", 'Hanbali']) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: /^Qur'an \d+:\d+/ }).first()).toBeVisible();
  await expect(page.getByText('Sahih (authentic)').first()).toBeVisible();
  await expect(page.getByText(/^Main ruling: .+, p\. \d+/)).toHaveCount(4);
});

test('a conversation survives a reload', async ({ page }) => {
  await openApp(page, '/ask');
  await askQuestion(page, 'Is zakat due on jewellery?');
  await page.getByRole('heading', { name: 'The four schools' }).waitFor();

  await openApp(page, '/ask');

  await expect(page.getByRole('button', { name: 'Is zakat due on jewellery?' })).toBeVisible();
});
