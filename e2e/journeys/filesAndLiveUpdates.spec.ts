import { expect, test } from '@playwright/test';

import { getSession, openPreview, press } from '../support/preview';
import { drawPhoto, pickFiles } from '../support/uploads';

test('a photo queued offline arrives resized', async ({ page, context }) => {
  const session = await getSession('owner');
  const { data: party } = await session.client.post('/parties', { name: 'Reef', kind: 'person' });
  const params = { parentType: 'party', parentId: party.id };
  await openPreview(page, `/uploads/new?${new URLSearchParams(params)}`, session);
  await pickFiles(page, 'Photos', [await drawPhoto(page, 0, 3000, 4000)]);
  await context.setOffline(true);
  await press(page, 'Upload 1 file');
  await expect(page.getByText('Queued')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('1 of 1 uploaded')).toBeVisible();
  const [{ id }] = (await session.client.get('/attachments', { params })).data.items;
  const { data } = await session.client.get(`/attachments/${id}/content`, {
    responseType: 'arraybuffer',
  });
  const size = await page.evaluate(async (bytes) => {
    const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    return { width, height };
  }, Array.from<number>(data));
  expect(size).toEqual({ width: 1536, height: 2048 });
});

test("a colleague's edit appears without a refresh", async ({ page }) => {
  const session = await getSession('owner');
  const { data: party } = await session.client.post('/parties', { name: 'Wasl', kind: 'person' });
  await openPreview(page, `/parties/${party.id}`, session);
  await expect(page.getByText('Wasl', { exact: true })).toBeVisible();

  for (const name of ['Wasl Travel', 'Wasl Cargo']) {
    await session.client.patch(`/parties/${party.id}`, { name });
    await expect(page.getByText(name)).toBeVisible();
  }
});
