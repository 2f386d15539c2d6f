import fc from 'fast-check';
import { jpegOf, numberedJpeg } from '../../../../testing/pixels';
import { pixelsOf } from '../../../../testing/tablet';
import { imageFromJpeg } from '../../lib/images';
import { JpegScanner, MAX_FRAME_BYTES } from '../../lib/JpegScanner';
import { StreamError } from '../model/failure';
import { HttpReader } from './HttpReader';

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

function withoutHuffmanTables(jpeg) {
  const whole = Buffer.from(jpeg);
  const at = whole.indexOf(Buffer.from([0xff, 0xc4]));
  return join(whole.subarray(0, at), whole.subarray(at + 2 + whole.readUInt16BE(at + 2)));
}

const FRAMES = [
  noise(1),
  withThumbnail(noise(2)),
  withoutHuffmanTables(noise(3)),
  withThumbnail(noise(4)),
  noise(5),
];

const PARTS = {
  plain: jpeg =>
    join(`--b\r\nContent-Type: image/jpeg\r\nContent-Length: ${jpeg.length}\r\n\r\n`, jpeg, '\r\n'),
  paddedLength: jpeg => join(`--b\r\ncontent-LENGTH:     ${jpeg.length}\r\n\r\n`, jpeg, '\r\n'),
  wrongLength: jpeg => join('--b\r\nContent-Length: 12\r\n\r\n', jpeg, '\r\n'),
  bareLineFeeds: jpeg => join('----b\nContent-Type: image/jpeg\n\n', jpeg, '\n'),
  headersInAdvance: jpeg => join(jpeg, '\r\n--b\r\nContent-Type: image/jpeg\r\n\r\n'),
  zeroPadded: jpeg => join('--b\r\n\r\n', jpeg, [0, 0, 0], '\r\n'),
};

const TYPES = [
  'multipart/x-mixed-replace;boundary=b',
  'multipart/x-mixed-replace; boundary="--b"',
  'multipart/x-mixed-replace\r\nContent-Length: 0',
  'multipart/x-mixed-replace; boundary=--b',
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
  .map(({ part, type, chunks, pieces }) => (jpegs, alter = bytes => bytes) => {
    const body = join(...jpegs.map((jpeg, i) => alter(part(jpeg), i)));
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

const damage = fc
  .record({
    at: fc.nat(),
    lost: fc.oneof(fc.nat(2), fc.nat(3000)),
    added: fc.array(
      fc.oneof(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda, 0xc0, 0xe1, 0x0a), fc.nat(255)),
    ),
  })
  .map(({ at, lost, added }) => part => {
    const from = at % part.length;
    return join(part.subarray(0, from), added, part.subarray(from + lost));
  });

test('whatever is lost, changed or added in a part, the second good frame and all after it come out', () => {
  const rest = Array.from({ length: 12 }, () => FRAMES).flat();
  fc.assert(
    fc.property(server, fc.constantFrom(...FRAMES), damage, (serve, victim, spoil) => {
      const pieces = serve([FRAMES[4], victim, ...rest], (part, i) =>
        i === 1 ? spoil(part) : part,
      );
      const found = hex(read(pieces).frames);
      expect(found[0]).toEqual(hex(FRAMES)[4]);
      expect(found.slice(1 - rest.length)).toEqual(hex(rest.slice(1)));
    }),
  );
});

test('damage to the HTTP framing is refused as a stream error, if it is noticed at all', () => {
  fc.assert(
    fc.property(server, damage, (serve, spoil) => {
      let outcome = 'read';
      try {
        read([spoil(Buffer.concat(serve(FRAMES)))]);
      } catch (error) {
        outcome = error instanceof StreamError ? 'refused' : error;
      }
      expect(['read', 'refused']).toContain(outcome);
    }),
  );
});

test('a stream that ends by itself has given all its frames', () => {
  const body = join(...FRAMES.map(PARTS.plain), '--b--\r\n');
  const head = `HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n${body.length.toString(
    16,
  )}\r\n`;
  fc.assert(
    fc.property(sizes, pieces => {
      const { frames, reader } = read(split(join(head, body, '\r\n0\r\n\r\n'), pieces));
      expect([hex(frames), reader.ended]).toEqual([hex(FRAMES), true]);
    }),
  );
});

test('a busy page is known however it is split, and a home page is not taken for one', () => {
  const page = html => join('HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n', html);
  fc.assert(
    fc.property(sizes, pieces => {
      expect(() => read(split(page('<body><h5>DroidCam is busy.</h5>'), pieces))).toThrow('busy');
      expect(read(split(page('<p aria-busy="true">BusyBox httpd</p>'), pieces)).frames).toEqual([]);
    }),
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
  const stripped = withoutHuffmanTables(numberedJpeg(77));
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
  ['busy', 'HTTP/1.1 503 Service Unavailable\r\n\r\n'],
  ['rtsp', 'RTSP/1.0 400 Bad Request\r\n\r\n'],
])('refuses with %s (%#)', (failure, response) => {
  expect(() => read([response])).toThrow(failure);
});

test.each([
  ['a frame', FRAMES[0].subarray(0, -2), 'too-large', 2.1 * MAX_FRAME_BYTES],
  ["a part's header", join('--b\r\nX: '), 'no-stream', 2 ** 18],
])(
  'refuses %s that never ends, at the limit and in bounded memory',
  (_what, start, failure, memory) => {
    const scanner = new JpegScanner(() => {});
    const piece = Buffer.alloc(2 ** 16, 'a');
    let sent = 0;
    scanner.push(start);
    expect(() => {
      for (; sent < 2 * MAX_FRAME_BYTES; sent += piece.length) {
        scanner.push(piece);
      }
    }).toThrow(failure);
    expect(sent).toBeLessThanOrEqual(MAX_FRAME_BYTES);
    expect(scanner.buffer.length).toBeLessThan(memory);
  },
);

test.each([
  'Content-Length: 5\r\n\r\nhello',
  'Transfer-Encoding: chunked\r\n\r\n2\r\nhi\r\n0\r\n\r\n',
])('sees the end of a page whose socket stays open (%#)', rest => {
  expect(read([`HTTP/1.1 200 OK\r\n${rest}`]).reader.ended).toBe(true);
});
