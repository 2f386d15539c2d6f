import { mkdirSync, writeFileSync } from 'node:fs';
import { buildFolder } from '../preview/build';
import { BLUE, jpegOf, RED } from '../testing/pixels';
import { CHROMIUM_ARGS, program } from '../testing/programs';
import { expect, test } from './support/fixtures';

const VIDEO = `${buildFolder('e2e-camera')}/page.mjpeg`;
mkdirSync(buildFolder('e2e-camera'), { recursive: true });
writeFileSync(
  VIDEO,
  jpegOf(640, 360, x => (x < 0.5 ? RED : BLUE)),
);

test.use({
  launchOptions: {
    executablePath: program('chromium'),
    args: [
      ...CHROMIUM_ARGS,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO}`,
      '--deny-permission-prompts',
    ],
  },
});

test('a wired camera is listed, shown unmirrored and captured', async ({ teacher, context }) => {
  await context.grantPermissions(['camera']);
  await teacher.press('Connect');
  await expect(teacher.get('status', 'Connected')).toBeVisible();
  await teacher.expectToSee(picture => picture.is(RED, 0.2, 0.5)).toBe(true);
  await teacher.press('Freeze');
  const photo = await teacher.capture();
  expect([photo.width, photo.height]).toEqual([640, 360]);
  expect([photo.is(RED, 0.2, 0.5), photo.is(BLUE, 0.8, 0.5)]).toEqual([true, true]);
});

test('without permission, a prompt says why it is needed', async ({ teacher, page }) => {
  await teacher.press('Connect');
  await expect(page.getByRole('alert')).toContainText('Camera access is off');
  await expect(page.getByRole('alert')).toContainText('site settings');
});
