import { RED } from '../testing/pixels';
import { colorsIn, expect, PAGE_ASPECT, seeCleanPage, test } from './support/desk';
import { handsOf } from './support/hands';

test.use({ hasTouch: true });

async function annotate(teacher, camera) {
  camera.hold = 255;
  await teacher.connect(camera);
  await teacher.press('Freeze', 'Annotate');
  return handsOf(teacher);
}

/** Checks the screen, and then the photo. */
async function expectOnBoth(teacher, read, expected) {
  await teacher.expectToSee(read).toEqual(expected);
  expect(read(await teacher.capture())).toEqual(expected);
}

const inkIn = (picture, box) => picture.count(RED, box);

test('a stylus draws with its pressure, and a finger evenly', async ({ teacher, camera }) => {
  const { pen } = await annotate(teacher, camera);
  await teacher.choose('8 pt');
  await teacher.touch(...[0.1, 0.3, 0.6, 0.9].map(x => [[x, 0.6]]));
  await pen.draw(...[0.1, 0.2, 0.3, 0.4, 0.6, 0.7, 0.8, 0.9].map(x => [x, 0.3, x < 0.5 ? 0.1 : 1]));
  await expectOnBoth(
    teacher,
    picture => {
      const [light, hard, first, last] = [0.3, 0.6].flatMap(y =>
        [0.15, 0.75].map(x => inkIn(picture, [x, y - 0.05, x + 0.1, y + 0.05])),
      );
      return [
        light > 0,
        light < 0.75 * first,
        hard > 1.3 * first,
        Math.abs(last / first - 1) < 0.1,
      ];
    },
    [true, true, true, true],
  );
});

test('a hand neither draws nor zooms while a stylus is in use', async ({ teacher, camera }) => {
  const { pen, finger } = await annotate(teacher, camera);
  await finger.at(0, [0.6, 0.7]);
  await finger.at(0, [0.7, 0.8]);
  await pen.draw([0.1, 0.5]);
  await pen.down([0.1, 0.3]);
  await pen.move([0.3, 0.3]);
  await finger.at(1, [0.8, 0.8]);
  await finger.at(1, [0.95, 0.9]);
  await pen.move([0.5, 0.3]);
  await finger.up(0);
  await pen.up([0.5, 0.3]);
  await finger.at(1, [0.6, 0.9]);
  await finger.up(1);
  await expectOnBoth(
    teacher,
    picture => [
      inkIn(picture, [0.09, 0.48, 0.11, 0.52]) > 0,
      picture.is(RED, 0.12, 0.3),
      picture.is(RED, 0.48, 0.3),
      inkIn(picture, [0.52, 0.1, 1, 1]),
    ],
    [true, true, true, 0],
  );
});

test("a resting hand does not end a finger's stroke", async ({ teacher, camera }) => {
  const { finger } = await annotate(teacher, camera);
  await finger.at(0, [0.1, 0.3]);
  await finger.at(0, [0.3, 0.3]);
  await finger.at(1, [0.7, 0.8]);
  await finger.at(1, [0.9, 0.8]);
  await finger.at(0, [0.5, 0.3]);
  await finger.up(0);
  await finger.up(1);
  await expectOnBoth(
    teacher,
    picture => [
      picture.is(RED, 0.12, 0.3),
      picture.is(RED, 0.48, 0.3),
      inkIn(picture, [0.52, 0.1, 1, 1]),
    ],
    [true, true, 0],
  );
});

test('highlights are one even yellow, however they cross, and the print shows', async ({
  teacher,
  camera,
}) => {
  await annotate(teacher, camera);
  await teacher.choose('Highlighter');
  await teacher.drag([0.1, 0.5], [0.5, 0.5], [0.5, 0.7], [0.3, 0.7], [0.3, 0.01]);
  await teacher.drag([0.2, 0.3], [0.4, 0.3]);
  await teacher.drag([0.2, 0.04], [0.4, 0.04]);
  await teacher.choose('Pen');
  await teacher.drag([0.6, 0.5], [0.9, 0.5]);
  const near = color => color.map(value => expect.closeTo(value, -1.3));
  const [onPaper, onPrint] = [near([242, 223, 153]), near([89, 70, 0])];
  await expectOnBoth(
    teacher,
    picture => [
      ...[picture.at(0.2, 0.5), picture.at(0.3, 0.5), picture.at(0.3, 0.3), picture.at(0.3, 0.04)],
      picture.is(RED, 0.75, 0.5),
    ],
    [onPaper, onPaper, onPaper, onPrint, true],
  );
});

test('ink lands on what it marked with Clean page, Rotate and zoom', async ({ teacher, desk }) => {
  await teacher.connect(desk);
  await teacher.get('switch', 'Clean page').click();
  await seeCleanPage(teacher);
  await teacher.press('Freeze', 'View', 'Rotate', 'View');
  teacher.aspect = 1 / PAGE_ASPECT;
  await teacher.press('Annotate');
  await teacher.choose('8 pt');
  await teacher.zoom(2);
  const { pen } = await handsOf(teacher);
  await pen.draw([0.6, 0.7, 1], [0.7, 0.7, 1], [0.9, 0.7, 1]);
  await teacher.choose('Highlighter');
  await pen.draw([0.1, 0.6], [0.2, 0.6], [0.4, 0.6]);
  const isYellow = (picture, x, y) =>
    colorsIn(picture, { x, y, width: 0.05, height: 0.002 }, 6).every(([r, , b]) => r - b > 50);
  await teacher
    .expectToSee(picture => [picture.is(RED, 0.8, 0.7), isYellow(picture, 0.2, 0.6)])
    .toEqual([true, true]);

  const photo = await teacher.capture();
  expect(photo.width).toBeGreaterThan(photo.height);
  expect([photo.is(RED, 0.65, 0.6), isYellow(photo, 0.35, 0.55)]).toEqual([true, true]);
});
