import type { WiredCameras } from '../camera/model/adapters';
import type { Quality, WiredCamera } from '../camera/model/cameras';
import { builtInCamera, FULL_HD, FULL_RATE, NEARLY_FULL_RATE } from '../camera/model/wiredFormats';
import { until } from '../lib/async';
import { imageOf } from '../lib/pixels';

const imageFrom = ({ data, width, height }: ImageData) =>
  imageOf({ width, height, data: new Uint8Array(data.buffer) });

const stop = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

const FACING = { back: 'environment', front: 'user' };

const videoInputs = async () =>
  (await navigator.mediaDevices.enumerateDevices()).filter(device => device.kind === 'videoinput');

/** Firefox tells none. */
const abilitiesOf = (device?: MediaDeviceInfo): MediaTrackCapabilities =>
  (device as Partial<InputDeviceInfo> | undefined)?.getCapabilities?.() ?? {};

/** Until access is granted, a browser tells neither a camera's name nor its id. */
async function listCameras(): Promise<WiredCamera[]> {
  const devices = await videoInputs();
  const plugged = devices
    .filter(device => !abilitiesOf(device).facingMode?.length)
    .map(({ deviceId: id, label }): WiredCamera => ({
      kind: 'wired',
      id,
      name: label || 'Camera',
    }));
  const own = (['back', 'front'] as const).flatMap(side => {
    const device = devices.find(one => abilitiesOf(one).facingMode?.includes(FACING[side]));
    return device ? [builtInCamera(device.deviceId, side)] : [];
  });
  return [...plugged, ...own];
}

/** A browser lists no sizes, only the greatest width and height. It meets what it can of `advanced`, in order. */
function formatFor(quality: Quality, abilities: MediaTrackCapabilities): MediaTrackConstraints {
  const [widest, tallest] = [abilities.width?.max ?? 3840, abilities.height?.max ?? 2160];
  if (quality === 'sharp') {
    return { width: widest, advanced: [{ height: tallest }] };
  }
  const { width, height } = widest / tallest < 1.7 ? { width: 1600, height: 1200 } : FULL_HD;
  return {
    width,
    height,
    frameRate: FULL_RATE,
    advanced: [
      { width: { max: FULL_HD.width }, height: { max: height } },
      { aspectRatio: { min: width / height - 0.03, max: width / height + 0.03 } },
      { frameRate: { min: NEARLY_FULL_RATE } },
    ],
  };
}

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

  list: listCameras,

  async play({ id, quality = 'smooth' }, viewer, signal) {
    const device = (await videoInputs()).find(({ deviceId }) => !id || deviceId === id);
    const wanted = {
      deviceId: id ? { exact: id } : undefined,
      // Otherwise the browser crops and scales to whatever is asked for.
      resizeMode: { exact: 'none' },
      ...formatFor(quality, abilitiesOf(device)),
    };
    const stream = await navigator.mediaDevices.getUserMedia({ video: wanted });
    const video = Object.assign(document.createElement('video'), { muted: true });
    const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
    let rest: Promise<void> | undefined;
    const onVideoFrame = () => {
      request = video.requestVideoFrameCallback(onVideoFrame);
      if (rest) {
        viewer.onSkipped();
        return;
      }
      const { videoWidth: width, videoHeight: height } = video;
      Object.assign(context.canvas, { width, height });
      context.drawImage(video, 0, 0);
      rest = viewer.onFrame({ make: () => imageFrom(context.getImageData(0, 0, width, height)) });
      void rest?.then(() => (rest = undefined));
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
