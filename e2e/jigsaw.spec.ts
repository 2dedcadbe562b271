import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { openApp } from './open-app';

type JigsawLabels = Record<'start' | 'piece' | 'cell' | 'complete', string>;

function readLabels(language: string) {
  const path = `../apps/mobile/src/features/play/jigsaw/locales/${language}.json`;
  return JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8')) as JigsawLabels;
}

async function dragFirstPieceToTargetCell(page: Page, labels: JigsawLabels) {
  const piecePattern = new RegExp(labels.piece.replace(/{{\w+}}/g, '(\\d)'));
  const piece = page.getByRole('button', { name: piecePattern }).first();
  const [, row = '', column = ''] =
    piecePattern.exec(String(await piece.getAttribute('aria-label'))) ?? [];
  const cellName = labels.cell.replace('{{row}}', row).replace('{{column}}', column);
  await piece.dragTo(page.getByRole('button', { name: cellName }), { steps: 30 });
}

for (const { language, viewport } of [
  { language: 'en', viewport: { width: 390, height: 844 } },
  { language: 'ur', viewport: { width: 320, height: 568 } },
]) {
  test(`completes a 3×3 jigsaw by dragging (${language}, ${viewport.width}×${viewport.height})`, async ({
    page,
  }) => {
    const labels = readLabels(language);
    await page.setViewportSize(viewport);
    await openApp(page, '/jigsaw/badshahi', { settings: { language } });
    await page.getByRole('button', { name: labels.start }).click();

    for (let placedCount = 1; placedCount <= 9; placedCount += 1) {
      await dragFirstPieceToTargetCell(page, labels);
      await expect(page.getByText(`${placedCount}/9`)).toBeVisible();
    }

    await expect(page.getByRole('heading', { name: labels.complete })).toBeVisible();
  });
}
