import type { ShareFile } from '@/lib/device/fileSharing';

/** Stands in for the share sheet with a browser download. */
export const saveBrowserFile: ShareFile = async ({ name, mediaType, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};
