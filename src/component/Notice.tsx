import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, size, space, themed, useRoom } from '../theme';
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
  const { compact } = useRoom();
  useAnnouncement(title);
  return (
    <View role="alert" aria-live="assertive" style={[styles.notice, compact && styles.tight]}>
      {!compact && <Icon name="alert" color="danger" size="large" />}
      <View style={styles.words}>
        <Label kind={compact ? 'label' : 'heading'} color="danger">
          {title}
        </Label>
        <Label>{detail}</Label>
      </View>
      {children}
    </View>
  );
}

/** How much of the right side notices leave free, for controls that lie there. */
export const NoticeGutter = createContext(0);

/** Floats notices over the top of a picture or a grid, which therefore does not jump. */
export function NoticeLayer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.layer, { marginRight: use(NoticeGutter) }]}>
      <NoticeList>{children}</NoticeList>
    </View>
  );
}

/** As tall as its notices, and scrolls where there is less room than that. */
export function NoticeList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.items}>
      {children}
    </ScrollView>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    notice: {
      width: '100%',
      maxWidth: size.column,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: space.medium,
      padding: space.medium,
      borderRadius: radius.block,
      borderWidth: size.outline,
      borderColor: colors.danger,
      backgroundColor: colors.ground,
    },
    tight: { gap: space.small, padding: space.small + space.hair },
    words: { flex: 1, minWidth: size.words, gap: space.hair },
    layer: {
      position: 'absolute',
      inset: space.small,
      pointerEvents: 'box-none',
    },
    list: { flexGrow: 0, width: '100%', maxWidth: size.column, alignSelf: 'center' },
    items: { gap: space.small },
  }),
);
