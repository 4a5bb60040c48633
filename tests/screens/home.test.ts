import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/lib/dates';
import { failNextRequest, recordRequests } from '@/tests/server';
import { cases } from '@/tests/server/handlers/cases';
import { actionItems, dashboardFigures, notificationSettings } from '@/tests/server/handlers/home';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { press, pressChip, pressTab } from '@/tests/support/interactions';

const today = getToday(180);

const ARREARS = {
  kind: 'arrears',
  partyName: 'Dana Trading',
  buildingName: 'Salmiya Tower',
  unitCode: '302',
  amount: '1350.500',
  date: addCalendarDays(today, -9),
} as const;

describe('Home', () => {
  it('says so when nothing needs action', async () => {
    await renderScreen('/');

    expect(await screen.findByText('All caught up')).toBeVisible();
  });

  it('loads on retry after a server error', async () => {
    failNextRequest('get', '/dashboard', 500, 'internal_error');
    await renderScreen('/');

    await press('Try again');

    expect(await screen.findByText('Occupancy')).toBeVisible();
  });

  it('leaves out the figures that the server withholds', async () => {
    dashboardFigures.add({ dueChequeCount: null, overdueAmount: null, monthlyCollections: null });
    await renderScreen('/');

    await screen.findByText('Open cases');

    expect(screen.queryByText(/Cheques due|Rent collected|Overdue rent/)).toBeNull();
  });

  it('opens the cases that its tile counts', async () => {
    dashboardFigures.add({ openCaseCount: 1 });
    await renderScreen('/');

    await press(/Open cases/);

    expect(await screen.findByRole('radio', { name: 'Not closed' })).toBeChecked();
  });

  it('says how many of the due cheques go each way', async () => {
    dashboardFigures.add({ dueChequeCount: 9, dueOutwardChequeCount: 2 });
    await renderScreen('/');

    expect(await screen.findByText(/7.inward · 2.outward/)).toBeVisible();
  });

  it('opens the outward cheques when only those are due', async () => {
    dashboardFigures.add({ dueChequeCount: 2, dueOutwardChequeCount: 2 });
    await renderScreen('/');

    await press(/Cheques due/);

    expect(await screen.findByRole('tab', { name: 'Outward' })).toBeSelected();
  });

  it('drops the earlier filters of the list that a tile opens', async () => {
    await renderScreen('/cheques?bank=Burgan');
    await screen.findByText('Burgan');
    await pressTab('Home');

    await press(/Cheques due/);

    await screen.findByRole('tab', { name: 'Inward' });
    expect(screen.queryByText('Burgan')).toBeNull();
  });

  it('shows the rent collected in a pressed month', async () => {
    const monthlyCollections = [
      { month: '2026-12-01', amount: '9200.250' },
      { month: '2027-01-01', amount: '450.000' },
    ];
    dashboardFigures.add({ monthlyCollections });
    await renderScreen('/');

    await press(/December 2026/);

    expect(screen.getByText('KWD 9,200.250')).toBeVisible();
  });

  it('opens the receipts behind the rent collected in the selected month', async () => {
    const monthlyCollections = [
      { month: '2026-12-01', amount: '9200.250' },
      { month: '2027-01-01', amount: '450.000' },
    ];
    dashboardFigures.add({ monthlyCollections });
    const requests = recordRequests('get', '/receipts');
    await renderScreen('/');
    await press(/December 2026/);

    await press(/Rent collected/);

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(Object.fromEntries(new URL(requests[0].url).searchParams)).toEqual({
      dateFrom: '2026-12-01',
      dateTo: '2026-12-31',
      state: 'collected',
    });
  });

  it('prompts an unverified user to verify the address', async () => {
    user.isEmailVerified = false;
    await renderScreen('/');

    expect(await screen.findByText(/Verify owner@example.com/)).toBeVisible();
  });

  it("offers an import among a new company's first steps", async () => {
    const firstSteps = {
      hasUnits: true,
      hasContracts: false,
      hasCheques: false,
      hasAccounts: false,
      hasColleagues: false,
    };
    dashboardFigures.add({ firstSteps });
    await renderScreen('/');
    await screen.findByText('1 of 5');

    await press(/Add your leases/);

    expect(screen.getByRole('button', { name: 'Import from Excel' })).toBeEnabled();
  });
});

describe('Needs action', () => {
  it("opens a hearing's case", async () => {
    const { id, title } = cases.add();
    const dateTime = `${addCalendarDays(today, 1)}T07:00:00Z`;
    actionItems.add({ kind: 'hearing', caseId: id, caseTitle: title, dateTime });
    await renderScreen('/');

    await press(/Hearing tomorrow, 10:00 am/);

    expect(await screen.findByRole('button', { name: 'Add hearing' })).toBeVisible();
  });

  it("opens the tenant's statement for a member who cannot view contracts", async () => {
    setMemberAccess({ payments: 'view' });
    actionItems.add(ARREARS);
    await renderScreen('/');

    await press(/Rent is 9 days overdue/);

    expect(await screen.findByRole('heading', { name: 'Tenant statement' })).toBeVisible();
  });

  it('shows several cheques to deposit as one row', async () => {
    actionItems.add({ kind: 'cheque_to_deposit', date: today });
    actionItems.add({ kind: 'cheque_to_deposit', date: today });
    await renderScreen('/');

    expect(await screen.findByText('2 cheques to deposit')).toBeVisible();
  });

  it('nets the deposit against the balance of an ended lease', async () => {
    actionItems.add({ kind: 'unsettled_lease', amount: '100.250', depositHeld: '450.000' });
    await renderScreen('/');

    const row = await screen.findByRole('button', { name: 'Refund due on an ended lease' });

    expect(row).toHaveTextContent(/KWD.349\.750/);
  });

  it('lists every item of a kind under See all', async () => {
    actionItems.add({ kind: 'bounced_cheque', chequeNumber: '004127' });
    Array.from({ length: 5 }, () => actionItems.add(ARREARS));
    await renderScreen('/');

    await press('See all');
    await pressChip('Arrears 5');

    await waitFor(() => expect(screen.getAllByText('Rent is 9 days overdue')).toHaveLength(5));
  });
});

describe('tenant reminder', () => {
  it('shares the amount and the unit', async () => {
    const shareText = jest.fn();
    actionItems.add(ARREARS);
    await renderScreen('/', { services: { shareText } });

    await press('Remind tenant');
    await press('Share message');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Dear Dana Trading,\s+.*KWD.1,350\.500 is overdue for unit 302/),
    );
  });

  it('can be in Arabic while the app is in English', async () => {
    const shareText = jest.fn();
    actionItems.add(ARREARS);
    await renderScreen('/', { services: { shareText } });

    await press('Remind tenant');
    await pressTab('العربية');
    await press('Share message');

    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/١٬٣٥٠٫٥٠٠[^]*مرسى العقارية/));
  });

  it("is not offered for the company's own bounced cheque", async () => {
    const cheque = {
      chequeNumber: '000018',
      chequeDirection: 'out',
      partyName: 'Lift Co',
    } as const;
    actionItems.add({ kind: 'bounced_cheque', ...cheque });
    await renderScreen('/');

    await screen.findByText('Cheque 000018 bounced');

    expect(screen.queryByRole('button', { name: 'Remind tenant' })).toBeNull();
  });
});

describe('daily email switch', () => {
  it('saves the choice', async () => {
    await renderScreen('/settings');
    const emailSwitch = await screen.findByLabelText('Daily email');

    await act(async () => fireEvent(emailSwitch, 'valueChange', false));

    await waitFor(() => expect(notificationSettings.list().at(-1).isDailyEmailEnabled).toBe(false));
  });

  it('is shown to a technician who supervises visits', async () => {
    setMemberAccess({ visits: 'view' }, { isTechnician: true, isSupervisor: true });
    await renderScreen('/settings');

    expect(await screen.findByLabelText('Daily email')).toBeOnTheScreen();
  });

  it('is hidden from a customer', async () => {
    setMemberAccess({}, { role: 'customer' });
    await renderScreen('/settings');

    expect(screen.queryByTestId('skeleton')).toBeNull();
    expect(screen.queryByText('Daily email')).toBeNull();
  });
});
