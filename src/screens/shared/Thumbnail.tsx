import { Image, StyleSheet, View } from 'react-native';
import { THUMBNAIL_ASPECT } from '../../component/TileGrid';
import { useFileUri } from '../../store/library/hooks';
import type { Photo } from '../../store/library/model/photo';
import { themed } from '../../theme';

function StoredImage({ path }: { path: string }) {
  const uri = useFileUri(path);
  return uri ? (
    <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={StyleSheet.absoluteFill} />
  ) : null;
}

/** Without a photo, an empty frame. */
export function Thumbnail({ photo }: { photo: Photo | undefined }) {
  return (
    <View aria-hidden style={useStyles().frame}>
      {photo && <StoredImage path={photo.thumbUri} />}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: { width: '100%', aspectRatio: THUMBNAIL_ASPECT, backgroundColor: colors.stage },
  }),
);
