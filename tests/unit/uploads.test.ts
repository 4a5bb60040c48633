import { ImageManipulator } from 'expo-image-manipulator';

import { getUploadName } from '@/lib/uploads/files';
import { startIdleTimeout } from '@/lib/uploads/idleTimeout';
import { resizePhoto } from '@/lib/uploads/resizePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubPhoto(width: number, height: number) {
  const image = { width, height, release() {}, saveAsync: jest.fn(async () => ({ uri: 'out' })) };
  const context = { resize: jest.fn(), release() {}, renderAsync: async () => image };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

describe('resizePhoto', () => {
  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 2048, []],
    [640, 480, []],
  ])('limits the long edge of %i by %i and never enlarges', async (width, height, expected) => {
    const { context } = stubPhoto(width, height);

    await resizePhoto('in');

    expect(context.resize.mock.calls).toEqual(expected);
  });

  it('encodes a small photo again, which drops its metadata', async () => {
    const { image } = stubPhoto(640, 480);

    await resizePhoto('in');

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('is matched by the extension of the uploaded name', () => {
    expect(getUploadName({ uri: '', name: 'IMG.1.HEIC', kind: 'photo', size: 1 })).toBe(
      'IMG.1.jpg',
    );
  });
});

describe('startIdleTimeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('fires after 15 seconds without progress', () => {
    const onTimeout = jest.fn();
    startIdleTimeout(onTimeout);

    jest.advanceTimersByTime(15_000);

    expect(onTimeout).toHaveBeenCalledTimes(1);
  });

  it('lets an hour-long transfer run while it progresses', () => {
    const onTimeout = jest.fn();
    const { reportProgress } = startIdleTimeout(onTimeout);
    setInterval(reportProgress, 14_000);

    jest.advanceTimersByTime(3_600_000);

    expect(onTimeout).not.toHaveBeenCalled();
  });
});
