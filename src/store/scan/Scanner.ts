import type { SkImage } from '@shopify/react-native-skia';
import { selectConnection } from '../camera/connectionSlice';
import type { Held } from '../lib/Slot';
import type { PageSet } from '../library/model/album';
import type { LitPaper } from '../paper/model/survey';
import type { AppDispatch, Task } from '../types';
import { saveFrame, type Details } from '../board/capture';
import { selectLook } from '../board/looks';
import { SheetSpotter } from './model/SheetSpotter';
import { scanWaited, sheetDropped, sheetSaved } from './scanSlice';

/** During a scan, saves each sheet that is laid under the camera. */
export class Scanner {
  private spotter = new SheetSpotter();
  /** Other corners make the sheet that lies there look like a new one. */
  private wasTakenBeforePause = false;

  startOver(): void {
    this.spotter = new SheetSpotter();
    this.wasTakenBeforePause = false;
  }

  async see(task: Task, frame: Held<SkImage>, page: LitPaper | null): Promise<void> {
    const { dispatch, getState, extra, signal } = task;
    const { set, paused, waiting, dropped } = getState().scan;
    if (!set || paused) {
      this.wasTakenBeforePause = paused && waiting === 'taken' && !dropped;
      return;
    }
    const time = extra.clock.elapsed();
    const seen = page && (await extra.readSheet(frame.value, page));
    if (signal.aborted || getState().scan.set !== set) {
      return;
    }
    const verdict = this.spotter.see(seen, time);
    if (this.wasTakenBeforePause && seen) {
      this.wasTakenBeforePause = false;
      this.spotter.noteTaken();
      return;
    }
    dispatch(scanWaited(verdict === 'take' ? 'taken' : verdict));
    if (verdict === 'take' && page) {
      // Without Live View's marks, which were not made on this sheet.
      const look = { ...selectLook(getState(), 'live'), corners: page.corners };
      const sourceCameraId = selectConnection(getState()).camera?.id;
      void dispatch(
        saveFrame(
          frame.again(),
          { marks: [], look },
          { sourceCameraId, ...this.into(set, dispatch) },
        ),
      );
    }
  }

  /** How Capture is to save the sheet in sight, which is then not taken again. */
  takeByHand(set: PageSet, dispatch: AppDispatch): Details {
    this.spotter.noteTaken();
    return this.into(set, dispatch);
  }

  /** That sheet is taken again once it has been touched. */
  drop(why: 'retaken' | 'failed', dispatch: AppDispatch): void {
    this.spotter.forgetLast();
    dispatch(sheetDropped(why));
  }

  private into(set: PageSet, dispatch: AppDispatch): Details {
    return {
      set,
      onSaved: ({ id }) => dispatch(sheetSaved(id)),
      onFailed: () => this.drop('failed', dispatch),
    };
  }
}
