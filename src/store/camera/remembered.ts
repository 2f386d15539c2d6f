import type { Records } from '../model/adapters';
import { isCameraSource, type CameraSource } from '../model/cameras';
import { isOrientation } from '../model/orientation';
import { parseJson, Table } from '../model/records';
import type { AppThunk } from '../types';
import { camerasRecalled } from './cameraListSlice';
import { orientationsRecalled, type Orientations } from './orientationSlice';

const cameraTable = new Table('camera/', isCameraSource);
const ORIENTATIONS_KEY = 'orientations';

// If one of these fails, the teacher types the address or taps Rotate again; that is not worth
// interrupting a lesson.

export const rememberCamera = (records: Records, camera: CameraSource) =>
  cameraTable.write(records, [camera]).catch(console.warn);

export const rememberOrientations = (records: Records, orientations: Orientations) =>
  records.setItem(ORIENTATIONS_KEY, JSON.stringify(orientations)).catch(console.warn);

export const recallCameras =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    if (getState().cameraList.recalled) {
      return;
    }
    try {
      const stored = Object.entries(parseJson(await records.getItem(ORIENTATIONS_KEY)) ?? {});
      dispatch(
        orientationsRecalled(Object.fromEntries(stored.filter(([, o]) => isOrientation(o)))),
      );
      dispatch(camerasRecalled(await cameraTable.read(records)));
    } catch (error) {
      console.warn(error);
    }
  };
