import { StyleSheet, View } from 'react-native';
import { Badge } from '../../component/Badge';
import { Briefly } from '../../component/Briefly';
import type { Photo } from '../../store/library/model/photo';
import { radius, size, space, themed } from '../../theme';
import { Thumbnail } from './Thumbnail';

/** Confirms a save and goes away; the pen works through it. Key it by the photo. */
export function SavedCard({ photo, label = 'Saved' }: { photo: Photo; label?: string }) {
  const styles = useStyles();
  return (
    <Briefly>
      <View style={styles.card}>
        <Thumbnail photo={photo} />
        <Badge icon="check-bold" label={label} />
      </View>
    </Briefly>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    card: {
      position: 'absolute',
      right: space.medium,
      bottom: space.medium,
      width: size.savedThumbnail,
      padding: size.ring,
      borderRadius: radius.block,
      backgroundColor: colors.strip,
      pointerEvents: 'none',
    },
  }),
);
