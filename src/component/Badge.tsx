import { StyleSheet, View } from 'react-native';
import { radius, size, space, STRIP_TEXT_SCALE, themed, useRoom } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  label: string;
  icon: IconName;
  lit?: boolean;
}

/** A state, shown on a strip and announced. */
export function Badge({ label, icon, lit }: Props) {
  const styles = useStyles();
  const { wide } = useRoom();
  const ink = lit ? 'onSignal' : 'onStrip';
  useAnnouncement(label);
  return (
    <View
      role="status"
      aria-live="polite"
      aria-label={label}
      style={[styles.badge, !wide && styles.tight, lit && styles.lit]}
    >
      <Icon name={icon} color={ink} size="small" />
      <Label kind={wide ? 'label' : 'caption'} color={ink} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
        {label}
      </Label>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    badge: {
      height: size.badge,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.small + space.hair,
      borderRadius: radius.block,
    },
    tight: { gap: space.hair, paddingHorizontal: space.small },
    lit: { backgroundColor: colors.signal },
  }),
);
