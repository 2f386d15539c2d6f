import * as v from 'valibot';
import { logError } from '../lib/log';
import { Table } from '../lib/records';
import type { AppThunk } from '../types';
import { CleaningSchema, type Cleaning } from './model/cleaning';

/** By camera id. */
const cleaningTable = new Table(
  'cleaning/',
  v.object({ id: v.string(), ...CleaningSchema.entries }),
);

// If one of these fails, the teacher switches Clean page on again.

export const rememberCleaning =
  (cameraId: string, { clean, placed }: Cleaning): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { records }) =>
    cleaningTable.write(records, [{ id: cameraId, clean, placed }]).catch(logError);

export const recallCleaning =
  (cameraId: string): AppThunk<Promise<Cleaning | void>> =>
  (_dispatch, _getState, { records }) =>
    cleaningTable.find(records, cameraId).catch(logError);
