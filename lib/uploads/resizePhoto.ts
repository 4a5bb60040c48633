import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE, PHOTO_QUALITY } from './files';

/**
 * Returns the URI of an upright JPEG in the cache directory. Only pixels are encoded, so it has no
 * location or other metadata.
 */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];

  async function renderImage(): Promise<ImageRef> {
    const image = await context.renderAsync();
    images.push(image);
    return image;
  }

  try {
    // The decoded size is the upright one, which a picker does not always report.
    const { width, height } = await renderImage();
    if (Math.max(width, height) > MAX_PHOTO_EDGE) {
      context.resize(width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE });
    }
    const image = await renderImage();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    // The garbage collector does not see the size of a native bitmap.
    images.forEach((image) => image.release());
    context.release();
  }
}
