import { flatten } from '../capture/model/flatten';
import { glimpse } from '../capture/model/glimpse';
import { survey } from '../page/model/survey';
import type { Device } from '../types';
import { codec } from './codec';

export const createPictureWork = (
  fonts: Device['fonts'],
): Pick<Device, 'flatten' | 'glimpse' | 'survey'> => ({
  flatten: (frame, finish) => flatten(frame, finish, { codec, fonts }),
  glimpse: async (frame, page) => glimpse(frame, page),
  survey: async (frame, request) => survey(frame, request),
});
