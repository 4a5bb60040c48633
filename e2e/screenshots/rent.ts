import type { Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { fillField, press } from '../support/preview';
import { defineScreenshots, pathToFirst } from '../support/screenshots';

const PREVIEW_DELAY_MS = 600;

/** Returns a `path` function for a running lease that is paid by cheques and not yet renewed. */
function pathToChequeLease(route: string) {
  return async (client: AxiosInstance) => {
    const { data } = await client.get('/cheques?direction=in&status=pending&order=desc');
    const cheque = data.items.filter((item) => item.purpose === 'rent' && item.contractId)[12];
    return route.replace(':id', cheque.contractId);
  };
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function enterCheques(page: Page, t: (key: string) => string) {
  await fillField(page, t('rent.plan.firstChequeNumber'), '004125');
  await page.waitForTimeout(PREVIEW_DELAY_MS);
  await scrollToText(page, t('rent.plan.cheques'));
}

const terminatedPath = (route: string) => pathToFirst('/contracts?status=terminated', route);

defineScreenshots('rent', {
  lease: { path: pathToChequeLease('/contracts/:id') },
  'settled-lease': {
    path: pathToFirst('/contracts?status=expired', '/contracts/:id'),
    interact: (page, t) => scrollToText(page, t('rent.figures.depositHeld')),
  },
  'lease-edit': { path: pathToChequeLease('/contracts/:id/edit') },
  renewal: { path: pathToChequeLease('/contracts/:id/renew') },
  schedule: { path: pathToChequeLease('/contracts/:id/renew'), interact: enterCheques },
  'schedule-row': {
    path: pathToChequeLease('/contracts/:id/renew'),
    interact: async (page, t) => {
      await enterCheques(page, t);
      await page.getByText(/004126/).click();
    },
  },
  termination: { path: pathToChequeLease('/contracts/:id/terminate') },
  settlement: { path: terminatedPath('/contracts/:id/settle') },
  'receipt-form': { path: pathToChequeLease('/receipts/new?contractId=:id') },
  'fee-form': { path: terminatedPath('/fees/new?contractId=:id') },
  receipts: { path: '/receipts' },
  'receipts-empty': { path: '/receipts', account: 'newOwner' },
  receipt: { path: pathToFirst('/receipts', '/receipts/:id') },
  'receipt-edit': {
    path: pathToFirst('/receipts', '/receipts/:id'),
    interact: async (page, t) => {
      await press(page, t('common.actions.moreActions'));
      await press(page, t('rent.receipts.edit'));
    },
  },
  void: {
    path: pathToFirst('/receipts', '/receipts/:id'),
    interact: async (page, t) => {
      await press(page, t('common.actions.moreActions'));
      await press(page, t('rent.receipts.void'));
    },
  },
});
