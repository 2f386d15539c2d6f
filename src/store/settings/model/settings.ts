import { isInRange } from '../../lib/numbers';

export const JPEG_QUALITY = { min: 60, max: 100 };

export const INTERVAL_SECONDS = { min: 1, max: 3600 };

export type StopCondition = 'count' | 'duration';

export interface Settings {
  jpegQuality: number;
  defaultIntervalSec: number;
  defaultStop: StopCondition;
}

export const DEFAULTS: Settings = { jpegQuality: 90, defaultIntervalSec: 10, defaultStop: 'count' };

export function settingsFrom(stored: unknown): Settings {
  const { jpegQuality, defaultIntervalSec, defaultStop } = Object(stored);
  return {
    ...DEFAULTS,
    ...(isInRange(jpegQuality, JPEG_QUALITY) && { jpegQuality }),
    ...(isInRange(defaultIntervalSec, INTERVAL_SECONDS) && { defaultIntervalSec }),
    ...(defaultStop === 'duration' && { defaultStop }),
  };
}
