import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { isMedia, useAttachmentsQuery } from '@/components/attachments/attachmentBatches';
import { FileTile } from '@/components/attachments/FileTile';
import { TileGrid } from '@/components/attachments/TileGrid';
import { useAttachmentSource } from '@/components/attachments/useAttachmentSource';
import { spacing } from '@/lib/theme';
import { getFileKind } from '@/lib/uploads/files';

const MAX_TILE_COUNT = 3;

/** A preview row of a request's photos and videos. The viewer pages through all of them. */
export function RequestPhotos({ requestId }: { requestId: string }) {
  const parent = { parentType: 'request', parentId: requestId } as const;
  const getSource = useAttachmentSource();
  const media = useAttachmentsQuery(parent).currentData?.filter(isMedia) ?? [];
  if (media.length === 0) return null;

  return (
    <View style={styles.photos}>
      <TileGrid>
        {media.slice(0, MAX_TILE_COUNT).map(({ id, mime, fileName, hasThumbnail }) => (
          <FileTile
            key={id}
            kind={getFileKind(mime)}
            name={fileName}
            image={hasThumbnail ? getSource(id, 'thumbnail') : undefined}
            onPress={() =>
              router.push({ pathname: '/attachments/[id]', params: { id, ...parent } })
            }
          />
        ))}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({ photos: { paddingVertical: spacing.xs } });
