import type { Sharing } from '../export/model/adapters';
import { clock } from './clock';
import { files } from './files';

/** Chromium drops downloads that start more than ten a second. */
const DOWNLOAD_SPACING_MS = 120;

async function download(file: File): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  await new Promise<void>(resolve => clock.after(DOWNLOAD_SPACING_MS, resolve));
  URL.revokeObjectURL(link.href);
}

export const sharing: Sharing = {
  async share(shared) {
    const jpegs = await Promise.all(
      shared.map(async ({ path, name }) => {
        const bytes = (await files.read(path)) as Uint8Array<ArrayBuffer>;
        return new File([bytes], name, { type: 'image/jpeg' });
      }),
    );
    if (!navigator.canShare?.({ files: jpegs })) {
      for (const jpeg of jpegs) {
        await download(jpeg);
      }
      return;
    }
    await navigator.share({ files: jpegs }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') {
        throw error;
      }
    });
  },

  /** A browser's share leaves no copies behind. */
  async sweep() {},
};
