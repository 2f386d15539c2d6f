import { StyleSheet, View } from 'react-native';
import { Label } from '../component/Label';
import { NoticeLayer } from '../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';
import { Scrubber } from '../component/Scrubber';
import { Stage } from '../component/stage/Stage';
import { ToolButton } from '../component/ToolButton';
import { Touchable } from '../component/Touchable';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector, useViewServices } from '../store/hooks';
import { selectAlbum, selectAlbumPhotos } from '../store/library/librarySlice';
import { PLAYBACK_RATES } from '../store/timelapse/playback';
import type { Playhead } from '../store/timelapse/Playhead';
import { usePlayback, usePlayhead } from '../store/timelapse/usePlayback';
import { radius, space, STRIP_TEXT_SCALE, themed, useRoom } from '../theme';
import { UnreadablePhoto } from './shared/UnreadablePhoto';

const onStrip = { color: 'onStrip', maxFontSizeMultiplier: STRIP_TEXT_SCALE } as const;

function Rates({ chosen, onChoose }: { chosen: number; onChoose(fps: number): void }) {
  const styles = useStyles();
  const { compact } = useRoom();
  return (
    <View
      role="radiogroup"
      aria-label="Frames per second"
      style={[styles.rates, compact && styles.tight]}
    >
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

interface PlaceProps {
  playhead: Playhead;
  count: number;
}

/** Only the two views that use this are drawn again at each frame. */
function usePlace({ playhead, count }: PlaceProps) {
  const index = Math.max(0, usePlayhead(playhead, 'index'));
  return { index, words: `${Math.min(index + 1, count)} of ${count}` };
}

function Counter(props: PlaceProps) {
  return (
    <Label {...onStrip} style={useStyles().position}>
      {usePlace(props).words}
    </Label>
  );
}

function Position({ playhead, count }: PlaceProps) {
  const { index, words } = usePlace({ playhead, count });
  return (
    <Scrubber
      name="Position"
      index={index}
      count={count}
      valueText={`Shot ${words}`}
      onChange={playhead.seek}
      onHold={playhead.hold}
    />
  );
}

export function Player({
  navigation,
  route: {
    params: { albumId },
  },
}: ScreenProps<'Player'>) {
  const { fonts } = useViewServices();
  const title = useAppSelector(state => selectAlbum(state, albumId)?.title ?? '');
  const shots = useAppSelector(state => selectAlbumPhotos(state, albumId));
  const playhead = usePlayback(shots);
  const playing = usePlayhead(playhead, 'playing');
  const readable = usePlayhead(playhead, 'readable');
  const fps = usePlayhead(playhead, 'fps');
  return (
    <Screen
      header={
        <>
          <BackButton onPress={navigation.goBack} />
          <ScreenTitle>{title}</ScreenTitle>
          <Counter playhead={playhead} count={shots.length} />
        </>
      }
      toolbar={
        <ToolButton
          main
          label={playing ? 'Pause' : 'Play'}
          icon={playing ? 'pause' : 'play'}
          onPress={() => playhead.setPlaying(!playing)}
        />
      }
    >
      <Stage name={title} picture={playhead.slot.shared} fonts={fonts}>
        <NoticeLayer>
          <UnreadablePhoto error={readable ? null : 'Its file is missing or damaged.'} />
        </NoticeLayer>
      </Stage>
      <Position playhead={playhead} count={shots.length} />
      <Rates chosen={fps} onChoose={playhead.setFps} />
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
    tight: { gap: 0, paddingHorizontal: 0, paddingVertical: space.hair },
    rate: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    chosen: { backgroundColor: colors.signal },
    unit: { marginStart: space.small },
  }),
);
