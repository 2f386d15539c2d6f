import { Sheet } from '../../component/Sheet';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectTimeLapse } from '../../store/library/librarySlice';
import { AlbumBar } from '../shared/TimeLapseBar';
import { PlanForm } from './PlanForm';

/** Sets one up or, since only one runs at a time, shows the one that is running. */
export function TimeLapseSheet({ navigation }: ScreenProps<'TimeLapseSheet'>) {
  const running = useAppSelector(state =>
    state.timeLapse.running ? selectTimeLapse(state, state.timeLapse.albumId) : undefined,
  );
  const close = () => navigation.popTo('Camera');
  return (
    <Sheet title="Time Lapse" onClose={close}>
      {running ? <AlbumBar album={running} /> : <PlanForm onStarted={close} />}
    </Sheet>
  );
}
