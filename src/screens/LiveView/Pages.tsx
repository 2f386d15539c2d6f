import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../component/Badge';
import { Briefly } from '../../component/Briefly';
import { Button } from '../../component/Button';
import { Icon } from '../../component/Icon';
import { Label } from '../../component/Label';
import { PageStrip } from '../../component/PageStrip';
import { Touchable } from '../../component/Touchable';
import { nextPage } from '../../store/teaching/nextPage';
import { bringUp, goLive } from '../../store/teaching/pages';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { beginLesson, endLesson } from '../../store/teaching/lessons';
import {
  pagePinned,
  selectLesson,
  selectLessonPages,
  selectPinnedPage,
} from '../../store/library/lessonSlice';
import { selectAlbum } from '../../store/library/librarySlice';
import type { Photo } from '../../store/library/model/photo';
import { lessonTitle } from '../../store/library/model/titles';
import { radius, size, space, STRIP_TEXT_SCALE, themed, useRoom } from '../../theme';
import { RenameDialog } from '../shared/RenameDialog';
import { Thumbnail } from '../shared/Thumbnail';
import { counted } from '../shared/words';

/** For a capture that is saved while it is on the screen. */
export function SavedBadge() {
  const styles = useStyles();
  const id = useAppSelector(state => state.lesson.lastSavedId);
  const [earlier] = useState(id);
  return (
    id !== null &&
    id !== earlier && (
      <Briefly key={id}>
        <View style={styles.saved}>
          <Badge icon="check-bold" label="Saved" />
        </View>
      </Briefly>
    )
  );
}

/** Where there is no Pages button to show it on. */
export function SavedCorner() {
  return (
    <View style={useStyles().corner}>
      <SavedBadge />
    </View>
  );
}

const thumbnailOf = (page: Photo) => <Thumbnail photo={page} />;

function LessonStrip({ pages, onClose }: { pages: Photo[]; onClose(): void }) {
  const dispatch = useAppDispatch();
  const { clock } = useViewServices();
  const lesson = useAppSelector(
    state => selectAlbum(state, state.lesson.set?.id) ?? selectLesson(state),
  );
  const shownId = useAppSelector(state => state.shownPage?.photoId);
  const pinned = useAppSelector(selectPinnedPage);
  const [naming, setNaming] = useState(false);
  const begin = async () => setNaming(await dispatch(goLive()));
  // What is on the screen belongs to the lesson that is ending.
  const end = async () => (await dispatch(nextPage())) !== 'failed' && dispatch(endLesson());
  return (
    <>
      <PageStrip
        title={lesson?.title ?? 'No lesson'}
        action={
          <Button
            tone="key"
            label={lesson ? 'End lesson' : 'New lesson'}
            onPress={lesson ? end : begin}
          />
        }
        pages={pages}
        shownId={shownId}
        pinnedId={pinned?.id}
        renderThumbnail={thumbnailOf}
        onShow={page => {
          onClose();
          return dispatch(bringUp(page));
        }}
        onPin={page => {
          onClose();
          dispatch(pagePinned(page?.id ?? null));
        }}
      />
      {naming && (
        <RenameDialog
          heading="New lesson"
          title={lessonTitle(clock.now())}
          onRename={title => dispatch(beginLesson(title))}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

/** In the stage's corner: the last capture and a count, which open the strip of this lesson's pages. */
export function Pages({
  open,
  onToggle,
  onClose,
}: {
  open: boolean;
  onToggle(): void;
  onClose(): void;
}) {
  const styles = useStyles();
  const { narrow } = useRoom();
  const pages = useAppSelector(selectLessonPages);
  const lastId = useAppSelector(state => state.lesson.lastSavedId);
  const last = pages.find(({ id }) => id === lastId) ?? pages.at(-1);
  const ink = open ? 'onSignal' : 'onStrip';
  return (
    <View style={[styles.corner, !narrow && styles.across]}>
      {open && (
        <View style={narrow ? styles.above : styles.beside}>
          <LessonStrip pages={pages} onClose={onClose} />
        </View>
      )}
      {/* Saved comes on the side where the strip is not, so that the strip holds still. */}
      <View style={[styles.column, narrow && styles.across]}>
        <SavedBadge />
        <Touchable
          name="Pages"
          aria-expanded={open}
          accessibilityHint={counted(pages.length, 'page')}
          onPress={onToggle}
          style={[styles.button, open && styles.lit]}
        >
          {last ? <Thumbnail photo={last} /> : <Icon name="book-open-page-variant" color={ink} />}
          <Label kind="fine" color={ink} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
            {last ? `Pages: ${pages.length}` : 'Pages'}
          </Label>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    corner: {
      position: 'absolute',
      inset: space.small,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      gap: space.small,
      pointerEvents: 'box-none',
    },
    across: { flexDirection: 'row' },
    above: { alignSelf: 'stretch' },
    beside: { flex: 1 },
    column: { alignItems: 'flex-end', gap: space.hair, pointerEvents: 'box-none' },
    button: {
      width: size.toolWidth,
      alignItems: 'center',
      justifyContent: 'center',
      padding: size.ring,
      borderRadius: radius.block,
      backgroundColor: colors.strip,
    },
    lit: { backgroundColor: colors.signal },
    saved: { borderRadius: radius.block, backgroundColor: colors.strip, pointerEvents: 'none' },
  }),
);
