import { useAppSelector } from '@/store/hooks';

/** Returns false while the device has no network. An unreachable server does not count. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}
