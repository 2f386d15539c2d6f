import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../component/Badge';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { retryRequested } from '../../store/camera/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { size, STRIP_TEXT_SCALE } from '../../theme';

/** Apart from the screen, because the frame rate renders it every second. */
export function LiveStatus({ besideField }: { besideField: boolean }) {
  const dispatch = useAppDispatch();
  const { status, frozen, fps } = useAppSelector(state => state.connection);
  // In a narrow window only what is out of the ordinary is shown.
  const crowded = besideField || frozen || status !== 'connected';
  const roomy = useWindowDimensions().width >= (crowded ? size.column : size.narrowWindow);
  return (
    <>
      {frozen && <Badge lit icon="snowflake" label="Frozen" />}
      {status === 'connected' ? (
        roomy && <Badge icon="check-circle" label="Connected" />
      ) : status === 'lost' ? (
        <Badge lit icon="close-circle" label="Disconnected" />
      ) : (
        <Badge lit icon="autorenew" label="Reconnecting" />
      )}
      {status === 'lost' && (
        <Button label="Retry" tone="key" onPress={() => dispatch(retryRequested())} />
      )}
      {roomy && status !== 'lost' && (
        <Label color="onStrip" maxFontSizeMultiplier={STRIP_TEXT_SCALE} style={styles.rate}>
          {fps > 0 ? fps : '–'} fps
        </Label>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: size.field, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
