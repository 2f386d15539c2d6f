import type { WiredCameras } from '../camera/model/adapters';
import { until } from '../lib/async';
import { imageOf } from '../lib/pixels';

const imageFrom = ({ data, width, height }: ImageData) =>
  imageOf({ width, height, data: new Uint8Array(data.buffer) });

const stop = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

export const wired: WiredCameras = {
  async requestAccess() {
    if ((await navigator.permissions.query({ name: 'camera' })).state === 'granted') {
      return true;
    }
    try {
      stop(await navigator.mediaDevices.getUserMedia({ video: true }));
      return true;
    } catch (error) {
      return (error as DOMException).name !== 'NotAllowedError';
    }
  },

  /** Until access is granted, a browser tells neither a camera's name nor its id. */
  list: async () =>
    (await navigator.mediaDevices.enumerateDevices())
      .filter(device => device.kind === 'videoinput')
      .map(({ deviceId, label }) => ({ kind: 'wired', id: deviceId, name: label || 'Camera' })),

  async play(id, onFrame, signal) {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { deviceId: id ? { exact: id } : undefined, width: 3840, height: 2160, frameRate: 30 },
    });
    const video = Object.assign(document.createElement('video'), { muted: true });
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
    const onVideoFrame = () => {
      const { videoWidth: width, videoHeight: height } = video;
      Object.assign(context.canvas, { width, height });
      context.drawImage(video, 0, 0);
      onFrame({ make: () => imageFrom(context.getImageData(0, 0, width, height)) });
      request = video.requestVideoFrameCallback(onVideoFrame);
    };
    let request = video.requestVideoFrameCallback(onVideoFrame);
    try {
      video.srcObject = stream;
      await video.play();
      await until(fire => {
        const track = stream.getVideoTracks()[0]!;
        track.onended = fire;
        return () => (track.onended = null);
      }, signal);
    } finally {
      video.cancelVideoFrameCallback(request);
      stop(stream);
    }
  },
};
