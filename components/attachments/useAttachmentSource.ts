import { shallowEqual } from 'react-redux';

import { useDeviceServices } from '@/lib/device';
import { getRequestHeaders } from '@/store/api/baseQuery';
import { useAppSelector } from '@/store/hooks';

/** Returns a function that builds the authenticated source of a file or of its thumbnail. */
export function useAttachmentSource(companyId?: string) {
  const services = useDeviceServices();
  const headers = useAppSelector(
    (state) => ({
      ...getRequestHeaders(state, services),
      ...(companyId && { 'X-Company-Id': companyId }),
    }),
    shallowEqual,
  );

  return (attachmentId: string, variant: 'content' | 'thumbnail') => ({
    uri: `${services.apiUrl}/attachments/${attachmentId}/${variant}`,
    cacheKey: `${attachmentId}-${variant}`,
    headers,
  });
}
