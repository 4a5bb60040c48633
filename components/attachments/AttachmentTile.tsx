import { router } from 'expo-router';

import { getFileKind } from '@/lib/uploads/files';
import type { AttachmentResponse } from '@/store/api';

import { FileTile } from './FileTile';
import { useAttachmentAccess } from './useAttachmentAccess';
import { useAttachmentSource } from './useAttachmentSource';

/** A photo or video that opens the viewer. */
export function AttachmentTile({ attachment }: { attachment: AttachmentResponse }) {
  const { id, parentType, parentId, fileName, mime, hasThumbnail, isShared } = attachment;
  const { canShareWithTenant } = useAttachmentAccess(parentType);
  const thumbnail = useAttachmentSource(id, 'thumbnail');
  const content = useAttachmentSource(id, 'content');
  const kind = getFileKind(mime);

  return (
    <FileTile
      kind={kind}
      name={fileName}
      image={hasThumbnail ? thumbnail : undefined}
      video={kind === 'video' ? content : undefined}
      badge={canShareWithTenant && isShared && 'eye-outline'}
      onPress={() =>
        router.push({ pathname: '/attachments/[id]', params: { id, parentType, parentId } })
      }
    />
  );
}
