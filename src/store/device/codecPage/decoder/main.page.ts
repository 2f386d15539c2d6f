// The codec page's script for decoding a camera's H.264.
//
// To the page                 From the page
//   key CODEC BASE64            ready
//   delta CODEC BASE64          unsupported
//   got      (one JPEG)         took      (one unit, decoded or skipped)
//                               jpeg BASE64
import { listen, say } from '../app.page';
import { fromBase64 } from '../base64.web';
import { offer, onJpegTaken } from './jpegs.page';

let decoder: VideoDecoder | null = null;
let configured = '';
let [unanswered, timestamp] = [0, 0];

/** A unit is answered once it has left the decoder's queue, so the app holds any backlog. */
function answer(): void {
  for (; unanswered > (decoder?.decodeQueueSize ?? 0); unanswered--) {
    say('took');
  }
}

function stop(): void {
  if (decoder && decoder.state !== 'closed') {
    decoder.close();
  }
  decoder = null;
}

/** Browsers name their errors differently, so the question is put to them afresh. */
async function fail(codec: string): Promise<void> {
  stop();
  answer();
  const support = await VideoDecoder.isConfigSupported({ codec }).catch(() => null);
  if (!support?.supported) {
    say('unsupported');
  }
}

function start(codec: string): void {
  stop();
  const own: VideoDecoder = new VideoDecoder({
    output(frame) {
      offer(frame);
      answer();
    },
    error: () => own === decoder && void fail(codec),
  });
  decoder = own;
  configured = codec;
  decoder.ondequeue = answer;
  decoder.configure({ codec, optimizeForLatency: true });
}

function decode(type: EncodedVideoChunkType, codec: string, base64: string): void {
  unanswered++;
  try {
    if (type === 'key' && (!decoder || codec !== configured)) {
      start(codec);
    }
    timestamp += 33333;
    decoder?.decode(new EncodedVideoChunk({ type, timestamp, data: fromBase64(base64) }));
  } catch {
    void fail(codec);
  }
  answer();
}

listen(message => {
  const [type, codec = '', base64 = ''] = message.split(' ');
  if (type === 'got') {
    onJpegTaken();
  } else if (type === 'key' || type === 'delta') {
    decode(type, codec, base64);
  }
});
say('VideoDecoder' in window ? 'ready' : 'unsupported');
