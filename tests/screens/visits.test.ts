import { screen, waitFor } from '@testing-library/react-native';

import { failNextRequest, recordRequests } from '@/tests/server';
import { attachments } from '@/tests/server/handlers/attachments';
import { holidays } from '@/tests/server/handlers/holidays';
import { targets, visitConflicts, visits } from '@/tests/server/handlers/maintenance';
import { setMemberAccess, user } from '@/tests/server/handlers/session';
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

// A Sunday in Kuwait, and still Saturday on the phone, whose time zone is Los Angeles.
const NOW = '2027-01-10T05:30:00Z';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function listWeekdayNames() {
  return screen.getAllByTestId('calendar-weekday').map((element) => element.props.children);
}

async function openBookingForm() {
  await renderScreen(`/visits/new?targetId=${targets.add().id}`);
}

async function waitForDay(name: RegExp) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
}

async function bookMondayMorning() {
  await waitForDay(/11 January/);
  await press(/11 January/);
  await pressChip('10:00 am');
  await press('Request visit, 11 Jan, 10:00 am');
}

function refuseNextBooking() {
  const params = { reason: 'holiday', holidayName: 'Founders Day', date: '2027-01-11' };
  failNextRequest('post', '/visits', 422, 'non_working_day', { params });
}

describe('calendar', () => {
  it.each([
    [6, 'Sat'],
    [7, 'Sun'],
    [1, 'Mon'],
  ])('starts on the ISO weekday %i', async (firstWeekday, expectedName) => {
    user.memberships[0].company.firstWeekday = firstWeekday;
    await renderScreen('/visits');

    expect(listWeekdayNames()[0]).toBe(expectedName);
  });

  it("uses the company's digits in Arabic", async () => {
    await renderScreen('/visits', { language: 'ar' });

    expect(await screen.findByText('يناير ٢٠٢٧')).toBeVisible();
    expect(screen.getByText('٣١')).toBeVisible();
  });

  it("opens the agenda of a day that is marked in the company's time zone", async () => {
    visits.add({ start: '2027-01-14T21:30:00Z' });
    await renderScreen('/visits');

    await press('Friday, 15 January, Weekend, Has visits');

    expect(await screen.findByText('12:30 am')).toBeVisible();
  });

  it('gives way to the visits to confirm when a link asks for them', async () => {
    visits.add({ status: 'requested', unitCode: '101' });
    visits.add({ status: 'confirmed', unitCode: '102' });
    await renderScreen('/visits?status=requested');

    expect(await screen.findByText(/101/)).toBeVisible();
    expect(screen.queryByText(/102/)).toBeNull();
  });

  it('returns from the visits to confirm', async () => {
    await renderScreen('/visits?status=requested');

    await pressTab('Calendar');

    expect(await screen.findByText('January 2027')).toBeVisible();
  });
});

describe('booking', () => {
  it("sends the time in the company's time zone", async () => {
    await openBookingForm();

    await bookMondayMorning();

    await screen.findByText('Progress');
    expect(visits.list()).toMatchObject([{ start: '2027-01-11T07:00:00.000Z' }]);
  });

  it('asks for a day and a time', async () => {
    await openBookingForm();

    await press('Request visit');

    expect(await screen.findByText('Choose a day and a time.')).toBeVisible();
  });

  it('hides the times of today that have passed', async () => {
    await openBookingForm();

    await press(/10 January/);

    expect(screen.queryByRole('radio', { name: '8:00 am' })).toBeNull();
    expect(screen.getByRole('radio', { name: '9:00 am' })).toBeVisible();
  });

  it('disables the weekend and each day of a holiday for a customer', async () => {
    setMemberAccess({}, { role: 'customer' });
    holidays.add({ name: 'Eid', date: '2027-01-12', endDate: '2027-01-13' });
    await openBookingForm();
    await waitForDay(/14 January/);

    for (const name of [/12 January, Eid/, /13 January, Eid/, /15 January, Weekend/]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('lets staff book a holiday after a dialog that names it', async () => {
    const bookings = recordRequests('post', '/visits');
    refuseNextBooking();
    await openBookingForm();

    await bookMondayMorning();
    expect(await screen.findByText('11 Jan 2027 is a holiday: Founders Day.')).toBeOnTheScreen();
    await confirmDialog('Book anyway');

    await screen.findByText('Progress');
    expect(await bookings.at(-1).json()).toMatchObject({ allowNonWorkingDay: true });
  });

  it("names the day and the reason of a customer's refusal, and keeps the form", async () => {
    setMemberAccess({}, { role: 'customer' });
    refuseNextBooking();
    await openBookingForm();

    await fillField('Notes for the technician', 'Ring twice');
    await bookMondayMorning();

    expect(await screen.findByText('11 Jan 2027 is a holiday: Founders Day.')).toBeVisible();
    expect(screen.getByDisplayValue('Ring twice')).toBeVisible();
  });

  it('tells a former tenant that their lease has ended', async () => {
    setMemberAccess({}, { role: 'customer' });
    failNextRequest('post', '/visits', 422, 'validation_error', {
      fields: [{ field: 'requestId', code: 'not_allowed' }],
      params: { reason: 'lease_ended' },
    });
    await openBookingForm();

    await bookMondayMorning();

    expect(await screen.findByText(/Your lease here has ended/)).toBeVisible();
  });
});

describe('supervisor', () => {
  it('confirms with a technician', async () => {
    staff.add({ displayName: 'Rajesh Kumar', isTechnician: true });
    await renderScreen(`/visits/${visits.add().id}`);

    await press('Confirm');
    await press(/Rajesh Kumar/);

    expect(await screen.findByText('Confirmed')).toBeVisible();
    expect(screen.getByText('Rajesh Kumar')).toBeVisible();
  });

  it('is warned before assigning a busy technician', async () => {
    const technician = staff.add({ displayName: 'Rajesh Kumar', isTechnician: true });
    visitConflicts.add({ technicianId: technician.id });
    const visit = visits.add();
    await renderScreen(`/visits/${visit.id}`);

    await press('Confirm');
    await press(/Busy at 10:00 am/);

    expect(await screen.findByText(/Rajesh Kumar has another visit at 10:00 am/)).toBeOnTheScreen();
    expect(visit.status).toBe('requested');
  });

  it('reschedules', async () => {
    await renderScreen(`/visits/${visits.add().id}`);

    await press('Reschedule');
    await press(/12 January/);
    await pressChip('1:00 pm');
    await press('Move to 12 Jan, 1:00 pm');

    expect(await screen.findByText('Tuesday, 12 January')).toBeVisible();
  });

  it('cancels with a reason', async () => {
    await renderScreen(`/visits/${visits.add().id}`);

    await pressMenuAction('Cancel visit');
    await fillField('Reason', 'The tenant is travelling');
    await press('Cancel visit');

    expect(await screen.findByText('The tenant is travelling')).toBeVisible();
  });

  it('marks a confirmed visit done', async () => {
    await renderScreen(`/visits/${visits.add({ status: 'confirmed' }).id}`);

    await press('Mark done');
    await confirmDialog('Mark done');

    expect(await screen.findByText('Done')).toBeVisible();
  });

  it('is the only one with these actions, an owner without the flag included', async () => {
    user.memberships[0].isSupervisor = false;
    await renderScreen(`/visits/${visits.add().id}`);

    await press('More actions');

    expect(screen.queryByRole('button', { name: /Confirm|Reschedule|Cancel visit/ })).toBeNull();
  });
});

describe('new holiday', () => {
  it('tells the owner which visits are booked on it', async () => {
    visits.add({ start: '2027-01-12T07:00:00Z' });
    await renderScreen('/company-settings/holidays');

    await press('New holiday');
    await fillField('Name', 'Founders Day');
    await pickDateTime('Date', '2027-01-12');
    await press('Save');

    expect(await screen.findByText('Visits on a holiday')).toBeOnTheScreen();
    expect(screen.getByText('12 Jan, 10:00 am')).toBeOnTheScreen();
  });
});

describe('customer', () => {
  it('still lists a visit that was cancelled', async () => {
    setMemberAccess({}, { role: 'customer' });
    visits.add({ status: 'cancelled' });
    await renderScreen('/visits');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });
});

describe('technician', () => {
  it("opens on today's visits with the request's text and photos", async () => {
    setMemberAccess({ visits: 'view' }, { isTechnician: true });
    visits.add({ requestId: 'request-1', requestDescription: 'The heater trips the breaker' });
    visits.add({ start: '2027-01-11T07:00:00Z', requestDescription: 'A later job' });
    attachments.add({ parentType: 'request', parentId: 'request-1', fileName: 'heater.jpg' });
    await renderScreen('/');

    expect(await screen.findByText('The heater trips the breaker')).toBeVisible();
    expect(await screen.findByLabelText('heater.jpg')).toBeVisible();
    expect(screen.queryByText('A later job')).toBeNull();
  });
});
