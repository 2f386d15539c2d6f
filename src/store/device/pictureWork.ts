import { runOnRuntimeAsync } from 'react-native-worklets';
import { compose } from '../capture/model/compose';
import { flatten } from '../capture/model/flatten';
import { glimpse } from '../capture/model/glimpse';
import { recordMarks } from '../capture/model/recordMarks';
import { disposingAfter } from '../lib/images';
import { survey } from '../page/model/survey';
import type { Device, PictureWork } from '../types';
import { encoder, surveyor } from './runtimes';

export const createPictureWork = (fonts: Device['fonts']): PictureWork => ({
  compose: (jpegs, arrangement) => runOnRuntimeAsync(encoder, compose, jpegs, arrangement),
  async flatten(frame, finish) {
    const { look, quality, keepFrame } = finish;
    const marks = recordMarks(frame, finish, fonts);
    return disposingAfter(marks, () =>
      runOnRuntimeAsync(encoder, flatten, frame, { look, quality, keepFrame }, marks),
    );
  },
  glimpse: (frame, page) => runOnRuntimeAsync(surveyor(), glimpse, frame, page),
  survey: (frame, request) => runOnRuntimeAsync(surveyor(), survey, frame, request),
});
