import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import Share from 'react-native-share';
import type { Sharing } from '../export/model/adapters';
import { underOwnSheet } from './appState';
import { absolutePath, fileUrl, removeIfPresent } from './nativePaths';

/** Android's file provider covers the cache but not the app's documents. */
const SHARED = `${CachesDirectoryPath}/shared`;

export const sharing: Sharing = {
  async share(files) {
    // A folder of its own, kept until the next launch: the receiving app may read it much later.
    const folder = `${SHARED}/${nanoid()}`;
    await mkdir(folder);
    const urls = await Promise.all(
      files.map(async ({ path, name }) => {
        await copyFile(absolutePath(path), `${folder}/${name}`);
        return fileUrl(`${folder}/${name}`);
      }),
    );
    const type = files.map(file => file.type).reduce((a, b) => (a === b ? a : '*/*'));
    await underOwnSheet(() => Share.open({ urls, type, failOnCancel: false }));
  },

  sweep: () => removeIfPresent(SHARED),
};
