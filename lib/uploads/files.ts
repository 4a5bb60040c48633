/** The rules for the files of one batch. */

export const MAX_BATCH_FILE_COUNT = 30;
export const MAX_FILE_MEGABYTES = 200;
export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;

export type FileKind = 'photo' | 'video' | 'document';

/** A file that a picker or the camera left in the cache directory. */
export interface PickedFile {
  uri: string;
  name: string;
  kind: FileKind;
  /** In bytes. It does not matter for a photo, which is resized. */
  size: number;
}

export interface FileSelection {
  files: PickedFile[];
  /** The files of the last pick that were left out. */
  oversizedNames: string[];
  excessCount: number;
}

export const EMPTY_SELECTION: FileSelection = { files: [], oversizedNames: [], excessCount: 0 };

export function getFileKind(mime = ''): FileKind {
  if (mime.startsWith('image/')) return 'photo';
  return mime.startsWith('video/') ? 'video' : 'document';
}

function isOversized({ kind, size }: PickedFile): boolean {
  return kind !== 'photo' && size > MAX_FILE_MEGABYTES * MEGABYTE;
}

export function addToSelection(selection: FileSelection, newFiles: PickedFile[]): FileSelection {
  const files = [...selection.files, ...newFiles.filter((file) => !isOversized(file))];
  return {
    files: files.slice(0, MAX_BATCH_FILE_COUNT),
    oversizedNames: newFiles.filter(isOversized).map(({ name }) => name),
    excessCount: Math.max(files.length - MAX_BATCH_FILE_COUNT, 0),
  };
}

/** A photo is uploaded as a JPEG, whatever its format was. */
export function getUploadName({ kind, name }: PickedFile): string {
  return kind === 'photo' ? `${name.replace(/\.\w+$/, '')}.jpg` : name;
}
