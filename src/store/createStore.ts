import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { cameraListSlice } from './camera/cameraListSlice';
import { connectionSlice } from './camera/connectionSlice';
import { listenToCamera } from './camera/listeners';
import { orientationSlice } from './camera/orientationSlice';
import { WirelessStreams } from './camera/wirelessStreams';
import { StoredFormat } from './format/StoredFormat';
import { gallerySlice } from './gallery/gallerySlice';
import { Library } from './gallery/library';
import { listenToGallery } from './gallery/listeners';
import { SaveQueue } from './gallery/SaveQueue';
import { marksSlice } from './marks/marksSlice';
import type { Device } from './model/adapters';
import type { FrameSlot } from './model/slot';
import { USUAL_PLACES } from './model/stream/places';
import { noticesSlice } from './notices/noticesSlice';
import { settingsSlice } from './settings/settingsSlice';
import { listenToTimeLapse } from './timelapse/listeners';
import { timeLapseSlice } from './timelapse/timeLapseSlice';
import type { AppDispatch, RootState, Services } from './types';
import { listenToUploads } from './uploads/listeners';
import { uploadsSlice } from './uploads/uploadsSlice';

export const reducer = combineSlices(
  cameraListSlice,
  connectionSlice,
  gallerySlice,
  marksSlice,
  noticesSlice,
  orientationSlice,
  settingsSlice,
  timeLapseSlice,
  uploadsSlice,
);

export function createStore(device: Device, frames: FrameSlot, places = USUAL_PLACES) {
  const format = new StoredFormat(device);
  const guarded = { ...device, format, records: format.records };
  const services: Services = {
    ...guarded,
    frames,
    library: new Library(guarded),
    saves: new SaveQueue(),
    streams: new WirelessStreams(device, places),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  listenToCamera(listeners.startListening);
  listenToGallery(listeners.startListening);
  listenToTimeLapse(listeners.startListening);
  listenToUploads(listeners.startListening);
  return configureStore({
    reducer,
    middleware: defaults =>
      // The two development checks walk every photo and pen point on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
