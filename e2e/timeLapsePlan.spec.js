import { expect, test } from './support/fixtures';

const bytesStored = page =>
  page.evaluate(async () => {
    let bytes = 0;
    for (const name of ['photos', 'thumbnails']) {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
      for await (const file of folder.values()) {
        bytes += (await file.getFile()).size;
      }
    }
    return bytes;
  });

test.beforeEach(async ({ teacher, camera }) => {
  await teacher.connect(camera);
  await teacher.press('Time Lapse');
});

test('a run takes the shots and the room that the sheet said', async ({ teacher, page }) => {
  const plan = teacher.get('group', 'Plan');
  await teacher.fill({ Interval: '1', 'Shot count': '3' });
  await expect(plan).toContainText(/3 shots, ends .*at \d\d:\d\d.*Needs about \d+ KB\./);
  const [, kb] = /(\d+) KB/.exec(await plan.textContent());
  await teacher.press('Start');
  await expect(teacher.timeLapse).toContainText('Time lapse completed');
  const { length } = await teacher.stored('photos');
  expect((await bytesStored(page)) / length / ((kb * 1000) / 3)).toBeCloseTo(1, 0.5);
});

test('a duration shorter than the interval is questioned', async ({ teacher, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const start = teacher.get('button', 'Start');
  const question = page.getByRole('heading', { name: 'Take only one shot?' });
  await teacher.choose('Duration');
  await teacher.fill({ Interval: '1', Duration: '480' });
  await expect(teacher.get('group', 'Plan')).toContainText('28801 shots');
  const place = await start.boundingBox();
  await teacher.fill({ Interval: '61', Duration: '1' });
  expect(await start.boundingBox()).toEqual(place);

  await teacher.doubleTap(start);
  await expect(question).toBeVisible();
  await teacher.press('Change it');
  await expect(teacher.get('textbox', 'Interval')).toHaveValue('61');
  expect(await teacher.records()).toEqual([]);
  await teacher.press('Start', 'Take one');
  await expect(teacher.timeLapse).toContainText('1 of 1 shots taken');
});
