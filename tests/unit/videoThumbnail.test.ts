import { createVideoPlayer } from 'expo-video';

import { renderVideoThumbnail } from '@/lib/device/videoThumbnail';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { release() {}, saveAsync: async () => ({ uri: 'file:///cache/frame.jpg' }) };
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ release() {}, renderAsync: async () => image }) },
  };
});

/** Like iOS's player, it has no frames until it reports `finalStatus`. */
function mockPlayer(finalStatus: string) {
  const player = {
    status: 'loading',
    release: jest.fn(),
    generateThumbnailsAsync: async () =>
      player.status === 'readyToPlay' ? [{ release() {} }] : [],
    addListener(_, listener) {
      setTimeout(() => listener(Object.assign(player, { status: finalStatus })));
      return { remove() {} };
    },
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

it('reads the frame once the video has loaded', async () => {
  mockPlayer('readyToPlay');

  expect(await renderVideoThumbnail('file:///cache/a.mp4')).toBe('file:///cache/frame.jpg');
});

it('releases the player of a video that cannot be loaded', async () => {
  const player = mockPlayer('error');

  await expect(renderVideoThumbnail('file:///cache/a.mp4')).rejects.toThrow('did not load');

  expect(player.release).toHaveBeenCalled();
});
