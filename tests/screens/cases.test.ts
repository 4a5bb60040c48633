import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest } from '@/tests/server';
import { cases, hearings } from '@/tests/server/handlers/cases';
import { cheques } from '@/tests/server/handlers/cheques';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { staff } from '@/tests/server/handlers/staff';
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

const BOUNCED_CHEQUE = {
  number: '004127',
  amount: '1350.000',
  status: 'bounced',
  partyId: 'party-1',
  partyName: 'Dana Trading',
  contractId: 'contract-1',
  contractNumber: 42,
} as const;

describe('case list', () => {
  it('offers to create the first case', async () => {
    await renderScreen('/cases');

    expect(await screen.findByText('No cases yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'New case' })).toBeEnabled();
  });

  it('filters by status', async () => {
    cases.add({ title: 'Eviction', status: 'open' });
    cases.add({ title: 'Damages', status: 'closed' });
    await renderScreen('/cases');
    await screen.findByText('Eviction');

    await pressChip('Closed');

    await waitFor(() => expect(screen.queryByText('Eviction')).toBeNull());
    expect(await screen.findByText('Damages')).toBeVisible();
  });

  it('filters by assignee', async () => {
    const lawyer = staff.add({ displayName: 'Sara Otaibi' });
    cases.add({ title: 'Eviction' });
    cases.add({ title: 'Damages', assigneeId: lawyer.id });
    await renderScreen('/cases');
    await screen.findByText('Eviction');

    await press('Filter by assignee');
    await press(/Sara Otaibi/);

    await waitFor(() => expect(screen.queryByText('Eviction')).toBeNull());
    expect(await screen.findByText('Damages')).toBeVisible();
  });
});

describe('case form', () => {
  it('requires a title', async () => {
    await renderScreen('/cases/new');

    await press('Save');

    expect(await screen.findByText('This field is required.')).toBeVisible();
  });

  it('keeps the input after a failed save', async () => {
    failNextRequest('post', '/cases', 500, 'internal_error');
    await renderScreen('/cases/new');

    await fillField('Title', 'Eviction');
    await press('Save');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('Eviction')).toBeVisible();
  });

  it('opens a case from a bounced cheque without typing', async () => {
    const cheque = cheques.add(BOUNCED_CHEQUE);
    await renderScreen(`/cases/new?chequeId=${cheque.id}`);

    await press('Save');

    await screen.findByText('Case saved');
    expect(cases.list()).toMatchObject([
      {
        title: 'Bounced cheque 004127',
        claimAmount: '1350.000',
        chequeId: cheque.id,
        partyId: 'party-1',
        contractId: 'contract-1',
      },
    ]);
  });

  it('prefills an Arabic title without direction marks', async () => {
    const cheque = cheques.add({ number: '004127' });

    await renderScreen(`/cases/new?chequeId=${cheque.id}`, { language: 'ar' });

    expect(await screen.findByDisplayValue('شيك رقم 004127')).toBeVisible();
  });

  it('prefills no link that the user cannot view', async () => {
    setMemberAccess({ cases: 'edit', cheques: 'view' });
    await renderScreen(`/cases/new?chequeId=${cheques.add(BOUNCED_CHEQUE).id}`);

    await press('Save');

    await screen.findByText('Case saved');
    expect(cases.list()).toMatchObject([{ partyId: null, contractId: null }]);
  });

  it('saves an edited claim amount', async () => {
    const legalCase = cases.add({ claimAmount: '100.000' });
    await renderScreen(`/cases/${legalCase.id}/edit`);

    await fillField('Claim amount', '١٢٥٠٫٧٥٠');
    await press('Save');

    await screen.findByText('Case saved');
    expect(legalCase.claimAmount).toBe('1250.750');
  });
});

describe('case detail', () => {
  it('shows a status change with its note in the timeline', async () => {
    await renderScreen(`/cases/${cases.add().id}`);

    await pressMenuAction('Close case');
    await fillField('Note', 'Judgment in our favour');
    await press('Close case');

    expect(await screen.findByText('Judgment in our favour')).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Reopen case' })).toBeVisible();
  });

  it('adds a note to the timeline', async () => {
    await renderScreen(`/cases/${cases.add({ status: 'in_progress' }).id}`);

    await press('Add note');
    await fillField('Note', 'Tenant asked for time');
    await press('Save');

    expect(await screen.findByText('Tenant asked for time')).toBeVisible();
  });

  it("saves a hearing in the company's time zone, at the last court", async () => {
    await renderScreen(`/cases/${cases.add({ lastCourt: 'Court of Appeal' }).id}`);

    await press('Add hearing');
    await pickDateTime('Date', '2027-03-01');
    await pickDateTime('Time', '10:30');
    await press('Save');

    await screen.findByText('Hearing saved');
    expect(hearings.list()).toMatchObject([
      { dateTime: '2027-03-01T07:30:00.000Z', court: 'Court of Appeal' },
    ]);
  });

  it('deletes a hearing after confirmation', async () => {
    const legalCase = cases.add();
    hearings.add({ caseId: legalCase.id });
    await renderScreen(`/cases/${legalCase.id}`);

    await pressTab('Hearings');
    await press(/Hawally Rental Court/);
    await press('Delete hearing');
    await confirmDialog('Delete');

    expect(await screen.findByText('No hearings yet')).toBeVisible();
  });

  it('assigns the case', async () => {
    const lawyer = staff.add({ displayName: 'Sara Otaibi' });
    const legalCase = cases.add();
    await renderScreen(`/cases/${legalCase.id}`);

    await press(/Not assigned/);
    await press(/Sara Otaibi/);

    await screen.findByText('Case saved');
    expect(legalCase.assigneeId).toBe(lawyer.id);
  });

  it('offers a viewer no action', async () => {
    setMemberAccess({ cases: 'view' });
    await renderScreen(`/cases/${cases.add({ title: 'Eviction' }).id}`);

    await screen.findByText('Eviction');

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });
});
