import type { Page } from '@playwright/test';
import { DEMO_PASSCODE } from '@/domain/wire/auth';

export async function signInAtTheForm(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).fill(DEMO_PASSCODE);
}
