// Two teachers share a tablet whose disk and network fail, and whose app is killed, all at random.
import fc from 'fast-check';
import { setTimeout as delay } from 'node:timers/promises';
import { Platform } from 'react-native';
import { TEACHER } from '../../preview/cloud/SignIns';
import { tabletDisk } from '../../testing/doubles/fs';
import { secrets } from '../../testing/doubles/keychain';
import { signInSheet } from '../../testing/doubles/signIn';
import { startLife } from '../../testing/lives';
import { Pixels } from '../../testing/pixels';
import { newDevice, savePhoto, standInCloud } from '../../testing/tablet';
import { eventually } from '../../testing/time';
import { OTHER } from '../../testing/uploading';
import { deletePhotos, renamePhoto } from './library/manage';
import { connectAccount, disconnectAccount } from './uploads/accounts';
import { cancelJobs, retryJobs, uploadPhotos } from './uploads/jobs';
import { selectAllJobs, selectUnfinishedJobs } from './uploads/uploadsSlice';

const PEOPLE = [TEACHER, OTHER];
const FOLDERS = ['DocCam', 'Year 4/Science'];
const NO_FAULT = { target: Infinity };

const pick = (items, n) => items[n % items.length];

/** Each takes the day and a random number. Photos are known by the number in their pixels. */
const ACTIONS = {
  async capture(day) {
    const number = ++day.taken;
    const photo = await savePhoto(day.app, number);
    if (photo) {
      day.numbers.set(photo.id, number);
      day.kept.add(number);
    }
  },
  async rename({ app, photos }, n) {
    for (const photo of photos().slice(n % 2)) {
      await app.dispatch(renamePhoto(photo, pick(['Frog', 'frog', 'Leaf: 1'], n)));
    }
  },
  async remove(day, n) {
    const photo = pick(day.photos(), n);
    day.kept.delete(day.numbers.get(photo.id));
    await day.app.dispatch(deletePhotos([photo]));
  },
  async upload({ app, asked, numbers, photos, provider }, n) {
    const { displayLabel } = app.getState().uploads.accounts[provider];
    const some = photos().slice(n % 3 === 0 ? 1 : 0);
    const folder = pick(FOLDERS, Math.floor(n / 80));
    some.forEach(photo => asked.add(`${displayLabel} ${folder[0]} ${numbers.get(photo.id)}`));
    await app.dispatch(uploadPhotos(some, provider, folder));
  },
  // Given every job there is, as by a screen that is out of date.
  retry: ({ app }) => app.dispatch(retryJobs(selectAllJobs(app.getState()))),
  cancel: ({ app }) => app.dispatch(cancelJobs(selectAllJobs(app.getState()))),
  async handOver({ app, provider }, n) {
    if (!app.getState().uploads.accounts[provider]?.expired) {
      await app.dispatch(disconnectAccount(provider));
    }
    signInSheet.email = pick(PEOPLE, n);
    await app.dispatch(connectAccount(provider));
  },
  revoke: ({ cloud, provider }) => cloud[provider].signIns.revokeAll(),
  network: ({ cloud }, n) =>
    Object.assign(cloud, { offline: n % 5 === 0, filtered: n % 5 === 1 ? 200 : null }),
  spoil: ({ cloud }, n) =>
    cloud.faults.push(pick(['stored-dropped', 'stored-silence', '503', 'full', 'filtered'], n)),
  wait: ({ app }) => app.clock.advance(30_000),
};

const WEIGHTS = { capture: 2, rename: 3, upload: 5, handOver: 2, spoil: 2, wait: 2, network: 2 };

const life = fc.record({
  fault: fc.record({
    target: fc.integer({ min: 1, max: 40 }),
    when: fc.constantFrom('before', 'after'),
    dies: fc.boolean(),
  }),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(
        ...Object.keys(ACTIONS).flatMap(name => Array(WEIGHTS[name] ?? 1).fill(name)),
      ),
      n: fc.nat(99),
      /** How long the queue gets before the next step. */
      ms: fc.constantFrom(0, 3, 10, 30),
    }),
    { minLength: 4, maxLength: 12 },
  ),
});

async function startDay(provider) {
  tabletDisk.wipe();
  secrets.clear();
  signInSheet.reset();
  const cloud = await standInCloud();
  const { records } = newDevice();
  const day = {
    cloud,
    provider,
    taken: 0,
    lives: 0,
    numbers: new Map(),
    kept: new Set(),
    asked: new Set(),
  };
  return Object.assign(day, {
    photos: () => day.app.photos().filter(({ id }) => day.numbers.has(id)),
    async restart(fault) {
      await day.app?.kill();
      day.app = await startLife(cloud, records, ++day.lives * 3_600_000, fault);
    },
  });
}

/** With all working again, each teacher signs in and has her uploads finished. */
async function finishUploads(day) {
  const { app, cloud, provider } = day;
  Object.assign(cloud, { offline: false, filtered: null }).faults.length = 0;
  for (const person of PEOPLE.keys()) {
    await ACTIONS.handOver(day, person);
    await eventually(async () => {
      await ACTIONS.retry(day);
      await app.clock.advance(5000);
      expect(selectUnfinishedJobs(app.getState())).toEqual([]);
    });
  }
  return cloud[provider].files;
}

test.each([
  ['drive', 'ios'],
  ['drive', 'android'],
  ['dropbox', 'ios'],
])(
  '%s on %s: no photo is lost, sent twice, or sent to the wrong account',
  async (provider, os) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const reached = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(life, { minLength: 2, maxLength: 4 }), async lives => {
        const day = await startDay(provider);
        await day.restart(NO_FAULT);
        await ACTIONS.handOver(day, 0);
        await ACTIONS.capture(day);
        await ACTIONS.capture(day);
        for (const { fault, steps } of lives) {
          await day.restart(fault);
          for (const { name, n, ms } of steps) {
            // A step may fail, or have no photo or account to act on.
            await Promise.allSettled([day.app.hasDied() || (async () => ACTIONS[name](day, n))()]);
            await delay(ms);
          }
        }
        await day.restart(NO_FAULT);
        const files = await finishUploads(day);
        const { app } = day;
        await app.kill();

        const listed = await Promise.all(
          app.photos().map(async photo => (await app.read(photo.fileUri)).number),
        );
        expect(listed).toEqual(expect.arrayContaining([...day.kept]));
        expect(listed).toEqual([...new Set(listed)]);

        const sent = files.map(
          file => `${file.owner} ${file.folder[0]} ${new Pixels(file.bytes).number}`,
        );
        expect(sent).toEqual([...new Set(sent)]);
        expect(sent.filter(file => !day.asked.has(file))).toEqual([]);
        for (const job of selectAllJobs(app.getState()).filter(({ state }) => state === 'done')) {
          const { remoteId: id, remoteName: name, owner, folder } = job;
          expect(files).toContainEqual(expect.objectContaining({ id, name, owner, folder }));
        }
        files.forEach(file => reached.add(file.owner));
      }),
      { numRuns: Number(process.env.DAYS ?? 20), unbiased: true, endOnFailure: true },
    );
    expect(reached).toEqual(new Set(PEOPLE));
  },
  600_000,
);
