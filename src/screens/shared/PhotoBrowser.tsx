import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Notice, NoticeLayer } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import { ToolButton } from '../../component/ToolButton';
import { useAndroidBack } from '../../component/useAndroidBack';
import { COMPARED } from '../../store/capture/model/comparison';
import { sharePhotos } from '../../store/export/share';
import { useAppDispatch } from '../../store/hooks';
import { isSet, type Album } from '../../store/library/model/album';
import type { Photo } from '../../store/library/model/photo';
import { useRoom } from '../../theme';
import { AddToAlbumDialog } from './AddToAlbumDialog';
import { DeleteDialog } from './DeleteDialog';
import { Notices } from './Notices';
import { PagesBar } from './PagesBar';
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
  /** The album that they are the photos of. Without one, they are newest first. */
  album?: Album;
  status?: ReactNode;
  /** Gives way to the selection's own. */
  toolbar?: ReactNode;
  /** Takes the grid's place when there are no photos. */
  otherwise: ReactNode;
  /** Above the grid. */
  children?: ReactNode;
}

/** A screen of photos that can be opened, or selected to send, compare, put in an album or delete. */
export function PhotoBrowser({ title, photos, album, ...slots }: Props) {
  const albumId = album?.id;
  const dispatch = useAppDispatch();
  const { narrow } = useRoom();
  const navigation = useNavigation();
  const [selection, setSelection] = useState<Selection>(null);
  const [dialog, setDialog] = useState<'add' | 'delete' | null>(null);
  /** A selection that Compare could not take. It is explained until it changes. */
  const [refused, setRefused] = useState<Selection>(null);

  const selected = useMemo(
    () => (selection ? photos.filter(photo => selection.has(photo.id)) : []),
    [photos, selection],
  );
  // Outside an album the newest are shown first, but pages are read oldest first.
  const photoIds = (album ? selected : [...selected].reverse()).map(({ id }) => id);
  const disabled = selected.length === 0;
  const numbered = album !== undefined && isSet(album);
  const endSelecting = () => setSelection(null);
  const toggle = useCallback((id: string) => setSelection(now => toggled(now, id)), []);
  const open = useCallback(
    (photoId: string) => navigation.navigate('PhotoViewer', { photoId, albumId }),
    [albumId, navigation],
  );

  const compare = () =>
    photoIds.length >= COMPARED.least && photoIds.length <= COMPARED.most
      ? navigation.navigate('Compare', { photoIds })
      : setRefused(selection);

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
            <ToolButton
              label="Upload"
              icon="cloud-upload"
              disabled={disabled}
              onPress={() => navigation.navigate('UploadSheet', { photoIds })}
            />
            <ToolButton
              label="PDF"
              icon="file-document"
              disabled={disabled}
              onPress={() => navigation.navigate('PdfSheet', { photoIds })}
            />
            <ToolButton label="Compare" icon="compare" disabled={disabled} onPress={compare} />
            <ToolButton
              label="To album"
              icon="book-plus"
              disabled={disabled}
              onPress={() => setDialog('add')}
            />
            <ToolButton
              label="Delete"
              icon="delete"
              disabled={disabled}
              onPress={() => setDialog('delete')}
            />
          </>
        ) : (
          slots.toolbar
        )
      }
    >
      {slots.children}
      {numbered && (
        <PagesBar
          setId={album.id}
          pages={photos}
          selected={selection && photoIds}
          onTakenOut={endSelecting}
        />
      )}
      <View style={styles.grid}>
        {photos.length > 0 ? (
          <PhotoGrid
            photos={photos}
            numbered={numbered}
            selection={selection}
            onOpen={open}
            onToggle={toggle}
          />
        ) : (
          slots.otherwise
        )}
        <NoticeLayer>
          {selection && selection === refused && (
            <Notice
              title="Compare takes two to four photos"
              detail={`You have selected ${selected.length}.`}
            >
              <Button label="OK" onPress={() => setRefused(null)} />
            </Notice>
          )}
          <Notices />
        </NoticeLayer>
      </View>
      {dialog === 'add' && (
        <AddToAlbumDialog
          photoIds={photoIds}
          fromId={albumId}
          onCancel={() => setDialog(null)}
          onAdded={id => {
            setDialog(null);
            endSelecting();
            navigation.navigate('Album', { albumId: id });
          }}
        />
      )}
      {dialog === 'delete' && (
        <DeleteDialog
          photos={selected}
          onClose={confirmed => {
            setDialog(null);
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
