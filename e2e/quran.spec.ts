import { expect, test, type Page } from '@playwright/test';
import { existsSync } from 'node:fs';
import { openApp } from './open-app';

const HAS_MUSHAF = existsSync(
  new URL('../apps/mobile/generated/content/mushaf/madani/outlines.content', import.meta.url),
);
/** A page's number is the only thing between two verses. */
const MAX_ROW_GAP = 70;

/** The mounted verses of the newest reader, with their edges relative to the top of the list. */
function listVerseRows(page: Page) {
  return page
    .getByTestId('verse-list')
    .last()
    .evaluate((list) =>
      [...list.querySelectorAll<HTMLElement>('[data-testid^="verse-row-"]')].map((row) => ({
        verseNumber: Number(row.dataset.testid?.split('-').at(-1)),
        top: row.getBoundingClientRect().top - list.getBoundingClientRect().top,
        bottom: row.getBoundingClientRect().bottom - list.getBoundingClientRect().top,
      })),
    );
}

async function getTopVerseNumber(page: Page) {
  return (await listVerseRows(page)).find(({ bottom }) => bottom > 40)?.verseNumber;
}

async function expectConsecutiveVerses(page: Page) {
  const rows = await listVerseRows(page);
  rows.slice(1).forEach((row, index) => {
    expect(row.verseNumber).toBe(rows[index].verseNumber + 1);
    expect(row.top - rows[index].bottom).toBeGreaterThan(-1);
    expect(row.top - rows[index].bottom).toBeLessThan(MAX_ROW_GAP);
  });
  expect(rows.at(-1)?.bottom).toBeGreaterThan(page.viewportSize().height);
}

async function scrollVerses(page: Page, distance: number) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(150);
}

/** By touch, because a browser ends a mouse drag with a click. */
async function swipeRight(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let x = 60; x <= 330; x += 30) {
    const type = x === 60 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 400 }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const START_VERSES = ['2:2', '2:156', '2:255', '2:282', '4:12', '13:28', '18:50', '26:200', '65:3'];

for (const [language, readerTextSizePercent, width] of [
  ['en', 100, 390],
  ['ur', 180, 360],
  ['bn', 140, 390],
  ['ms', 160, 320],
  ['so', 80, 768],
  ['fr', 120, 430],
] as const) {
  test(`shows consecutive verses from any start in ${language} at ${readerTextSizePercent}%`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, '/quran', { settings: { language, readerTextSizePercent } });

    for (const reference of START_VERSES) {
      await test.step(reference, async () => {
        await page.getByRole('textbox').fill('');
        await expect(page.getByRole('tablist')).toBeVisible();
        await page.getByRole('textbox').fill(reference);
        await page.getByTestId('verse-card').click();

        await expect.poll(() => getTopVerseNumber(page)).toBe(Number(reference.split(':')[1]));
        await expectConsecutiveVerses(page);
        await page.goBack();
      });
    }
  });
}

test('scrolls back from a linked verse without a jump', async ({ page }) => {
  await openApp(page, '/quran/2?verse=156');
  await expect.poll(() => getTopVerseNumber(page)).toBe(156);

  for (let step = 0; step < 15; step++) {
    const before = (await listVerseRows(page)).find(({ bottom }) => bottom > 0);
    await scrollVerses(page, -400);

    await expect
      .poll(
        async () =>
          (await listVerseRows(page)).find(({ verseNumber }) => verseNumber === before.verseNumber)
            ?.top,
      )
      .toBeCloseTo(before.top + 400, -1);
  }
});

test('keeps the reading position through a change of text size', async ({ page }) => {
  await openApp(page, '/quran/18?from=45', { settings: { readerView: 'translation' } });
  await expect.poll(() => getTopVerseNumber(page)).toBe(45);
  while ((await getTopVerseNumber(page)) < 50) await scrollVerses(page, 200);

  await page.getByRole('button', { name: 'Reading options' }).click();
  await page.getByRole('button', { name: 'Larger text' }).click();
  await expect(page.getByText('120%')).toBeVisible();

  await expect.poll(() => getTopVerseNumber(page)).toBe(50);
});

test('turns a mushaf page with a swipe and bookmarks one of its verses', async ({ page }) => {
  test.skip(!HAS_MUSHAF, 'The mushaf pages need the corpus');
  await openApp(page, '/quran');
  await page.getByRole('textbox').fill('page 41');
  await page.getByRole('button', { name: 'Page 41' }).click();
  await expect(page.getByRole('button', { name: 'Verse 2:249' })).toBeVisible();

  await swipeRight(page);
  await expect(page.getByText('Page 42 · Juz 3')).toBeVisible();
  await page.getByRole('button', { name: 'Verse 2:255' }).click();
  await expect(page.getByRole('heading', { name: 'Tafsir' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bookmark' }).click();

  await expect(page.getByRole('checkbox', { name: 'Bookmark' })).toBeChecked();
});
