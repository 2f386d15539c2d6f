import { StyleSheet, View } from 'react-native';
import { Label } from '../../component/Label';
import { ToolButton } from '../../component/ToolButton';
import { useAnnouncement } from '../../component/useAnnouncement';
import { useAppDispatch } from '../../store/hooks';
import { moveInSet, takeOutOfSet } from '../../store/library/sets';
import { size, space, STRIP_TEXT_SCALE, themed, useRoom } from '../../theme';
import { counted } from './words';

interface Props {
  setId: string;
  pages: { id: string }[];
  /** Null while not selecting. */
  selected: string[] | null;
  onTakenOut(): void;
}

/** A set's count and, while selecting, what arranges it. It keeps its height, so the tiles hold still. */
export function PagesBar({ setId, pages, selected, onTakenOut }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { compact } = useRoom();
  const [only] = selected?.length === 1 ? selected : [];
  const place = only && `Page ${pages.findIndex(({ id }) => id === only) + 1} of ${pages.length}`;
  useAnnouncement(place);
  const words = { color: 'onStrip', maxFontSizeMultiplier: STRIP_TEXT_SCALE } as const;
  const tool = { small: true, disabled: !selected?.length };
  return (
    <View
      role="group"
      aria-label="Pages of the album"
      style={[styles.bar, compact && styles.tight]}
    >
      <View style={styles.words}>
        <Label {...words} kind={compact ? 'caption' : 'label'} aria-live="polite">
          {place ?? counted(pages.length, 'page')}
        </Label>
        {!selected && pages.length > 0 && (
          <Label {...words} kind={compact ? 'fine' : 'body'}>
            Select pages to move them or take them out
          </Label>
        )}
      </View>
      {selected && (
        <>
          <ToolButton
            {...tool}
            repeats
            label="Earlier"
            icon="arrow-left-bold"
            onPress={() => dispatch(moveInSet(setId, selected, 'earlier'))}
          />
          <ToolButton
            {...tool}
            repeats
            label="Later"
            icon="arrow-right-bold"
            onPress={() => dispatch(moveInSet(setId, selected, 'later'))}
          />
          <ToolButton
            {...tool}
            label="Take out"
            icon="book-minus"
            onPress={() => {
              onTakenOut();
              return dispatch(takeOutOfSet(setId, selected));
            }}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      minHeight: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.medium,
      paddingHorizontal: space.medium,
      backgroundColor: colors.toolStrip,
    },
    tight: { minHeight: size.field, gap: space.small },
    words: { flex: 1 },
  }),
);
