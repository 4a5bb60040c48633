import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';

const THUMBNAIL_SIZE = { maxWidth: 400, maxHeight: 400 };
const THUMBNAIL_QUALITY = 0.75;
const LOAD_TIMEOUT_MS = 15_000;

/** iOS loads the source after the player is created, and returns no frames until then. */
function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => settleLoad(false), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') settleLoad(status === 'readyToPlay');
    });

    function settleLoad(isLoaded: boolean) {
      clearTimeout(timeout);
      subscription.remove();
      if (isLoaded) resolve();
      else reject(new Error(`The video did not load: status is "${player.status}".`));
    }
  });
}

/** Returns the URI of a JPEG of the first frame, in the cache directory. */
export async function renderVideoThumbnail(source: VideoSource): Promise<string> {
  const player = createVideoPlayer(source);
  const nativeObjects: { release: () => void }[] = [player];
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0], THUMBNAIL_SIZE);
    if (!frame) throw new Error('The video has no frame.');
    const context = ImageManipulator.manipulate(frame);
    nativeObjects.push(frame, context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
