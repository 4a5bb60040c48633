import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { fillField, press } from '../support/preview';
import { defineScreenshots, pathToFirst, type Scenario } from '../support/screenshots';
import { drawPhoto, pickFiles } from '../support/uploads';

type Translate = Parameters<Scenario['interact']>[1];

const formPath = pathToFirst('/parties', '/uploads/new?parentType=party&parentId=:id');

async function findContractFiles(client: AxiosInstance) {
  const { data } = await client.get('/audit-events?entity=attachment&limit=200');
  const { parentId } = data.items.find(({ label }) => label.endsWith('.pdf'));
  return `/attachments?parentType=contract&parentId=${parentId}`;
}

async function pickPhotos(page: Page, t: Translate) {
  const photos = await Promise.all(Array.from({ length: 8 }, (_, i) => drawPhoto(page, i)));
  const report = { name: 'Report.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1') };
  await fillField(page, t('attachments.upload.description'), 'Move-out inspection, unit 302');
  await pickFiles(page, t('attachments.picker.documents'), [...photos, report]);
  await page.getByText(report.name).waitFor();
}

/** Of nine files, the fourth fails, four arrive, three hang and one waits. */
async function startBatch(page: Page, t: Translate) {
  let requestCount = 0;
  await page.route('**/attachments', async (route) => {
    requestCount += 1;
    if (requestCount === 4) await route.abort();
    else if (requestCount <= 5) await route.continue();
  });
  await pickPhotos(page, t);
  await page.getByRole('button').last().click();
  await page.getByRole('progressbar', { name: 'IMG_8.jpg' }).waitFor();
}

defineScreenshots('attachments', {
  list: { path: findContractFiles, interact: (page) => page.waitForLoadState('networkidle') },
  empty: { path: pathToFirst('/buildings', '/attachments?parentType=building&parentId=:id') },
  viewer: { path: findContractFiles, interact: (page) => press(page, 'IMG_2042.jpg') },
  form: { path: formPath },
  selection: { path: formPath, interact: pickPhotos },
  camera: {
    path: formPath,
    interact: async (page, t) => {
      await press(page, t('attachments.picker.camera'));
      await press(page, t('attachments.camera.takePhoto'));
    },
  },
  progress: { path: formPath, interact: startBatch },
  'progress-offline': { path: formPath, interact: startBatch, state: 'offline' },
  'on-record': {
    path: pathToFirst('/parties', '/parties/:id'),
    interact: async (page, t) => {
      await press(page, t('attachments.add'));
      await startBatch(page, t);
      await press(page, t('common.actions.back'));
      await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
    },
  },
  'queue-empty': { path: '/uploads' },
  'stored-list': {
    path: '/parties',
    state: 'offline',
    interact: async (page) => {
      await page.route('**/parties*', (route) =>
        route.request().isNavigationRequest() ? route.continue() : route.abort(),
      );
      await page.reload();
      await page.getByRole('alert').waitFor();
    },
  },
});
