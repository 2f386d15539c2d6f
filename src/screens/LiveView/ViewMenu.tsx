import { Menu, MenuItem } from '../../component/Menu';
import { pictureTurned, selectOrientation } from '../../store/camera/orientationSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Turn } from '../../store/lib/orientation';
import { ColoursItems } from '../shared/colours';

export function ViewMenu({ onCorners, onClose }: { onCorners(): void; onClose(): void }) {
  const dispatch = useAppDispatch();
  const cameraId = useAppSelector(state => state.connection.camera?.id ?? '');
  const { mirrored } = useAppSelector(selectOrientation);
  const turn = (how: Turn) => () => dispatch(pictureTurned({ cameraId, turn: how }));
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
