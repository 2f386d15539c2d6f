import { Image, StyleSheet, View } from 'react-native';
import { TILE_SHAPES, type TileShape } from '../../component/TileGrid';
import { useFileUri } from '../../store/library/hooks';
import type { Photo } from '../../store/library/model/photo';
import { themed } from '../../theme';

function StoredImage({ path }: { path: string }) {
  const uri = useFileUri(path);
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** About what a grid's first screens hold. */
const SAMPLE = 30;

/** The shape that shows most of these photos best. */
export function shapeFor(photos: Photo[]): TileShape {
  const first = photos.slice(0, SAMPLE);
  return first.filter(photo => photo.height > photo.width).length * 2 >= first.length
    ? 'page'
    : 'wide';
}

/** Without a photo, an empty frame. */
export function Thumbnail({
  photo,
  shape = 'wide',
}: {
  photo: Photo | undefined;
  shape?: TileShape;
}) {
  return (
    <View aria-hidden style={[useStyles().frame, { aspectRatio: TILE_SHAPES[shape].aspect }]}>
      {photo && <StoredImage path={photo.thumbUri} />}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: { width: '100%', backgroundColor: colors.stage },
  }),
);
