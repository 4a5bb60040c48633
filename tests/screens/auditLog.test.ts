import { screen, waitFor } from '@testing-library/react-native';

import { recordRequests } from '@/tests/server';
import { auditEvents } from '@/tests/server/handlers/audit';
import { contracts } from '@/tests/server/handlers/contracts';
import { parties } from '@/tests/server/handlers/parties';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  pickDateTime,
  pickRecord,
  press,
  pressChip,
  pressMenuAction,
} from '@/tests/support/interactions';

const PERMISSION_EVENT = {
  entity: 'permission',
  action: 'update',
  label: 'cheques',
  parentLabel: 'Mariam Haddad',
  userId: 'user-2',
  userName: 'Noura',
  changes: [{ field: 'canEdit', valueType: 'boolean', oldValue: 'false', newValue: 'true' }],
};

const CHARGE_EVENT = {
  entity: 'charge',
  label: '2027-02-01',
  parentEntity: 'contract',
  parentLabel: 'C-0042',
};

describe('audit log', () => {
  it("says who, when in the company's time zone, and from where", async () => {
    auditEvents.add();
    await renderScreen('/audit-log');

    expect(await screen.findByText('Test Owner · 4 Jan 2027, 12:30 am · Mobile')).toBeVisible();
  });

  it.each([
    ['reference', 'text', 'TRF-7', /^Edited receipt no/],
    ['voidedAt', 'datetime', '2027-01-10T06:41:00Z', /^Voided receipt no/],
  ])("words a change of a receipt's %s", async (field, valueType, newValue, expectedTitle) => {
    const changes = [{ field, valueType, oldValue: null, newValue }];
    auditEvents.add({ entity: 'receipt', action: 'update', label: 'RV-0001', changes });
    await renderScreen('/audit-log');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it.each([
    ['in', 'محصّل'],
    ['out', 'مصروف'],
  ])('words the clearing of a cheque with direction=%s as %s', async (variant, expectedText) => {
    const change = {
      field: 'status',
      valueType: 'enum',
      oldValue: 'deposited',
      newValue: 'cleared',
    };
    auditEvents.add({ entity: 'cheque', variant, action: 'update', changes: [change] });
    await renderScreen('/audit-log', { language: 'ar' });

    expect(await screen.findByText(new RegExp(expectedText))).toBeVisible();
  });

  it('tells a permission change by member and screen', async () => {
    auditEvents.add(PERMISSION_EVENT);
    await renderScreen('/audit-log');

    expect(await screen.findByText('Changed the access of Mariam Haddad to Cheques')).toBeVisible();
    expect(screen.getByText('Changed “Edit” from No to Yes')).toBeVisible();
  });

  it('shows the values that a deleted record had', async () => {
    auditEvents.add({
      action: 'delete',
      changes: [{ field: 'kind', valueType: 'enum', oldValue: 'company', newValue: null }],
    });
    await renderScreen('/audit-log');

    await press(/Deleted party Dana Trading/);

    expect(await screen.findByText('Removed the type (was Company)')).toBeOnTheScreen();
  });

  it('names the contract of a charge', async () => {
    auditEvents.add(CHARGE_EVENT);
    await renderScreen('/audit-log');

    expect(await screen.findByText('On contract C-0042')).toBeVisible();
  });

  it('opens the contract of a charge', async () => {
    auditEvents.add({ ...CHARGE_EVENT, parentId: contracts.add().id });
    await renderScreen('/audit-log');

    await press(/Added a charge/);
    await press('Open record');

    expect(await screen.findByRole('tab', { name: 'Activity' })).toBeOnTheScreen();
  });

  it('filters by record type', async () => {
    auditEvents.add();
    auditEvents.add(PERMISSION_EVENT);
    await renderScreen('/audit-log');

    await press('Record type');
    await pressChip('Permission');

    expect(await screen.findByText(/Changed the access/)).toBeVisible();
    expect(screen.queryByText(/Created party/)).toBeNull();
  });

  it('filters by user', async () => {
    auditEvents.add();
    auditEvents.add(PERMISSION_EVENT);
    await renderScreen('/audit-log');

    await pickRecord('User', 'Noura');

    expect(await screen.findByText(/Changed the access/)).toBeVisible();
    expect(screen.queryByText(/Created party/)).toBeNull();
  });

  it('filters by date', async () => {
    auditEvents.add();
    const requests = recordRequests('get', '/audit-events');
    await renderScreen('/audit-log');

    await press('Date');
    await pickDateTime('From', '2027-01-04');
    await press('Show changes');

    await waitFor(() => expect(requests.at(-1).url).toContain('dateFrom=2027-01-04'));
  });
});

it("opens a record's own history from its page", async () => {
  const party = parties.add();
  auditEvents.add({ recordId: party.id });
  auditEvents.add({ recordId: 'party-2', label: 'Noor Clinic' });
  await renderScreen(`/parties/${party.id}`);

  await pressMenuAction('History');

  expect(await screen.findByText('Created party Dana Trading')).toBeVisible();
  expect(screen.queryByText(/Noor Clinic/)).toBeNull();
});
