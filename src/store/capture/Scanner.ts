import type { SkImage } from '@shopify/react-native-skia';
import { selectConnection } from '../camera/connectionSlice';
import type { Held } from '../lib/Slot';
import type { LitPage } from '../page/model/survey';
import type { Task } from '../types';
import { saveFrame } from './capture';
import { selectLook } from './looks';
import { SheetSpotter } from './model/SheetSpotter';
import { scanWaited } from './scanSlice';

/** During a scan, saves each sheet that is laid under the camera. */
export class Scanner {
  spotter = new SheetSpotter();

  startOver(): void {
    this.spotter = new SheetSpotter();
  }

  async see(task: Task, frame: Held<SkImage>, page: LitPage | null): Promise<void> {
    const { dispatch, getState, extra, signal } = task;
    const { set } = getState().scan;
    if (!set) {
      return;
    }
    const time = extra.clock.elapsed();
    const seen = page && (await extra.glimpse(frame.value, page));
    if (signal.aborted || getState().scan.set !== set) {
      return;
    }
    const verdict = this.spotter.see(seen, time);
    dispatch(scanWaited(verdict === 'take' ? 'taken' : verdict));
    if (verdict === 'take' && page) {
      // Without Live View's marks, which were not made on this sheet.
      const edits = {
        marks: [],
        look: { ...selectLook(getState(), 'live'), corners: page.corners },
      };
      const sourceCameraId = selectConnection(getState()).camera?.id;
      void dispatch(saveFrame(frame.again(), edits, { sourceCameraId, set })).then(
        photo => photo ?? this.spotter.forgetLast(),
      );
    }
  }
}
