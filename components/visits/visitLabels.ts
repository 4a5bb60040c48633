import type { Tone } from '@/lib/theme';
import type { VisitSummary } from '@/store/api';

export type VisitStatus = VisitSummary['status'];

export const VISIT_STATUS_TONES: Record<VisitStatus, Tone> = {
  requested: 'warning',
  confirmed: 'info',
  rescheduled: 'accent',
  cancelled: 'neutral',
  done: 'success',
};

/** Returns true for a visit that is still to take place. */
export function isBooked(status: VisitStatus): boolean {
  return status !== 'cancelled' && status !== 'done';
}
