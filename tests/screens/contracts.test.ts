import { screen } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { contractEvents, contracts } from '@/tests/server/handlers/contracts';
import { parties } from '@/tests/server/handlers/parties';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  pickDateTime,
  press,
  pressChip,
  pressMenuAction,
  pressTab,
} from '@/tests/support/interactions';

async function openNewContract(amount: string) {
  const party = parties.add({ name: 'Dana Trading' });
  await renderScreen(`/contracts/new?partyId=${party.id}`);
  await fillField('Total amount', amount);
}

describe('contract list', () => {
  it('filters by status', async () => {
    contracts.add({ tenantName: 'Dana Trading' });
    contracts.add({ tenantName: 'Sidra Bakery', status: 'draft' });
    await renderScreen('/contracts');

    await pressChip('Draft');

    expect(await screen.findByText('Sidra Bakery')).toBeVisible();
    expect(screen.queryByText('Dana Trading')).toBeNull();
  });
});

describe('contract form', () => {
  it('shows KWD 333.335 with all its decimals after saving', async () => {
    await openNewContract('٣٣٣٫٣٣٥');

    await press('Save');

    expect(await screen.findByText('KWD 333.335')).toBeVisible();
  });

  it('rejects AED 100.005', async () => {
    Object.assign(user.memberships[0].company, { currency: 'AED', currencyDecimals: 2 });
    await openNewContract('100.005');

    await press('Save');

    expect(await screen.findByText('Use at most two decimal places.')).toBeVisible();
  });

  it('reports the end date although other fields are still empty', async () => {
    await renderScreen('/contracts/new');
    await pickDateTime('End date', '2001-01-01');

    await press('Save');

    expect(await screen.findByText('The end date must be after the start date.')).toBeVisible();
  });

  it('keeps a picked date through two saves on a phone in Los Angeles', async () => {
    await openNewContract('5400');
    await pickDateTime('Start date', '2027-03-01');
    await press('Save');

    await press('Edit contract');
    await screen.findByLabelText('Total amount');
    await press('Save');

    await screen.findByText('Contract C-0001');
    expect(contracts.list()).toMatchObject([{ startDate: '2027-03-01', version: 2 }]);
  });

  it('creates its party in place', async () => {
    await renderScreen('/contracts/new');
    await fillField('Total amount', '5400');

    await press('Tenant or party');
    await press('New party');
    await fillField('Name', 'Noor Clinic');
    await press('Add');
    await screen.findByText('Noor Clinic');
    await press('Save');

    await screen.findByText('Contract saved');
    expect(contracts.list()[0].partyIds).toEqual([parties.list()[0].id]);
  });

  it('saves a draft', async () => {
    await openNewContract('5400');

    await press('Save draft');

    expect(await screen.findByText('Draft')).toBeVisible();
  });

  it('names the dates of an overlapping lease', async () => {
    failNextRequest('post', '/contracts', 409, 'contract_overlap', {
      fields: [{ field: 'unitId', code: 'overlap' }],
      params: { startDate: '2026-07-01', endDate: '2027-06-30' },
    });
    await openNewContract('5400');

    await press('Save');

    expect(
      await screen.findByText('Another contract covers this unit from 1 Jul 2026 to 30 Jun 2027.'),
    ).toBeVisible();
  });
});

describe('contract detail', () => {
  it('activates a draft after confirmation', async () => {
    await renderScreen(`/contracts/${contracts.add({ status: 'draft' }).id}`);

    await press('Activate');
    await confirmDialog('Activate');

    expect(await screen.findByText('Active')).toBeVisible();
  });

  it('terminates an active contract', async () => {
    await renderScreen(`/contracts/${contracts.add().id}`);

    await pressMenuAction('Terminate contract');
    await screen.findByLabelText('Termination date');
    await press('Terminate contract');

    expect(await screen.findByText('Terminated')).toBeVisible();
  });

  it('offers no action to a member who can only view', async () => {
    setMemberAccess({ contracts: 'view' });
    await renderScreen(`/contracts/${contracts.add({ status: 'draft' }).id}`);
    await screen.findByText('Draft');

    expect(screen.queryByRole('button', { name: /Activate|Edit|More actions/ })).toBeNull();
  });

  it('tells a change in a sentence, with who made it, when and from where', async () => {
    const contract = contracts.add();
    contractEvents.add({
      changes: [
        { field: 'endDate', valueType: 'date', oldValue: '2027-06-30', newValue: '2027-12-31' },
      ],
    });
    await renderScreen(`/contracts/${contract.id}`);

    await pressTab('Activity');

    expect(
      await screen.findByText('Changed the end date from 30 Jun 2027 to 31 Dec 2027'),
    ).toBeVisible();
    expect(screen.getByText('Test Owner · 10 Jan 2027, 9:41 am · Mobile')).toBeVisible();
  });
});
