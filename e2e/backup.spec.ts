import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('restores a backup during onboarding after all data was deleted', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Backup' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create a backup' }).click();
  const archivePath = await (await downloadPromise).path();
  await page.goBack();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByText(/You will lose/)).toBeVisible();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await page.getByRole('button', { name: 'Restore a backup' }).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose the file' }).click();
  await (await fileChooserPromise).setFiles(archivePath);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
});
