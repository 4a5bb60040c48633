import { screen } from '@testing-library/react-native';
import { format, parseISO } from 'date-fns';

import { addCalendarDays, getToday } from '@/lib/dates';
import { recordRequests } from '@/tests/server';
import { buildings, floors, units } from '@/tests/server/handlers/properties';
import { renderScreen } from '@/tests/server/renderScreen';
import {
  confirmDialog,
  fillField,
  pickRecord,
  press,
  pressChip,
  pressMenuAction,
} from '@/tests/support/interactions';

describe('property tree', () => {
  it('shows the units of the first building with their status', async () => {
    units.add({ code: '101', status: 'renewing' });
    await renderScreen('/properties');

    expect(await screen.findByRole('button', { name: 'Unit 101, Renewing' })).toBeVisible();
  });

  it('loads the floors beyond the first page', async () => {
    units.add({ code: '101', status: 'vacant' });
    Array.from({ length: 50 }, () => floors.add());
    await renderScreen('/properties');

    await pressChip('Vacant 1');

    expect(await screen.findByText('101')).toBeVisible();
  });

  it('filters units by status', async () => {
    units.add({ code: '101', status: 'rented' });
    units.add({ code: '102', status: 'vacant' });
    await renderScreen('/properties');

    await pressChip('Vacant 1');

    expect(await screen.findByText('102')).toBeVisible();
    expect(screen.queryByText('101')).toBeNull();
  });

  it('opens filtered from a count on Home', async () => {
    units.add({ status: 'vacant' });
    await renderScreen('/');

    await press('Vacant 1');

    expect(await screen.findByRole('radio', { name: 'Vacant 1' })).toBeChecked();
  });

  it('finds a unit by its code', async () => {
    units.add({ code: 'A-12' });
    await renderScreen('/properties');

    await fillField('Search units', 'A-12');

    expect(await screen.findByText('Salmiya Tower · A-12')).toBeVisible();
  });
});

describe('building form', () => {
  it('previews the units that it will add', async () => {
    await renderScreen('/buildings/new');

    await fillField('Floors', '10');
    await fillField('Units on each floor', '6');

    expect(await screen.findByText('60 units, numbered 101 to 1006')).toBeVisible();
  });

  it('adds ten floors of six units in one request', async () => {
    const requests = recordRequests('post', '/buildings');
    await renderScreen('/buildings/new');
    await fillField('Building name', 'Hawally Court');
    await fillField('Floors', '١٠');
    await fillField('Units on each floor', '6');

    await press('Save');

    await screen.findByText('Building saved');
    expect((await requests[0].json()).floorBatch).toMatchObject({
      floorCount: 10,
      unitsPerFloor: 6,
    });
  });
});

describe('building detail', () => {
  it('renames a floor', async () => {
    const { buildingId } = units.add();
    await renderScreen(`/buildings/${buildingId}`);

    await press('Actions for Floor 1');
    await press('Rename floor');
    await fillField('Floor number or name', 'Mezzanine');
    await press('Save');

    expect(await screen.findByText(/Mezzanine/)).toBeVisible();
  });

  it('deletes the building after confirmation', async () => {
    await renderScreen(`/buildings/${buildings.add().id}`);

    await pressMenuAction('Delete building');
    await confirmDialog('Delete');

    await screen.findByText('Building deleted');
    expect(buildings.list()).toEqual([]);
  });
});

describe('unit', () => {
  it('shows its tenant and when the lease ends', async () => {
    const unit = units.add({
      status: 'renewing',
      tenantPartyId: 'party-1',
      tenantName: 'Noor Clinic',
      contractId: 'contract-1',
      contractEndDate: addCalendarDays(getToday(180), 12),
    });
    await renderScreen(`/units/${unit.id}`);

    expect(await screen.findByText('Noor Clinic')).toBeVisible();
    expect(screen.getByText('Ends in 12 days')).toBeVisible();
  });

  it('shows the end date of a lease that ends soon', async () => {
    const contractEndDate = addCalendarDays(getToday(180), 12);
    const unit = units.add({ status: 'renewing', contractId: 'contract-1', contractEndDate });
    await renderScreen(`/units/${unit.id}`);

    const expectedDate = format(parseISO(contractEndDate), 'd MMM yyyy');
    expect(await screen.findByText(`Current contract · ${expectedDate}`)).toBeVisible();
  });

  it('is added to the chosen floor', async () => {
    buildings.add({ name: 'Salmiya Tower' });
    const floor = floors.add({ label: '3' });
    await renderScreen('/units/new');

    await pickRecord('Building', /Salmiya Tower/);
    await pickRecord('Floor', /Floor 3/);
    await fillField('Unit number', '301');
    await press('Save');

    await screen.findByText('Unit saved');
    expect(units.list()).toMatchObject([{ floorId: floor.id, code: '301' }]);
  });
});
