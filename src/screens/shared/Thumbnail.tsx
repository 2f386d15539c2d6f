import { Image, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../store/gallery/hooks';
import type { Photo } from '../../store/model/photos/photo';
import { themed } from '../../theme';

export const THUMBNAIL_ASPECT = 16 / 9;

export function Thumbnail({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const uri = useFileUri(photo.thumbUri);
  return (
    <View aria-hidden style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    frame: { width: '100%', aspectRatio: THUMBNAIL_ASPECT, backgroundColor: colors.stage },
  }),
);
