import { useEffect } from 'react';
import type { Persistor } from 'redux-persist';

import { useUploadFailureAlert } from '@/components/uploads/useUploadFailureAlert';
import { useDeviceServices } from '@/lib/device';
import { useAppStore } from '@/store/hooks';
import { startLiveUpdates } from '@/store/live/liveUpdates';
import { startUploadQueue } from '@/store/uploads/uploadQueue';

/** Runs the upload queue and the live updates. Mount it after the stored state has loaded. */
export function BackgroundSync({ persistor }: { persistor: Persistor }) {
  const store = useAppStore();
  const services = useDeviceServices();

  useEffect(() => startUploadQueue(store, persistor, services), [store, persistor, services]);
  useEffect(() => startLiveUpdates(store, services), [store, services]);
  useUploadFailureAlert();

  return null;
}
