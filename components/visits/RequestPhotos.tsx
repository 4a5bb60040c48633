import { StyleSheet, View } from 'react-native';

import { isMedia, useAttachmentsQuery } from '@/components/attachments/attachmentBatches';
import { AttachmentTile } from '@/components/attachments/AttachmentTile';
import { TileGrid } from '@/components/attachments/TileGrid';
import { spacing } from '@/lib/theme';

const MAX_TILE_COUNT = 3;

/** A preview row of a request's photos and videos. The viewer pages through all of them. */
export function RequestPhotos({ requestId }: { requestId: string }) {
  const parent = { parentType: 'request', parentId: requestId } as const;
  const media = useAttachmentsQuery(parent).currentData?.filter(isMedia) ?? [];
  if (media.length === 0) return null;

  return (
    <View style={styles.photos}>
      <TileGrid>
        {media.slice(0, MAX_TILE_COUNT).map((attachment) => (
          <AttachmentTile key={attachment.id} attachment={attachment} />
        ))}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({ photos: { paddingVertical: spacing.xs } });
