import { useEffect, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { Label } from '../../component/Label';
import { selectWiredCameras, selectWirelessCameras } from '../../store/camera/cameraListSlice';
import { problemDismissed } from '../../store/camera/connectionSlice';
import type { CameraSource } from '../../store/camera/model/cameras';
import { searchWirelessCameras, watchWiredCameras } from '../../store/camera/search';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/types';
import { space } from '../../theme';
import { CameraRow } from './CameraRow';

interface Props {
  searching: boolean;
}

interface ListProps extends Props {
  cameras: CameraSource[];
  /** Too early to say that there is none. */
  unsettled: boolean;
  search(signal: AbortSignal): AppThunk<unknown>;
}

function CameraList({ cameras, unsettled, search, searching }: ListProps) {
  const dispatch = useAppDispatch();
  const [attempt, searchAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const running = new AbortController();
    if (searching) {
      dispatch(search(running.signal));
    }
    return () => running.abort();
  }, [attempt, dispatch, search, searching]);

  const retry = () => {
    dispatch(problemDismissed());
    searchAgain();
  };

  return (
    <View style={styles.list}>
      {cameras.length > 0 ? (
        <View role="list" aria-label="Cameras" style={styles.list}>
          {cameras.map(camera => (
            <CameraRow key={camera.id} camera={camera} />
          ))}
        </View>
      ) : !searching ? null : unsettled ? (
        <EmptyState message="Looking for cameras…" />
      ) : (
        <EmptyState
          icon="camera-off"
          message="No camera found. Check the cable or join the camera's Wi-Fi network."
        />
      )}
      {searching && (
        <View style={styles.retry}>
          <Button label="Retry" tone="plain" icon="refresh" onPress={retry} />
        </View>
      )}
    </View>
  );
}

export function WiredList(props: Props) {
  const plugged = useAppSelector(state => state.cameraList.plugged);
  return (
    <CameraList
      {...props}
      cameras={useAppSelector(selectWiredCameras)}
      unsettled={!plugged}
      search={watchWiredCameras}
    />
  );
}

export function WirelessList(props: Props) {
  const cameras = useAppSelector(selectWirelessCameras);
  const unsettled = useAppSelector(state => state.cameraList.searching);
  const failed = useAppSelector(state => state.cameraList.discoveryFailed);
  return (
    <>
      <CameraList
        {...props}
        cameras={cameras}
        unsettled={unsettled}
        search={searchWirelessCameras}
      />
      {failed && (
        <Label role="status" color="quietText">
          The search of the network met an error, so a camera may be missing. Retry, or use Add by
          address.
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.small },
  retry: { alignSelf: 'center', marginTop: space.small },
});
