// Real Motion JPEG servers, each given to the app as only an address and a port.
import { execFileSync, spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { BLUE, jpegOf, PAPER, RED } from '../testing/pixels';
import { program } from '../testing/programs';
import { serveRaw } from '../testing/rawServer';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  port: async ({ browserName: _ }, provide) => {
    const free = await serveRaw(() => {});
    await free.close();
    await provide(free.port);
  },

  /** Starts a program, and waits until its log says that it is listening. */
  run: async ({ browserName: _ }, provide) => {
    const children = [];
    await provide(async (name, args, ready) => {
      const child = spawn(program(name), args);
      let log = '';
      children.push(child);
      [child.stdout, child.stderr].forEach(output => output.on('data', text => (log += text)));
      await expect.poll(() => log).toMatch(ready);
      return child;
    });
    children.forEach(child => child.kill('SIGKILL'));
  },
});

const TEST_CARD = '-f lavfi -i testsrc2=size=1280x720:rate=10'.split(' ');

/** Two spots of three will do: a line and some shapes wander over the card's bars. */
const hasBar = (isColor, x) => [0.15, 0.5, 0.9].filter(y => isColor(x, y)).length >= 2;

const showsCard = picture =>
  hasBar((x, y) => picture.is(RED, x, y), 0.1) && hasBar((x, y) => picture.at(x, y)[2] > 200, 0.58);

async function expectMovingTestCard(teacher) {
  await teacher.expectToSee(showsCard).toBe(true);
  const first = await teacher.capture();
  expect([first.width, first.height]).toEqual([1280, 720]);
  expect(showsCard(first)).toBe(true);
  const blue = (await teacher.sees()).count(BLUE);
  await teacher.expectToSee(picture => picture.count(BLUE)).not.toBe(blue);
}

test('FFmpeg, which takes one client once, is shown and captured', async ({
  teacher,
  run,
  port,
}) => {
  const output = ['-q:v', '5', '-f', 'mpjpeg', '-listen', '1', `http://127.0.0.1:${port}`];
  await run('ffmpeg', ['-re', ...TEST_CARD, ...output], 'Input #0');
  await teacher.connect({ port });
  await expectMovingTestCard(teacher);
});

test('Motion, with a Digest password in a pasted address, is shown and captured', async ({
  teacher,
  run,
  port,
}, info) => {
  const [film, config] = [info.outputPath('film.avi'), info.outputPath('motion.conf')];
  execFileSync(program('ffmpeg'), ['-v', 'error', ...TEST_CARD, '-t', '60', '-q:v', '5', film]);
  const settings = {
    netcam_url: `file://${film}`,
    width: 1280,
    height: 720,
    framerate: 10,
    stream_maxrate: 10,
    stream_port: port,
    stream_localhost: 'on',
    stream_auth_method: 2,
    stream_authentication: 'miss:s3cret',
    webcontrol_port: 0,
    movie_output: 'off',
    target_dir: info.outputDir,
  };
  writeFileSync(
    config,
    Object.entries(settings)
      .map(setting => `${setting.join(' ')}\n`)
      .join(''),
  );
  await run('motion', ['-n', '-m', '-c', config], /Camera \d+ started/);
  // Motion hangs up on everyone until it has a first picture, which can be 2 s after that line.
  await expect(async () => (await fetch(`http://127.0.0.1:${port}/`)).body.cancel()).toPass();
  await teacher.enterAddress(`http://miss:s3cret@127.0.0.1:${port}/`);
  await expectMovingTestCard(teacher);
});

test.describe('µStreamer', () => {
  /** With no camera, it streams this placeholder. */
  function ustreamer(port, info) {
    const blank = info.outputPath('blank.jpg');
    writeFileSync(
      blank,
      jpegOf(640, 360, x => (x < 0.5 ? BLUE : PAPER)),
    );
    return ['--device', '/dev/null', '--blank', blank, '--host', '127.0.0.1', '--port', `${port}`];
  }

  test('is found behind its home page, and again after it restarts', async ({
    teacher,
    run,
    port,
  }, info) => {
    const start = () => run('ustreamer', ustreamer(port, info), 'Listening HTTP');
    const server = await start();
    await teacher.connect({ port });
    await teacher.expectToSee(picture => picture.is(BLUE, 0.2, 0.5)).toBe(true);

    server.kill('SIGKILL');
    await expect(teacher.get('status', 'Reconnecting')).toBeVisible();
    await start();
    await expect(teacher.get('status', 'Connected')).toBeVisible();
    const photo = await teacher.capture();
    expect([photo.width, photo.is(BLUE, 0.2, 0.5), photo.is(PAPER, 0.8, 0.5)]).toEqual([
      640,
      true,
      true,
    ]);
  });

  test('is shown when it sends no Content-Length', async ({ teacher, run, port }, info) => {
    await run('ustreamer', ustreamer(port, info), 'Listening HTTP');
    await teacher.enterAddress(`http://127.0.0.1:${port}/stream?advance_headers=1`);
    await teacher.expectToSee(picture => picture.is(BLUE, 0.2, 0.5)).toBe(true);
  });

  test('with a password asks until it is right, keeps it, and forgets it', async ({
    teacher,
    page,
    run,
    port,
  }, info) => {
    const login = ['--user', 'miss', '--passwd', 'pä ss'];
    await run('ustreamer', [...ustreamer(port, info), ...login], 'Listening HTTP');
    await teacher.enterAddress(`localhost:${port}`);
    await teacher.logIn(' miss ', 'wrong');
    await expect(page.getByRole('dialog')).toContainText('refused');
    await teacher.logIn('miss', 'pä ss');
    await teacher.expectToSee(picture => picture.is(BLUE, 0.2, 0.5)).toBe(true);

    await page.reload();
    await teacher.press('Edit');
    await teacher.fill({ Name: 'Room 4' });
    await teacher.confirm('Save');
    await teacher.get('listitem', 'Room 4').getByRole('button', { name: 'Connect' }).click();
    await teacher.expectToSee(picture => picture.is(BLUE, 0.2, 0.5)).toBe(true);
    await teacher.press('Cameras', 'Edit', 'Forget');
    await teacher.confirm('Forget');
    await expect(page.getByRole('listitem')).toHaveCount(0);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('miss');
  });
});
