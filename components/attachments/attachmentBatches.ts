import type { AttachmentResponse } from '@/store/api';
import { usePagedQuery } from '@/store/api/paging';
import type { AttachmentParent } from '@/store/uploads/uploadsSlice';

/** Twice the largest batch, so that the first page holds the newest batch whole. */
const PAGE_SIZE = 60;

export type AttachmentBatch = [AttachmentResponse, ...AttachmentResponse[]];

export function useAttachmentsQuery({ parentType, parentId }: AttachmentParent) {
  return usePagedQuery('listAttachments', { parentType, parentId, limit: PAGE_SIZE });
}

/** Keeps the order of the batches, and puts each one's files in the order they were picked. */
export function groupByBatch(attachments: AttachmentResponse[]): AttachmentBatch[] {
  const batches = new Map<string, AttachmentBatch>();
  for (const attachment of attachments) {
    batches.set(attachment.batchId, [attachment, ...(batches.get(attachment.batchId) ?? [])]);
  }
  return [...batches.values()].map((batch) => batch.sort((a, b) => a.batchIndex - b.batchIndex));
}

export function isMedia({ mime }: AttachmentResponse): boolean {
  return mime.startsWith('image/') || mime.startsWith('video/');
}
