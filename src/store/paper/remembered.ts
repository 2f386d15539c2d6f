import * as v from 'valibot';
import { logError } from '../lib/log';
import { Table } from '../lib/records';
import type { AppThunk } from '../types';
import { CleaningSchema, selectPage, type Cleaning } from './pageSlice';

/** By camera id. */
const cleaningTable = new Table(
  'cleaning/',
  v.object({ id: v.string(), ...CleaningSchema.entries }),
);

// If one of these fails, the teacher switches Clean page on again.

export const rememberCleaning =
  (cameraId: string): AppThunk<Promise<void>> =>
  (_dispatch, getState, { records }) => {
    const { clean, placed } = selectPage(getState(), 'live');
    return cleaningTable.write(records, [{ id: cameraId, clean, placed }]).catch(logError);
  };

export const recallCleaning =
  (cameraId: string): AppThunk<Promise<Cleaning | void>> =>
  (_dispatch, _getState, { records }) =>
    cleaningTable.find(records, cameraId).catch(logError);
