import { expect, type Page, test } from '@playwright/test';

import { createLongDraft } from '../support/journal';
import { lengthenResponses } from '../support/longContent';
import { fillField, getSession, openPreview, press } from '../support/preview';

function getInput(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

test.describe('the form of an entry with 500 lines', () => {
  test.beforeEach(async ({ page }) => {
    const session = await getSession('owner');
    const id = await createLongDraft(session.client, 500);
    await openPreview(page, `/journal-entries/${id}/edit`, session);
  });

  test('returns to an unmounted line with an error, which kept its text', async ({ page }) => {
    await fillField(page, 'Credit of line 2', '7');
    await press(page, 'Add line');
    await expect(getInput(page, 'Credit of line 501')).toBeInViewport();
    await expect(getInput(page, 'Credit of line 2')).toHaveCount(0);

    await press(page, 'Save draft');

    await expect(page.getByText('Fill one side only.')).toBeInViewport();
    await expect(getInput(page, 'Credit of line 2')).toBeFocused();
    await expect(getInput(page, 'Credit of line 2')).toHaveValue('7');
  });

  test('keeps the focus while the user types', async ({ page }) => {
    await getInput(page, 'Credit of line 1').pressSequentially('1234');

    await expect(getInput(page, 'Credit of line 1')).toBeFocused();
    await expect(getInput(page, 'Credit of line 1')).toHaveValue('1234');
  });

  test('moves to the next line with the return key', async ({ page }) => {
    await press(page, 'Add line');

    await getInput(page, 'Credit of line 500').press('Enter');

    await expect(getInput(page, 'Debit of line 501')).toBeFocused();
  });

  test("keeps the next line's text when a line is removed", async ({ page }) => {
    await fillField(page, 'Debit of line 2', '22');

    await press(page, 'Remove line 1');

    await expect(getInput(page, 'Debit of line 1')).toHaveValue('22');
  });

  test('saves no empty line in place of a removed last line', async ({ page }) => {
    await press(page, 'Add line');
    await press(page, 'Remove line 501');

    const request = page.waitForRequest((request) => request.method() === 'PATCH');
    await press(page, 'Save draft');

    expect((await request).postDataJSON().lines).toHaveLength(500);
  });
});

test('a narrow ledger shows whole memos beside 12-digit amounts', async ({ page }) => {
  const session = await getSession('owner');
  const [account] = (await session.client.get('/accounts?search=1120')).data.items;
  await page.setViewportSize({ width: 320, height: 640 });
  await lengthenResponses(page);

  await openPreview(page, `/accounts/${account.id}`, session);

  const memo = page
    .getByRole('button', { name: /JE-\d+/ })
    .first()
    .getByText(/International/);
  await memo.waitFor();
  expect(await memo.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});
