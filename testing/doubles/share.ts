import { fileURLToPath } from 'node:url';
import type Library from 'react-native-share';
import type { ShareOptions } from 'react-native-share';
import { CachesDirectoryPath } from './fs';

export const shareSheet = { opened: [] as ShareOptions[], cancels: false };

const Share: Pick<typeof Library, 'open'> = {
  async open(options) {
    const outside = options.urls?.find(url => !fileURLToPath(url).startsWith(CachesDirectoryPath));
    if (outside) {
      throw new Error(`Failed to find configured root that contains ${outside}`);
    }
    shareSheet.opened.push(options);
    if (shareSheet.cancels && options.failOnCancel !== false) {
      throw new Error('User did not share');
    }
    return { success: !shareSheet.cancels, message: '' };
  },
};

export default Share;
