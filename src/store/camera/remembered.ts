import type { Records } from '../model/adapters';
import { isCameraSource, type CameraSource } from '../model/cameras';
import { readRecords } from '../model/records';
import type { AppThunk } from '../types';
import { camerasRecalled } from './cameraListSlice';

const PREFIX = 'camera/';

// If either fails, the teacher types the address again; that is not worth interrupting a lesson.

export const rememberCamera = (records: Records, camera: CameraSource) =>
  records.setItem(PREFIX + camera.id, JSON.stringify(camera)).catch(console.warn);

export const recallCameras =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    if (!getState().cameraList.recalled) {
      await readRecords(records, PREFIX, isCameraSource).then(
        cameras => dispatch(camerasRecalled(cameras)),
        console.warn,
      );
    }
  };
