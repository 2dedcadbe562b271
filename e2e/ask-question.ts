import type { Page } from '@playwright/test';

/** The Ask tab stays mounted below a conversation, so the last composer is the one in front. */
export async function askQuestion(page: Page, question: string) {
  await page.getByLabel('Your question').last().fill(question);
  await page.getByRole('button', { name: 'Send' }).last().click();
}
