import { screen, waitFor } from '@testing-library/react-native';
import { delay, http } from 'msw';
import { createElement } from 'react';
import { Text } from 'react-native';

import { failNextRequest, server } from '@/tests/server';
import { attachments } from '@/tests/server/handlers/attachments';
import { journalEntries } from '@/tests/server/handlers/ledger';
import { setMemberAccess } from '@/tests/server/handlers/session';
import { API_URL } from '@/tests/server/http';
import { renderScreen } from '@/tests/server/renderScreen';
import { createFakeAttachmentFiles } from '@/tests/support/fakeFiles';
import { confirmDialog, press, pressMenuAction } from '@/tests/support/interactions';

const PARTY_FILES = '/attachments?parentType=party&parentId=party-1';
const DOCUMENT = { fileName: 'lease.pdf', mime: 'application/pdf', hasThumbnail: false };

describe('attachment list', () => {
  it('offers to add the first files', async () => {
    await renderScreen(PARTY_FILES);

    expect(await screen.findByText('No files yet')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add files' })).toBeEnabled();
  });

  it('offers no upload to a member who can only view the record', async () => {
    setMemberAccess({ parties: 'view' });
    await renderScreen(PARTY_FILES);

    await screen.findByText('No files yet');
    expect(screen.queryByRole('button', { name: 'Add files' })).toBeNull();
  });

  it('offers no upload for a record that is not found', async () => {
    failNextRequest('get', '/attachments', 404, 'not_found');
    await renderScreen(PARTY_FILES);

    await screen.findByText('Not found');
    expect(screen.queryByRole('button', { name: 'Add files' })).toBeNull();
  });

  it('shows a batch once, with its files in the order they were picked', async () => {
    attachments.add({ fileName: 'second.jpg', batchIndex: 1, description: 'Inspection' });
    attachments.add({ fileName: 'first.jpg', batchIndex: 0, description: 'Inspection' });
    await renderScreen(PARTY_FILES);

    expect(await screen.findAllByText('Inspection')).toHaveLength(1);
    const tiles = screen.getAllByRole('button', { name: /\.jpg$/ });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(['first.jpg', 'second.jpg']);
  });

  it('is part of a journal entry', async () => {
    const { id } = journalEntries.add({ lines: [] });
    attachments.add({ ...DOCUMENT, parentType: 'journal_entry', parentId: id });

    await renderScreen(`/journal-entries/${id}`);

    expect(await screen.findByText('lease.pdf')).toBeVisible();
  });

  it('does not look empty when it fails to load', async () => {
    failNextRequest('get', '/attachments', 500, 'internal_error');
    await renderScreen(PARTY_FILES);

    expect(await screen.findByText('Could not load')).toBeVisible();
  });

  it('opens a document in the share sheet', async () => {
    const { id } = attachments.add(DOCUMENT);
    const attachmentFiles = createFakeAttachmentFiles();
    await renderScreen(PARTY_FILES, { services: { attachmentFiles } });

    await press(/^lease\.pdf/);

    expect(attachmentFiles.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        uri: expect.stringContaining(`/attachments/${id}/content`),
        headers: expect.objectContaining({ Authorization: 'Bearer test-token' }),
      }),
      expect.objectContaining({ fileName: 'lease.pdf' }),
    );
  });

  it("shows a request's file to the tenant", async () => {
    const attachment = attachments.add({ ...DOCUMENT, parentType: 'request', parentId: 'r-1' });
    await renderScreen('/attachments?parentType=request&parentId=r-1');

    await press('Actions for lease.pdf');
    await press('Show to the tenant');

    await waitFor(() => expect(attachment.isShared).toBe(true));
  });
});

describe('viewer', () => {
  it('shows a spinner while it loads', async () => {
    server.use(http.get(`${API_URL}/attachments`, () => delay('infinite')));

    await renderScreen('/attachments/photo-1?parentType=party&parentId=party-1');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('steps through the photos', async () => {
    attachments.add();
    attachments.add();
    await renderScreen(PARTY_FILES);

    await press('photo-1.jpg');
    await screen.findByText('1 of 2');
    await press('Next file');

    expect(await screen.findByText('2 of 2')).toBeVisible();
  });

  it('plays a video from its content address', async () => {
    const { id } = attachments.add({ fileName: 'leak.mp4', mime: 'video/mp4' });
    const VideoPlayer = ({ source }) => createElement(Text, null, source.uri);
    await renderScreen(PARTY_FILES, { services: { VideoPlayer } });

    await press('leak.mp4');

    expect(await screen.findByText(new RegExp(`/attachments/${id}/content`))).toBeVisible();
  });

  it('moves to the next photo after deleting one', async () => {
    attachments.add();
    attachments.add();
    await renderScreen(PARTY_FILES);

    await press('photo-1.jpg');
    await pressMenuAction('Delete file');
    await confirmDialog('Delete');

    expect(await screen.findByText('1 of 1')).toBeVisible();
  });
});
