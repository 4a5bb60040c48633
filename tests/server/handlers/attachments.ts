import { http, HttpResponse } from 'msw';

import type { AttachmentResponse } from '@/store/api';

import { createCollection, createResourceHandlers, getCompanyId } from '../collection';
import { API_URL } from '../http';

export const attachments = createCollection<AttachmentResponse>((index) => ({
  parentType: 'party',
  parentId: 'party-1',
  batchId: 'batch-1',
  batchIndex: index,
  fileName: `photo-${index + 1}.jpg`,
  mime: 'image/jpeg',
  size: 400_000,
  hasThumbnail: true,
  description: null,
  isShared: false,
  createdAt: '2027-01-10T06:00:00Z',
  createdByName: 'Test Owner',
  canDelete: true,
}));

export async function readTextFields(request: Request) {
  const parts = (await request.clone().text()).matchAll(/name="(\w+)"\r\n\r\n(.*)\r\n/g);
  return Object.fromEntries([...parts].map(([, name, value]) => [name, value]));
}

export async function storeAttachment(request: Request) {
  const { batchIndex, isShared, ...fields } = await readTextFields(request);
  const attachment = attachments.add(
    { ...fields, batchIndex: Number(batchIndex), isShared: isShared === 'true' },
    getCompanyId(request),
  );
  return HttpResponse.json(attachment, { status: 201 });
}

export const handlers = [
  http.post(`${API_URL}/attachments`, ({ request }) => storeAttachment(request)),
  ...createResourceHandlers('/attachments', attachments),
];
