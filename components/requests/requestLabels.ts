import type { IconName } from '@/components/ui';
import type { Formatter } from '@/lib/format';
import { formatSerialNumber } from '@/lib/format/serialNumber';
import type { Tone } from '@/lib/theme';
import type { RequestSummary } from '@/store/api';

export type RequestStatus = RequestSummary['status'];
type RequestType = RequestSummary['type'];

export interface LocationLabels {
  buildingName: string;
  unitCode: string | null;
}

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  open: 'warning',
  in_progress: 'accent',
  done: 'success',
};

export const REQUEST_STATUSES = Object.keys(REQUEST_STATUS_TONES) as RequestStatus[];

export const REQUEST_TYPE_ICONS: Record<RequestType, IconName> = {
  maintenance: 'construct-outline',
  material: 'cube-outline',
  other: 'chatbox-ellipses-outline',
};

export function formatRequestNumber(requestNumber: number): string {
  return formatSerialNumber('R', requestNumber);
}

export function formatLocation(
  formatter: Formatter,
  { buildingName, unitCode }: LocationLabels,
): string {
  return formatter.joinDetails(buildingName, unitCode && formatter.formatIdentifier(unitCode));
}
