import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { openApp } from './open-app';

const ENGLISH_SURAH_URL = new URL(
  '../packages/scripture/generated/quran/en/2.json',
  import.meta.url,
);

async function checkText(page: Page, text: string) {
  await page.getByLabel('The verse or hadith').fill(text);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

test('marks the word added to a verse, and finds the verse without it', async ({ page }) => {
  const verse = String((JSON.parse(readFileSync(ENGLISH_SURAH_URL, 'utf8')) as string[])[152]);
  await openApp(page, '/scan');
  await page.getByRole('button', { name: 'Check a quote' }).click();

  await checkText(page, verse.replace(' is ', ' is never '));
  await expect(page.getByText('Close to a verse')).toBeVisible();
  await expect(page.getByText('never', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await page.getByRole('button', { name: 'Edit the text' }).click();
  await checkText(page, verse);

  await expect(page.getByText('Found in the Qur’an')).toBeVisible();
  await expect(page.getByRole('link', { name: /2:153/ })).toBeVisible();
});

test('links a popular saying to its topic', async ({ page }) => {
  await openApp(page, '/quote-check');

  await checkText(page, 'The Prophet ﷺ said: Seek knowledge even in China');
  await page.getByRole('button', { name: /The saying/ }).click();

  await expect(page).toHaveURL(/topics\/sayings-knowledge-in-china/);
});
