import fc from 'fast-check';
import { tabletDisk } from '../../../testing/doubles/fs';
import { settled } from '../../../testing/inFlight';
import { timeLapse } from '../../../testing/schoolDays';
import { launch, newDevice, savePhoto, wirelessCamera } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { startTimeLapse } from '../timelapse/run';
import { albumTable, photoTable } from './disk';
import { StoredFormat } from './format/StoredFormat';
import { selectDaysFound } from './gallery';
import { deletePhotos, renamePhoto } from './manage';

/** A second after the last, so that their order is known. */
function save(app, n) {
  app.clock.stall(1000);
  return savePhoto(app, n);
}

/** Restarts an app, whose checks stop at the listing of its folders until `goOn`. */
async function restartSlowly({ device }) {
  const { promise, resolve } = Promise.withResolvers();
  const list = async folder => {
    await (folder === 'photos' && promise);
    return device.files.list(folder);
  };
  const app = await launch({
    device: { ...device, files: { ...device.files, list } },
    opened: false,
  });
  await eventually(() => expect(app.photos()).not.toEqual([]));
  return {
    ...app,
    status: () => app.getState().library.status,
    goOn() {
      resolve();
      return app.opened();
    },
  };
}

test('the newest photos are listed at once, and one whose picture is gone then leaves', async () => {
  const before = await launch();
  const [kept, gone] = [await save(before, 1), await save(before, 2)];
  await before.device.files.remove(gone.fileUri);
  const app = await restartSlowly(before);
  expect([app.status(), app.photos()]).toEqual(['opening', [gone, kept]]);
  await app.goOn();
  expect([app.status(), app.photos()]).toEqual(['open', [kept]]);
});

test('a time lapse has its tile at once, and takes no room from the photos beneath it', async () => {
  const before = await launch();
  const photo = await save(before, 1);
  const { album, labels } = timeLapse(600, before.clock.now() + 1000);
  await albumTable.write(before.device.records, [album]);
  await photoTable.write(
    before.device.records,
    labels.map(label => ({ ...photo, ...label })),
  );
  const { getState } = await restartSlowly(before);
  expect(selectDaysFound(getState(), '', '').flatMap(day => day.items)).toMatchObject([
    { id: album.id, count: 600 },
    { id: photo.id },
  ]);
  expect(getState().library.albums).toEqual([]);
});

test('a capture and a time lapse do not wait for the checks, which leave them alone', async () => {
  const before = await launch();
  const old = await save(before, 7);
  const app = await restartSlowly(before);
  const photo = await save(app, 8);
  await app.clock.advance(10);
  await app.connect((await wirelessCamera()).target);
  await app.dispatch(startTimeLapse({ intervalSec: 60, plannedShots: 5 }));
  await eventually(() => expect(app.photos()).toHaveLength(3));
  const [shot] = app.photos();
  expect(app.status()).toBe('opening');

  await app.goOn();
  expect(app.photos()).toEqual([shot, photo, old]);
  expect(app.getState().library.albums).toMatchObject([{ state: 'running', shotCount: 1 }]);
  expect((await launch(before)).photos()).toEqual([shot, photo, old]);
});

test('a rename and a delete wait for the checks, and are not undone by them', async () => {
  const before = await launch();
  const [first, second] = [await save(before, 1), await save(before, 2)];
  const app = await restartSlowly(before);
  const changes = [app.dispatch(renamePhoto(first, 'Leaf')), app.dispatch(deletePhotos([second]))];
  await settled();
  await Promise.all([app.goOn(), ...changes]);
  expect(app.photos()).toEqual([{ ...first, title: 'Leaf', titled: true }]);
  expect((await launch(before)).photos()).toEqual(app.photos());
});

test('a rename brings back no photo that was deleted, or lost its picture, while it waited', async () => {
  const before = await launch();
  const [deleted, gone] = [await save(before, 1), await save(before, 2)];
  await before.device.files.remove(gone.fileUri);
  const app = await restartSlowly(before);
  const changes = Promise.allSettled([
    app.dispatch(deletePhotos([deleted])),
    app.dispatch(renamePhoto(deleted, 'Leaf')),
    app.dispatch(renamePhoto(gone, 'Twig')),
  ]);
  await app.goOn();
  expect((await changes)[1].reason.message).toBe('The photo has been deleted.');
  expect([app.photos(), (await launch(before)).photos()]).toEqual([[], []]);
});

test('however the steps of the checks and of captures interleave, each photo is there once', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), async scheduler => {
      tabletDisk.wipe();
      const device = newDevice();
      const old = await save(await launch({ device }), 1);
      const scheduled = adapter =>
        Object.fromEntries(
          Object.entries(adapter).map(([name, step]) => [
            name,
            async (...args) => {
              await scheduler.schedule(Promise.resolve(), name);
              return scheduler.schedule(step(...args), `${name} ends`);
            },
          ]),
        );
      const app = await launch({
        device: { ...device, files: scheduled(device.files), records: scheduled(device.records) },
        opened: false,
      });
      const [second, third] = await scheduler.waitFor(
        Promise.all([save(app, 2), save(app, 3), app.opened()]),
      );
      expect(app.photos()).toEqual([third, second, old]);
      expect(await device.files.list('thumbnails')).toHaveLength(3);
      expect((await launch({ device })).photos()).toEqual(app.photos());
    }),
    { numRuns: 40 },
  ));

test('the checks list no folder while a capture is being saved', async () => {
  const before = await launch();
  const old = await save(before, 1);
  const { device } = before;
  const [read, flattened] = [Promise.withResolvers(), Promise.withResolvers()];
  const list = jest.fn(device.files.list);
  const getMany = keys => read.promise.then(() => device.records.getMany(keys));
  const app = await launch({
    device: {
      ...device,
      files: { ...device.files, list },
      records: Object.assign(Object.create(device.records), { getMany }),
      flatten: (...job) => flattened.promise.then(() => device.flatten(...job)),
    },
    opened: false,
  });
  const saving = save(app, 2);
  read.resolve();
  await eventually(() => expect(app.photos()).toEqual([old]));
  await settled();
  expect(list).not.toHaveBeenCalledWith('photos');

  flattened.resolve();
  await app.opened();
  expect(app.photos()).toEqual([await saving, old]);
});

test('those who ask for the keys at once share one reading, unless a write came between', async () => {
  const { records } = newDevice();
  const answer = Promise.withResolvers();
  const getAllKeys = jest.fn(() => records.getAllKeys().finally(() => answer.promise));
  const shared = new StoredFormat({
    records: Object.assign(Object.create(records), { getAllKeys }),
  }).records;
  const early = [shared.getAllKeys(), shared.getAllKeys()];
  await shared.setItem('new', '1');
  const late = shared.getAllKeys();
  answer.resolve();
  expect(await Promise.all([...early, late])).toEqual([[], [], ['new']]);
  expect(getAllKeys).toHaveBeenCalledTimes(2);
});
