// The codec page, as it decodes. Its scripts are strings, since Hermes keeps no function's source. They use no
// timers or animation frames, which an unseen page may not be given.
//
// To the page                 From the page
//   key CODEC BASE64            ready
//   delta CODEC BASE64          unsupported
//   got      (one JPEG)         took      (one unit, decoded or skipped)
//                               jpeg BASE64

const QUALITY = 0.85;

/** One takes longer over a 1080p frame than the frame lasts, so two overlap. */
const ENCODERS = 2;

/** JPEGs that are being made, or are on their way to the app. */
const MAX_JPEGS = 3;

const DRAW = `
function draw(canvas, frame) {
  const { displayWidth: width, displayHeight: height } = frame;
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
  try {
    canvas.getContext('2d', { alpha: false }).drawImage(frame, 0, 0, width, height);
  } finally {
    frame.close();
  }
}`;

const WORKER = `${DRAW}
const canvas = new OffscreenCanvas(1, 1);
onmessageerror = () => postMessage(null);
onmessage = async ({ data: frame }) => {
  try {
    draw(canvas, frame);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: ${QUALITY} });
    postMessage(new FileReaderSync().readAsDataURL(blob));
  } catch {
    postMessage(null);
  }
};`;

const ENCODING = `${DRAW}
const canvas = document.createElement('canvas');
const workerUrl = URL.createObjectURL(
  new Blob([${JSON.stringify(WORKER)}], { type: 'text/javascript' }),
);
let newest = null;
let jpegs = 0;
let lastBegun = 0;
let lastSent = 0;

// An encoder whose worker fails does its work on the page from then on.
const encoders = Array.from({ length: ${ENCODERS} }, () => {
  const encoder = { worker: null, job: 0 };
  const finish = url => {
    if (!url) {
      encoder.worker.terminate();
      encoder.worker = null;
    }
    encoded(encoder, url);
  };
  try {
    encoder.worker = new Worker(workerUrl);
    encoder.worker.onmessage = event => finish(event.data);
    encoder.worker.onerror = () => finish(null);
  } catch {}
  return encoder;
});

function encoded(encoder, url) {
  if (url && encoder.job > lastSent) {
    lastSent = encoder.job;
    say('jpeg ' + url.slice(url.indexOf(',') + 1));
  } else if (encoder.job) {
    jpegs--;
  }
  encoder.job = 0;
  encodeNewest();
}

function encodeNewest() {
  const encoder = encoders.find(each => !each.job);
  if (!newest || !encoder || jpegs >= ${MAX_JPEGS}) {
    return;
  }
  const frame = newest;
  newest = null;
  jpegs++;
  encoder.job = ++lastBegun;
  try {
    if (encoder.worker) {
      encoder.worker.postMessage(frame, [frame]);
    } else {
      draw(canvas, frame);
      encoded(encoder, canvas.toDataURL('image/jpeg', ${QUALITY}));
    }
  } catch {
    frame.close();
    encoder.worker?.terminate();
    encoder.worker = null;
    encoded(encoder, null);
  }
}

function offer(frame) {
  newest?.close();
  newest = frame;
  encodeNewest();
}`;

const DECODING = `
let decoder = null;
let configured = '';
let unanswered = 0;
let timestamp = 0;

function bytesOf(base64) {
  if (Uint8Array.fromBase64) {
    return Uint8Array.fromBase64(base64);
  }
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) {
    bytes[i] = text.charCodeAt(i);
  }
  return bytes;
}

// A unit is answered once it has left the decoder's queue, so the app holds any backlog.
function answer() {
  for (; unanswered > (decoder?.decodeQueueSize ?? 0); unanswered--) {
    say('took');
  }
}

function stop() {
  if (decoder && decoder.state !== 'closed') {
    decoder.close();
  }
  decoder = null;
}

// Browsers name their errors differently, so the question is put to them afresh.
async function fail(codec) {
  stop();
  answer();
  const { supported } = await VideoDecoder.isConfigSupported({ codec }).catch(() => ({}));
  if (!supported) {
    say('unsupported');
  }
}

function start(codec) {
  stop();
  const own = new VideoDecoder({
    output(frame) {
      offer(frame);
      answer();
    },
    error: () => own === decoder && fail(codec),
  });
  decoder = own;
  configured = codec;
  decoder.ondequeue = answer;
  decoder.configure({ codec, optimizeForLatency: true });
}

function decode(type, codec, base64) {
  unanswered++;
  try {
    if (type === 'key' && (!decoder || codec !== configured)) {
      start(codec);
    }
    timestamp += 33333;
    decoder?.decode(new EncodedVideoChunk({ type, timestamp, data: bytesOf(base64) }));
  } catch {
    fail(codec);
  }
  answer();
}`;

const SCRIPT = `
const say = text =>
  window.ReactNativeWebView ? ReactNativeWebView.postMessage(text) : parent.postMessage(text, '*');
${ENCODING}
${DECODING}

// Android sends to the document and iOS to the window. Capturing hears both.
addEventListener('message', ({ data }) => {
  const [type, codec, base64] = String(data).split(' ');
  if (type === 'got') {
    jpegs--;
    encodeNewest();
  } else if (type === 'key' || type === 'delta') {
    decode(type, codec, base64);
  }
}, true);
say(window.VideoDecoder ? 'ready' : 'unsupported');`;

const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; worker-src blob:; base-uri 'none'; form-action 'none'";

/** The page, running this script. */
export const pageWith = (script: string) => `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script>${script}</script>`;

export const CODEC_PAGE = pageWith(SCRIPT);
