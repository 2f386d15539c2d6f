import { Menu, MenuItem } from '../../component/Menu';
import { pictureTurned } from '../../store/camera/orientationSlice';
import { selectLook } from '../../store/capture/looks';
import { shownPageTurned } from '../../store/capture/shownPageSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import type { Turn } from '../../store/lib/orientation';
import { ColoursItems } from '../shared/colours';

interface Props {
  board: BoardName;
  onCorners(): void;
  onClose(): void;
}

export function ViewMenu({ board, onCorners, onClose }: Props) {
  const dispatch = useAppDispatch();
  const cameraId = useAppSelector(state => state.connection.camera?.id ?? '');
  const { mirrored } = useAppSelector(state => selectLook(state, board).orientation);
  const turn = (how: Turn) => () =>
    dispatch(board === 'page' ? shownPageTurned(how) : pictureTurned({ cameraId, turn: how }));
  return (
    <Menu name="View" onClose={onClose}>
      <MenuItem repeats label="Rotate" icon="rotate-right" onPress={turn('rotate')} />
      <MenuItem
        role="switch"
        label="Mirror"
        icon="flip-horizontal"
        checked={mirrored}
        onPress={turn('mirror')}
      />
      <MenuItem label="Corners" icon="crop-free" onPress={onCorners} />
      <ColoursItems />
    </Menu>
  );
}
