// What leaves the tablet, and what befalls the accounts and the network.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TEACHER } from '../../preview/cloud/SignIns';
import { shareMadeFile, sharePhotos } from '../../src/store/export/share';
import { connectAccount, disconnectAccount } from '../../src/store/uploads/accounts';
import { cancelJobs, retryJobs, uploadMadeFile, uploadPhotos } from '../../src/store/uploads/jobs';
import { selectAllJobs } from '../../src/store/uploads/uploadsSlice';
import { shareSheet } from '../doubles/share';
import { signInSheet } from '../doubles/signIn';
import { pdfPages } from '../pdf';
import { Pixels } from '../pixels';
import { pdfOf } from '../sending';
import { OTHER } from '../uploading';
import { formOf } from './Model';
import { inGallery, pick } from './teaching';

export const PEOPLE = [TEACHER, OTHER];

const FOLDERS = ['DocCam', 'Year 4/Science'];

export const formsIn = (name, bytes) =>
  (name.endsWith('.pdf') ? pdfPages(bytes, 30) : [new Pixels(bytes)]).map(formOf);

/** The photos are as the screen had them before the page that was up had been saved. */
const withSome = act =>
  inGallery(async (day, n) => {
    const keys = Object.keys(day.byKey).slice(n % 3 === 0 ? 1 : 0, 4);
    const photos = keys.map(key => day.byKey[key]);
    // It may fail, or have no account to go to.
    await (keys.length > 0 && act(day, n, photos, keys).catch(day.mayFail));
  });

/** Notes who may now receive these photos. Returns the folder. */
function askFor({ app, asked, provider }, keys, n) {
  const account = app.getState().uploads.accounts[provider];
  const folder = pick(FOLDERS, Math.floor(n / 80));
  keys.forEach(key => asked.add(`${account?.displayLabel} ${folder[0]} ${key}`));
  return folder;
}

export const SENDING = {
  share: withSome(async (day, n, photos, keys) => {
    const { app, model } = day;
    shareSheet.opened.length = 0;
    await app.dispatch(n % 2 ? sharePhotos(photos) : shareMadeFile(await pdfOf(app, photos)));
    for (const { urls } of shareSheet.opened) {
      const forms = urls.flatMap(url => formsIn(url, readFileSync(fileURLToPath(url))));
      expect(forms).toEqual(keys.map(key => ({ key, marks: model.now.photos[key] })));
    }
  }),

  upload: withSome((day, n, photos, keys) =>
    day.app.dispatch(uploadPhotos(photos, day.provider, askFor(day, keys, n))),
  ),

  uploadPdf: withSome(async (day, n, photos, keys) => {
    const file = await pdfOf(day.app, photos, `Test ${n % 2}`);
    await day.app.dispatch(uploadMadeFile(file, day.provider, askFor(day, keys, n)));
  }),

  // Given every job there is, as by a screen that is out of date.
  retry: ({ app, mayFail }) =>
    app.dispatch(retryJobs(selectAllJobs(app.getState()))).catch(mayFail),

  cancel: ({ app }) => app.dispatch(cancelJobs(selectAllJobs(app.getState()))),

  async handOver({ app, provider, mayFail }, n) {
    if (!app.getState().uploads.accounts[provider]?.expired) {
      await Promise.allSettled([app.dispatch(disconnectAccount(provider))]);
    }
    signInSheet.email = pick(PEOPLE, n);
    await app.dispatch(connectAccount(provider)).catch(mayFail);
  },

  revoke: ({ cloud, provider }) => cloud[provider].signIns.revokeAll(),

  network: ({ cloud }, n) =>
    Object.assign(cloud, { offline: n % 3 === 0, filtered: n % 6 === 1 ? 200 : null }),

  spoil: ({ cloud }, n) =>
    cloud.faults.push(pick(['stored-dropped', 'stored-silence', '503', 'full', 'filtered'], n)),

  async wait(day) {
    await day.app.clock.advance(30_000);
    day.hasUnsaved = false;
  },
};
