import { StyleSheet, View } from 'react-native';
import { Label } from '../component/Label';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { Stage } from '../component/stage/Stage';
import { ToolButton } from '../component/ToolButton';
import { Touchable } from '../component/Touchable';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector, useViewServices } from '../store/hooks';
import { selectAlbum, selectAlbumPhotos } from '../store/library/librarySlice';
import { PLAYBACK_RATES } from '../store/timelapse/playback';
import { usePlayback } from '../store/timelapse/usePlayback';
import { radius, space, STRIP_TEXT_SCALE, themed } from '../theme';
import { UnreadablePhoto } from './shared/UnreadablePhoto';

const onStrip = { color: 'onStrip', maxFontSizeMultiplier: STRIP_TEXT_SCALE } as const;

function Rates({ chosen, onChoose }: { chosen: number; onChoose(fps: number): void }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Frames per second" style={styles.rates}>
      {PLAYBACK_RATES.map(fps => (
        <Touchable
          key={fps}
          role="radio"
          name={`${fps} fps`}
          aria-checked={fps === chosen}
          onPress={() => onChoose(fps)}
          style={[styles.rate, fps === chosen && styles.chosen]}
        >
          <Label {...onStrip} kind="heading" color={fps === chosen ? 'onSignal' : 'onStrip'}>
            {fps}
          </Label>
        </Touchable>
      ))}
      <Label {...onStrip} kind="label" style={styles.unit}>
        fps
      </Label>
    </View>
  );
}

export function Player({
  navigation,
  route: {
    params: { albumId },
  },
}: ScreenProps<'Player'>) {
  const styles = useStyles();
  const { fonts } = useViewServices();
  const title = useAppSelector(state => selectAlbum(state, albumId)?.title ?? '');
  const shots = useAppSelector(state => selectAlbumPhotos(state, albumId));
  const { slot, index, readable, fps, setFps, playing, setPlaying } = usePlayback(shots);
  return (
    <Screen
      header={
        <>
          <BackButton onPress={navigation.goBack} />
          <ScreenTitle>{title}</ScreenTitle>
          <Label {...onStrip} style={styles.position}>
            {Math.max(0, index) + 1} of {shots.length}
          </Label>
        </>
      }
      toolbar={
        <ToolButton
          main
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? 'pause' : 'play'}
          onPress={() => setPlaying(!playing)}
        />
      }
    >
      <Stage name={title} picture={slot.shared} fonts={fonts}>
        <NoticeLayer>
          <UnreadablePhoto error={readable ? null : 'Its file is missing or damaged.'} />
        </NoticeLayer>
      </Stage>
      <Rates chosen={fps} onChoose={setFps} />
    </Screen>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    position: { fontVariant: ['tabular-nums'] },
    rates: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.hair,
      padding: space.small,
      backgroundColor: colors.toolStrip,
    },
    rate: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    chosen: { backgroundColor: colors.signal },
    unit: { marginStart: space.small },
  }),
);
