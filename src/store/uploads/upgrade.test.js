// The PDF that 0.3.0 left waiting: the two pages of "Exit tickets", for Dropbox.
import { cpSync, readFileSync } from 'node:fs';
import { DocumentDirectoryPath } from '../../../testing/doubles/fs';
import { pdfPages } from '../../../testing/pdf';
import { launch, newDevice, standInCloud } from '../../../testing/tablet';
import { eventually } from '../../../testing/time';
import { deletePhotos } from '../library/manage';
import { OUTDATED } from '../library/model/madeFile';
import { connectAccount } from './accounts';
import { selectJobs } from './uploadsSlice';

const FOLDER = `${__dirname}/../../../testing/libraries/0.3.0`;
const RECORDS = JSON.parse(readFileSync(`${FOLDER}/records.json`, 'utf8'));

const pdfJob = app => selectJobs(app.getState()).find(job => job.made);

/** Nobody is signed in, so nothing goes yet. */
async function upgrade(records) {
  const cloud = await standInCloud();
  const device = newDevice({ cloud });
  cpSync(FOLDER, DocumentDirectoryPath, { recursive: true });
  await device.records.setMany(records);
  return { cloud, app: await launch({ device }) };
}

test.each([
  ['whole', 0, 2],
  ['without a page that is deleted after the upgrade', 1, 1],
])('it arrives %s', async (_how, deleted, pages) => {
  const { app, cloud } = await upgrade(RECORDS);
  const second = app.photos().filter(({ title }) => title === 'Élève 分数');
  await app.dispatch(deletePhotos(second.slice(0, deleted)));
  await eventually(() => expect(pdfJob(app).error).toBe('Reconnect account'));
  await app.dispatch(connectAccount('dropbox'));
  await eventually(() => expect(pdfJob(app).state).toBe('done'));
  expect(cloud.dropbox.files.map(({ bytes }) => pdfPages(bytes).length)).toEqual([pages]);
});

test('it fails with the cause if its pages cannot be told', async () => {
  const records = Object.entries(RECORDS).filter(([, text]) => !text.includes('"Exit tickets"'));
  const { app, cloud } = await upgrade(Object.fromEntries(records));
  await app.dispatch(connectAccount('dropbox'));
  await eventually(async () => expect(await app.device.files.list('documents')).toEqual([]));
  expect([pdfJob(app).error, cloud.dropbox.files]).toEqual([OUTDATED, []]);
});
