import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceServices } from '@/lib/device';
import type { VideoFile } from '@/lib/device/attachmentFiles';

/** Returns the image of a video's first frame, or undefined while the phone has none. */
export function useVideoThumbnail(video: VideoFile | undefined): { uri: string } | undefined {
  const { attachmentFiles } = useDeviceServices();
  const [thumbnail, setThumbnail] = useState<{ cacheKey: string; uri: string }>();

  const loadThumbnail = useEffectEvent((signal: AbortSignal) => {
    if (!video) return;
    void attachmentFiles.getVideoThumbnail(video, signal).then((uri) => {
      if (uri && !signal.aborted) setThumbnail({ cacheKey: video.cacheKey, uri });
    });
  });

  useEffect(() => {
    const controller = new AbortController();
    loadThumbnail(controller.signal);
    return () => controller.abort();
  }, [video?.cacheKey]);

  return thumbnail && thumbnail.cacheKey === video?.cacheKey ? { uri: thumbnail.uri } : undefined;
}
