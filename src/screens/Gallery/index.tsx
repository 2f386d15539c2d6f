import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { EmptyState } from '../../component/EmptyState';
import { Tabs } from '../../component/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openLibrary } from '../../store/library/manage';
import { size, space } from '../../theme';
import { PhotoBrowser } from '../shared/PhotoBrowser';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { useUploadsButton } from '../shared/useUploadsButton';
import { SET_ICON } from '../shared/words';
import { AlbumGrid } from './AlbumGrid';
import { useStillPhotos } from './useStillPhotos';

const FILTERS = [
  { key: 'all', label: 'All', icon: 'image-multiple' },
  { key: 'set', label: 'Albums', icon: SET_ICON },
  { key: 'timelapse', label: 'Time lapses', icon: 'timelapse' },
] as const;

export function Gallery({ navigation }: ScreenProps<'Gallery'>) {
  const dispatch = useAppDispatch();
  const photos = useStillPhotos();
  const status = useAppSelector(state => state.library.status);
  const openError = useAppSelector(state => state.library.openError);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]['key']>('all');
  const uploads = useUploadsButton();
  const openAlbum = (albumId: string) => navigation.navigate('Album', { albumId });

  return (
    <PhotoBrowser
      // A selection does not outlast its grid.
      key={filter}
      title="Gallery"
      photos={filter === 'all' && status !== 'failed' ? photos : []}
      status={uploads}
      otherwise={
        status === 'opening' ? (
          <EmptyState message="Opening Gallery…" />
        ) : status === 'failed' ? (
          <EmptyState icon="alert" message={`Gallery could not be opened. ${openError}`}>
            <Button label="Retry" icon="refresh" onPress={() => dispatch(openLibrary())} />
          </EmptyState>
        ) : filter !== 'all' ? (
          <AlbumGrid kind={filter} onOpen={openAlbum} />
        ) : (
          <EmptyState icon="image-multiple" message="No images yet. Capture from Live View." />
        )
      }
    >
      <TimeLapseBar onOpen={openAlbum} />
      <View style={styles.filter}>
        <Tabs tabs={FILTERS} selected={filter} onSelect={setFilter} />
      </View>
    </PhotoBrowser>
  );
}

const styles = StyleSheet.create({
  filter: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
});
