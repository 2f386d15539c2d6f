import { Pixels } from '../testing/pixels';
import { expect, test } from './support/fixtures';

test('the scrubber goes to any shot, by a finger or by keys, and holds the playback', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.connect(camera);
  await teacher.startTimeLapse(1, 5);
  await expect(teacher.timeLapse).toContainText('completed');
  const files = await teacher.stored('photos');
  const last = files.length - 1;
  await teacher.press('Open', 'Play');
  await expect(teacher.get('slider', 'Position')).toHaveAttribute('aria-valuenow', `${last + 1}`);

  const slider = teacher.get('slider', 'Position');
  const { x, y, width, height } = await slider.boundingBox();
  const moveTo = index => page.mouse.move(x + 31 + ((width - 62) * index) / last, y + height / 2);
  const shows = async index => {
    const { number } = new Pixels(await teacher.readPhoto(files[index]));
    await teacher.expectToSee(picture => picture.number).toBe(number);
    await expect(slider).toHaveAttribute('aria-valuetext', `Shot ${index + 1} of ${last + 1}`);
  };
  expect(height).toBe(48);

  await teacher.doubleTap(slider);
  await shows(Math.round(last / 2));
  await slider.press('ArrowLeft');
  await shows(Math.round(last / 2) - 1);
  await slider.press('Home');
  await shows(0);

  const devtools = await page.context().newCDPSession(page);
  for (const [type, part] of [
    ['touchStart', 0.1],
    ['touchMove', 0.4],
    ['touchMove', 0.7],
    ['touchMove', 0.99],
  ]) {
    const touchPoints = [{ x: x + part * width, y: y + height / 2 }];
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await shows(last);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await teacher.choose('1 fps');
  await teacher.press('Play');
  await moveTo(last);
  await page.mouse.down();
  await shows(last);
  await moveTo(1);
  await page.waitForTimeout(1500);
  await shows(1);
  await page.mouse.up();
  await shows(last);
  await expect(teacher.get('button', 'Play')).toBeVisible();
});
