import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { press, pressTab } from '@/tests/support/interactions';
import { mountApp } from '@/tests/support/renderApp';

import { apiUrl, createOwner, renderScreenAs } from './support/accounts';

it('returns to the same screen, right-to-left and in Arabic', async () => {
  const owner = await createOwner();
  await renderScreenAs(owner, '/more');
  await press('Settings');

  await pressTab('العربية');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);

  // The reload: the native side applies the forced direction, and the app starts at its root.
  screen.unmount();
  I18nManager.isRTL = true;
  await mountApp({ apiUrl, token: owner.token });

  expect(await screen.findByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
