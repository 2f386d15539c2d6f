import * as v from 'valibot';
import { wholeNumberIn } from '../../lib/numbers';
import { COLOURS } from '../../paper/model/colours';

export const JPEG_QUALITY = { min: 60, max: 100 };

export const INTERVAL_SECONDS = { min: 1, max: 3600 };

/** A value that is missing or out of range takes its default, and the others stay. */
export const SettingsSchema = v.object({
  jpegQuality: v.fallback(wholeNumberIn(JPEG_QUALITY), 90),
  defaultIntervalSec: v.fallback(wholeNumberIn(INTERVAL_SECONDS), 10),
  defaultStop: v.fallback(v.picklist(['count', 'duration']), 'count'),
  colours: v.fallback(v.picklist(COLOURS), 'natural'),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULTS: Settings = v.getFallbacks(SettingsSchema);

export const settingsFrom = (stored: unknown) =>
  v.parse(v.fallback(SettingsSchema, DEFAULTS), stored);
