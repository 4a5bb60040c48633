import { expect, test } from '@playwright/test';

import { addCalendarDays, getToday } from '@/lib/dates';

import { fillField, getSession, openPreview, pickDateTime, press } from '../support/preview';

const KUWAIT_OFFSET_MINUTES = 180;

test('a new user lets a unit and sees it turn to renewing', async ({ page }) => {
  await openPreview(page, '/');

  await press(page, 'Create an account');
  await fillField(page, 'Your name', 'Test Owner');
  await fillField(page, 'Email', 'first-lease@example.com');
  await fillField(page, 'Password', 'journey-password');
  await press(page, 'Create account');

  await fillField(page, 'Name in Arabic', 'الواحة العقارية');
  await fillField(page, 'Name in English', 'Al Waha Real Estate');
  await press(page, 'Kuwait', 'radio');
  await press(page, 'Register company');

  await press(page, 'Properties', 'tab');
  await press(page, 'New building');
  await fillField(page, 'Building name', 'Salmiya Tower');
  await fillField(page, 'Floors', '10');
  await fillField(page, 'Units on each floor', '6');
  await press(page, 'Save');

  await press(page, 'Unit 1001, Vacant');
  await press(page, 'New contract');
  await press(page, 'Tenant or party');
  await press(page, 'New party');
  await fillField(page, 'Name', 'Dana Trading');
  await press(page, 'Add');
  await pickDateTime(page, 'End date', addCalendarDays(getToday(KUWAIT_OFFSET_MINUTES), 30));
  await fillField(page, 'Total amount', '450');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Contract C-0001' })).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Unit 1001, Renewing' })).toBeVisible();
});

test('switching to Arabic mirrors the screen', async ({ page }) => {
  await openPreview(page, '/settings', await getSession('owner'));

  await press(page, 'العربية', 'tab');

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const backButton = await page.getByRole('button', { name: 'رجوع' }).boundingBox();
  expect(backButton.x).toBeGreaterThan(page.viewportSize().width / 2);
});
