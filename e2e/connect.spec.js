import { spawn } from 'node:child_process';
import { once } from 'node:events';
import WebSocket from 'ws';
import { BLUE, RED } from '../testing/pixels';
import { program } from '../testing/programs';
import { serveRaw } from '../testing/rawServer';
import { expect, test } from './support/fixtures';

const NO_CAMERA = "No camera found. Check the cable or join the camera's Wi-Fi network.";

test('check 2: Add by address shows moving frames and a Connected badge', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.enterAddress(` 127.0.0.1:${camera.port} `);
  await expect(teacher.get('status', 'Connected')).toBeVisible({ timeout: 5000 });
  await teacher.seesMovement();
  await expect(page.getByText(/^\d+ fps$/)).toBeVisible();
  expect(camera.viewers()).toBe(1);
});

test('check 3: a dead address says so and stays on Camera Connect', async ({
  teacher,
  camera,
  page,
}) => {
  await camera.close();
  await teacher.enterAddress(`127.0.0.1:${camera.port}`);
  await expect(page.getByRole('alert')).toContainText('Camera not reachable', { timeout: 10_000 });
  await expect(teacher.get('textbox', 'Add by address')).toHaveValue(`127.0.0.1:${camera.port}`);
});

test('a malformed address says what is wrong; a pasted URL and Enter connect', async ({
  teacher,
  camera,
  page,
}) => {
  await teacher.enterAddress('127.0.0.300');
  await expect(page.getByRole('alert')).toContainText('300 is too big');
  await teacher.get('textbox', 'Add by address').fill(`http://127.0.0.1:${camera.port}/stream `);
  await page.keyboard.press('Enter');
  await expect(teacher.get('status', 'Connected')).toBeVisible();
});

test('connecting can be cancelled', async ({ teacher, camera, page }) => {
  camera.stalled = true;
  await teacher.enterAddress(`127.0.0.1:${camera.port}/stream`);
  await expect.poll(camera.viewers).toBe(1);
  await teacher.press('Cancel');
  await expect.poll(camera.viewers).toBe(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Retry finds an announced camera, which is remembered after a reload', async ({
  teacher,
  camera,
  preview,
  page,
}) => {
  await teacher.get('tab', 'Wireless').click();
  await expect(page.getByText(NO_CAMERA)).toBeVisible();
  preview.services.push({ name: 'Lab camera', address: '127.0.0.1', port: camera.port });
  await teacher.press('Retry');
  const row = teacher.get('listitem', 'Lab camera');
  await expect(row).toContainText(`127.0.0.1:${camera.port}`);
  await expect(row).toContainText('Answering');
  await row.getByRole('button', { name: 'Connect' }).click();
  await teacher.seesMovement();

  await teacher.press('Cameras');
  await expect(row).toContainText('Answering');
  preview.services.pop();
  await camera.close();
  await page.reload();
  await expect(row).toContainText('Not answering');
});

test("FFmpeg's own server, which takes one client once, is shown and captured", async ({
  teacher,
}) => {
  const free = await serveRaw(() => {});
  await free.close();
  const source = '-re -f lavfi -i testsrc2=size=1280x720:rate=10 -q:v 5 -f mpjpeg -listen 1';
  const ffmpeg = spawn(program('ffmpeg'), [...source.split(' '), `http://127.0.0.1:${free.port}`]);
  try {
    // It listens as soon as it has described its input.
    let log = '';
    ffmpeg.stderr.on('data', text => (log += text));
    await expect.poll(() => log).toContain('Input #0');
    await teacher.connect(free);
    const first = await teacher.capture();
    expect([first.width, first.height]).toEqual([1280, 720]);
    expect([first.is(RED, 0.1, 0.15), first.at(0.58, 0.03)[2] > 200]).toEqual([true, true]);
    const blue = (await teacher.sees()).count(BLUE);
    await teacher.expectToSee(picture => picture.count(BLUE)).not.toBe(blue);
  } finally {
    ffmpeg.kill('SIGKILL');
  }
});

test("the relay serves the preview's page and no other", async ({ preview, camera }) => {
  const url = `${preview.url}/preview/relay?host=127.0.0.1&port=${camera.port}`;
  const [error] = await once(new WebSocket(url, { origin: 'http://example.test' }), 'error');
  expect(error.message).toContain('403');
  const own = new WebSocket(url, { origin: preview.url });
  expect(String(await once(own, 'message'))).toContain('open');
  own.terminate();
});
