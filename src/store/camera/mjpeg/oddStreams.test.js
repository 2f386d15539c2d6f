import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { jpegOf, numberedJpeg } from '../../../../testing/pixels';
import { program } from '../../../../testing/programs';
import { codec } from '../../device/codec';
import { isWholeJpeg, JpegScanner } from '../../lib/JpegScanner';
import { decodeFrame } from '../model/decodeFrame';

const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const hex = frames => frames.map(frame => Buffer.from(frame).toString('hex'));
const markerAt = (jpeg, code) => jpeg.indexOf(Buffer.from([0xff, code]));
const before = (code, bytes) => jpeg =>
  join(jpeg.subarray(0, markerAt(jpeg, code)), bytes, jpeg.subarray(markerAt(jpeg, code)));
const unclosed = jpeg => jpeg.subarray(0, -2);

const PICTURES = [1, 2, 3].map(n => join(numberedJpeg(n, 160, 96)));
const THUMBNAIL = jpegOf(32, 24);

function withThumbnail(jpeg) {
  const exif = join('Exif\0\0II*\0', Buffer.alloc(60, 1), THUMBNAIL, [0, 0]);
  const head = Buffer.from([0xff, 0xe1, 0, 0]);
  head.writeUInt16BE(exif.length + 2, 2);
  return before(0xe0, join(head, exif))(jpeg);
}

const FRAMINGS = {
  bare: jpeg => jpeg,
  multipart: jpeg => join(`--b\r\nContent-Length: ${jpeg.length}\r\n\r\n`, jpeg, '\r\n'),
  'a binary header': jpeg => join('MJPG', [jpeg.length % 256], Buffer.alloc(35), jpeg),
  'a header of markers': jpeg =>
    join('MJPG', [0xff, 0xe1, 0x7f, 0xff, 0xd8, 1], Buffer.alloc(30, 0xff), jpeg),
};

const SLACK = {
  none: jpeg => jpeg,
  'a doubled start': jpeg => join([0xff, 0xd8], jpeg),
  'zeros between segments': before(0xc4, Buffer.alloc(608)),
  'bytes after the start': before(0xe0, 'abc'),
  'markers that mean nothing': before(0xda, [0xff, 0xff, 0xff, 0, 0xff, 0xd0, 0xff, 1, 7]),
  'a comment after the data': before(0xd9, [0xff, 0xfe, 0, 4, 65, 66]),
  'no end marker': unclosed,
  'zeros for an end marker': jpeg => join(unclosed(jpeg), Buffer.alloc(700)),
};

function scan(body, size = body.length, { ends = true } = {}) {
  const frames = [];
  const scanner = new JpegScanner(frame => frames.push(frame));
  for (let at = 0; at < body.length; at += size) {
    scanner.push(body.subarray(at, at + size));
  }
  if (ends) {
    scanner.end();
  }
  return frames;
}

async function shown(frames) {
  const images = await Promise.all(frames.map(frame => decodeFrame(frame, codec)));
  images.forEach(image => image?.dispose());
  return frames.filter((_, i) => images[i]);
}

/** A checksum of the pixels of each picture that FFmpeg finds. */
function seenByFfmpeg(input) {
  const args = '-v quiet -f mjpeg -i - -fps_mode passthrough -f framemd5 -'.split(' ');
  return String(execFileSync(program('ffmpeg'), args, { input })).match(/\b[0-9a-f]{32}$/gm);
}

const anyOf = table => fc.constantFrom(...Object.keys(table));
const pieceSize = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 9000 }));
const bodyOf = (framing, jpegs) => join(...jpegs.map(FRAMINGS[framing]));

describe.each(Object.keys(FRAMINGS))('framed as %s', framing => {
  test.each(Object.keys(SLACK))('pictures with slack come out clean: %s', slack => {
    const body = bodyOf(framing, PICTURES.map(SLACK[slack]));
    for (const size of [1, 7, 500, body.length]) {
      const frames = scan(body, size);
      expect(frames.map(isWholeJpeg)).toEqual([true, true, true]);
      expect(hex(frames)).toEqual(hex(PICTURES));
    }
  });

  test('a picture of a camera’s size is handed on at its last byte', () => {
    const jpeg = join(numberedJpeg(1));
    const body = bodyOf(framing, [SLACK['zeros between segments'](jpeg)]);
    const frames = scan(body.subarray(0, markerAt(body, 0xd9) + 2), 99, { ends: false });
    expect(hex(frames)).toEqual(hex([jpeg]));
  });

  test('a thumbnail is no frame, wherever reading starts or resumes', () => {
    const frames = PICTURES.map(withThumbnail);
    const body = bodyOf(framing, frames);
    for (let from = 1; from < markerAt(body, 0xd9); from++) {
      const resumed = join(bodyOf(framing, [frames[0]]), body.subarray(from));
      const found = hex([...scan(body.subarray(from)), ...scan(resumed, 50)]);
      expect(found.filter(frame => !hex(frames).includes(frame))).toEqual([]);
      expect(found).toContain(hex(frames)[2]);
    }
  });
});

test('FFmpeg sees the same pixels in what is handed on as in what was sent', () => {
  const stray = fc.array(fc.oneof(fc.nat(0xbf), fc.constant([0xff, 0])), { maxLength: 40 });
  const odd = fc
    .tuple(fc.constantFrom(...PICTURES), fc.constantFrom(0xdb, 0xc0, 0xc4, 0xda), stray)
    .map(([jpeg, code, bytes]) => before(code, bytes.flat())(jpeg));
  const jpegs = fc.array(odd, { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(anyOf(FRAMINGS), anyOf(SLACK), jpegs, pieceSize, (framing, slack, sent, size) => {
      const slackened = sent.map(SLACK[slack]);
      const frames = scan(bodyOf(framing, slackened), size);
      // FFmpeg splits a stream only at a start marker that has a segment straight after it.
      const expected =
        slack === 'bytes after the start' || slack === 'a doubled start'
          ? slackened.flatMap(seenByFfmpeg)
          : seenByFfmpeg(join(...slackened));
      expect(expected).toHaveLength(sent.length);
      expect(seenByFfmpeg(join(...frames))).toEqual(expected);
    }),
    { numRuns: 8, seed: 13 },
  );
}, 60_000);

test('whole pictures with no end marker are shown', async () => {
  expect(await shown(scan(bodyOf('multipart', PICTURES.map(unclosed))))).toHaveLength(3);
});

test('neither framing nor padding fills in for what a cut picture lacks', () =>
  fc.assert(
    fc.asyncProperty(
      anyOf(FRAMINGS),
      fc.oneof(fc.integer({ min: 8, max: 60 }), fc.integer({ min: 8, max: 900 })),
      fc.constantFrom(0, 5000),
      pieceSize,
      async (framing, lost, zeros, size) => {
        const cut = PICTURES.map(jpeg => join(jpeg.subarray(0, -lost), Buffer.alloc(zeros)));
        expect(await shown(scan(bodyOf(framing, cut), size))).toEqual([]);
      },
    ),
  ));

test('a stored file gets no slack', () => {
  const [jpeg] = PICTURES;
  const whole = Object.keys(SLACK).filter(slack => isWholeJpeg(SLACK[slack](jpeg)));
  expect(whole).toEqual(['none', 'a comment after the data']);
  const file = withThumbnail(jpeg);
  expect([...file.keys()].filter(length => isWholeJpeg(file.subarray(0, length)))).toEqual([]);
  expect([file, file.subarray(9), join('MJPG', file)].map(isWholeJpeg)).toEqual([
    true,
    false,
    false,
  ]);
});

test.each(['-huffman optimal', '-huffman default', '-slices 4'])(
  'FFmpeg’s own pictures (%s) come out whole with no end marker',
  options => {
    const args = `-v quiet -f lavfi -i testsrc=s=160x96,pad=160:192 -frames:v 24 ${options} -f mjpeg -`;
    const film = execFileSync(program('ffmpeg'), args.split(' '));
    const frames = scan(film);
    expect(seenByFfmpeg(join(...frames))).toEqual(seenByFfmpeg(film));
    for (const framing of Object.keys(FRAMINGS)) {
      expect(hex(scan(bodyOf(framing, frames.map(unclosed)), 500))).toEqual(hex(frames));
    }
  },
);
