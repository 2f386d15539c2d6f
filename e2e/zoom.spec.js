import { RED } from '../testing/pixels';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test.beforeEach(({ teacher, camera }) => teacher.connect(camera));

async function putDot(teacher, point) {
  await teacher.press('Annotate');
  await teacher.choose('8 pt');
  await teacher.drag(point);
  await teacher.press('Annotate');
}

const seeDotAt = (teacher, u, v) => teacher.expectToSee(shown => shown.is(RED, u, v)).toBe(true);

test('every quick tap on a zoom button counts, and none leaves ink', async ({ teacher }) => {
  await putDot(teacher, [0.55, 0.5]);
  await teacher.press('Annotate');
  const [zoomIn, zoomOut] = ['Zoom in', 'Zoom out'].map(name => teacher.get('button', name));
  await expect(zoomOut).toBeDisabled();
  await teacher.doubleTap(zoomIn, 60);
  await seeDotAt(teacher, 0.6, 0.5);
  await teacher.doubleTap(zoomIn, 60);
  await seeDotAt(teacher, 0.7, 0.5);
  await expect(zoomIn).toBeDisabled();
  await zoomIn.tap({ force: true });
  await teacher.doubleTap(zoomOut, 60);
  await seeDotAt(teacher, 0.6, 0.5);
  await teacher.press('Undo');
  await expect(teacher.get('button', 'Undo')).toBeDisabled();
});

test('a double tap fits a tall page to the width, and another shows it whole', async ({
  teacher,
  page,
}) => {
  await teacher.press('Freeze', 'View', 'Rotate', 'View');
  teacher.aspect = 9 / 16;
  await putDot(teacher, [0.1, 0.5]);
  await page.setViewportSize({ width: 1280, height: 400 });
  await seeDotAt(teacher, 0.1, 0.5);

  // This takes more than 4×.
  await teacher.doubleTap(teacher.picture, 60);
  const stage = await teacher.picture.boundingBox();
  teacher.aspect = stage.width / stage.height;
  await seeDotAt(teacher, 0.1, 0.5);

  await teacher.doubleTap(teacher.picture, 60);
  teacher.aspect = 9 / 16;
  await seeDotAt(teacher, 0.1, 0.5);
  await page.setViewportSize({ width: 1280, height: 250 });
  await expect(teacher.get('button', 'Zoom in')).toBeHidden();
});
