import type { TFunction } from 'i18next';

import { MEGABYTE } from '@/lib/uploads/files';

export function formatFileSize(t: TFunction, byteCount: number): string {
  return byteCount < MEGABYTE
    ? t('attachments.kilobytes', { size: Math.ceil(byteCount / 1024) })
    : t('attachments.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) });
}
