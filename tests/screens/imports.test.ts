import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { dropNextRequest, recordRequests, server } from '@/tests/server';
import { contracts } from '@/tests/server/handlers/contracts';
import { buildImportResult } from '@/tests/server/handlers/imports';
import { jobs } from '@/tests/server/handlers/jobs';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeMediaPicker } from '@/tests/support/fakeFiles';
import { press, pressChip, pressMenuAction } from '@/tests/support/interactions';

function answerNextImport(body: object, status = 200) {
  server.use(
    http.post(`${API_URL}/imports`, () => HttpResponse.json(body, { status }), { once: true }),
  );
}

async function chooseFile(size = 1000) {
  const file = {
    uri: 'file:///cache/roll.xlsx',
    name: 'roll.xlsx',
    kind: 'document',
    size,
  } as const;
  await renderScreen('/imports/new', { services: { mediaPicker: createFakeMediaPicker([file]) } });
  await press('Choose file');
}

describe('import', () => {
  it('imports the file after its preview', async () => {
    await chooseFile();
    await screen.findByText('Will be created');

    await press('Import');

    expect(await screen.findByText('Import finished')).toBeVisible();
  });

  it('lists each error by row and column', async () => {
    const error = { rowNumber: 7, columnName: 'Start date', code: 'date_not_day_first' } as const;
    answerNextImport(buildImportResult({ errors: [error] }));

    await chooseFile();

    expect(await screen.findByText(/Row 7.*Start date/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('returns to the choice of kind after errors', async () => {
    const error = { rowNumber: null, columnName: null, code: 'no_header' } as const;
    answerNextImport(buildImportResult({ errors: [error] }));
    await chooseFile();

    await press('Start over');

    expect(await screen.findByText('What is in your sheet?')).toBeVisible();
  });

  it('shows the progress of a long import', async () => {
    await chooseFile();
    await screen.findByText('Will be created');
    answerNextImport({ jobId: jobs.add({ progressPercent: 40 }).id }, 202);

    void press('Import');

    expect(await screen.findByText('40%')).toBeVisible();
  });

  it('keeps the preview when the import cannot be sent', async () => {
    await chooseFile();
    await screen.findByText('Will be created');
    dropNextRequest('post', '/imports');

    await press('Import');

    expect(await screen.findByRole('alert')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('refuses a file past the size limit before sending', async () => {
    await chooseFile(11 * 1024 * 1024);

    expect(await screen.findByText(/larger than 10 MB/)).toBeVisible();
  });

  it('reports a file that the picker cannot open', async () => {
    const mediaPicker = {
      ...createFakeMediaPicker(),
      pickSpreadsheet: () => Promise.reject(new Error('EIO')),
    };
    await renderScreen('/imports/new', { services: { mediaPicker } });

    await press('Choose file');

    expect(await screen.findByText(/The file could not be opened/)).toBeVisible();
  });

  it('shows no access to a member who can create nothing', async () => {
    setMemberAccess({ contracts: 'view' });

    await renderScreen('/imports/new');

    expect(await screen.findByText('No access')).toBeVisible();
  });

  it('is offered by an empty list', async () => {
    await renderScreen('/contracts');

    await press('Import from a spreadsheet');

    expect(await screen.findByText('What is in your sheet?')).toBeVisible();
  });
});

describe('export', () => {
  it('follows the filter of the list', async () => {
    contracts.add({ status: 'draft' });
    const requests = recordRequests('get', '/exports/contracts');
    const shareFile = jest.fn();
    await renderScreen('/contracts', { services: { shareFile } });
    await pressChip('Draft');

    await pressMenuAction('Export to Excel');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(new URL(requests[0].url).searchParams.get('status')).toBe('draft');
  });
});
