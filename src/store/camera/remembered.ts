import * as v from 'valibot';
import { logError } from '../lib/log';
import { AS_SENT, OrientationSchema } from '../lib/orientation';
import { parseJson } from '../lib/records';
import type { AppThunk } from '../types';
import { camerasRecalled } from './cameraListSlice';
import { ORIENTATIONS_KEY, readCameras, storeCamera } from './cameraRecords';
import type { CameraSource } from './model/cameras';
import { orientationsRecalled } from './orientationSlice';

/** By camera id. */
const OrientationsSchema = v.fallback(
  v.record(v.string(), v.fallback(OrientationSchema, AS_SENT)),
  {},
);

// If one of these fails, the teacher types the address or taps Rotate again; that is not worth
// interrupting a lesson.

export const rememberCamera =
  (camera: CameraSource): AppThunk<Promise<void>> =>
  (_dispatch, _getState, services) =>
    storeCamera(services, camera).catch(logError);

/** They share one record, so none is stored until the others have been read. */
export const rememberOrientations =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { records }) => {
    await dispatch(recallCameras());
    const { cameraList, orientations } = getState();
    if (cameraList.recalled) {
      await records.setItem(ORIENTATIONS_KEY, JSON.stringify(orientations)).catch(logError);
    }
  };

export const recallCameras =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    if (getState().cameraList.recalled) {
      return;
    }
    try {
      await services.format.upgraded();
      // Asked for at once, so that the library's listing of the keys serves the cameras too.
      const [cameras, text] = await Promise.all([
        readCameras(services),
        services.records.getItem(ORIENTATIONS_KEY),
      ]);
      dispatch(orientationsRecalled(v.parse(OrientationsSchema, parseJson(text))));
      dispatch(camerasRecalled(cameras));
    } catch (error) {
      logError(error);
    }
  };
