import { readFileSync } from 'node:fs';
import { pdfInfo, pdfPages } from '../testing/pdf';
import { expectToFit } from './support/fits';
import { expect, test } from './support/fixtures';

const DRIVE = 'Google Drive (stand-in)';

/** Captures pages 1, 2 and 3, and opens the PDF sheet on the first and the last. */
test.beforeEach(async ({ teacher, camera, page }) => {
  await teacher.connect(camera);
  for (const number of [1, 2, 3]) {
    camera.hold = number;
    await teacher.expectToSee(picture => picture.number).toBe(number);
    await teacher.capture();
  }
  await teacher.press('Cameras', 'Open Gallery', 'Select');
  await page.getByRole('checkbox').first().check();
  await page.getByRole('checkbox').last().check();
  await teacher.press('PDF');
  await expect(teacher.get('dialog', 'PDF')).toContainText('2 pages');
});

const inSheet = (teacher, name) =>
  teacher.page.getByRole('dialog').getByRole('button', { name, exact: true });

const keepsNothing = teacher => expect.poll(() => teacher.stored('documents')).toEqual([]);

test('a selection is one PDF, oldest first, by Share and by Upload', async ({
  teacher,
  page,
  cloud,
}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await expect(teacher.get('textbox', 'Name')).toHaveValue(/^Pages \d{4}-/);
  await teacher.fill({ Name: ' ' });
  await teacher.confirm('Share');
  await expect(page.getByText('Enter a title.')).toBeVisible();

  await teacher.fill({ Name: '7B 实验' });
  await teacher.doubleTap(inSheet(teacher, 'Share'));
  await expect.poll(() => downloads.length).toBe(1);
  const shared = readFileSync(await downloads[0].path());
  expect(pdfPages(shared).map(({ number }) => number)).toEqual([1, 3]);
  expect(pdfInfo(shared)).toEqual({ '/Title': 'u:7B 实验' });
  await keepsNothing(teacher);

  await teacher.confirm('Upload');
  await expect(teacher.get('dialog', 'Upload 1 file')).toBeVisible();
  await teacher.signIn(DRIVE);
  await expect(page.getByRole('radio', { name: DRIVE })).toBeChecked();
  cloud.offline = true;
  await teacher.confirm('Upload');
  await expect(page.getByRole('listitem')).toContainText('Queued');
  await teacher.press('Close');
  await page.goto('about:blank');
  cloud.offline = false;
  await page.goBack();
  await expect.poll(() => cloud.drive.files).toMatchObject([{ name: '7B 实验.pdf' }]);
  expect(cloud.drive.files[0].bytes.equals(shared)).toBe(true);
  await keepsNothing(teacher);
  expect(downloads).toHaveLength(1);
});

test('the next selection starts empty, and its PDF has another name', async ({ teacher, page }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await teacher.doubleTap(inSheet(teacher, 'Share'));
  await expect.poll(() => downloads.length).toBe(1);
  await teacher.press('Close', 'Select');
  await expect(page.getByText('0 selected')).toBeVisible();
  await page.getByRole('checkbox').nth(-2).check();
  await page.getByRole('checkbox').last().check();
  await teacher.press('PDF');
  await teacher.confirm('Share');
  await expect.poll(() => downloads.length).toBe(2);
  const second = pdfPages(readFileSync(await downloads[1].path()));
  expect(second.map(({ number }) => number)).toEqual([1, 2]);
  expect(downloads[1].suggestedFilename()).not.toBe(downloads[0].suggestedFilename());
});

test('Cancel, Close and a failure leave no file, and the sheet fits small windows', async ({
  teacher,
  page,
}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  const fits = state => expectToFit(page, `pdf-${state}`);

  await fits('ready');
  await teacher.failWrites('hold');
  await teacher.confirm('Share');
  await expect(teacher.get('progressbar', 'PDF')).toBeVisible();
  await fits('making');
  await teacher.confirm('Cancel');
  await page.evaluate(() => window.letWrite());
  await expect(inSheet(teacher, 'Share')).toBeVisible();
  await keepsNothing(teacher);

  await teacher.confirm('Upload');
  await expect(teacher.get('textbox', 'Folder')).toBeVisible();
  await fits('upload');
  expect(await teacher.stored('documents')).toHaveLength(1);
  await teacher.press('Close');
  await keepsNothing(teacher);

  await teacher.press('Select', 'Select all', 'PDF');
  await teacher.failWrites();
  await teacher.confirm('Share');
  await expect(page.getByRole('alert')).toHaveText(/The PDF was not made.*Disk error/);
  await fits('failed');
  await keepsNothing(teacher);
  expect(downloads).toEqual([]);
});
