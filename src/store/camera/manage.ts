import type { AppThunk } from '../types';
import { cameraChanged, cameraForgotten } from './cameraListSlice';
import { removeCamera, storeCamera } from './cameraRecords';
import { identityOf, renamed, type CameraSource } from './model/cameras';

// Both reject on failure, so that the dialog can say so.

export const renameCamera =
  (camera: CameraSource, name: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const changed = renamed(camera, name);
    await storeCamera(services, changed);
    dispatch(cameraChanged(changed));
  };

/** With its password, and any earlier record of the same camera. */
export const forgetCamera =
  (camera: CameraSource): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    for (const other of Object.values(getState().cameraList.known)) {
      if (identityOf(other) === identityOf(camera)) {
        await removeCamera(services, other);
        dispatch(cameraForgotten(other.id));
      }
    }
  };
