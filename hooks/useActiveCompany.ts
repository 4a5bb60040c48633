import { getToday } from '@/lib/dates';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership } from '@/store/sessionSlice';

/** Returns the open company, the user's membership of it, and today's date in its time zone. */
export function useActiveCompany() {
  const membership = useAppSelector(selectActiveMembership);
  if (!membership) throw new Error('useActiveCompany requires a route inside app/(app).');

  const { company } = membership;
  return { company, membership, today: getToday(company.utcOffsetMinutes) };
}
