import type { Page } from '@playwright/test';

import { press } from './preview';

/** Returns a JPEG of `width` by `height` pixels, drawn by the browser. */
export async function drawPhoto(page: Page, index: number, width = 1200, height = 900) {
  const dataUrl = await page.evaluate(
    ([hue, width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = `hsl(${hue} 28% 80%)`;
      context.fillRect(0, 0, width, height);
      context.fillStyle = `hsl(${hue} 22% 52%)`;
      context.fillRect(0, height * 0.72, width, height);
      context.fillStyle = 'white';
      context.fillRect(width * 0.2, height * 0.15, width * 0.3, height * 0.38);
      return canvas.toDataURL('image/jpeg');
    },
    [20 + index * 37, width, height],
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `IMG_${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Awaited<ReturnType<typeof drawPhoto>>[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(files);
}
