import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, themed } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  detail: string;
  /** Buttons for what can be done about it. */
  children?: ReactNode;
}

export function Notice({ title, detail, children }: Props) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View role="alert" aria-live="assertive" style={styles.notice}>
      <Icon name="alert" color="danger" size="large" />
      <View style={styles.words}>
        <Label kind="heading" color="danger">
          {title}
        </Label>
        <Label>{detail}</Label>
      </View>
      {children}
    </View>
  );
}

/** Floats notices over the top of a picture or a grid, which therefore does not jump. */
export function NoticeLayer({ children }: { children: ReactNode }) {
  return <View style={useStyles().layer}>{children}</View>;
}

const useStyles = themed(colors =>
  StyleSheet.create({
    notice: {
      width: '100%',
      maxWidth: size.column,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.medium,
      padding: space.medium,
      borderRadius: radius.block,
      borderWidth: size.outline,
      borderColor: colors.danger,
      backgroundColor: colors.ground,
    },
    words: { flex: 1, gap: space.hair },
    layer: {
      position: 'absolute',
      top: space.medium,
      left: space.medium,
      right: space.medium,
      alignItems: 'center',
      gap: space.small,
      pointerEvents: 'box-none',
    },
  }),
);
