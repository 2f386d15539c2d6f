import { Platform } from 'react-native';
import {
  VisionCamera,
  type CameraDevice,
  type CameraFrameOutput,
  type Constraint,
} from 'react-native-vision-camera';
import type { Quality, WiredCamera } from '../camera/model/cameras';
import { FULL_RATE, NEARLY_FULL_RATE, sizesFor } from '../camera/model/wiredFormats';
import type { Size } from '../lib/geometry';

/**
 * iOS takes the format with the least sum of penalties, where one frame a second costs more than
 * 16:9 in place of 4:3. Said this often, the size outweighs the rate. Android goes by size anyway.
 */
const SIZE_WEIGHT = 50;

export interface WiredOutput {
  output: CameraFrameOutput;
  constraints: Constraint[];
}

function outputOf(targetResolution: Size, quality: Quality, builtIn = false): WiredOutput {
  const output = VisionCamera.createFrameOutput({
    targetResolution,
    pixelFormat: Platform.OS === 'ios' ? 'yuv' : 'native',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    // On iOS `frame.orientation` is reckoned alike for both sides of the tablet, though they turn
    // opposite ways, so the system turns the picture. Android refuses that for native buffers.
    enablePhysicalBufferRotation: builtIn && Platform.OS === 'ios',
    enablePreviewSizedOutputBuffers: false,
  });
  const size = Array<Constraint>(SIZE_WEIGHT).fill({ resolutionBias: output });
  return { output, constraints: quality === 'sharp' ? size : [...size, { fps: FULL_RATE }] };
}

/** The best size that comes at full rate, or else the best. Sizes are listed without their rates. */
export async function chooseOutput(
  device: CameraDevice,
  { quality = 'smooth', builtIn }: WiredCamera,
): Promise<WiredOutput> {
  const sizes = sizesFor(quality, device.getSupportedResolutions('stream'));
  for (const size of sizes.length > 1 ? sizes : []) {
    const choice = outputOf(size, quality, builtIn);
    const { selectedFPS = FULL_RATE } = await VisionCamera.resolveConstraints(
      device,
      [{ output: choice.output, mirrorMode: 'off' }],
      choice.constraints,
    );
    if (selectedFPS >= NEARLY_FULL_RATE) {
      return choice;
    }
    choice.output.dispose();
  }
  return outputOf(sizes[0]!, quality, builtIn);
}
