import { CachesDirectoryPath, copyFile, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { nanoid } from '@reduxjs/toolkit';
import Share from 'react-native-share';
import type { Sharing } from '../export/model/adapters';
import { allEnded } from '../lib/async';
import { logError } from '../lib/log';
import { underOwnSheet } from './appState';
import { absolutePath, fileUrl, removeIfPresent } from './nativePaths';

/** Android's file provider covers the cache but not the app's documents. */
const SHARED = `${CachesDirectoryPath}/shared`;

export const sharing: Sharing = {
  async share(files, options) {
    // A folder of its own, kept until the next launch: the receiving app may read it much later.
    const folder = `${SHARED}/${nanoid()}`;
    await mkdir(folder);
    const place = options?.givenUp ? moveFile : copyFile;
    const placings = files.map(({ path, name }) => place(absolutePath(path), `${folder}/${name}`));
    await allEnded(placings).catch(async error => {
      // The disk may be full, and these copies would keep it so.
      await removeIfPresent(folder).catch(logError);
      throw error;
    });
    const urls = files.map(({ name }) => fileUrl(`${folder}/${name}`));
    const type = files.map(file => file.type).reduce((a, b) => (a === b ? a : '*/*'));
    await underOwnSheet(() => Share.open({ urls, type, failOnCancel: false }));
  },

  sweep: () => removeIfPresent(SHARED),
};
