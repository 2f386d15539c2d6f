import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { cameraListSlice } from './camera/cameraListSlice';
import { connectionSlice } from './camera/connectionSlice';
import { listenToCamera } from './camera/listeners';
import { USUAL_PLACES } from './camera/model/places';
import { orientationSlice } from './camera/orientationSlice';
import { WirelessStreams } from './camera/WirelessStreams';
import { copySlice } from './board/copySlice';
import { listenToCapture } from './board/listeners';
import { listenToLooks } from './board/lookListeners';
import { listenToPages } from './teaching/pages';
import { SaveQueue } from './board/SaveQueue';
import { listenToScan } from './scan/scan';
import { Scanner } from './scan/Scanner';
import { scanSlice } from './scan/scanSlice';
import { shownPageSlice } from './board/shownPageSlice';
import { createQueue } from './lib/async';
import type { Slots } from './lib/Slot';
import { StoredFormat } from './library/format/StoredFormat';
import { listenToLessons } from './teaching/lessons';
import { lessonSlice } from './library/lessonSlice';
import { Library } from './library/Library';
import { librarySlice } from './library/librarySlice';
import { marksSlice } from './marks/marksSlice';
import { noticesSlice } from './notices/noticesSlice';
import { pageSlice } from './paper/pageSlice';
import { settingsSlice } from './settings/settingsSlice';
import { listenToTimeLapse } from './timelapse/listeners';
import { timeLapseSlice } from './timelapse/timeLapseSlice';
import type { AppDispatch, Device, RootState, Services } from './types';
import { listenToUploads } from './uploads/listeners';
import { uploadsSlice } from './uploads/uploadsSlice';

export const reducer = combineSlices(
  cameraListSlice,
  connectionSlice,
  copySlice,
  lessonSlice,
  librarySlice,
  marksSlice,
  noticesSlice,
  orientationSlice,
  pageSlice,
  scanSlice,
  settingsSlice,
  shownPageSlice,
  timeLapseSlice,
  uploadsSlice,
);

export function createStore(device: Device, slots: Slots, places = USUAL_PLACES) {
  const format = new StoredFormat(device);
  const guarded = { ...device, format, records: format.records };
  const saves = new SaveQueue();
  const services: Services = {
    ...guarded,
    frames: slots.live,
    slots,
    library: new Library(guarded, () => saves.idle()),
    pageTurns: createQueue(),
    saves,
    scanner: new Scanner(),
    streams: new WirelessStreams(device, places),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  listenToCamera(listeners.startListening);
  listenToCapture(listeners.startListening);
  listenToLessons(listeners.startListening);
  listenToPages(listeners.startListening);
  listenToLooks(listeners.startListening);
  listenToScan(listeners.startListening);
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
