import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { openApp } from './open-app';

const SOMALI_SURAH_URL = new URL(
  '../packages/scripture/generated/quran/so/2.json',
  import.meta.url,
);

async function translateIntoSomali(page: Page) {
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('radio', { name: 'Soomaali' }).click();
  await expect(page.getByRole('radio', { name: 'Soomaali' })).toBeChecked();
  await page.getByRole('button', { name: 'Translate photo' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
}

test('translates a photo of a verse into Somali and saves it to history', async ({ page }) => {
  const somaliVerses = JSON.parse(readFileSync(SOMALI_SURAH_URL, 'utf8')) as string[];
  const translation = page.getByText(String(somaliVerses[152]));
  await openApp(page, '/scan');
  await page.getByRole('button', { name: 'Translate' }).click();

  await translateIntoSomali(page);
  await expect(translation).toBeVisible();
  await page.getByRole('button', { name: 'Save to history' }).click();
  await expect(page.getByText('Saved to history')).toBeVisible();
  await page.goBack();
  await page.getByRole('button', { name: /^History/ }).click();

  await expect(translation).toBeVisible();
});

test('finds both verses of a leaflet and the repetitions of one', async ({ page }) => {
  await openApp(page, '/translate', { device: { samplePhotoId: 'leaflet' } });

  await translateIntoSomali(page);

  await expect(page.getByRole('link', { name: /2:152/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /55:13/ })).toBeVisible();
  await expect(page.getByText('55:77')).toBeVisible();
});
