import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { NoticeLayer } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import { sharePhotos } from '../../store/export/share';
import { useAppDispatch } from '../../store/hooks';
import type { Photo } from '../../store/library/model/photo';
import { useRoom } from '../../theme';
import { DeleteDialog } from './DeleteDialog';
import { Notices } from './Notices';
import { PhotoGrid } from './PhotoGrid';

type Selection = ReadonlySet<string> | null;

function toggled(selection: Selection, id: string): Selection {
  const next = new Set(selection);
  if (!next.delete(id)) {
    next.add(id);
  }
  return next;
}

interface Props {
  title: string;
  photos: Photo[];
  /** The album that they are the shots of. */
  albumId?: string;
  status?: ReactNode;
  /** Gives way to the selection's own. */
  toolbar?: ReactNode;
  /** Takes the grid's place when there are no photos. */
  otherwise: ReactNode;
  /** Above the grid. */
  children: ReactNode;
}

/** A screen of photos that can be opened, or selected to share, upload or delete. */
export function PhotoBrowser({ title, photos, albumId, ...slots }: Props) {
  const dispatch = useAppDispatch();
  const { narrow } = useRoom();
  const navigation = useNavigation();
  const [selection, setSelection] = useState<Selection>(null);
  const [deleting, setDeleting] = useState(false);

  const selected = useMemo(
    () => (selection ? photos.filter(photo => selection.has(photo.id)) : []),
    [photos, selection],
  );
  const disabled = selected.length === 0;
  const endSelecting = () => setSelection(null);
  const toggle = useCallback((id: string) => setSelection(now => toggled(now, id)), []);
  const open = useCallback(
    (photoId: string) => navigation.navigate('PhotoViewer', { photoId, albumId }),
    [albumId, navigation],
  );
  const upload = () =>
    navigation.navigate('UploadSheet', { photoIds: selected.map(({ id }) => id) });

  useAndroidBack(useIsFocused() && selection !== null, endSelecting);

  return (
    <Screen
      header={
        selection ? (
          <>
            <Button label="Done" tone="key" icon="check-bold" onPress={endSelecting} />
            <ScreenTitle>{`${selected.length} selected`}</ScreenTitle>
          </>
        ) : (
          <>
            <BackButton onPress={navigation.goBack} />
            <ScreenTitle>{title}</ScreenTitle>
          </>
        )
      }
      status={slots.status}
      actions={
        !selection &&
        photos.length > 0 && (
          <Button
            iconOnly={narrow}
            label="Select"
            tone="strip"
            icon="check-circle-outline"
            onPress={() => setSelection(new Set())}
          />
        )
      }
      toolbar={
        selection ? (
          <>
            <ToolButton
              main
              label="Share"
              icon="share-variant"
              disabled={disabled}
              onPress={() => dispatch(sharePhotos(selected))}
            />
            <ToolButton label="Upload" icon="cloud-upload" disabled={disabled} onPress={upload} />
            <ToolButton
              label="Delete"
              icon="delete"
              disabled={disabled}
              onPress={() => setDeleting(true)}
            />
          </>
        ) : (
          slots.toolbar
        )
      }
    >
      {slots.children}
      <View style={styles.grid}>
        {photos.length > 0 ? (
          <PhotoGrid photos={photos} selection={selection} onOpen={open} onToggle={toggle} />
        ) : (
          slots.otherwise
        )}
        <NoticeLayer>
          <Notices />
        </NoticeLayer>
      </View>
      {deleting && (
        <DeleteDialog
          photos={selected}
          onClose={confirmed => {
            setDeleting(false);
            if (confirmed) {
              endSelecting();
            }
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
