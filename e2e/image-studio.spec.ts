import { expect, test, type Page } from '@playwright/test';
import { openApp } from './open-app';

async function generateImage(page: Page, prompt: string) {
  await page.getByRole('textbox').fill(prompt);
  await page.getByRole('button', { name: 'Generate image' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByRole('button', { name: 'Save to photos' })).toBeVisible();
}

test.beforeEach(({ page }) => openApp(page, '/image-studio'));

test('charges 5 gems for an image', async ({ page }) => {
  await generateImage(page, 'Ottoman tiles');

  await page.goBack();

  await expect(page.getByRole('button', { name: '5 gems' })).toBeVisible();
});

test('keeps an image in the gallery across a restart', async ({ page }) => {
  await generateImage(page, 'Ottoman tiles');

  await openApp(page, '/image-studio/gallery');

  await expect(page.getByRole('button', { name: 'Ottoman tiles' })).toBeVisible();
});

test("saves calligraphy as a captured PNG instead of the server's JPEG", async ({ page }) => {
  await page.getByRole('radio', { name: 'Calligraphy' }).click();
  await page.getByRole('button', { name: 'Choose the words' }).click();
  await page.getByRole('radio', { name: 'With hardship comes ease' }).click();

  await generateImage(page, 'Green and gold');

  await expect(page.getByRole('img').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/png;base64,iVBORw0KGgo/,
  );
});

test('empties the gallery and resets the balance with Delete all data', async ({ page }) => {
  await generateImage(page, 'Ottoman tiles');
  await openApp(page, '/delete-data');

  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: /Image studio/ }).click();

  await expect(page.getByText('No images yet')).toBeVisible();
  await expect(page.getByRole('button', { name: '10 gems' })).toBeVisible();
});
