import type { Tone } from '@/lib/theme';
import type { UnitCounts, UnitResponse } from '@/store/api';

export type UnitStatus = UnitResponse['status'];

export type StatusCounts = Omit<UnitCounts, 'unitCount'>;

export const UNIT_STATUS_TONES: Record<UnitStatus, Tone> = {
  vacant: 'neutral',
  renewing: 'warning',
  rented: 'info',
};

export const UNIT_STATUSES = Object.keys(UNIT_STATUS_TONES) as UnitStatus[];

export function getStatusCount(counts: StatusCounts, status: UnitStatus): number {
  return counts[`${status}UnitCount`];
}
