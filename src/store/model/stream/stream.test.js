import fc from 'fast-check';
import { jpegOf, numberedJpeg } from '../../../../testing/pixels';
import { pixelsOf } from '../../../../testing/tablet';
import { imageFromJpeg } from '../images';
import { HttpReader } from './HttpReader';
import { JpegScanner, MAX_FRAME_BYTES } from './JpegScanner';

const join = (...parts) => Buffer.concat(parts.map(part => Buffer.from(part)));
const hex = frames => frames.map(frame => Buffer.from(frame).toString('hex'));

const noise = seed =>
  jpegOf(32, 24, (x, y) =>
    [3, 5, 7].map(k => Math.abs(Math.sin(seed + 97 * x * k + 61 * y)) * 255),
  );

function withThumbnail(jpeg) {
  const exif = join('Exif\0\0II*\0\0\0\0\0', noise(99));
  const size = exif.length + 2;
  return join(
    jpeg.subarray(0, 2),
    [0xff, 0xe1, Math.floor(size / 256), size % 256],
    exif,
    jpeg.subarray(2),
  );
}

const FRAMES = [noise(1), withThumbnail(noise(2)), noise(3), withThumbnail(noise(4)), noise(5)];

const PARTS = {
  plain: jpeg =>
    join(`--b\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\n\r\n`, jpeg, '\r\n'),
  paddedLength: jpeg => join(`--b\r\ncontent-LENGTH:     ${jpeg.length}\r\n\r\n`, jpeg, '\r\n'),
  wrongLength: jpeg => join('--b\r\nContent-Length: 12\r\n\r\n', jpeg, '\r\n'),
  bareLineFeeds: jpeg => join('----b\nContent-Type: image/jpeg\n\n', jpeg, '\n'),
  zeroPadded: jpeg => join('--b\r\n\r\n', jpeg, [0, 0, 0], '\r\n'),
};

const TYPES = [
  'multipart/x-mixed-replace;boundary=b',
  'multipart/x-mixed-replace; boundary="--b"',
  'multipart/x-mixed-replace\r\nContent-Length: 0',
  'application/octet-stream',
];

function split(bytes, sizes) {
  const pieces = [];
  for (let at = 0; at < bytes.length; at += pieces.at(-1).length) {
    pieces.push(bytes.subarray(at, at + sizes[pieces.length % sizes.length]));
  }
  return pieces;
}

function read(pieces) {
  const frames = [];
  const scanner = new JpegScanner(frame => frames.push(frame));
  const reader = new HttpReader(body => scanner.push(body));
  pieces.forEach(piece => reader.push(Buffer.from(piece)));
  return { frames, reader };
}

const sizes = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 3000 })),
  { minLength: 1 },
);

const server = fc
  .record({
    part: fc.constantFrom(...Object.values(PARTS)),
    type: fc.constantFrom(...TYPES),
    chunks: fc.option(sizes, { freq: 2 }),
    pieces: sizes,
  })
  .map(({ part, type, chunks, pieces }) => jpegs => {
    const body = join(...jpegs.map(part));
    const head = `HTTP/1.${chunks ? 1 : 0} 200 OK\r\ncontent-type: ${type}\r\n`;
    const chunk = bytes => join(`${bytes.length.toString(16).toUpperCase()}\r\n`, bytes, '\r\n');
    const response = chunks
      ? join(head, 'Transfer-Encoding: Chunked\r\n\r\n', ...split(body, chunks).map(chunk))
      : join(head, '\r\n', body);
    return split(response, pieces);
  });

const HEAD = 'HTTP/1.0 200 OK\r\n\r\n';

test('frames come out byte for byte, whatever the server and however the bytes are split', () => {
  fc.assert(
    fc.property(server, serve => {
      expect(hex(read(serve(FRAMES)).frames)).toEqual(hex(FRAMES));
    }),
  );
});

test('a frame cut short anywhere is dropped, and reading recovers by the second good frame', () => {
  fc.assert(
    fc.property(server, fc.constantFrom(0, 1), fc.nat(), (serve, victim, at) => {
      const cut = FRAMES[victim].subarray(0, at % FRAMES[victim].length);
      // A cut can leave a length that reaches 64 KB ahead, so more than that follows.
      const rest = Array.from({ length: 12 }, () => FRAMES).flat();
      const found = hex(read(serve([FRAMES[4], cut, ...rest])).frames);
      expect(found[0]).toEqual(hex(FRAMES)[4]);
      expect(found.slice(1 - rest.length)).toEqual(hex(rest.slice(1)));
      expect(found.length).toBeLessThanOrEqual(rest.length + 1);
    }),
    { numRuns: 60 },
  );
});

test('noise never throws or hides the frames after it', () => {
  const markers = fc.array(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda, 0xc0, 0x0a, 0, 2), {
    size: 'large',
  });
  fc.assert(
    fc.property(markers, junk => {
      const { frames } = read([HEAD, junk, Buffer.alloc(66000), ...FRAMES.map(PARTS.plain)]);
      expect(hex(frames).slice(-4)).toEqual(hex(FRAMES.slice(1)));
    }),
  );
});

test('a frame is handed on at its last byte, in a buffer of its own', () => {
  const [frame] = FRAMES;
  expect(read([HEAD, '--b\r\n\r\n', frame.subarray(0, -1)]).frames).toEqual([]);
  const [found] = read([HEAD, '--b\r\n\r\n', frame]).frames;
  expect(found.buffer.byteLength).toBe(frame.length);
});

test('a frame without Huffman tables is found and decodes', () => {
  const whole = Buffer.from(numberedJpeg(77));
  const at = whole.indexOf(Buffer.from([0xff, 0xc4]));
  const stripped = join(whole.subarray(0, at), whole.subarray(at + 2 + whole.readUInt16BE(at + 2)));
  expect(stripped.includes(Buffer.from([0xff, 0xc4]))).toBe(false);
  const [found] = read([HEAD, stripped]).frames;
  expect(pixelsOf(imageFromJpeg(found)).number).toBe(77);
});

test.each([
  ['no-stream', 'HTTP/1.1 404 Not Found\r\n\r\n'],
  ['no-stream', 'SSH-2.0-OpenSSH\r\n'],
  ['no-stream', 'x'.repeat(9000)],
  ['no-stream', `HTTP/1.1 200 OK\r\n${'A: b\r\n'.repeat(20000)}`],
  ['no-stream', 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\nzz\r\n'],
  ['password', 'HTTP/1.1 401 Unauthorized\r\n\r\n'],
  ['still', 'HTTP/1.1 200 OK\r\nContent-Type: image/jpeg\r\nContent-Length: 900\r\n\r\n'],
])('refuses with %s (%#)', (failure, response) => {
  expect(() => read([response])).toThrow(failure);
});

test('refuses a frame that never ends', () => {
  const megabytes = Array(MAX_FRAME_BYTES / 2 ** 20).fill(Buffer.alloc(2 ** 20, 1));
  expect(() => read([HEAD, FRAMES[0].subarray(0, -2), ...megabytes])).toThrow('too-large');
});

test.each([
  'Content-Length: 5\r\n\r\nhello',
  'Transfer-Encoding: chunked\r\n\r\n2\r\nhi\r\n0\r\n\r\n',
])('sees the end of a page whose socket stays open (%#)', rest => {
  expect(read([`HTTP/1.1 200 OK\r\n${rest}`]).reader.ended).toBe(true);
});
