import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { failNextRequest, getLastParams, recordRequests, server } from '@/tests/server';
import { jobs } from '@/tests/server/handlers/jobs';
import { accounts } from '@/tests/server/handlers/ledger';
import { buildings } from '@/tests/server/handlers/properties';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import { pickDateTime, pickRecord, press, pressChip } from '@/tests/support/interactions';

const MARCH = 'dateFrom=2026-03-01&dateTo=2026-03-31';

describe('reports', () => {
  it('hides the accounting reports from a member without that permission', async () => {
    setMemberAccess({ payments: 'view' });

    await renderScreen('/reports');

    expect(screen.queryByText('Trial balance')).toBeNull();
  });

  it.each(['trial-balance', 'income-statement', 'balance-sheet'])(
    'explains an empty %s',
    async (name) => {
      await renderScreen(`/reports/${name}`);

      expect(await screen.findByText('Nothing posted for these dates')).toBeVisible();
    },
  );

  it('loads a custom period', async () => {
    await renderScreen('/reports/trial-balance');

    await pressChip('Custom');
    await pickDateTime('From', '2026-03-15');
    await pickDateTime('To', '2026-04-20');
    const requests = recordRequests('get', '/reports/trial-balance');
    await press('Apply');

    await waitFor(() =>
      expect(getLastParams(requests)).toEqual({ dateFrom: '2026-03-15', dateTo: '2026-04-20' }),
    );
  });

  it('drills down to the ledger with the same period and building', async () => {
    accounts.add({ name: 'Rent income', type: 'income' });
    const building = buildings.add();
    const requests = recordRequests('get', '/accounts/:id/ledger');
    await renderScreen(`/reports/income-statement?${MARCH}`);

    await pickRecord('Building', /Salmiya Tower/);
    await press(/Rent income/);

    await screen.findByText('Closing balance');
    expect(getLastParams(requests)).toMatchObject({
      dateFrom: '2026-03-01',
      dateTo: '2026-03-31',
      buildingId: building.id,
    });
  });
});

describe('export', () => {
  const shareFile = jest.fn(async () => {});

  async function openLedger() {
    await renderScreen(`/accounts/${accounts.add().id}?${MARCH}`, { services: { shareFile } });
    await screen.findByText('Closing balance');
  }

  function answerWithJob(fields = {}) {
    const job = jobs.add(fields);
    server.use(
      http.get(`${API_URL}/reports/account-statement`, () =>
        HttpResponse.json({ jobId: job.id }, { status: 202 }),
      ),
    );
    return job;
  }

  it('shares the file of the shown period', async () => {
    const requests = recordRequests('get', '/reports/account-statement');
    await openLedger();

    await press('Export PDF');

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'account-statement.pdf' }),
      ),
    );
    expect(getLastParams(requests)).toMatchObject({ format: 'pdf', dateTo: '2026-03-31' });
  });

  it('shows the progress of a long statement and then shares it', async () => {
    const job = answerWithJob({ progressPercent: 60 });
    await openLedger();

    await press('Export PDF');
    await screen.findByText('60%');
    job.status = 'succeeded';

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: job.fileName })),
    );
  });

  it('can be started again after it is cancelled', async () => {
    answerWithJob();
    await openLedger();

    await press('Export PDF');
    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Export PDF' })).toBeEnabled();
  });

  it('reports a failed job', async () => {
    answerWithJob({ status: 'failed' });
    await openLedger();

    await press('Export Excel');

    expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
  });

  it('names the limit of a report that is too long', async () => {
    failNextRequest('get', '/reports/account-statement', 422, 'validation_error', {
      params: { reason: 'report_too_long', maxRowCount: 10000 },
    });
    await openLedger();

    await press('Export PDF');

    expect(await screen.findByText(/row limit: 10,000/)).toBeOnTheScreen();
  });
});
