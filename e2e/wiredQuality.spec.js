import { CHROMIUM_ARGS, program } from '../testing/programs';
import { expect, test } from './support/fixtures';

// With no file to play, Chromium's fake camera has several sizes, up to 4K.
test.use({
  launchOptions: {
    executablePath: program('chromium'),
    args: [...CHROMIUM_ARGS, '--use-fake-device-for-media-stream'],
  },
});

test('Sharp gives the largest picture, and leaves a frozen page alone', async ({
  teacher,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await teacher.press('Connect');
  await expect(teacher.get('status', 'Connected')).toBeVisible();
  await teacher.press('Freeze', 'View');
  await expect(teacher.get('radio', 'Smooth')).toBeChecked();
  await teacher.get('radio', 'Sharp').click();
  await expect(teacher.get('radio', 'Sharp')).toBeChecked();
  await teacher.press('View');
  expect((await teacher.capture()).width).toBe(1920);
  await teacher.press('Unfreeze');
  await expect.poll(async () => (await teacher.capture()).width, { timeout: 30_000 }).toBe(3840);
});
