import type * as Native from './host';
import { CODEC_PAGE } from './page';

export const openCodecPage: typeof Native.openCodecPage = events => {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Codec',
    hidden: true,
    sandbox: 'allow-scripts',
    srcdoc: CODEC_PAGE,
  });
  const hear = ({ source, data }: MessageEvent<string>) => {
    if (source && source === frame.contentWindow) {
      events.onMessage(data);
    }
  };
  window.addEventListener('message', hear);
  document.body.append(frame);
  return {
    send: message =>
      frame.contentWindow ? frame.contentWindow.postMessage(message, '*') : events.onGone(),
    close() {
      window.removeEventListener('message', hear);
      frame.remove();
    },
  };
};

/** A frame needs no place among React's views. */
export const CodecPages: typeof Native.CodecPages = () => null;
