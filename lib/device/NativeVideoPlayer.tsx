import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { RemoteSource } from './attachmentFiles';

export interface VideoPlayerProps {
  source: RemoteSource;
  onError: () => void;
}

export function NativeVideoPlayer({ source, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(source, (newPlayer) => newPlayer.play());

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    return () => subscription.remove();
  }, [player, onError]);

  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
