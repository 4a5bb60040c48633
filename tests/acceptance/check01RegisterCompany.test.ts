import { screen } from '@testing-library/react-native';

import { fillField, press, pressChip, pressTab } from '@/tests/support/interactions';
import { launchApp } from '@/tests/support/renderApp';

import { apiUrl, createEmail, PASSWORD } from './support/accounts';

it('lands a new user on Home as the owner of an empty company', async () => {
  await launchApp({ apiUrl });

  await press('Create an account');
  await fillField('Your name', 'Test Owner');
  await fillField('Email', createEmail());
  await fillField('Password', PASSWORD);
  await press('Create account');
  await fillField('Name in Arabic', 'مرسى العقارية');
  await fillField('Name in English', 'Marsa Real Estate');
  await pressChip('Kuwait');
  await press('Register company');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeVisible();
  await pressTab('Properties');
  expect(await screen.findByText('No buildings yet')).toBeVisible();
  await pressTab('Contracts');
  expect(await screen.findByText('No contracts yet')).toBeVisible();
  await pressTab('More');
  expect(await screen.findByText('Owner')).toBeVisible();
});
