import { screen } from '@testing-library/react-native';

import { holidays } from '@/tests/server/handlers/holidays';
import { user } from '@/tests/server/handlers/session';
import { renderScreen } from '@/tests/server/renderScreen';
import { confirmDialog, fillField, pickDateTime, press } from '@/tests/support/interactions';

describe('company settings', () => {
  it('saves a changed weekend', async () => {
    await renderScreen('/company-settings');

    await press('Edit settings');
    await press('Saturday', 'checkbox');
    await press('Save');

    await screen.findByText('Settings saved');
    expect(user.memberships[0].company.weekendDays).toEqual([5]);
  });

  it('is read-only for an admin', async () => {
    user.memberships[0].role = 'admin';
    await renderScreen('/company-settings');

    expect(screen.getByText('Only an owner can change these settings.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Edit settings' })).toBeNull();
  });
});

describe('holidays', () => {
  it('adds a range', async () => {
    await renderScreen('/company-settings/holidays');

    await press('New holiday');
    await fillField('Name', 'Office move');
    await pickDateTime('Date', '2027-04-04');
    await pickDateTime('Last day', '2027-04-06');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Office move' })).toHaveTextContent(
      /4 Apr – 6 Apr.*3 days/,
    );
  });

  it('moves a whole range with its first day', async () => {
    const holiday = holidays.add({ name: 'Eid', date: '2027-03-09', endDate: '2027-03-11' });
    await renderScreen('/company-settings/holidays');

    await press(/Eid/);
    await pickDateTime('Date', '2027-03-10');
    await press('Save');

    await screen.findByText('Holiday saved');
    expect(holiday).toMatchObject({ date: '2027-03-10', endDate: '2027-03-12' });
  });

  it('adds only the selected public holidays', async () => {
    await renderScreen('/company-settings/holidays');

    await press(/Add public holidays/);
    await press('National Day', 'checkbox');
    await press('Add selected');

    await screen.findByText('Public holidays added');
    expect(holidays.list()).toMatchObject([{ nameAr: 'عيد الفطر', endDate: '2027-03-11' }]);
  });

  it('deletes a holiday after confirmation', async () => {
    holidays.add({ name: 'National Day' });
    await renderScreen('/company-settings/holidays');

    await press(/National Day/);
    await press('Delete holiday');
    await confirmDialog('Delete');

    await screen.findByText('Holiday deleted');
    expect(holidays.list()).toEqual([]);
  });
});
