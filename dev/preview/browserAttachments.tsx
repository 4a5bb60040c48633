/** A browser sends no headers for a link or a video, so these download the file first. */
import { useEffect, useEffectEvent, useState } from 'react';

import type { AttachmentFiles, RemoteSource } from '@/lib/device/attachmentFiles';
import type { VideoPlayerProps } from '@/lib/device/NativeVideoPlayer';

async function fetchObjectUrl({ uri, headers }: RemoteSource): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}

export const browserAttachmentFiles: AttachmentFiles = {
  async shareFile(source, { fileName }) {
    const href = await fetchObjectUrl(source);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  // expo-video renders no frames in a browser.
  getVideoThumbnail: async () => undefined,
  clearCache: async () => {},
};

export function BrowserVideoPlayer({ source, onError }: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadVideo = useEffectEvent(() => fetchObjectUrl(source).then(setObjectUrl, onError));
  useEffect(() => void loadVideo(), [source.uri]);

  return (
    <video src={objectUrl} controls autoPlay onError={onError} style={{ flex: 1, minHeight: 0 }} />
  );
}
