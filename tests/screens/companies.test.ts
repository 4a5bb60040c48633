import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { http, HttpResponse } from 'msw';

import { server } from '@/tests/server';
import { parties } from '@/tests/server/handlers/parties';
import { addCompany, setMemberAccess, user } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import { fillField, press, pressChip, selectOption } from '@/tests/support/interactions';

async function fillCompanyNames() {
  await fillField('Name in Arabic', 'خور العقارية');
  await fillField('Name in English', 'Khor Properties');
}

async function switchToKhor() {
  await press(/Switch company/);
  await press(/Khor Properties/);
  await screen.findByRole('button', { name: 'Switch company: Khor Properties' });
}

describe('Register company', () => {
  it('fills the currency, time zone and weekend from the country', async () => {
    await renderScreen('/companies/new');
    await fillCompanyNames();

    await pressChip('UAE');
    await press('Register company');

    await screen.findByRole('button', { name: 'Switch company: Khor Properties' });
    expect(user.memberships[1].company).toMatchObject({
      currency: 'AED',
      timeZone: 'Asia/Dubai',
      weekendDays: [6, 7],
    });
  });

  it("accepts another currency than the country's", async () => {
    await renderScreen('/companies/new');
    await fillCompanyNames();
    await pressChip('UAE');

    await selectOption('Currency', 'KWD');
    await press('Register company');

    await screen.findByRole('button', { name: 'Switch company: Khor Properties' });
    expect(user.memberships[1].company.currency).toBe('KWD');
  });

  it('registers one company when the connection drops after its creation', async () => {
    await renderScreen('/companies/new');
    await fillCompanyNames();
    await pressChip('UAE');
    server.use(http.get(`${API_URL}/me`, () => HttpResponse.error()));
    await press('Register company');
    await screen.findByText(/reach/);
    server.resetHandlers();

    await press('Register company');

    await screen.findByRole('button', { name: 'Switch company: Khor Properties' });
    expect(user.memberships).toHaveLength(2);
  });
});

describe('company switcher', () => {
  it('draws no record of the previous company', async () => {
    const khor = addCompany({ nameEn: 'Khor Properties' });
    parties.add({ name: 'Dana Trading' });
    parties.add({ name: 'Creek Cafe' }, khor.id);
    await renderScreen('/parties');
    await screen.findByText('Dana Trading');

    await switchToKhor();
    expect(screen.queryByText('Dana Trading', { includeHiddenElements: true })).toBeNull();
    act(() => router.navigate('/parties'));

    expect(await screen.findByText('Creek Cafe')).toBeVisible();
    expect(screen.queryByText('Dana Trading', { includeHiddenElements: true })).toBeNull();
  });

  it('closes a form that was open in the previous company', async () => {
    addCompany({ nameEn: 'Khor Properties' });
    await renderScreen('/parties');
    await press('New party');
    await fillField('Name', 'Dana Trading');
    act(() => router.push('/more'));

    await switchToKhor();

    expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
  });

  it('lists a company that the user joined after startup', async () => {
    await renderScreen('/parties');
    await screen.findByText('No parties yet');
    addCompany({ nameEn: 'Khor Properties' });

    await press(/Switch company/);

    expect(await screen.findByText('Khor Properties')).toBeVisible();
  });
});

describe('tab bar', () => {
  it('gives the tab of a module without permission to the next one', async () => {
    setMemberAccess({ contracts: 'view', parties: 'view' });
    await renderScreen('/more');

    const tabLabels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

    expect(tabLabels).toEqual(['Home', 'Contracts', 'Parties', 'More']);
  });
});
