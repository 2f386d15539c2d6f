import type * as Native from './host';

export const openCodecPage: typeof Native.openCodecPage = (html, events) => {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Codec',
    hidden: true,
    sandbox: 'allow-scripts',
    srcdoc: html,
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
