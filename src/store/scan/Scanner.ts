import type { SkImage } from '@shopify/react-native-skia';
import { newTarget, saveFrame } from '../board/save';
import { selectLook } from '../board/selectors';
import { selectConnection } from '../camera/connectionSlice';
import type { Held } from '../lib/Slot';
import type { LitPaper } from '../paper/model/survey';
import { selectTeaching } from '../teaching/teachingSlice';
import type { Task } from '../types';
import { SheetSpotter } from './model/SheetSpotter';
import { scanWaited, selectDropped } from './scanSlice';

/** During a scan, saves each sheet that is laid under the camera. */
export class Scanner {
  spotter = new SheetSpotter();
  /** Other corners make the sheet that lies there look like a new one. */
  private wasTakenBeforePause = false;

  startOver(): void {
    this.spotter = new SheetSpotter();
    this.wasTakenBeforePause = false;
  }

  async see(task: Task, frame: Held<SkImage>, paper: LitPaper | null): Promise<void> {
    const { dispatch, getState, extra, signal } = task;
    const { scan: set, panel } = selectTeaching(getState());
    if (!set || panel === 'corners') {
      this.wasTakenBeforePause = getState().scan.waiting === 'taken' && !selectDropped(getState());
      return;
    }
    const time = extra.clock.elapsed();
    const seen = paper && (await extra.readSheet(frame.value, paper));
    if (signal.aborted || selectTeaching(getState()).scan !== set) {
      return;
    }
    const verdict = this.spotter.see(seen, time);
    if (this.wasTakenBeforePause && seen) {
      this.wasTakenBeforePause = false;
      this.spotter.noteTaken();
      return;
    }
    dispatch(scanWaited(verdict === 'take' ? 'taken' : verdict));
    if (verdict === 'take' && paper) {
      // Without Live View's marks, which were not made on this sheet.
      const look = { ...selectLook(getState(), 'live'), corners: paper.corners };
      const sourceCameraId = selectConnection(getState()).camera?.id;
      const target = dispatch(newTarget({ sourceCameraId }, { set }));
      void dispatch(saveFrame(frame.again(), { marks: [], look }, { target }));
    }
  }
}
