import { screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays, addCalendarMonths, getMonthStart, getWeekday } from '@/lib/dates';
import { createFormatter } from '@/lib/format';
import { press } from '@/tests/support/interactions';

import { createOwner, renderScreenAs } from './support/accounts';
import { createMember } from './support/team';
import { createUnit } from './support/units';

const { formatLongDate } = createFormatter({ language: 'en' });

function getFirstMondayOfNextMonth(today: string): string {
  const firstDate = addCalendarMonths(getMonthStart(today), 1);
  return addCalendarDays(firstDate, (8 - getWeekday(firstDate)) % 7);
}

it("disables a company holiday in the customer's visit form", async () => {
  const owner = await createOwner();
  const unit = await createUnit(owner.client);
  const { data: party } = await owner.client.post('/parties', {
    name: 'Dana Trading',
    kind: 'company',
  });
  await owner.client.post('/contracts', {
    partyIds: [party.id],
    unitId: unit.id,
    amount: '5400',
    startDate: owner.today,
    endDate: addCalendarDays(owner.today, 364),
  });
  const holidayDate = getFirstMondayOfNextMonth(owner.today);
  await owner.client.post('/holidays', { date: holidayDate, name: 'Founders Day' });
  await renderScreenAs(await createMember(owner, { role: 'customer', partyId: party.id }), '/');

  await press('Book a visit');
  await press('Next month');

  const nextDayName = formatLongDate(addCalendarDays(holidayDate, 1));
  await waitFor(() => expect(screen.getByRole('button', { name: nextDayName })).toBeEnabled());
  expect(
    screen.getByRole('button', { name: `${formatLongDate(holidayDate)}, Founders Day` }),
  ).toBeDisabled();
});
