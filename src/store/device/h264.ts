import type { H264Decoder } from '../camera/model/video';

export const h264: H264Decoder = events => () => events.onUnsupported();
