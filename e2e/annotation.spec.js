import { BLUE, GREEN, RED } from '../testing/pixels';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

test.beforeEach(async ({ teacher, camera }) => {
  await teacher.connect(camera);
  await teacher.press('Freeze', 'Annotate');
});

const strokes = picture => [picture.is(RED, 0.3, 0.3), picture.is(RED, 0.3, 0.6)];

async function drawTwoStrokes(teacher) {
  await teacher.drag([0.1, 0.3], [0.5, 0.3]);
  await teacher.drag([0.1, 0.6], [0.5, 0.6]);
}

test('a stroke, an arrow and text are all in the photo', async ({ teacher, page }) => {
  await teacher.drag([0.1, 0.3], [0.5, 0.3]);
  await teacher.choose('Arrow', 'Blue');
  await teacher.drag([0.1, 0.6], [0.5, 0.6]);
  await teacher.choose('Text', 'Green');
  await teacher.drag([0.6, 0.45]);
  await expect(teacher.get('textbox', 'Text')).toBeFocused();
  await page.keyboard.type('Step 1');

  // The text is still being typed.
  const photo = await teacher.capture();
  expect([photo.is(RED, 0.3, 0.3), photo.is(BLUE, 0.3, 0.6)]).toEqual([true, true]);
  expect(photo.count(BLUE, [0.47, 0.56, 0.5, 0.59])).toBeGreaterThan(5);
  expect(photo.count(GREEN, [0.6, 0.4, 0.65, 0.52])).toBeGreaterThan(150);
  expect(photo.count(GREEN, [0.68, 0.4, 0.72, 0.52])).toBeGreaterThan(50);
  expect((await teacher.records())[0].annotated).toBe(true);

  await page.reload();
  await teacher.press('Open Gallery');
  await teacher.photos.click();
  await teacher
    .expectToSee(shown => [RED, BLUE, GREEN].every(ink => shown.count(ink) > 300))
    .toBe(true);
});

test('Undo takes the second stroke away and Redo brings it back', async ({ teacher }) => {
  await drawTwoStrokes(teacher);
  await teacher.press('Undo');
  await teacher.expectToSee(strokes).toEqual([true, false]);
  expect(strokes(await teacher.capture())).toEqual([true, false]);
  await teacher.press('Redo');
  await teacher.expectToSee(strokes).toEqual([true, true]);
  expect(strokes(await teacher.capture())).toEqual([true, true]);
});

test('the eraser takes whole strokes; a sweep and Clear each undo in one step', async ({
  teacher,
}) => {
  await drawTwoStrokes(teacher);
  await teacher.choose('Eraser');
  await teacher.drag([0.45, 0.2], [0.45, 0.7]);
  await teacher.expectToSee(strokes).toEqual([false, false]);
  await teacher.press('Undo');
  await teacher.expectToSee(strokes).toEqual([true, true]);
  await teacher.press('Clear');
  await teacher.expectToSee(strokes).toEqual([false, false]);
  await teacher.press('Undo');
  await teacher.expectToSee(strokes).toEqual([true, true]);
});

test('text is placed by a finger, typed to 200 characters, and dragged', async ({
  teacher,
  page,
}) => {
  await teacher.choose('Text');
  await teacher.touch([[0.2, 0.3]]);
  const field = teacher.get('textbox', 'Text');
  await teacher.expectToSee(picture => picture.count(RED)).toBeGreaterThan(0);
  await expect(field).toBeFocused();
  await page.keyboard.insertText('x'.repeat(250));
  await expect(field).toHaveValue('x'.repeat(200));
  await field.fill('Schritt 1 步骤');
  await page.keyboard.press('Enter');
  await teacher.touch([[0.25, 0.3]], [[0.4, 0.5]], [[0.65, 0.7]]);

  const photo = await teacher.capture();
  expect(photo.count(RED, [0, 0.1, 0.55, 1])).toBe(0);
  expect(photo.count(RED, [0.58, 0.64, 0.9, 0.78])).toBeGreaterThan(500);
  await teacher.press('Undo');
  await teacher
    .expectToSee(picture => picture.count(RED, [0.18, 0.24, 0.5, 0.38]))
    .toBeGreaterThan(500);
});

test('a pinch leaves no ink, and a mark made zoomed in lands on what it marked', async ({
  teacher,
}) => {
  await teacher.choose('8 pt');
  await teacher.zoom(2);
  await expect(teacher.get('button', 'Undo')).toBeDisabled();
  await teacher.touch([[0.7, 0.7]], [[0.8, 0.7]], [[0.9, 0.7]]);
  await teacher.expectToSee(picture => picture.is(RED, 0.8, 0.7)).toBe(true);

  const photo = await teacher.capture();
  expect([photo.width, photo.is(RED, 0.65, 0.6)]).toEqual([960, true]);
  expect(photo.count(RED, [0.59, 0.58, 0.71, 0.62])).toBe(photo.count(RED));
});

test('zoom stops at 4×, and one finger pans when not annotating', async ({ teacher }) => {
  await teacher.drag([0.55, 0.5]);
  await teacher.press('Annotate');
  await teacher.zoom(8);
  await teacher.expectToSee(picture => picture.is(RED, 0.7, 0.5)).toBe(true);
  await teacher.touch([[0.5, 0.5]], [[0.4, 0.5]], [[0.2, 0.5]]);
  await teacher.expectToSee(picture => picture.is(RED, 0.4, 0.5)).toBe(true);
});

test('marks stay on the picture when the tablet turns', async ({ teacher, page }) => {
  await teacher.drag([0.1, 0.3], [0.5, 0.3]);
  await page.setViewportSize({ width: 800, height: 1280 });
  await teacher.expectToSee(strokes).toEqual([true, false]);
  await teacher.drag([0.1, 0.6], [0.5, 0.6]);
  expect(strokes(await teacher.capture())).toEqual([true, true]);
});
