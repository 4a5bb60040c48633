import { useEffect, useRef, useState } from 'react';

import { type ApiError, createApiError, isRetryableError } from '@/lib/http/apiError';
import { type JobResponse, useLazyGetJobQuery } from '@/store/api';

const POLL_INTERVAL_MS = 1000;

function toJobError({ error }: JobResponse): ApiError {
  return { ...createApiError('server_error', 422), ...error };
}

/** Follows a background job. `progressPercent` is null while none is being followed. */
export function useJobProgress() {
  const [getJob] = useLazyGetJobQuery();
  const [progressPercent, setProgressPercent] = useState<number | null>(null);
  const followedJobId = useRef<string | null>(null);

  useEffect(
    () => () => {
      followedJobId.current = null;
    },
    [],
  );

  function stopWaiting() {
    followedJobId.current = null;
    setProgressPercent(null);
  }

  /** Resolves to the succeeded job, or to null after `stopWaiting` or an unmount. */
  async function waitForJob(id: string): Promise<JobResponse | null> {
    followedJobId.current = id;
    setProgressPercent(0);
    while (followedJobId.current === id) {
      const { data: job, error } = await getJob({ id });
      if (followedJobId.current !== id) break;
      // The job keeps running through an outage, so polling continues too.
      if (error && !isRetryableError(error)) {
        stopWaiting();
        throw error;
      }
      if (job?.status === 'succeeded' || job?.status === 'failed') {
        stopWaiting();
        if (job.status === 'failed') throw toJobError(job);
        return job;
      }
      if (job) setProgressPercent(job.progressPercent);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  return { waitForJob, stopWaiting, progressPercent };
}
