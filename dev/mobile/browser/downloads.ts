import type { Documents, Photos } from '@paintjar/mobile/src/device/types';

const DOWNLOAD_GRACE_MS = 60_000;

function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export const photos: Photos = {
  async save(imageUri) {
    const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    download('painting.jpg', await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    return 'saved';
  },
};

export const documents: Documents = {
  async print(html) {
    // The frame stays until the next print, since not every browser waits in print().
    document.getElementById('print-frame')?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', srcdoc: html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  share: ({ name, mimeType, text }) => Promise.resolve(download(name, new Blob([text], { type: mimeType }))),
  clearSharedFiles: () => undefined,
};
