import { expect, test } from './support/fixtures';

test('a set is made, arranged, renamed and deleted, through double taps and a restart', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.connect(camera);
  for (let n = 0; n < 3; n++) {
    await teacher.capture();
  }
  await teacher.press('Gallery');
  for (const [i, title] of ['C', 'B', 'A'].entries()) {
    await teacher.photos.first().click();
    await teacher.press('Rename');
    await teacher.fill({ Title: title });
    await teacher.confirm('Save');
    await teacher.press('Gallery');
    await expect(teacher.photos).toHaveCount(2 - i);
  }
  const tick = name => page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) }).check();
  const shows = (...captions) => expect(page.getByText(/^\d\. [ABC]$/)).toHaveText(captions);

  await teacher.press('Select');
  await tick('C');
  await tick('A');
  await teacher.press('To album');
  await teacher.confirm('Create');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await teacher.fill({ 'Title of a new album': ' Exit  tickets ' });
  await teacher.doubleTap(teacher.get('button', 'Create'));
  await shows('1. A', '2. C');

  await teacher.press('Back', 'Select');
  await tick('B');
  await teacher.press('To album');
  await teacher.confirm('Exit tickets');
  await shows('1. A', '2. C', '3. B');

  const barHeight = async () =>
    (await teacher.get('group', 'Pages of the album').boundingBox()).height;
  const height = await barHeight();
  await teacher.press('Select');
  await tick('B');
  expect(await barHeight()).toBe(height);
  await teacher.doubleTap(teacher.get('button', 'Earlier'), 60);
  await shows('1. B', '2. A', '3. C');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await teacher.press('Done', 'Select');
  await tick('A');
  await teacher.doubleTap(teacher.get('button', 'Take out'));
  await shows('1. B', '2. C');
  await teacher.press('Rename');
  await teacher.fill({ Title: 'Class 4' });
  await teacher.confirm('Save');
  await expect(teacher.get('heading', 'Class 4')).toBeVisible();

  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.get('tab', 'Albums').click();
  await expect(page.getByRole('button', { name: /pages?$/ })).toHaveCount(1);
  await teacher.press('Class 4, 2 pages');
  await shows('1. B', '2. C');
  await teacher.press('PDF');
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('Class 4');
  await expect(page.getByRole('dialog')).toContainText('2 pages');
  await teacher.press('Close', 'Upload');
  await expect(teacher.get('heading', 'Upload 2 photos')).toBeVisible();
  await teacher.press('Close', 'Delete');
  await teacher.confirm('Delete photos');
  await expect(page.getByText('No albums yet')).toBeVisible();
  await teacher.get('tab', 'All').click();
  await expect(page.getByRole('button', { name: /^[ABC]$/ })).toHaveText(['A']);
});

test('a time lapse that is renamed while it runs has that name on its tile', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.connect(camera);
  await teacher.startTimeLapse(1, 100);
  await teacher.press('Gallery');
  await teacher.get('tab', 'Time lapses').click();
  await page.getByRole('button', { name: /Running/ }).click();
  await teacher.press('Rename');
  await teacher.fill({ Title: 'Cress' });
  await teacher.confirm('Save');
  await expect(teacher.get('heading', 'Cress')).toBeVisible();
  await teacher.press('Stop');
  await expect(teacher.timeLapse).toContainText('stopped');
  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.get('tab', 'Time lapses').click();
  await expect(page.getByText('Cress', { exact: true })).toBeVisible();
});
