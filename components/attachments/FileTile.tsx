import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc, type IconName, Text, Touchable } from '@/components/ui';
import type { VideoFile } from '@/lib/device/attachmentFiles';
import { radii, spacing, useAppTheme } from '@/lib/theme';
import type { FileKind } from '@/lib/uploads/files';

import { useVideoThumbnail } from './useVideoThumbnail';

const ICON_BY_KIND: Record<FileKind, IconName> = {
  photo: 'image-outline',
  video: 'play-circle',
  document: 'document-text-outline',
};

interface FileTileProps {
  kind: FileKind;
  name: string;
  /** The accessible name. It defaults to `name`. */
  label?: string;
  image?: ImageSource;
  /** The video whose first frame is the image. */
  video?: VideoFile;
  /** Drawn in the centre, in place of the kind's icon. */
  overlay?: ReactNode;
  /** Drawn in the top corner. */
  badge?: IconName | false;
  onPress?: () => void;
}

export function FileTile({
  kind,
  name,
  label,
  image,
  video,
  overlay,
  badge,
  onPress,
}: FileTileProps) {
  const { colors, tones } = useAppTheme();
  const tone = kind === 'video' ? 'accent' : 'info';
  const videoThumbnail = useVideoThumbnail(video);
  const imageSource = image ?? videoThumbnail;

  return (
    <Touchable
      aria-label={label ?? name}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      {!overlay && <Icon name={ICON_BY_KIND[kind]} color={tone} size={34} />}
      {imageSource ? (
        <Image
          source={imageSource}
          contentFit="cover"
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant="chip" color={tone} numberOfLines={1} isCentered style={styles.name}>
          {name}
        </Text>
      )}
      {overlay ?? (videoThumbnail && <IconDisc icon="play" tone={tone} />)}
      {badge && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <Icon name={badge} color="text" size={16} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  name: { position: 'absolute', start: spacing.sm, end: spacing.sm, bottom: spacing.xs },
  badge: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
