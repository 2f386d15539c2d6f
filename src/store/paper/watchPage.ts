import type { SkImage } from '@shopify/react-native-skia';
import { sleep } from '../lib/async';
import type { BoardName } from '../lib/boards';
import { logError } from '../lib/log';
import type { Held } from '../lib/Slot';
import type { Task } from '../types';
import { isSameLight } from './model/light';
import { sameCorners } from './model/placing';
import type { LitPaper } from './model/survey';
import { NOT_TRACKING, SURVEY_PAUSE_MS, tracked } from './model/tracking';
import { pageSeen, selectPage } from './pageSlice';

export interface Watcher {
  /** While true the picture must not change, because a mark is being made on it. */
  isMarking(): boolean;
  /** Gets each frame that has been surveyed, which it may use until its promise is settled. */
  onSurvey?(frame: Held<SkImage>, page: LitPaper | null): Promise<void>;
}

/** Keeps a board's page and its light up to date, a few times a second, until the task is aborted. */
export async function watchPage(task: Task, board: BoardName, watcher: Watcher): Promise<void> {
  const { dispatch, getState, extra, signal } = task;
  const { placed, found: lastFound = null } = selectPage(getState(), board);
  let tracking = { ...NOT_TRACKING, shown: lastFound };
  let last: { number: number; page: LitPaper | null } | undefined;

  function show(page: LitPaper | null): void {
    const seen = page?.corners ?? null;
    tracking = placed
      ? { shown: placed, doubt: null }
      : tracked(tracking, seen, extra.clock.elapsed());
    const { shown: found, doubt } = tracking;
    const before = selectPage(getState(), board);
    const hasMoved = found !== before.found && (found !== null || doubt === null);
    const light = page && sameCorners(seen, found) ? page.light : found && before.light;
    if (hasMoved || (light && !(before.light && isSameLight(light, before.light)))) {
      dispatch(pageSeen({ board, found, light }));
    }
  }

  async function look(frame: Held<SkImage>): Promise<void> {
    // A frozen frame is surveyed once, and what it showed counts for as long as it stays.
    const isNew = frame.number !== last?.number;
    if (isNew) {
      const request = { corners: placed ?? tracking.shown, placed: placed !== null };
      const page = await extra.survey(frame.value, request).catch(logError);
      last = { number: frame.number, page: page ?? null };
    }
    if (!signal.aborted && !watcher.isMarking()) {
      show(last!.page);
      if (isNew) {
        await watcher.onSurvey?.(frame, last!.page);
      }
    }
  }

  while (!signal.aborted) {
    const frame = extra.slots[board].hold();
    if (frame) {
      await look(frame).catch(logError).finally(frame.release);
    }
    await sleep(extra.clock, SURVEY_PAUSE_MS, signal);
  }
}
