import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE, PHOTO_QUALITY } from './files';

/**
 * Returns the URI of an upright JPEG in the cache directory. Only pixels are encoded, so it has no
 * location or other metadata.
 */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The decoded size is the upright one, which a picker does not always report.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_PHOTO_EDGE) {
      context.resize(width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
      image.release();
      image = await context.renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    image.release();
    return result.uri;
  } finally {
    context.release();
  }
}
