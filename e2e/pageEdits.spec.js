import { readFileSync } from 'node:fs';
import { pdfPages } from '../testing/pdf';
import { RED } from '../testing/pixels';
import { expect, test } from './support/fixtures';

const HEIGHTS = [0.3, 0.5, 0.7];

const ink = (teacher, line) => teacher.drag([0.3, HEIGHTS[line]], [0.6, HEIGHTS[line]]);

/** A sheet's number, and which of the lines are inked. */
const formOf = picture =>
  `${picture.number}:${HEIGHTS.flatMap((y, line) => (picture.is(RED, 0.45, y) ? line : [])).join('')}`;

async function sharePdf(teacher) {
  await teacher.press('PDF');
  const download = teacher.page.waitForEvent('download');
  await teacher.confirm('Share');
  return pdfPages(readFileSync(await (await download).path()), 150).map(formOf);
}

async function openLesson(teacher) {
  await teacher.get('tab', 'Albums').click();
  await teacher.press('Fractions, 2 pages');
}

// A lesson of two sheets of real paper, with no mark on the screen.
test.beforeEach(async ({ teacher, camera }) => {
  await teacher.connect(camera);
  await teacher.press('Pages', 'New lesson');
  await teacher.fill({ Title: 'Fractions' });
  await teacher.confirm('Save');
  await teacher.press('Annotate');
  await teacher.choose('8 pt');
  for (const number of [1, 2]) {
    camera.hold = number;
    await teacher.expectToSee(picture => picture.number).toBe(number);
    await teacher.doubleTap(teacher.get('button', 'Next page'));
    await expect(teacher.get('button', 'Pages')).toContainText(`Pages: ${number}`);
  }
});

test('ink from Live View, an album and Search is all on one page, and in its PDF', async ({
  teacher,
  page,
}) => {
  await teacher.press('Pages', 'Page 1');
  await teacher.expectToSee(formOf).toBe('1:');
  await ink(teacher, 0);
  await teacher.press('Gallery');
  await openLesson(teacher);
  expect(await sharePdf(teacher)).toEqual(['1:0', '2:']);

  await teacher.press('Close');
  await teacher.photos.first().click();
  await teacher.press('Annotate');
  await ink(teacher, 1);
  await teacher.doubleTap(teacher.get('button', 'Close'));
  await teacher.expectToSee(formOf).toBe('1:01');

  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.fill({ Search: 'img' });
  await expect(teacher.photos).toHaveCount(2);
  await teacher.photos.first().click();
  await teacher.press('Annotate');
  await teacher.choose('8 pt');
  await teacher.expectToSee(formOf).toBe('2:');
  await ink(teacher, 2);
  await expect.poll(async () => (await teacher.records())[1].annotated).toBe(true);

  await page.reload();
  await teacher.press('Open Gallery');
  await expect(teacher.photos).toHaveCount(2);
  await openLesson(teacher);
  await expect(page.getByText(/^Page \d$/)).toHaveText(['Page 1', 'Page 2']);
  expect(await sharePdf(teacher)).toEqual(['1:01', '2:2']);
  expect(await teacher.stored('photos')).toHaveLength(2);
});

test('End lesson opens its album, and Annotate a copy leaves a page alone', async ({
  teacher,
  page,
}) => {
  await teacher.press('Pages');
  await teacher.doubleTap(teacher.get('button', 'End lesson'));
  await expect(teacher.get('group', 'Lesson')).toContainText('2 pages in "Fractions"');
  await teacher.press('Open');
  await teacher.photos.first().click();
  await teacher.press('Annotate a copy');
  await teacher.expectToSee(formOf).toBe('1:');
  await ink(teacher, 1);
  await teacher.press('Save copy');
  await expect(page.getByText('Copy is in All')).toBeVisible();
  expect(formOf(await teacher.newestPhoto())).toBe('1:1');
  await teacher.press('Album');
  expect(await sharePdf(teacher)).toEqual(['1:', '2:']);
});

test('a frozen page that is cleared in Gallery is saved without its marks', async ({ teacher }) => {
  await teacher.press('Freeze');
  await ink(teacher, 1);
  expect(formOf(await teacher.capture())).toBe('2:1');
  await teacher.press('Gallery');
  await teacher.photos.first().click();
  await teacher.press('Annotate', 'Clear', 'Close');
  await expect.poll(async () => (await teacher.records())[2].annotated).toBe(false);
});

test('a page that cannot be saved is not left without a question', async ({ teacher, page }) => {
  await teacher.press('Gallery');
  await teacher.photos.first().click();
  await teacher.press('Annotate');
  await teacher.expectToSee(formOf).toBe('2:');
  await teacher.failWrites();
  await ink(teacher, 1);
  await teacher.press('Close');
  await expect(page.getByRole('dialog')).toContainText('could not be saved');
  await teacher.confirm('Discard');
  await teacher.press('OK');
  await teacher.expectToSee(formOf).toBe('2:');
});

test('Delete says when a page is in another album too', async ({ teacher, page }) => {
  await teacher.press('Gallery', 'Select');
  await page.getByRole('checkbox').last().check();
  await teacher.press('To album');
  await teacher.fill({ 'Title of a new album': 'Best work' });
  await teacher.confirm('Create');
  await expect(teacher.get('heading', 'Best work')).toBeVisible();
  await teacher.photos.first().click();
  await teacher.press('Delete');
  await expect(page.getByRole('dialog')).toContainText('takes 1 photo from other albums');
});
