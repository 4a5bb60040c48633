import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useDeviceServices } from '@/lib/device';
import { getRequestHeaders } from '@/store/api/baseQuery';
import { useAppSelector } from '@/store/hooks';

/** Returns the authenticated source of a file. `companyId` defaults to the open company. */
export function useAttachmentSource(
  attachmentId: string,
  variant: 'content' | 'thumbnail',
  companyId?: string,
) {
  const services = useDeviceServices();
  const headers = useAppSelector(
    (state) => ({
      ...getRequestHeaders(state, services),
      ...(companyId && { 'X-Company-Id': companyId }),
    }),
    shallowEqual,
  );
  const uri = `${services.apiUrl}/attachments/${attachmentId}/${variant}`;

  return useMemo(() => ({ uri, cacheKey: uri, headers }), [uri, headers]);
}
